import {
  createEmitter,
  snapshotSchema,
  type Dispose,
  type ServerEvent,
  type Snapshot,
} from '@voice-coding/protocol';
import type { Storage } from '../storage/storage.ts';

/** `sessionIds` restricts `turns` and `controls`, which have an item for every session. */
type Reader<State> = (sessionIds?: string[]) => State;

export interface EventLog {
  /** Delivers `event` to every device and subscriber once the current transaction has committed. */
  publish: (event: ServerEvent) => void;
  subscribe: (listener: (event: ServerEvent) => void) => Dispose;
  /** A collection without a reader is empty. */
  registerSnapshot: <Key extends keyof Snapshot>(
    key: Key,
    readState: Reader<Snapshot[Key]>,
  ) => void;
  readCollection: <Key extends keyof Snapshot>(key: Key, sessionIds?: string[]) => Snapshot[Key];
  readSnapshot: Reader<Snapshot>;
}

export function createEventLog(storage: Storage): EventLog {
  const published = createEmitter<[ServerEvent]>();
  const snapshotReaders = new Map<string, Reader<unknown>>();
  const readCollection = (key: string, sessionIds?: string[]): unknown =>
    snapshotReaders.get(key)?.(sessionIds) ?? [];

  return {
    publish: (event) => storage.runAfterCommit(() => published.emit(event)),
    subscribe: published.subscribe,
    registerSnapshot: (key, readState) => void snapshotReaders.set(key, readState),
    readCollection: readCollection as EventLog['readCollection'],
    readSnapshot: (sessionIds) =>
      Object.fromEntries(
        Object.keys(snapshotSchema.shape).map((key) => [key, readCollection(key, sessionIds)]),
      ) as Snapshot,
  };
}
