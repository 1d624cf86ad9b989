import { createTaskQueue, type ChangedFile, type TextPage } from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseHunks, type DiffHunk } from '../../views/diff/parse-unified-diff.ts';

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
  /**
   * Adds the next page. For a new revision, replaces the loaded pages in one step instead.
   * Loads run one at a time, and `signal` cancels one that has not started, so that scrolling past
   * many files does not delay the visible ones.
   */
  loadDiff: (file: ChangedFile, signal?: AbortSignal) => Promise<void>;
}

export function createFileDiffLoader(
  readPage: (file: ChangedFile, pageIndex: number) => Promise<TextPage>,
): FileDiffLoader {
  const store = createStore<ReadonlyMap<string, LoadedDiff>>(() => new Map());
  const loadQueue = createTaskQueue();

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

  async function loadPages(file: ChangedFile, previous: LoadedDiff | undefined): Promise<void> {
    const { path, revision } = file;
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
    store.setState(new Map(store.getState()).set(path, diff), true);
  }

  function loadDiff(file: ChangedFile, signal?: AbortSignal): Promise<void> {
    const diff = store.getState().get(file.path);
    return loadQueue.enqueueTask(async () => {
      const isDuplicate = store.getState().get(file.path) !== diff;
      if (!isDuplicate && !signal?.aborted) await loadPages(file, diff);
    });
  }

  return { store, loadDiff };
}
