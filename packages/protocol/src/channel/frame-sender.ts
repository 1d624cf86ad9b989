import { CHUNK_BYTES, SEND_WINDOW_BYTES } from '../limits.ts';
import {
  encodeChunkPlaintext,
  encodePlaintext,
  sealFrame,
  type Frame,
  type FrameCipher,
} from './frame.ts';
import { createPayloadQueue } from './payload-queue.ts';
import { serializePayload, type SerializedPayload } from './payloads.ts';

/** At 3 bytes per UTF-16 code unit, this still fits one frame. */
const MAX_URGENT_LENGTH = CHUNK_BYTES / 4;

export interface FrameSender {
  /** Payloads arrive in the order of these calls. */
  send: (payload: SerializedPayload) => void;
  /** Overtakes the payloads that are waiting for the send window. */
  sendUrgent: (payload: SerializedPayload) => void;
  /** Urgent, and replaces a receipt that has not been sent yet. */
  sendReceipt: (receivedByteCount: number) => void;
  flush: () => void;
  /** Opens the send window. Returns whether the peer was still receiving chunks. */
  acknowledge: (receivedByteCount: number) => boolean;
  /** The JSON length of the payloads that are waiting for the send window. */
  getBacklogLength: () => number;
}

export function createFrameSender(
  cipher: FrameCipher,
  transmitFrame: (frame: Frame) => void,
  scheduleFlush: (flush: () => void) => void,
): FrameSender {
  const { primitives } = cipher;
  const queue = createPayloadQueue();
  const urgentPayloads: SerializedPayload[] = [];
  let unsentChunkBytes: Uint8Array = new Uint8Array();
  let receiptByteCount: number | null = null;
  let nextSeq = 1;
  let sentByteCount = 0;
  let acknowledgedByteCount = 0;
  let lastChunkEndOffset = 0;
  let isFlushScheduled = false;

  function sendFrame(plaintext: Uint8Array, type: string, sessionId?: string): void {
    sentByteCount += plaintext.length;
    transmitFrame(sealFrame(cipher, { type, sessionId, seq: nextSeq++ }, plaintext));
  }

  function sendChunk(): void {
    const data = unsentChunkBytes.subarray(0, CHUNK_BYTES);
    const isLast = unsentChunkBytes.length <= CHUNK_BYTES;
    // An empty view would keep the whole payload in memory.
    unsentChunkBytes = isLast ? new Uint8Array() : unsentChunkBytes.subarray(CHUNK_BYTES);
    sendFrame(encodeChunkPlaintext(primitives, nextSeq, data, isLast), 'chunk');
    lastChunkEndOffset = sentByteCount;
  }

  function fillWindow(): void {
    while (sentByteCount - acknowledgedByteCount < SEND_WINDOW_BYTES) {
      if (unsentChunkBytes.length > 0) {
        sendChunk();
        continue;
      }
      const payload = queue.takeBatch();
      if (!payload) return;
      const plaintext = encodePlaintext(primitives, nextSeq, payload);
      if (plaintext.length > CHUNK_BYTES) unsentChunkBytes = plaintext;
      else sendFrame(plaintext, payload.type, payload.sessionId);
    }
  }

  function flush(): void {
    isFlushScheduled = false;
    if (receiptByteCount !== null) {
      urgentPayloads.push(serializePayload({ type: 'receipt', byteCount: receiptByteCount }));
      receiptByteCount = null;
    }
    fillWindow();
    for (const payload of urgentPayloads.splice(0)) {
      sendFrame(encodePlaintext(primitives, nextSeq, payload), payload.type, payload.sessionId);
    }
  }

  function requestFlush(): void {
    if (isFlushScheduled) return;
    isFlushScheduled = true;
    scheduleFlush(flush);
  }

  return {
    send(payload) {
      queue.push(payload);
      requestFlush();
    },
    sendUrgent(payload) {
      (payload.json.length > MAX_URGENT_LENGTH ? queue : urgentPayloads).push(payload);
      requestFlush();
    },
    sendReceipt(receivedByteCount) {
      receiptByteCount = receivedByteCount;
      requestFlush();
    },
    flush,
    acknowledge(receivedByteCount) {
      const hadChunksInFlight = acknowledgedByteCount < lastChunkEndOffset;
      acknowledgedByteCount = Math.min(receivedByteCount, sentByteCount);
      requestFlush();
      return hadChunksInFlight;
    },
    getBacklogLength: queue.getLength,
  };
}
