import {
  createEmitter,
  type Dispose,
  type ServerEvent,
  type Snapshot,
} from '@voice-coding/protocol';
import type { Storage } from '../storage/storage.ts';

export interface EventLog {
  /** Delivers `event` to every device and subscriber once the current transaction has committed. */
  publish: (event: ServerEvent) => void;
  subscribe: (listener: (event: ServerEvent, eventSeq: number) => void) => Dispose;
  registerSnapshot: <Key extends keyof Snapshot>(key: Key, readState: () => Snapshot[Key]) => void;
  readSnapshot: () => Snapshot;
}

export function createEventLog(storage: Storage): EventLog {
  const published = createEmitter<[ServerEvent, number]>();
  const snapshotReaders = new Map<string, () => unknown>();
  let lastEventSeq = 0;

  return {
    publish: (event) => storage.runAfterCommit(() => published.emit(event, ++lastEventSeq)),
    subscribe: published.subscribe,
    registerSnapshot: (key, readState) => void snapshotReaders.set(key, readState),
    readSnapshot: () =>
      Object.fromEntries(
        snapshotReaders.entries().map(([key, readState]) => [key, readState()]),
      ) as Snapshot,
  };
}
