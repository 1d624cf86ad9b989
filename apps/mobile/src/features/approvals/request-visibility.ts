import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsTyping } from '../../design-system/index.ts';
import { useVoiceStatus } from '../../services/index.ts';

/** The request whose sheet opened last. Typing in that sheet must not close it. */
const useOpenedRequestId = create<string | null>(() => null);

/** True while the current request's sheet stays closed, because it would take the user's keystrokes. */
export function useIsRequestDeferred(): boolean {
  const requestId = useVoiceStatus(({ request }) => request?.id);
  const openedRequestId = useOpenedRequestId();
  return useIsTyping() && requestId !== openedRequestId;
}

/** Whether the sheet of the approval or question `requestId` is open. */
export function useIsRequestShown(requestId: string): boolean {
  const isPresented = useVoiceStatus(
    ({ request }) => request?.id === requestId && !request.isDismissed,
  );
  const isShown = !useIsRequestDeferred() && isPresented;
  useEffect(() => {
    if (isShown) useOpenedRequestId.setState(requestId);
  }, [isShown, requestId]);
  return isShown;
}
