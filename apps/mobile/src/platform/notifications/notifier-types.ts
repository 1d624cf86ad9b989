import type { Dispose } from '@voice-coding/protocol';
import type { SessionNotification } from '@voice-coding/voice';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. No platform registers with a push service. */
export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  /** A browser asks only inside a tap. */
  requestPermission: () => Promise<unknown>;
  /** Shows nothing without permission. The result withdraws `notification`. */
  post: (notification: SessionNotification) => Dispose;
  /** Also reports the notification that has launched the app. */
  onOpened: (listener: (session: SessionNotification['session']) => void) => Dispose;
}
