import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationPermission } from '../../platform/notifications/notifier-types.ts';
import { showErrorToast, useServices } from '../../services/index.ts';

export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
} {
  const { notifier, lifecycle } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notifications', 'permission'],
    queryFn: notifier.getPermission,
    staleTime: 0,
  });
  // The user may have changed it in the system's settings.
  useEffect(() => lifecycle.isForeground.subscribe(() => void refetch()), [lifecycle, refetch]);
  return {
    permission,
    requestPermission: () =>
      void notifier.requestPermission().then(() => refetch(), showErrorToast),
  };
}
