import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { count, id, timestamp } from './fields.ts';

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

const grantOffers = z.object({ edits: grantOffer, command: grantOffer });
export type GrantOffers = z.infer<typeof grantOffers>;

/** Lets the companion approve the session's requests within `scope`. A command grant has one prefix. */
const grant = z.object({ id, sessionId: id, scope: grantScope, createdAt: timestamp });
export type Grant = z.infer<typeof grant>;

export const commands = {
  /** Opens an approval of the action type `grant`, unless one is open or edits are granted already. */
  'grant.request': defineCommand({ sessionId: id }, { isGranted: z.boolean() }),
  /** Without `grantId`, revokes all grants of the session. */
  'grant.revoke': defineCommand({ sessionId: id, grantId: id.optional() }, { revokedCount: count }),
};

export const events = {
  'grant.added': z.object({ sessionId: id, grant }),
  'grant.removed': z.object({ sessionId: id, grantId: id }),
  /** Replaces the offers of a pending approval after the session's grants have changed. */
  'grant.offers': z.object({ sessionId: id, approvalId: id, grantOffers }),
};

/** Oldest first. */
export const snapshot = { grants: z.array(grant) };
