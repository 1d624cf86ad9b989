import type { ServerEvent, Snapshot } from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HostChannel } from '../connection/host-channel.ts';

/** Items by key, in insertion order. An item keeps its identity until it changes. */
export type Collection<Item> = ReadonlyMap<string, Item>;
export type CollectionStore<Item> = StoreApi<Collection<Item>>;

export interface CollectionDefinition<Item> {
  readSnapshot: (snapshot: Snapshot) => Collection<Item>;
  /** Pure. Returns `items` itself for an event that does not concern the collection. */
  applyEvent: (items: Collection<Item>, event: ServerEvent) => Collection<Item>;
}

export function createCollectionStore<Item>(
  channel: HostChannel,
  { readSnapshot, applyEvent }: CollectionDefinition<Item>,
): CollectionStore<Item> {
  const store = createStore<Collection<Item>>(() => new Map());
  channel.onSnapshot((snapshot) => store.setState(readSnapshot(snapshot), true));
  channel.onEvent((event) => store.setState(applyEvent(store.getState(), event), true));
  return store;
}

export function indexBy<Key extends string, Item extends Record<Key, string>>(
  items: readonly Item[],
  key: Key,
): Collection<Item> {
  return new Map(items.map((item) => [item[key], item]));
}

export function setItem<Item>(items: Collection<Item>, key: string, item: Item): Collection<Item> {
  return new Map(items).set(key, item);
}

export function removeItem<Item>(items: Collection<Item>, key: string): Collection<Item> {
  const remainingItems = new Map(items);
  return remainingItems.delete(key) ? remainingItems : items;
}
