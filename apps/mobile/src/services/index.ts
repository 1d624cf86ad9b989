export { showErrorToast, useCommand, useCommandQuery } from './commands.ts';
export { getErrorText } from './error-text.ts';
export { useDesktopHost, useHost, useHosts, useIsConnected, useItems } from './hosts.ts';
export { useServices } from './services.ts';
export { useSession, useSessionScope } from './session-scope.ts';
export { useCountdown } from './use-countdown.ts';
export { useEventInvalidation } from './use-event-invalidation.ts';
export { useThrottledStore } from './use-throttled-store.ts';
export { useIsRequestShown, useVoiceStatus } from './voice-status.ts';
