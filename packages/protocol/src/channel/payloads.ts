import * as z from 'zod';
import { commandOutcomeSchema } from '../command-error.ts';
import { count, id } from '../schemas/fields.ts';
import { reportedAddress } from '../schemas/pairing.ts';
import { snapshotSchema } from '../schemas/registry.ts';

/** A command, an event or one of the payloads below. Only `type` has been validated. */
export interface Payload {
  type: string;
  [field: string]: unknown;
}

export const payloadSchema = z.custom<Payload>(
  (value) => typeof (value as Partial<Payload> | null | undefined)?.type === 'string',
);

/** Serialized once, however many connections send it. */
export interface SerializedPayload {
  type: string;
  sessionId?: string;
  json: string;
}

const optionalId = id.optional();

/** A malformed `sessionId` stays out of the frame header; the payload's own schema reports it. */
export function getSessionId(payload: Payload): string | undefined {
  return optionalId.safeParse(payload.sessionId).data;
}

export function serializePayload(payload: Payload): SerializedPayload {
  return { type: payload.type, sessionId: getSessionId(payload), json: JSON.stringify(payload) };
}

/** A command's input fields are beside these. */
export const commandHeaderSchema = z.object({ type: id, commandId: id });

/** The first sealed frame of a connection. */
export const resumeSchema = z.object({
  type: z.literal('resume'),
  afterSeq: count,
  /** Null when the app holds no state. */
  logEpoch: id.nullable(),
  /** Random per app process or browser tab, whose previous socket this one replaces. */
  instanceId: id,
  /** The sessions whose streams to send. */
  sessionIds: z.array(id),
});
export type Resume = z.infer<typeof resumeSchema>;

/** Replaces the `sessionIds` of `resume`. It has no ack. */
export const subscribeSchema = z.object({ type: z.literal('subscribe'), sessionIds: z.array(id) });
export type Subscribe = z.infer<typeof subscribeSchema>;

/** What the companion sends besides events. */
export const hostPayloadSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ack'), commandId: id, outcome: commandOutcomeSchema }),
  z.object({ type: z.literal('snapshot'), logEpoch: id, lastSeq: count, state: snapshotSchema }),
  z.object({
    type: z.literal('resumed'),
    hostName: z.string(),
    addresses: z.array(reportedAddress.pick({ host: true, port: true })),
  }),
  z.object({ type: z.literal('revoked') }),
]);
export type HostPayload<Type = string> = z.infer<typeof hostPayloadSchema> & { type: Type };
