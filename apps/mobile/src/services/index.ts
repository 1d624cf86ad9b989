export {
  showErrorToast,
  useCommand,
  useCommandQuery,
  useHostMutation,
  type LoadStatus,
} from './commands.ts';
export { getErrorText, isOfflineError } from './error-text.ts';
export {
  useDesktopHost,
  useHost,
  useHosts,
  useIsConnected,
  useIsOffline,
  useItems,
} from './hosts.ts';
export { useKnownProjectItems, useProjectItems } from './project-items.ts';
export { useServices } from './services.ts';
export { useSession, useSessionScope } from './session-scope.ts';
export { useAcceptsInput } from './use-accepts-input.ts';
export { useCountdown } from './use-countdown.ts';
export { useDraft } from './use-draft.ts';
export { useFormCommand } from './use-form-command.ts';
export { useEventInvalidation } from './use-event-invalidation.ts';
export { useThrottledStore } from './use-throttled-store.ts';
export { useVoiceStatus } from './voice-status.ts';
