import {
  createEmitter,
  snapshotSchema,
  type Dispose,
  type ServerEvent,
  type Snapshot,
} from '@voice-coding/protocol';
import type { Storage } from '../storage/storage.ts';

export interface EventLog {
  /** Delivers `event` to every device and subscriber once the current transaction has committed. */
  publish: (event: ServerEvent) => void;
  subscribe: (listener: (event: ServerEvent) => void) => Dispose;
  /** A collection without a reader is empty. */
  registerSnapshot: <Key extends keyof Snapshot>(key: Key, readState: () => Snapshot[Key]) => void;
  readSnapshot: () => Snapshot;
}

export function createEventLog(storage: Storage): EventLog {
  const published = createEmitter<[ServerEvent]>();
  const snapshotReaders = new Map<string, () => unknown>(
    Object.keys(snapshotSchema.shape).map((key) => [key, () => []]),
  );

  return {
    publish: (event) => storage.runAfterCommit(() => published.emit(event)),
    subscribe: published.subscribe,
    registerSnapshot: (key, readState) => void snapshotReaders.set(key, readState),
    readSnapshot: () =>
      Object.fromEntries(
        snapshotReaders.entries().map(([key, readState]) => [key, readState()]),
      ) as Snapshot,
  };
}
