export const BATCH_INTERVAL_MS = 4;

export interface OutputBatcher {
  write: (data: string) => void;
  flush: () => void;
}

/**
 * Joins the reads of a PTY. Each has at most 4 KiB, and a frame per read costs more than parsing it.
 * The first read after an idle interval, such as an echo, is passed to `onBatch` synchronously.
 */
export function createOutputBatcher(onBatch: (data: string) => void): OutputBatcher {
  let pendingData = '';
  let isIdle = true;

  function flush(): void {
    const data = pendingData;
    pendingData = '';
    if (data !== '') onBatch(data);
  }

  function startInterval(): void {
    isIdle = pendingData === '';
    if (!isIdle) setTimeout(startInterval, BATCH_INTERVAL_MS);
    flush();
  }

  return {
    write(data) {
      pendingData += data;
      if (isIdle) startInterval();
    },
    flush,
  };
}
