import type { Clock } from '@voice-coding/protocol';
import { AppState, Platform } from 'react-native';

/** iOS can fail the connection before its alert has appeared. */
const ALERT_DELAY_MS = 1000;

/** Only iOS has a setting that denies an app the local network. */
export const needsLocalNetworkPermission = (): boolean => Platform.OS === 'ios';

/**
 * iOS fails an app's first connection to the local network while it asks for permission (Apple
 * TN3179), and has no API for that permission. The app is `inactive` under the alert, so a failure
 * beside that state is repeated once the app is active again.
 */
export async function retryAfterLocalNetworkAlert<Result>(
  clock: Clock,
  connect: () => Promise<Result>,
  isUnreachable: (result: Result) => boolean,
): Promise<Result> {
  if (!needsLocalNetworkPermission()) return connect();
  let reportAlert: (wasShown: boolean) => void;
  let reportActive: () => void;
  const alertShown = new Promise<boolean>((resolve) => (reportAlert = resolve));
  const activeAgain = new Promise<void>((resolve) => (reportActive = resolve));
  const subscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? reportActive() : reportAlert(true),
  );
  try {
    const result = await connect();
    if (!isUnreachable(result)) return result;
    clock.setTimeout(() => reportAlert(false), ALERT_DELAY_MS);
    if (!(await alertShown)) return result;
    await activeAgain;
    return await connect();
  } finally {
    subscription.remove();
  }
}
