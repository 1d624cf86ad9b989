import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../design-system/index.ts';
import { showErrorToast, useServices } from '../../services/index.ts';
import { settingsStore, updateSettings } from '../../services/settings-store.ts';
import { BACKGROUND_RUNNING_LABEL, BACKGROUND_RUNNING_TEXTS } from './background-text.ts';

/** The phone app shows the offer until the user accepts or dismisses it. */
export function useIsBackgroundOfferDue(): boolean {
  const { backgroundSupport } = useServices().speech.media;
  const wasOffered = useStore(settingsStore, (settings) => settings.wasBackgroundRunningOffered);
  return !wasOffered && backgroundSupport === 'phone';
}

export function BackgroundOffer(): ReactNode {
  const { notifier } = useServices();

  function acceptOffer(): void {
    updateSettings({ backgroundRunning: true, wasBackgroundRunningOffered: true });
    notifier.requestPermission().catch(showErrorToast);
  }

  return (
    <Banner
      icon={Lock}
      message={`${BACKGROUND_RUNNING_LABEL}?`}
      detail={BACKGROUND_RUNNING_TEXTS.phone}
      actions={[{ label: 'Turn on', onPress: acceptOffer }]}
      onDismiss={() => updateSettings({ wasBackgroundRunningOffered: true })}
    />
  );
}
