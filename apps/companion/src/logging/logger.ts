/** Identifiers, codes and counts only: never a PIN, a key or message text. */
export type LogFields = Record<string, string | number | boolean | null | undefined>;

export type Logger = Record<
  'info' | 'warn' | 'error',
  (message: string, fields?: LogFields) => void
>;

/** Omits `error.message`, which can quote text from the user or an agent. */
export function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  return {
    errorName: error.name,
    errorCode: (error as NodeJS.ErrnoException).code,
    stackFrames: error.stack
      ?.replace(error.message, '')
      .match(/^ {4}at .+$/gm)
      ?.join('\n'),
  };
}
