import type { Host } from '@voice-coding/client';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Sheet } from '../../design-system/index.ts';
import { useCommandQuery, useIsConnected } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { PairingOffer } from './pairing-offer.tsx';

/** A wrong guess, another window or the CLI can lock or replace the PIN. The link is loopback. */
const PIN_CHECK_INTERVAL_MS = 1000;

/** Pairing is open while this sheet is mounted. It closes itself when a device has paired. */
export function PairDeviceSheet({ host, onClose }: { host: Host; onClose: () => void }): ReactNode {
  const offer = useCommandQuery(
    host,
    'pairing.open',
    {},
    // A refetch at a reconnect would replace the PIN that the user is typing.
    { gcTime: 0, staleTime: ({ state }) => (state.status === 'success' ? 'static' : 0) },
  );
  const pin = offer.data?.pin;
  const { data: pinStatus } = useCommandQuery(
    host,
    'pairing.checkPin',
    { pin: pin ?? '' },
    { enabled: pin !== undefined, gcTime: 0, refetchInterval: PIN_CHECK_INTERVAL_MS },
  );
  const isConnected = useIsConnected(host);
  const handleDevicePaired = useEffectEvent(onClose);
  // If this fails, the PIN still expires.
  const closePairing = useEffectEvent(
    () => void host.channel.request('pairing.close', { pin }).catch(() => undefined),
  );

  useEffect(() => {
    const unsubscribe = host.channel.onEvent((event) => {
      if (event.type === 'device.paired' && event.device.role === 'device') handleDevicePaired();
    });
    return () => {
      unsubscribe();
      closePairing();
    };
  }, [host]);

  return (
    <Sheet title="Pair a device" onClose={onClose}>
      {offer.isSuccess && isConnected ? (
        <PairingOffer
          offer={{ ...offer.data, isCurrent: true, ...pinStatus }}
          onRequestNewPin={() => void offer.refetch()}
        />
      ) : (
        <ScreenState
          host={host}
          query={offer}
          loadingLabel="Getting a PIN…"
          errorTitle="Couldn’t get a PIN"
        />
      )}
    </Sheet>
  );
}
