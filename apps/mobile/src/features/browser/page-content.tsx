import type { BrowserView } from '@voice-coding/protocol';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSessionScope } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { DesktopPage } from './desktop-page.tsx';
import { DevicePage } from './device-page.tsx';

interface PageContentProps {
  view: BrowserView | undefined;
  isVisible: boolean;
  showsKeyboard: boolean;
  onOpenHere: (url: string) => void;
}

/** Shows the session's page in the way that its owner allows. */
export function PageContent({
  view,
  isVisible,
  showsKeyboard,
  onOpenHere,
}: PageContentProps): ReactNode {
  const { host } = useSessionScope();
  const ownDeviceId = useStore(host.record, ({ deviceId }) => deviceId);
  const ownerName = useStore(
    host.stores.devices,
    (devices) => devices.get(view?.ownerDeviceId ?? '')?.name,
  );

  if (!view) {
    return (
      <ScreenState
        host={host}
        empty={{
          icon: Globe,
          title: 'No page open',
          message:
            'Enter an address, then draw on the page to show the agent what you mean. “localhost” is your desktop.',
        }}
      />
    );
  }
  if (view.ownerDeviceId === null)
    return (
      <DesktopPage dialog={view.page.dialog} isVisible={isVisible} showsKeyboard={showsKeyboard} />
    );
  if (view.ownerDeviceId === ownDeviceId) return <DevicePage initialUrl={view.page.url} />;
  return (
    <ScreenState
      host={host}
      empty={{
        icon: Smartphone,
        title: `Open on ${ownerName ?? 'another device'}`,
        message: view.page.dialog
          ? `The page waits for an answer there: “${view.page.dialog.message}”`
          : 'The controls above act on the page there.',
        action: { label: 'Open it here', onPress: () => onOpenHere(view.page.url) },
      }}
    />
  );
}
