import { CommandError, type CommandErrorCode } from '@voice-coding/protocol';

const ERROR_TEXTS: Record<CommandErrorCode, string> = {
  invalid_input: 'Your desktop couldn’t use that. Check what you entered and try again.',
  unknown_command: 'Your desktop doesn’t support this yet. Update the desktop app.',
  forbidden: 'This can only be done in the desktop app.',
  not_found: 'That no longer exists on your desktop.',
  conflict: 'That changed in the meantime. Check it and try again.',
  limit_exceeded: 'That’s more than your desktop accepts. Try something smaller.',
  storage_full: 'Your desktop’s disk is full. Free some space and try again.',
  interrupted: 'The desktop app restarted partway through. Check the result before trying again.',
  unavailable: 'That isn’t available on your desktop right now. Try again in a moment.',
  internal: 'Something went wrong. Try again.',
  offline: 'Your desktop isn’t connected. Try again once it’s back.',
  timeout: 'Your desktop didn’t answer in time. Check the connection and try again.',
};

/** Returns the cause and remedy of a failure in the user's words. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof CommandError)) return ERROR_TEXTS.internal;
  return error.userMessage ?? ERROR_TEXTS[error.code];
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof CommandError && error.code === 'offline';
}
