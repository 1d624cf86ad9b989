import {
  computeDigests,
  SESSION_DIGEST_FIELDS,
  takeByJsonLength,
  TASK_DIGEST_FIELDS,
  type ProjectDigest,
  type ProjectItem,
  type Snapshot,
} from '@voice-coding/protocol';
import type { EventLog } from './event-log.ts';

/** The JSON of about 15 sessions or 20 tasks. */
const MAX_RECENT_ITEMS_LENGTH = 8 * 1024;

function selectRecentIds(items: ProjectItem[]): string[] {
  const sortedItems = items.toSorted((first, second) => second.updatedAt - first.updatedAt);
  return takeByJsonLength(sortedItems, MAX_RECENT_ITEMS_LENGTH).items.map(({ id }) => id);
}

/** Returns the items with `ids`, and the digests of the projects that have others. */
function selectItems<Item extends ProjectItem>(
  items: Item[],
  ids: Set<string>,
  digestFields: readonly (keyof Item)[],
): [Item[], ProjectDigest[]] {
  const projectIds = new Set(items.flatMap(({ id, projectId }) => (ids.has(id) ? [] : projectId)));
  const digests = [...computeDigests(items, digestFields)]
    .filter(([projectId]) => projectIds.has(projectId))
    .map(([projectId, digest]) => ({ projectId, digest }));
  return [items.filter(({ id }) => ids.has(id)), digests];
}

/** A snapshot whose size follows the work in progress, not the stored sessions and tasks. */
export function readPartialSnapshot(eventLog: EventLog, subscribedIds: string[]): Snapshot {
  const state = eventLog.readSnapshot([]);
  const { approvals, questions, promptQueues } = state;
  const sessionIds = new Set([
    ...subscribedIds,
    ...[...approvals, ...questions, ...promptQueues].map(({ sessionId }) => sessionId),
    ...state.sessions.filter(({ status }) => status === 'running').map(({ id }) => id),
    ...selectRecentIds(state.sessions.filter(({ unread, status }) => unread || status === 'error')),
    ...selectRecentIds(state.sessions),
  ]);
  const taskIds = new Set(selectRecentIds(state.tasks));
  const [sessions, sessionDigests] = selectItems(state.sessions, sessionIds, SESSION_DIGEST_FIELDS);
  const [tasks, taskDigests] = selectItems(state.tasks, taskIds, TASK_DIGEST_FIELDS);
  const selectedIds = sessions.map(({ id }) => id);
  return {
    ...state,
    sessions,
    sessionDigests,
    tasks,
    taskDigests,
    turns: eventLog.readCollection('turns', selectedIds),
    controls: eventLog.readCollection('controls', selectedIds),
  };
}
