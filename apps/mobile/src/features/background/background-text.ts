import type { BackgroundSupport } from '@voice-coding/voice';

export const BACKGROUND_RUNNING_LABEL = 'Keep running in the background';

export const BACKGROUND_RUNNING_TEXTS: Record<BackgroundSupport, string> = {
  phone:
    'Reads results and requests aloud and notifies you while the phone is locked. It uses more battery and pauses your music while an agent works or waits. It never listens.',
  desktop:
    'Reads results and requests aloud while this window is hidden, and takes over the media keys meanwhile. It never listens.',
  none: 'A phone’s browser stops the app and its notifications when you lock the phone or leave the page. Use Lock touch in the voice view instead.',
};
