import { concatBytes } from '@noble/ciphers/utils.js';
import * as z from 'zod';
import { CHUNK_BYTES, SEND_WINDOW_BYTES } from '../limits.ts';
import { decodePayload, openFrame, type FrameCipher, type OpenedFrame } from './frame.ts';
import { payloadSchema, type Payload } from './payloads.ts';

const RECEIPT_INTERVAL_BYTES = SEND_WINDOW_BYTES / 4;

const chunkSchema = z.object({ isLast: z.boolean() });
const batchSchema = z.object({ payloads: z.array(payloadSchema) });

export type Reception =
  | {
      status: 'accepted';
      payloads: Payload[];
      isChunk: boolean;
      /** Set when a `receipt` is due: the plaintext bytes received on this connection. */
      receiptByteCount: number | null;
    }
  /** The frame is not authentic, or repeats a `seq`. */
  | { status: 'dropped' }
  /** The connection cannot continue. */
  | { status: 'failed'; reason: 'sequence gap' | 'invalid payload' };

/** Returns a function that turns each incoming message into the payloads that it completes. */
export function createFrameReceiver(
  cipher: FrameCipher,
  maxPayloadBytes: number,
): (message: unknown) => Reception {
  const chunks: Uint8Array[] = [];
  let lastSeq = 0;
  let receivedByteCount = 0;
  let reportedByteCount = 0;

  function addChunk({ payload, data }: OpenedFrame): Payload | null {
    if (chunks.length * CHUNK_BYTES + data.length > maxPayloadBytes) {
      throw new RangeError(`chunked payload exceeds maxPayloadBytes ${maxPayloadBytes}`);
    }
    chunks.push(data);
    const { isLast } = chunkSchema.parse(payload);
    return isLast ? decodePayload(cipher.primitives, concatBytes(...chunks.splice(0))) : null;
  }

  function extractPayloads(frame: OpenedFrame): Payload[] {
    const payload = frame.payload.type === 'chunk' ? addChunk(frame) : frame.payload;
    if (!payload) return [];
    return payload.type === 'batch' ? batchSchema.parse(payload).payloads : [payload];
  }

  return (message) => {
    const frame = openFrame(cipher, message);
    if (!frame || frame.seq <= lastSeq) return { status: 'dropped' };
    if (frame.seq > lastSeq + 1) return { status: 'failed', reason: 'sequence gap' };
    lastSeq = frame.seq;
    receivedByteCount += frame.plaintextByteCount;
    const isChunk = frame.payload.type === 'chunk';
    // The receipt of a chunk also restarts the sender's ack timeouts.
    const isReceiptDue = isChunk || receivedByteCount - reportedByteCount >= RECEIPT_INTERVAL_BYTES;
    if (isReceiptDue) reportedByteCount = receivedByteCount;
    try {
      return {
        status: 'accepted',
        payloads: extractPayloads(frame),
        isChunk,
        receiptByteCount: isReceiptDue ? receivedByteCount : null,
      };
    } catch {
      return { status: 'failed', reason: 'invalid payload' };
    }
  };
}
