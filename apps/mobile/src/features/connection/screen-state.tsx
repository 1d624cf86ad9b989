import type { ConnectionState, Host } from '@voice-coding/client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  EmptyState,
  InlineState,
  LoadingState,
  type EmptyStateProps,
} from '../../design-system/index.ts';
import { getErrorText, type LoadStatus } from '../../services/index.ts';

const WAITING_TITLE = 'Waiting for your desktop…';

/** A state without an icon shows a spinner. */
type StateContent = EmptyStateProps | { icon?: undefined; title: string };

interface ScreenStateProps {
  host: Host;
  /** Omit it for content that arrives with the connection. */
  query?: LoadStatus;
  loadingLabel?: string;
  errorTitle?: string;
  /** Shown only while the host is connected and `query` has succeeded. */
  empty?: EmptyStateProps;
  /** One row, for the end of a list that has items. */
  isInline?: boolean;
}

function describeConnection(connection: ConnectionState, host: Host): StateContent | undefined {
  switch (connection.status) {
    case 'connected':
      return undefined;
    case 'connecting':
      return { title: WAITING_TITLE };
    case 'reconnecting':
      return {
        icon: WifiOff,
        title: WAITING_TITLE,
        message: 'This loads once it’s back. Check that it’s awake and on your network or VPN.',
        action: { label: 'Try again', onPress: host.reconnect },
      };
    case 'incompatible': {
      const subject = connection.outdatedSide === 'app' ? 'this app' : 'the desktop app';
      return { icon: Unplug, title: `Update ${subject} to see this` };
    }
    case 'refused':
    case 'revoked':
      return { icon: Unplug, title: 'Pair with your desktop again to see this' };
  }
}

/** Says why content from `host` is absent: no connection, an error, a load, or nothing to list. */
export function ScreenState({
  host,
  query,
  loadingLabel = 'Loading…',
  errorTitle = 'Couldn’t load this',
  empty,
  isInline = false,
}: ScreenStateProps): ReactNode {
  const connection = useStore(host.connection);

  function describeQuery(): StateContent | undefined {
    if (!query || query.isSuccess) return empty;
    if (!query.error) return { title: loadingLabel };
    return {
      icon: CircleAlert,
      iconColor: 'danger',
      title: errorTitle,
      message: getErrorText(query.error),
      action: { label: 'Try again', onPress: () => void query.refetch() },
    };
  }

  const content = describeConnection(connection, host) ?? describeQuery();
  if (!content) return null;
  if (isInline) return <InlineState {...content} />;
  return content.icon ? <EmptyState {...content} /> : <LoadingState label={content.title} />;
}
