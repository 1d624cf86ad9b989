import type { Host } from '@voice-coding/client';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ErrorState, LoadingState, Sheet } from '../../design-system/index.ts';
import { getErrorText, useCommandQuery } from '../../services/index.ts';
import { PairingOffer } from './pairing-offer.tsx';

/** Pairing is open while this sheet is mounted. It closes itself when a device has paired. */
export function PairDeviceSheet({ host, onClose }: { host: Host; onClose: () => void }): ReactNode {
  const { data: offer, error, refetch } = useCommandQuery(host, 'pairing.open', {}, { gcTime: 0 });
  const requestNewPin = (): void => void refetch();
  const handleDevicePaired = useEffectEvent(onClose);

  useEffect(() => {
    const unsubscribe = host.channel.onEvent((event) => {
      if (event.type === 'device.paired' && event.device.role === 'device') handleDevicePaired();
    });
    return () => {
      unsubscribe();
      // If this fails, the PIN still expires.
      host.channel.request('pairing.close', {}).catch(() => undefined);
    };
  }, [host]);

  function renderContent(): ReactNode {
    if (error)
      return (
        <ErrorState
          title="Couldn’t get a PIN"
          message={getErrorText(error)}
          onRetry={requestNewPin}
        />
      );
    if (!offer) return <LoadingState label="Getting a PIN" />;
    return <PairingOffer offer={offer} onRequestNewPin={requestNewPin} />;
  }

  return (
    <Sheet title="Pair a device" onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
