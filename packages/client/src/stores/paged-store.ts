import {
  CommandError,
  computeDigests,
  type Dispose,
  type PageRequest,
  type ProjectDigest,
  type ProjectItem,
  type ServerEvent,
  type Snapshot,
} from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HostChannel } from '../connection/host-channel.ts';
import {
  indexBy,
  type Collection,
  type CollectionDefinition,
  type CollectionStore,
} from './collection-store.ts';

/** Fewer would waste round trips, and more would delay a project that is opened meanwhile. */
const PROJECTS_PER_REQUEST = 20;

export interface PagedDefinition<Item> extends Pick<CollectionDefinition<Item>, 'applyEvent'> {
  digestFields: readonly (keyof Item)[];
  readSnapshot: (snapshot: Snapshot) => {
    items: Item[];
    digests: ProjectDigest[];
    /** The projects to load without `openProject`. */
    preloadedIds: string[];
  };
  requestPage: (
    channel: HostChannel,
    request: PageRequest,
  ) => Promise<{ items: Item[]; nextCursor?: number }>;
}

/** A collection that a snapshot may have in part. The rest loads by project. */
export interface PagedStore<Item> extends CollectionStore<Item> {
  /** The projects whose items may be missing or outdated. Each snapshot replaces the set. */
  unloadedProjectIds: StoreApi<ReadonlySet<string>>;
  /** Why the latest load has failed. The next one resets it. */
  loadError: StoreApi<unknown>;
  /** Loads the project's items ahead of others, also after reconnects. */
  openProject: (projectId: string) => Dispose;
}

/** Completes `snapshot` with `knownItems`. A project is loaded if the result has its digest. */
function mergeSnapshot<Item extends ProjectItem>(
  knownItems: Collection<Item>,
  snapshot: { items: Item[]; digests: ProjectDigest[] },
  digestFields: readonly (keyof Item)[],
): { items: Collection<Item>; unloadedIds: string[] } {
  const partialIds = new Set(snapshot.digests.map(({ projectId }) => projectId));
  const retainedItems = [...knownItems.values()].filter((item) => partialIds.has(item.projectId));
  const items = indexBy<'id', Item>([...retainedItems, ...snapshot.items], 'id');
  const digests = computeDigests(items.values(), digestFields);
  const unloadedIds = snapshot.digests
    .filter(({ projectId, digest }) => digests.get(projectId) !== digest)
    .map(({ projectId }) => projectId);
  return { items, unloadedIds };
}

/** Calls `onLoaded` after each page. */
export function createPagedStore<Item extends ProjectItem>(
  channel: HostChannel,
  { digestFields, readSnapshot, requestPage, applyEvent }: PagedDefinition<Item>,
  onLoaded: () => void,
): PagedStore<Item> {
  const store = createStore<Collection<Item>>(() => new Map());
  const unloadedProjectIds = createStore<ReadonlySet<string>>(() => new Set());
  const loadError = createStore<unknown>(() => null);
  const openHandles = new Set<{ projectId: string }>();
  let preloadedIds: string[] = [];
  /** Set during a load. Events can overtake a page, so they are applied to it again. */
  let concurrentEvents: ServerEvent[] | undefined;

  function markLoaded(projectIds: string[]): void {
    unloadedProjectIds.setState(
      (ids) => new Set([...ids].filter((id) => !projectIds.includes(id))),
      true,
    );
  }

  function selectNextProjectIds(): string[] {
    const isUnloaded = (id: string): boolean => unloadedProjectIds.getState().has(id);
    const openIds = Array.from(openHandles, ({ projectId }) => projectId).filter(isUnloaded);
    if (openIds.length > 0) return openIds.slice(-1);
    return preloadedIds.filter(isUnloaded).slice(0, PROJECTS_PER_REQUEST);
  }

  async function loadProjects(projectIds: string[], events: ServerEvent[]): Promise<void> {
    const isRequested = ({ projectId }: Item): boolean => projectIds.includes(projectId);
    const receivedItems: Item[] = [];
    let cursor: number | undefined;
    do {
      const page = await requestPage(channel, { projectIds, cursor });
      cursor = page.nextCursor;
      receivedItems.push(...page.items);
      const isLastPage = cursor === undefined;
      const loadedItems = events.reduce(applyEvent, indexBy<'id', Item>(receivedItems, 'id'));
      const items = [
        ...[...store.getState().values()].filter((item) => !isLastPage || !isRequested(item)),
        ...[...loadedItems.values()].filter(isRequested),
      ];
      store.setState(indexBy<'id', Item>(items, 'id'), true);
      if (isLastPage) markLoaded(projectIds);
      onLoaded();
    } while (cursor !== undefined);
  }

  async function loadNextProjects(): Promise<void> {
    const projectIds = selectNextProjectIds();
    if (concurrentEvents || projectIds.length === 0) return;
    concurrentEvents = [];
    loadError.setState(null, true);
    try {
      await loadProjects(projectIds, concurrentEvents);
    } catch (error) {
      // Any other failure would repeat at once, so it waits for a reconnect or `openProject`.
      if (!(error instanceof CommandError && error.code === 'timeout')) {
        loadError.setState(error, true);
        return;
      }
    } finally {
      concurrentEvents = undefined;
    }
    await loadNextProjects();
  }

  channel.onSnapshot((snapshot) => {
    const collection = readSnapshot(snapshot);
    const { items, unloadedIds } = mergeSnapshot(store.getState(), collection, digestFields);
    preloadedIds = [...new Set(collection.preloadedIds)];
    store.setState(items, true);
    unloadedProjectIds.setState(new Set(unloadedIds), true);
  });
  channel.onEvent((event) => {
    concurrentEvents?.push(event);
    store.setState(applyEvent(store.getState(), event), true);
    if (event.type === 'project.removed') markLoaded([event.projectId]);
  });
  channel.onConnected(() => void loadNextProjects());

  return {
    ...store,
    unloadedProjectIds,
    loadError,
    openProject(projectId) {
      const handle = { projectId };
      openHandles.add(handle);
      void loadNextProjects();
      return () => void openHandles.delete(handle);
    },
  };
}
