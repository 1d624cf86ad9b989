import * as z from 'zod';

export const grantScope = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('edits') }),
  /** Each prefix is the leading words of a command, such as `['npm', 'test']`. */
  z.object({ kind: z.literal('command'), prefixes: z.array(z.array(z.string())) }),
]);
export type GrantScope = z.infer<typeof grantScope>;

export const grantOffer = z.union([
  z.object({ scope: grantScope, letsAgentRunOwnCode: z.boolean() }),
  /** `refusal` is text for the user. */
  z.object({ refusal: z.string() }),
]);
export type GrantOffer = z.infer<typeof grantOffer>;
