import { useEffect } from 'react';
import { useServices } from '../../services/index.ts';

/** Belongs in the root layout: a notification can launch the app, and navigation needs a mounted router. */
export function useOpenedNotifications(): void {
  const { notifier, voice } = useServices();
  useEffect(
    () => notifier.onOpened((session) => voice.dispatch({ type: 'notificationOpened', session })),
    [notifier, voice],
  );
}
