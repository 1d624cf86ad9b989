import { setTimeout as sleep } from 'node:timers/promises';
import type { ProcessEntry, ProcessIdentity } from './process-table.ts';

// These durations wait for the operating system, so they use real time and not the injected clock.
const GRACE_PERIOD_MS = 2000;
const TERMINATION_TIMEOUT_MS = 8000;
const POLL_INTERVAL_MS = 50;

export interface TreeRecord {
  tag: string;
  root: ProcessIdentity | null;
}

function formatIdentity({ pid, startTime }: ProcessIdentity): string {
  return `${pid}@${startTime}`;
}

/** Selects the processes that have one of `tags` or `identities`, and their descendants. */
export function selectTreeMembers(
  table: ProcessEntry[],
  tags: string[],
  identities: ProcessIdentity[],
): ProcessEntry[] {
  const identityKeys = new Set(identities.map(formatIdentity));
  const childrenByPid = Map.groupBy(table, (entry) => entry.parentPid);
  const members = new Set(
    table.filter(
      (entry) => tags.includes(entry.treeTag ?? '') || identityKeys.has(formatIdentity(entry)),
    ),
  );
  for (const parent of members) {
    for (const child of childrenByPid.get(parent.pid) ?? []) {
      // On Windows an orphan keeps its `parentPid`, which a later process may have reused.
      if (child.startTime >= parent.startTime) members.add(child);
    }
  }
  return [...members];
}

function sendSignal(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch {
    // The process has just exited (ESRCH) or runs as another user (EPERM).
  }
}

/** Sends SIGTERM to every member of `trees`, then SIGKILL to those that outlast the grace period. */
export async function terminateTrees(
  trees: TreeRecord[],
  readTable: () => Promise<ProcessEntry[]>,
): Promise<void> {
  if (trees.length === 0) return;
  const tags = trees.map((tree) => tree.tag);
  const findMembers = async (identities: ProcessIdentity[]): Promise<ProcessIdentity[]> =>
    selectTreeMembers(await readTable(), tags, identities);

  let members = await findMembers(trees.flatMap((tree) => tree.root ?? []));
  for (const { pid } of members) sendSignal(pid, 'SIGTERM');
  const startedAt = performance.now();
  let elapsedMs = 0;
  while (members.length > 0 && elapsedMs < TERMINATION_TIMEOUT_MS) {
    await sleep(POLL_INTERVAL_MS);
    members = await findMembers(members);
    elapsedMs = performance.now() - startedAt;
    if (elapsedMs >= GRACE_PERIOD_MS) for (const { pid } of members) sendSignal(pid, 'SIGKILL');
  }
}
