import type { Session } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { GitDependencies } from '../sessions/session-working-tree.ts';
import {
  monitorWorkingTree,
  type GitStats,
  type WorkingTreeMonitor,
} from './working-tree-monitor.ts';

const MAX_MONITOR_COUNT = 16;

/**
 * Keeps the git stats of sessions current, for the directories that were used most recently.
 * Sessions in one directory share its monitor. Returns a function that marks a session as used.
 */
export function trackSessionStats(
  context: FeatureContext,
  { sessions, processes }: GitDependencies,
): (session: Session) => void {
  const { storage, eventLog, onShutdown } = context;
  /** By directory, least recently used first. */
  const monitors = new Map<string, WorkingTreeMonitor>();

  function publishStats(workDir: string, stats: GitStats): void {
    storage.runTransaction(() => {
      for (const sessionId of sessions.listSessionIds({ workDir })) {
        sessions.updateGitStats(sessionId, stats);
        if (stats.branch !== '') eventLog.publish({ type: 'git.changed', sessionId });
      }
    });
  }

  async function closeMonitors(workDirs: string[]): Promise<void> {
    const closedMonitors = workDirs.flatMap((workDir) => monitors.get(workDir) ?? []);
    for (const workDir of workDirs) monitors.delete(workDir);
    await Promise.all(closedMonitors.map((monitor) => monitor.close()));
  }

  function trackSession({ id, workDir }: Session): void {
    const monitor =
      monitors.get(workDir) ??
      monitorWorkingTree(context, workDir, processes.getEnvironment, (stats) =>
        publishStats(workDir, stats),
      );
    monitors.delete(workDir);
    monitors.set(workDir, monitor);
    void closeMonitors([...monitors.keys()].slice(0, -MAX_MONITOR_COUNT));

    monitor.refreshUnwatched();
    const stats = monitor.getStats();
    if (stats) sessions.updateGitStats(id, stats);
  }

  sessions.onOpened(trackSession);
  const unsubscribe = eventLog.subscribe((event) => {
    if (event.type === 'session.removed') {
      const usedDirectories = sessions.listWorkDirs();
      void closeMonitors([...monitors.keys()].filter((workDir) => !usedDirectories.has(workDir)));
    } else if (event.type === 'turn.end') {
      const session = sessions.findSession(event.sessionId);
      if (session) trackSession(session);
    }
  });
  onShutdown(() => {
    unsubscribe();
    return closeMonitors([...monitors.keys()]);
  });
  return trackSession;
}
