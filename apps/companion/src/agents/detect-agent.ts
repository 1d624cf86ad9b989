import type { Agent } from '@voice-coding/protocol';
import { findExecutable, type Environment } from '../processes/environment.ts';
import type { AgentProfile } from './agent-profile.ts';
import { checkCliVersion } from './cli-version.ts';

export const DEFAULT_MEMORY_FILE_NAME = 'AGENTS.md';

export async function detectAgent(
  profile: AgentProfile,
  environment: Environment,
): Promise<Omit<Agent, 'isCustom'>> {
  const { id, name, command, cliCommand } = profile;
  const cliPath = cliCommand ? await findExecutable(cliCommand, environment) : null;
  return {
    id,
    name,
    isInstalled: (await findExecutable(command, environment)) !== null,
    hasCli: cliPath !== null,
    cliWarning: await checkCliVersion(profile, cliPath, environment),
    memoryFileName: profile.memoryFileName ?? DEFAULT_MEMORY_FILE_NAME,
    installCommand: profile.installCommand ?? null,
    signInCommand: profile.signInCommand ?? null,
  };
}
