import type { Host } from '@voice-coding/client';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../design-system/index.ts';
import { openPairing } from '../../navigation/navigation.ts';
import { useIsFocused } from 'expo-router';
import { getRefusalText, UPDATE_TEXTS } from './connection-text.ts';

interface ConnectionBannerProps {
  host: Host;
  style?: StyleProp<ViewStyle>;
}

export function ConnectionBanner({ host, style }: ConnectionBannerProps): ReactNode {
  const connection = useStore(host.connection);
  const hostName = useStore(host.record, ({ name }) => name);
  // Screens lower in the stack stay mounted, and their alerts would be announced as well.
  if (!useIsFocused()) return null;

  const retryActions = [{ label: 'Try now', onPress: host.reconnect }];
  switch (connection.status) {
    case 'connecting':
    case 'connected':
      return null;
    case 'reconnecting':
      return (
        <Banner
          tone="warning"
          icon={WifiOff}
          message="Reconnecting…"
          actions={retryActions}
          style={style}
        />
      );
    case 'incompatible':
      return (
        <Banner
          tone="danger"
          message={UPDATE_TEXTS[connection.outdatedSide]}
          actions={retryActions}
          style={style}
        />
      );
    case 'refused':
    case 'revoked':
      return (
        <Banner
          tone="danger"
          message={getRefusalText(connection.status, hostName)}
          actions={[{ label: 'Pair again', onPress: () => openPairing(host.id) }]}
          style={style}
        />
      );
  }
}
