import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';
import type { Notifier } from './notifier-types.ts';

const CHANNEL_ID = 'sessions';
const sessionKeySchema = z.object({ hostId: z.string(), sessionId: z.string() });

function logFailure(error: unknown): void {
  console.error('expo-notifications failed', error);
}

async function prepareNotifications(): Promise<void> {
  // Those of an earlier process could no longer be withdrawn.
  await Notifications.dismissAllNotificationsAsync();
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Sessions',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotifier(): Notifier {
  const preparation = prepareNotifications().catch(logFailure);
  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    post({ session, title, body, isSilent }) {
      const identifier = preparation.then(() =>
        Notifications.scheduleNotificationAsync({
          content: { title, body, sound: !isSilent, data: { ...session } },
          trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
        }),
      );
      identifier.catch(logFailure);
      return () => void identifier.then(Notifications.dismissNotificationAsync).catch(logFailure);
    },
    onOpened(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const session = sessionKeySchema.safeParse(response?.notification.request.content.data);
        if (!session.success) return;
        Notifications.clearLastNotificationResponse();
        listener(session.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
