import type { ChangedFile, TextPage } from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseHunks, type DiffHunk } from './diff/parse-unified-diff.ts';

export interface LoadedDiff {
  /** The `ChangedFile.revision` that `hunks` belongs to. */
  revision: string;
  hunks: DiffHunk[];
  loadedPageCount: number;
  isComplete: boolean;
  error: unknown;
}

export interface FileDiffLoader {
  /** By path. */
  store: StoreApi<ReadonlyMap<string, LoadedDiff>>;
  /** Adds the next page. For a new revision, replaces the loaded pages in one step instead. */
  loadDiff: (file: ChangedFile) => Promise<void>;
}

export function createFileDiffLoader(
  readPage: (file: ChangedFile, pageIndex: number) => Promise<TextPage>,
): FileDiffLoader {
  const store = createStore<ReadonlyMap<string, LoadedDiff>>(() => new Map());
  const loadingPaths = new Set<string>();

  async function appendPage(file: ChangedFile, diff: LoadedDiff): Promise<LoadedDiff> {
    const { lines, pageCount } = await readPage(file, diff.loadedPageCount);
    const loadedPageCount = diff.loadedPageCount + 1;
    const hunks = parseHunks(lines, diff.hunks);
    return {
      ...diff,
      hunks,
      loadedPageCount,
      isComplete: loadedPageCount >= pageCount,
      error: null,
    };
  }

  async function loadDiff(file: ChangedFile): Promise<void> {
    const { path, revision } = file;
    if (loadingPaths.has(path)) return;
    loadingPaths.add(path);
    const previous = store.getState().get(path);
    let diff: LoadedDiff =
      previous?.revision === revision
        ? previous
        : { revision, hunks: [], loadedPageCount: 0, isComplete: false, error: null };
    try {
      do diff = await appendPage(file, diff);
      while (!diff.isComplete && diff.loadedPageCount < (previous?.loadedPageCount ?? 0));
    } catch (error) {
      diff = { ...diff, error };
    }
    loadingPaths.delete(path);
    store.setState(new Map(store.getState()).set(path, diff), true);
  }

  return { store, loadDiff };
}
