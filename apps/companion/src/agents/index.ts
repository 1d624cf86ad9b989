import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError, type Agent } from '@voice-coding/protocol';
import type { EventLog } from '../event-log/event-log.ts';
import { findExecutable } from '../processes/environment.ts';
import type { ProcessSupervisor } from '../processes/index.ts';
import type { Storage } from '../storage/storage.ts';
import type { CommandRegistry } from '../transport/command-registry.ts';
import type { AgentProfile } from './agent-profile.ts';
import { createCustomAgentRepository } from './custom-agent-repository.ts';
import { DEFAULT_MEMORY_FILE_NAME, detectAgent } from './detect-agent.ts';
import { BUILT_IN_PROFILES } from './profiles/index.ts';

/** An exported key that the agent's CLI bills only with the user's consent. */
export interface OptionalApiKey {
  variable: string;
  value: string;
  /** `undefined` if the CLI would ask. */
  hasConsent: boolean | undefined;
}

export interface AgentService {
  listProfiles: () => AgentProfile[];
  /** Throws `not_found`. */
  getProfile: (agentId: string) => AgentProfile;
  /** Returns `preferredId` if that agent exists, else the one that the user most likely has set up. */
  selectDefaultAgentId: (preferredId: string | undefined) => Promise<string>;
  /** The agent's interactive CLI. Throws `unavailable` if it is not installed. */
  getCliCommand: (agentId: string) => Promise<{ command: string; args: string[] }>;
  /** The agent's instruction files. The first is the one that it reads, or would read, in `workDir`. */
  listMemoryFileNames: (agentId: string, workDir: string) => Promise<string[]>;
  findOptionalApiKey: (agentId: string) => Promise<OptionalApiKey | undefined>;
}

interface AgentDependencies {
  storage: Storage;
  eventLog: EventLog;
  commands: CommandRegistry;
}

function toAgentId(name: string): string {
  return name.toLowerCase().replaceAll(/\s+/g, '-');
}

export function registerAgents(
  { storage, eventLog, commands }: AgentDependencies,
  processes: ProcessSupervisor,
  extraProfiles: AgentProfile[] = [],
): AgentService {
  const repository = createCustomAgentRepository(storage);
  const fixedProfiles = [...extraProfiles, ...BUILT_IN_PROFILES];
  const listProfiles = (): AgentProfile[] => [...fixedProfiles, ...repository.listProfiles()];
  const findProfile = (agentId: string | undefined): AgentProfile | undefined =>
    listProfiles().find((profile) => profile.id === agentId);

  function getProfile(agentId: string): AgentProfile {
    const profile = findProfile(agentId);
    if (profile) return profile;
    throw new CommandError(
      'not_found',
      `agentId ${agentId} does not exist`,
      `Your desktop has no agent called ${agentId}. Add it there, or choose another agent.`,
    );
  }

  function assertCustomId(agentId: string): void {
    if (!fixedProfiles.some((profile) => profile.id === agentId)) return;
    throw new CommandError(
      'conflict',
      `agentId ${agentId} belongs to a built-in agent`,
      `${agentId} is a built-in agent, so it cannot be replaced or removed.`,
    );
  }

  async function findCommand(command: string | undefined): Promise<string | null> {
    return command ? findExecutable(command, await processes.getEnvironment()) : null;
  }

  async function describeAgent(profile: AgentProfile): Promise<Agent> {
    const agent = await detectAgent(profile, await processes.getEnvironment());
    return { ...agent, isCustom: !fixedProfiles.includes(profile) };
  }

  async function selectDefaultAgentId(preferredId?: string): Promise<string> {
    if (preferredId && findProfile(preferredId)) return preferredId;
    const profiles = listProfiles();
    // A bundled adapter is always installed, so only its CLI shows that the user has the agent.
    for (const { id, cliCommand, command } of profiles) {
      if (await findCommand(cliCommand ?? command)) return id;
    }
    return profiles[0]?.id ?? '';
  }

  eventLog.registerSnapshot('customAgents', () =>
    repository.listProfiles().map(({ id, name }) => ({ id, name })),
  );
  commands.registerRequest('agent.list', async () => ({
    agents: await Promise.all(listProfiles().map(describeAgent)),
    defaultAgentId: await selectDefaultAgentId(),
  }));

  commands.registerEffect('agent.add', async (input) => {
    const profile = { ...input, id: toAgentId(input.name) };
    assertCustomId(profile.id);
    const agent = await describeAgent(profile);
    repository.saveProfile(profile);
    eventLog.publish({ type: 'agent.added', agent });
    return { agent };
  });

  commands.registerTransaction('agent.remove', (input) => {
    const agentId = getProfile(toAgentId(input.agentId)).id;
    assertCustomId(agentId);
    repository.deleteProfile(agentId);
    eventLog.publish({ type: 'agent.removed', agentId });
    return {};
  });

  return {
    listProfiles,
    getProfile,
    async listMemoryFileNames(agentId, workDir) {
      const profile = findProfile(agentId);
      const usualName = profile?.memoryFileName ?? DEFAULT_MEMORY_FILE_NAME;
      const environment = await processes.getEnvironment();
      const names = (await profile?.listMemoryFileNames?.(workDir, environment)) ?? [usualName];
      const selectedName = names.find((name) => existsSync(join(workDir, name))) ?? usualName;
      return names.includes(selectedName) ? [...new Set([selectedName, ...names])] : names;
    },
    selectDefaultAgentId,
    async findOptionalApiKey(agentId) {
      const { optionalApiKey } = getProfile(agentId);
      if (!optionalApiKey) return undefined;
      const { variable, readConsent } = optionalApiKey;
      const environment = await processes.getEnvironment();
      const value = environment[variable];
      return value
        ? { variable, value, hasConsent: await readConsent(value, environment) }
        : undefined;
    },
    async getCliCommand(agentId) {
      const { name, cliCommand } = getProfile(agentId);
      const command = await findCommand(cliCommand);
      if (command) return { command, args: [] };
      throw new CommandError(
        'unavailable',
        `agentId ${agentId} has no CLI on PATH`,
        `The command-line tool of ${name} is not installed on your desktop.`,
      );
    },
  };
}
