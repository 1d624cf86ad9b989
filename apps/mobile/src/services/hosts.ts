import type { Collection, CollectionStore, Host } from '@voice-coding/client';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from './services.ts';

/** Returns the matching items and renders again only when one of them changes. */
export function useItems<Item>(
  store: CollectionStore<Item>,
  predicate: (item: Item) => boolean = () => true,
): Item[] {
  return useStore(
    store,
    useShallow((items: Collection<Item>) => [...items.values()].filter(predicate)),
  );
}

/** In pairing order. */
export function useHosts(): Host[] {
  return useItems(useServices().client.hosts);
}

export function useHost(hostId: string): Host | undefined {
  return useStore(useServices().client.hosts, (hosts) => hosts.get(hostId));
}

export function useIsConnected(host: Host): boolean {
  return useStore(host.connection, ({ status }) => status === 'connected');
}

/** False during the first connection attempt, so that a start does not flash an offline state. */
export function useIsOffline(host: Host): boolean {
  return useStore(
    host.connection,
    ({ status }) => status !== 'connected' && status !== 'connecting',
  );
}

/** Returns the host whose desktop window this app is, if any. */
export function useDesktopHost(): Host | undefined {
  return useHosts().find((host) => host.record.getState().role === 'desktop');
}
