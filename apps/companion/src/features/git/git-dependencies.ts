import type { ServerEvent } from '@voice-coding/protocol';
import type { ProcessSupervisor } from '../../processes/index.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { SessionService } from '../sessions/index.ts';
import type { GitLocation } from './working-tree.ts';

export interface GitDependencies {
  sessions: SessionService;
  processes: Pick<ProcessSupervisor, 'getEnvironment'>;
  agentPool: Pick<AgentPool, 'onFileEdit'>;
}

/** Uses the login shell's environment, in which commit hooks find their tools. */
export async function locateSession(
  { sessions, processes }: Omit<GitDependencies, 'agentPool'>,
  sessionId: string,
): Promise<GitLocation> {
  const { workDir } = sessions.getSession(sessionId);
  return { directory: workDir, environment: await processes.getEnvironment() };
}

export function isTurnEnd(event: ServerEvent): event is ServerEvent<'session.status'> {
  return event.type === 'session.status' && ['idle', 'finished', 'error'].includes(event.status);
}
