import * as z from 'zod';

export const commandErrorCodeSchema = z.enum([
  'invalid_input',
  'unknown_command',
  'forbidden',
  'not_found',
  'conflict',
  'limit_exceeded',
  'storage_full',
  'interrupted',
  'unavailable',
  'internal',
  'offline',
  'timeout',
]);
export type CommandErrorCode = z.infer<typeof commandErrorCodeSchema>;

export const commandFailureSchema = z.object({
  code: commandErrorCodeSchema,
  /** Technical description that names the parameters and values. */
  message: z.string(),
  /** Cause and remedy for display. Without it, the app derives the text from `code`. */
  userMessage: z.string().optional(),
});
export type CommandFailure = z.infer<typeof commandFailureSchema>;

export const commandOutcomeSchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), result: z.unknown() }),
  z.object({ ok: z.literal(false), error: commandFailureSchema }),
]);
export type CommandOutcome = z.infer<typeof commandOutcomeSchema>;

/** Thrown by a command handler in the companion, and thrown again by the client's `request`. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
  readonly code: CommandErrorCode;
  readonly userMessage: string | undefined;

  constructor(code: CommandErrorCode, message: string, userMessage?: string) {
    super(message);
    this.code = code;
    this.userMessage = userMessage;
  }

  toFailure(): CommandFailure {
    return { code: this.code, message: this.message, userMessage: this.userMessage };
  }
}
