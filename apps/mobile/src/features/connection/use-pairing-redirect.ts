import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { openPairing } from '../../navigation/navigation.ts';
import { useServices } from '../../services/index.ts';
import { observeHosts } from '../../services/observe-hosts.ts';

/** Opens Pairing once when a host stops accepting this device, unless the user is working on another host. */
export function usePairingRedirect(): void {
  const { client } = useServices();
  const pathname = usePathname();
  const { hostId: currentHostId } = useGlobalSearchParams<{ hostId?: string }>();

  const redirectToPairing = useEffectEvent((hostId: string) => {
    if (pathname !== '/pair' && (currentHostId ?? hostId) === hostId) openPairing(hostId);
  });

  useEffect(
    () =>
      observeHosts(client, (host) => {
        let hasRedirected = false;
        function checkConnection(): void {
          const { status } = host.connection.getState();
          if (status === 'connected') hasRedirected = false;
          if (hasRedirected || (status !== 'refused' && status !== 'revoked')) return;
          hasRedirected = true;
          redirectToPairing(host.id);
        }
        checkConnection();
        return host.connection.subscribe(checkConnection);
      }),
    [client],
  );
}
