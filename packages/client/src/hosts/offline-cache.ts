import {
  takeByJsonLength,
  type Dispose,
  type ProjectItem,
  type Snapshot,
} from '@voice-coding/protocol';
import type { ClientContext } from '../client-context.ts';
import { getHostKey } from '../storage/document-keys.ts';
import { indexBy, type CollectionStore } from '../stores/collection-store.ts';
import { groupByProject } from '../stores/group-by-project.ts';
import type { HostStores } from '../stores/host-stores.ts';

/** For sessions and for tasks: the JSON of about 4,000 sessions or 5,000 tasks. */
export const MAX_CACHED_JSON_LENGTH = 2 * 1024 * 1024;
export const WRITE_DELAY_MS = 1000;
/** For changes within sessions, which every turn and every saved file makes. */
export const STATUS_WRITE_DELAY_MS = 60_000;

/** Devices and agents show what is new at the next start. The others are displayed offline. */
const CACHED_NAMES = ['projects', 'sessions', 'tasks', 'devices', 'customAgents'] as const;

type CacheDocument = Partial<Pick<Snapshot, (typeof CACHED_NAMES)[number]>>;

export interface OfflineCache {
  writePendingChanges: () => void;
  /** Writes the pending changes, and ends all writing. */
  close: Dispose;
}

const listItems = <Item>(store: CollectionStore<Item>): Item[] => [...store.getState().values()];

/** Prefers the most recently updated projects. Each keeps its order, which its digest depends on. */
function selectCachedItems<Item extends ProjectItem>(store: CollectionStore<Item>): Item[] {
  const sortedItems = [...groupByProject(store.getState()).values()]
    .map((items) => ({ items, updatedAt: Math.max(...items.map((item) => item.updatedAt)) }))
    .sort((first, second) => first.updatedAt - second.updatedAt)
    .flatMap(({ items }) => items);
  return takeByJsonLength(sortedItems.reverse(), MAX_CACHED_JSON_LENGTH).items.reverse();
}

/** Fills the cached stores with their last known items, and stores their changes. */
export async function attachOfflineCache(
  { documents, clock }: ClientContext,
  hostId: string,
  stores: HostStores,
): Promise<OfflineCache> {
  const { projects, sessions, tasks, devices, customAgents } = stores;
  const key = getHostKey(hostId, 'cache');
  /** Cancels the pending timer of each delay. */
  const timers = new Map<number, Dispose>();

  function writePendingChanges(): void {
    if (timers.size === 0) return;
    for (const cancelTimer of timers.values()) cancelTimer();
    timers.clear();
    documents.write(key, {
      projects: listItems(projects),
      sessions: selectCachedItems(sessions),
      tasks: selectCachedItems(tasks),
      devices: listItems(devices),
      customAgents: listItems(customAgents),
    } satisfies Required<CacheDocument>);
  }

  function scheduleWrite(delayMs: number): void {
    if (!timers.has(delayMs)) timers.set(delayMs, clock.setTimeout(writePendingChanges, delayMs));
  }

  const cached = await documents.read<CacheDocument>(key);
  for (const name of CACHED_NAMES) {
    const store: CollectionStore<{ id: string }> = stores[name];
    const items: { id: string }[] = cached?.[name] ?? [];
    store.setState(indexBy(items, 'id'), true);
  }
  for (const { unloadedProjectIds } of [sessions, tasks])
    unloadedProjectIds.setState(new Set(projects.getState().keys()), true);

  const disposers = [
    ...[projects, devices, customAgents].map((store) => store.subscribe(() => scheduleWrite(0))),
    tasks.subscribe(() => scheduleWrite(WRITE_DELAY_MS)),
    sessions.subscribe((items, previousItems) =>
      scheduleWrite(items.size === previousItems.size ? STATUS_WRITE_DELAY_MS : WRITE_DELAY_MS),
    ),
    writePendingChanges,
  ];
  return { writePendingChanges, close: () => disposers.forEach((dispose) => dispose()) };
}
