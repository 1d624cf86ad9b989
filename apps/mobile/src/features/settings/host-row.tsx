import { useMutation } from '@tanstack/react-query';
import type { Host } from '@voice-coding/client';
import { formatHostAddress } from '@voice-coding/protocol';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  ConfirmDialog,
  formatTimestamp,
  spacing,
  Text,
} from '../../design-system/index.ts';
import { openProjects } from '../../navigation/navigation.ts';
import { useIsConnected, useServices } from '../../services/index.ts';
import { ConnectionIndicator } from '../connection/connection-indicator.tsx';
import { HostAddressSheet } from './host-address-sheet.tsx';

export function HostRow({ host }: { host: Host }): ReactNode {
  const { client, clock } = useServices();
  const { name, address, lastSeenAt, deviceId } = useStore(host.record);
  const deviceName = useStore(host.stores.devices, (devices) => devices.get(deviceId)?.name);
  const isConnected = useIsConnected(host);
  const [dialog, setDialog] = useState<'address' | 'unpair' | null>(null);
  const unpairing = useMutation({
    mutationFn: () => client.unpair(host.id),
    onSuccess() {
      if (client.hosts.getState().size === 0) openProjects();
    },
  });

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <View style={styles.details}>
        <Text isBold>{name}</Text>
        <Text variant="code" color="textMuted" selectable>
          {formatHostAddress(address)}
        </Text>
        {deviceName !== undefined && (
          <Text variant="caption" color="textMuted">
            Knows this device as “{deviceName}”
          </Text>
        )}
        <View style={styles.line}>
          <ConnectionIndicator host={host} />
          {!isConnected && (
            <Text variant="caption" color="textMuted">
              Last seen {formatTimestamp(lastSeenAt, clock.now())}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.line}>
        <Button label="Edit address" isCompact onPress={() => setDialog('address')} />
        <Button label="Unpair" variant="danger" isCompact onPress={() => setDialog('unpair')} />
      </View>
      {dialog === 'address' && <HostAddressSheet host={host} onClose={() => setDialog(null)} />}
      {dialog === 'unpair' && (
        <ConfirmDialog
          title={`Unpair from ${name}?`}
          message="Your sessions stay on the desktop. Drafts and unsent messages on this device are deleted, and you’ll need a new PIN to connect again."
          confirmLabel="Unpair"
          isDestructive
          isLoading={unpairing.isPending}
          onConfirm={() => unpairing.mutate()}
          onCancel={() => setDialog(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, maxWidth: '100%' },
});
