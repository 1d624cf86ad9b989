import { concatBytes } from '@noble/ciphers/utils.js';
import * as z from 'zod';
import { exceedsUtf8Bytes } from '../byte-length.ts';
import { RECEIPT_INTERVAL_BYTES } from '../limits.ts';
import {
  chunkHeaderSchema,
  openFrame,
  parsePayload,
  type FrameCipher,
  type OpenedFrame,
} from './frame.ts';
import { decodeBody } from './payload-body.ts';
import { payloadSchema, type Payload } from './payloads.ts';

/** A smaller chunk counts as this size, which bounds the number of chunks that are kept. */
const MIN_COUNTED_CHUNK_BYTES = 1024;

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

interface PartialBody {
  chunks: Uint8Array[];
  byteCount: number;
}

/** Returns a function that turns each incoming message into the payloads that it completes. */
export function createFrameReceiver(
  cipher: FrameCipher,
  maxPayloadBytes: number,
): (message: unknown) => Reception {
  const normalBody: PartialBody = { chunks: [], byteCount: 0 };
  const bulkBody: PartialBody = { chunks: [], byteCount: 0 };
  let lastSeq = 0;
  let receivedByteCount = 0;
  let reportedByteCount = 0;

  function addChunk({ payload, data }: OpenedFrame): Payload | null {
    const { isLast, isBulk, encoding } = chunkHeaderSchema.parse(payload);
    const body = isBulk ? bulkBody : normalBody;
    body.byteCount += Math.max(data.length, MIN_COUNTED_CHUNK_BYTES);
    if (body.byteCount > maxPayloadBytes) {
      throw new RangeError(`chunked payload exceeds maxPayloadBytes ${maxPayloadBytes}`);
    }
    body.chunks.push(data);
    if (!isLast) return null;

    body.byteCount = 0;
    const json = decodeBody(cipher.primitives, {
      bytes: concatBytes(...body.chunks.splice(0)),
      encoding,
    });
    if (exceedsUtf8Bytes(json, maxPayloadBytes)) {
      throw new RangeError(`decoded payload exceeds maxPayloadBytes ${maxPayloadBytes}`);
    }
    return parsePayload(json);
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
