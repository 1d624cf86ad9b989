import type { Host } from '@voice-coding/client';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../design-system/index.ts';
import { openPairing } from '../../navigation/navigation.ts';
import { getPageUrl, reloadPage } from '../../platform/page-location';
import { useIsFocused } from 'expo-router';
import { useServices } from '../../services/index.ts';
import { getRefusalText, UPDATE_TEXTS } from './connection-text.ts';

/** A quicker attempt shows no banner, which would only shift the layout. */
const CONNECTING_BANNER_DELAY_MS = 1000;

interface ConnectionBannerProps {
  host: Host;
  style?: StyleProp<ViewStyle>;
}

/** Marks the screen's content as cached while an attempt, which can take 10 s, has no result. */
function ConnectingBanner({ style }: Pick<ConnectionBannerProps, 'style'>): ReactNode {
  const { clock } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => clock.setTimeout(() => setIsVisible(true), CONNECTING_BANNER_DELAY_MS), [clock]);
  return isVisible && <Banner icon={WifiOff} message="Connecting…" style={style} />;
}

export function ConnectionBanner({ host, style }: ConnectionBannerProps): ReactNode {
  const connection = useStore(host.connection);
  const hostName = useStore(host.record, ({ name }) => name);
  // Screens lower in the stack stay mounted, and their alerts would be announced as well.
  if (!useIsFocused()) return null;

  const retryActions = [{ label: 'Try now', onPress: host.reconnect }];
  switch (connection.status) {
    case 'connecting':
      return <ConnectingBanner style={style} />;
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
          // A companion serves its own web app, and an installed one has no reload button.
          actions={
            connection.outdatedSide === 'app' && getPageUrl()
              ? [{ label: 'Reload', onPress: reloadPage }]
              : retryActions
          }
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
