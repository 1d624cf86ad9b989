import type { Dispose } from '@voice-coding/protocol';
import { listNotifications, type SessionNotification } from '../dialogue/notifications.ts';
import type { DialogueState } from '../dialogue/state.ts';
import type { DialoguePorts, Dispatch } from './ports.ts';
import { createKeyedSubscription } from './subscription.ts';

interface MediaDriver {
  /** Makes the media session and the notifications match `state`. */
  applyState: (state: DialogueState) => void;
  dispose: Dispose;
}

export function createMediaDriver(
  { engines: { media }, postNotification }: DialoguePorts,
  dispatch: Dispatch,
): MediaDriver {
  const withdrawals = new Map<SessionNotification, Dispose>();
  const unsubscribe = media.onAudioRouteChange(() =>
    dispatch({ type: 'environmentChanged', changes: { audioRoute: media.getAudioRoute() } }),
  );
  const setSessionActive = createKeyedSubscription<true>(() =>
    media.startSession({
      onButton: (button) => dispatch({ type: 'mediaButtonPressed', button }),
      onInterruption: (isInterrupted) =>
        dispatch({ type: 'mediaSessionInterrupted', isInterrupted }),
    }),
  );

  function setNotifications(notifications: readonly SessionNotification[]): void {
    for (const [notification, withdraw] of withdrawals) {
      if (notifications.includes(notification)) continue;
      withdrawals.delete(notification);
      withdraw();
    }
    for (const notification of notifications) {
      if (!withdrawals.has(notification))
        withdrawals.set(notification, postNotification(notification));
    }
  }

  return {
    applyState(state) {
      setNotifications(listNotifications(state));
      setSessionActive(state.mediaSession.name !== 'off' || null);
    },
    dispose() {
      unsubscribe();
      setNotifications([]);
      setSessionActive(null);
    },
  };
}
