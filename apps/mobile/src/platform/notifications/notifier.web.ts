import { createEmitter } from '@voice-coding/protocol';
import type { SessionNotification } from '@voice-coding/voice';
import type { NotificationPermission, Notifier } from './notifier-types.ts';

function readPermission(): NotificationPermission {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createNotifier(): Notifier {
  const openings = createEmitter<[SessionNotification['session']]>();
  return {
    getPermission: () => Promise.resolve(readPermission()),
    requestPermission: async () =>
      readPermission() === 'denied' || Notification.requestPermission(),
    post({ session, title, body, isSilent }) {
      if (readPermission() !== 'granted') return () => undefined;
      const notification = new Notification(title, { body, silent: isSilent });
      notification.onclick = () => {
        window.focus();
        openings.emit(session);
      };
      // A notification that outlived its page could be neither opened nor withdrawn.
      function withdraw(): void {
        window.removeEventListener('pagehide', withdraw);
        notification.close();
      }
      window.addEventListener('pagehide', withdraw);
      return withdraw;
    },
    onOpened: openings.subscribe,
  };
}
