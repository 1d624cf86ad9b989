import type { Approval } from '@voice-coding/protocol';
import { PLANNING_MODE_ID } from '../../agents/agent-profile.ts';
import type { AgentService } from '../../agents/index.ts';
import type { ProcessSupervisor } from '../../processes/index.ts';
import type { CheckpointService } from '../checkpoints/index.ts';
import type { ControlsService } from '../controls/index.ts';
import type { SessionService } from '../sessions/index.ts';
import type { TurnService } from '../turns/index.ts';
import { getCommandRequirement } from './commands/command-requirement.ts';
import { findPathRefusal, listGitControlPaths, type GrantBoundary } from './protected-paths.ts';
import type { GrantRequirement } from './refusals.ts';

/** The fields of an approval request that decide whether a grant can cover it. */
export interface RequestedAction
  extends
    Pick<Approval, 'sessionId' | 'action'>,
    Partial<Pick<Approval, 'command' | 'workDir' | 'files'>> {
  snapshots?: { path: string }[];
}

export interface RequirementDependencies {
  agents: AgentService;
  processes: ProcessSupervisor;
  sessions: SessionService;
  controls: ControlsService;
  turns: TurnService;
  checkpoints: CheckpointService;
}

async function readBoundary(
  { agents, processes, sessions }: RequirementDependencies,
  sessionId: string,
): Promise<GrantBoundary> {
  const rootDirectory = sessions.getSession(sessionId).workDir;
  return {
    rootDirectory,
    settingsNames: agents.listProfiles().flatMap((profile) => profile.settingsNames ?? []),
    gitControlPaths: await listGitControlPaths(rootDirectory, await processes.getEnvironment()),
  };
}

async function getEditRequirement(
  dependencies: RequirementDependencies,
  { sessionId, files = [], snapshots = [] }: RequestedAction,
): Promise<GrantRequirement> {
  const { controls, turns, checkpoints } = dependencies;
  // Unlike `files`, the snapshots have the paths as the agent wrote them, and both paths of a rename.
  const paths = snapshots.map(({ path }) => path);
  if (paths.length === 0) return { reason: 'otherAction' };
  if (controls.getControls(sessionId).modeId === PLANNING_MODE_ID) return { reason: 'planning' };
  const [boundary, isRestorable] = await Promise.all([
    readBoundary(dependencies, sessionId),
    checkpoints.canRestore(sessionId, paths),
  ]);
  const reason = paths.map((path) => findPathRefusal(boundary, path)).find(Boolean);
  if (reason) return { reason };
  if (files.some(({ warning }) => warning !== null)) return { reason: 'protectedPath' };
  if (isRestorable) return { scope: { kind: 'edits' } };
  const hasCheckpoint = turns.findRunningTurn(sessionId)?.checkpointFailure === null;
  return { reason: hasCheckpoint ? 'unrestorable' : 'noCheckpoint' };
}

export async function getRequestRequirement(
  dependencies: RequirementDependencies,
  request: RequestedAction,
): Promise<GrantRequirement> {
  const { sessionId, action, command: commandLine, workDir } = request;
  // An agent can continue by itself after a stop, as when its background command ends.
  if (!dependencies.turns.findRunningTurn(sessionId)) return { reason: 'noTurn' };
  if (action.type === 'files') return getEditRequirement(dependencies, request);
  if (action.type !== 'command' || !commandLine || !workDir) return { reason: 'otherAction' };
  const boundary = await readBoundary(dependencies, sessionId);
  return getCommandRequirement(boundary, {
    commandLine,
    parsedCommand: action.parsedCommand,
    workDir,
  });
}
