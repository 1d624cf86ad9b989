import type { Host } from '@voice-coding/client';
import type { Device } from '@voice-coding/protocol';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ConfirmDialog,
  ListRow,
  Section,
  StatusIndicator,
  Text,
} from '../../design-system/index.ts';
import { useCommand, useIsConnected, useItems } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { useDesktopSheet } from './desktop-navigation.ts';
import { PairDeviceSheet } from './pair-device-sheet.tsx';

const NO_DEVICES = {
  icon: Smartphone,
  title: 'No paired devices',
  message: 'Pair your phone to keep working away from this desk.',
};

export function DevicesSection({ host }: { host: Host }): ReactNode {
  const devices = useItems(host.stores.devices, ({ role }) => role === 'device');
  const sheet = useDesktopSheet('pair');
  const pairButton = (
    <Button label="Pair a device" icon={QrCode} variant="primary" isCompact onPress={sheet.open} />
  );
  return (
    <>
      <Section title="Paired devices" accessory={pairButton}>
        {devices.length === 0 && <ScreenState host={host} empty={NO_DEVICES} />}
        {devices.map((device) => (
          <DeviceRow key={device.id} host={host} device={device} />
        ))}
      </Section>
      {sheet.isOpen && <PairDeviceSheet host={host} onClose={sheet.close} />}
    </>
  );
}

function formatDateTime(timestamp: number): string {
  return new Date(timestamp).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' });
}

function DeviceRow({ host, device }: { host: Host; device: Device }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useCommand(host, 'device.revoke');
  // Only the host knows which devices are connected now.
  const isStatusKnown = useIsConnected(host);
  const status = device.isConnected
    ? ({ label: 'Connected', color: 'success' } as const)
    : ({ label: `Last seen ${formatDateTime(device.lastSeenAt)}`, color: 'textMuted' } as const);
  return (
    <>
      <ListRow
        icon={Smartphone}
        title={device.name}
        subtitle={
          <>
            {isStatusKnown && <StatusIndicator {...status} />}
            <Text variant="caption" color="textMuted">
              Paired {formatDateTime(device.pairedAt)}
            </Text>
          </>
        }
        actions={
          <Button
            label="Revoke"
            accessibilityLabel={`Revoke ${device.name}`}
            variant="plain"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Revoke ${device.name}?`}
          message="It loses access to this desktop at once, until you pair it again."
          confirmLabel="Revoke"
          isDestructive
          isLoading={revocation.isPending}
          onConfirm={() => revocation.mutate({ deviceId: device.id })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
