import * as z from 'zod';

/** `device` is a PIN-paired app, `desktop` the desktop window, `control` the CLI. Each includes the rights of the previous one. */
export const CALLER_ROLES = ['device', 'desktop', 'control'] as const;
export type CallerRole = (typeof CALLER_ROLES)[number];

export interface CommandDefinition<Input extends z.ZodRawShape, Result extends z.ZodRawShape> {
  input: z.ZodObject<Input>;
  result: z.ZodObject<Result>;
  requiredRole: CallerRole;
}

export function defineCommand<Input extends z.ZodRawShape, Result extends z.ZodRawShape>(
  input: Input,
  result: Result,
  requiredRole: CallerRole = 'device',
): CommandDefinition<Input, Result> {
  return { input: z.object(input), result: z.object(result), requiredRole };
}
