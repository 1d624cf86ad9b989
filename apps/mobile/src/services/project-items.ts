import { groupByProject, type Collection, type PagedStore } from '@voice-coding/client';
import type { ProjectItem } from '@voice-coding/protocol';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LoadStatus } from './commands.ts';

interface ProjectItems<Item> {
  items: Item[];
  /** Until then, some items may be missing or outdated. */
  isLoaded: boolean;
}

/** Starts no load. */
export function useKnownProjectItems<Item extends ProjectItem>(
  store: PagedStore<Item>,
  projectId: string,
): ProjectItems<Item> {
  return {
    items: useStore(
      store,
      useShallow((items: Collection<Item>) => groupByProject(items).get(projectId) ?? []),
    ),
    isLoaded: useStore(store.unloadedProjectIds, (ids) => !ids.has(projectId)),
  };
}

/** Loads the project's items ahead of others. */
export function useProjectItems<Item extends ProjectItem>(
  store: PagedStore<Item>,
  projectId: string,
): { items: Item[]; query: LoadStatus } {
  useEffect(() => store.openProject(projectId), [store, projectId]);
  const { items, isLoaded } = useKnownProjectItems(store, projectId);
  const error = useStore(store.loadError);
  const refetch = (): void => store.openProject(projectId)();
  return { items, query: { isSuccess: isLoaded, error, refetch } };
}
