import type { BackgroundSupport } from '@voice-coding/voice';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ListRow, Section, Switch } from '../../design-system/index.ts';
import { useServices } from '../../services/index.ts';
import { settingsStore, updateSettings } from '../../services/settings-store.ts';
import { BACKGROUND_RUNNING_LABEL, BACKGROUND_RUNNING_TEXTS } from './background-text.ts';
import { useNotificationPermission } from './use-notification-permission.ts';

function describeNotifications(support: BackgroundSupport, isDenied: boolean): string {
  if (support === 'phone') {
    return isDenied
      ? 'Blocked. Allow notifications for this app in the phone’s settings.'
      : 'For approvals, questions, failures and finished turns, while the app runs in the background.';
  }
  return isDenied
    ? 'Blocked. Allow notifications in the site settings beside the address bar.'
    : 'For approvals, questions, failures and finished turns, while this window is hidden.';
}

export function BackgroundSettings(): ReactNode {
  const { backgroundSupport } = useServices().speech.media;
  const { backgroundRunning, speaksOnLoudspeaker, notifications } = useStore(settingsStore);
  const { permission, requestPermission } = useNotificationPermission();
  const description = BACKGROUND_RUNNING_TEXTS[backgroundSupport];

  function setBackgroundRunning(value: boolean): void {
    updateSettings({ backgroundRunning: value, wasBackgroundRunningOffered: true });
    if (value && notifications) requestPermission();
  }

  function setNotifications(value: boolean): void {
    updateSettings({ notifications: value });
    if (value) requestPermission();
  }

  if (backgroundSupport === 'none') {
    return (
      <Section title="In the background">
        <ListRow title={BACKGROUND_RUNNING_LABEL} subtitle={description} />
      </Section>
    );
  }
  return (
    <Section title="In the background">
      <Switch
        label={BACKGROUND_RUNNING_LABEL}
        description={description}
        value={backgroundRunning}
        onChange={setBackgroundRunning}
      />
      {backgroundSupport === 'phone' && backgroundRunning && (
        <Switch
          label="Speak on the loudspeaker"
          description="When off, a locked phone without a headset only chimes."
          value={speaksOnLoudspeaker}
          onChange={(value) => updateSettings({ speaksOnLoudspeaker: value })}
        />
      )}
      <Switch
        label="Notifications"
        description={describeNotifications(backgroundSupport, permission === 'denied')}
        value={notifications && permission === 'granted'}
        onChange={setNotifications}
      />
    </Section>
  );
}
