export type { EventOrigin, HostChannel, RequestOptions } from './connection/host-channel.ts';
export type { Collection, CollectionStore } from './stores/collection-store.ts';
export type { HostStores } from './stores/host-stores.ts';
export type { MessageHistory } from './stores/messages/message-history.ts';
