import { CHUNK_BYTES, MAX_UNCHUNKED_LENGTH } from '../limits.ts';
import type { Clock } from '../runtime.ts';
import {
  encodeChunkPlaintext,
  encodePlaintext,
  sealFrame,
  type Frame,
  type FrameCipher,
} from './frame.ts';
import { compressBody, type PayloadBody } from './payload-body.ts';
import { createPayloadQueue, type PayloadQueue } from './payload-queue.ts';
import { serializePayload, type SerializedPayload } from './payloads.ts';
import { createSendWindow } from './send-window.ts';

const CHUNKS_PER_WINDOW = 4;
/** Leaves room for `normal` payloads when `bulk` ones have filled the window, and one chunk more. */
const NORMAL_WINDOW_RATIO = 1.5;

/**
 * Payloads of one priority keep their order. `normal` overtakes `bulk`, also between its chunks.
 * A small `urgent` payload ignores the send window, so it overtakes whatever waits for it.
 */
export type Priority = 'urgent' | 'normal' | 'bulk';

export interface FrameSender {
  send: (payload: SerializedPayload, priority?: Priority) => void;
  /** Replaces a receipt that has not been sent yet. */
  sendReceipt: (receivedByteCount: number) => void;
  flush: () => void;
  /** Opens the send window. Returns whether the peer was still receiving chunks. */
  acknowledge: (receivedByteCount: number) => boolean;
  /** The JSON length of the payloads that are waiting for the send window. */
  getBacklogLength: () => number;
}

interface Lane {
  queue: PayloadQueue;
  /** The rest of the payload that is being sent in chunks. */
  unsentBody?: PayloadBody;
}

export function createFrameSender(
  cipher: FrameCipher,
  clock: Clock,
  transmitFrame: (frame: Frame) => void,
  scheduleFlush: (flush: () => void) => void,
): FrameSender {
  const { primitives } = cipher;
  const sendWindow = createSendWindow(clock);
  const normalLane: Lane = { queue: createPayloadQueue() };
  const bulkLane: Lane = { queue: createPayloadQueue() };
  const urgentPayloads: SerializedPayload[] = [];
  let receiptByteCount: number | null = null;
  let nextSeq = 1;
  let isFlushScheduled = false;

  function sendFrame(plaintext: Uint8Array, type: string, sessionId?: string): void {
    sendWindow.recordFrame(plaintext.length, type === 'chunk');
    transmitFrame(sealFrame(cipher, { type, sessionId, seq: nextSeq++ }, plaintext));
  }

  function sendUnchunked(payload: SerializedPayload): void {
    sendFrame(encodePlaintext(primitives, nextSeq, payload), payload.type, payload.sessionId);
  }

  function sendChunk(lane: Lane, { bytes, encoding }: PayloadBody, chunkBytes: number): void {
    const isLast = bytes.length <= chunkBytes;
    lane.unsentBody = isLast ? undefined : { bytes: bytes.subarray(chunkBytes), encoding };
    const header = {
      isLast,
      ...(lane === bulkLane && { isBulk: true }),
      ...(isLast && { encoding }),
    };
    sendFrame(
      encodeChunkPlaintext(primitives, nextSeq, header, bytes.subarray(0, chunkBytes)),
      'chunk',
    );
  }

  function fillWindow(lane: Lane, windowBytes: number): void {
    const chunkBytes = Math.min(Math.floor(windowBytes / CHUNKS_PER_WINDOW), CHUNK_BYTES);
    while (sendWindow.getInFlightByteCount() < windowBytes) {
      if (lane.unsentBody) {
        sendChunk(lane, lane.unsentBody, chunkBytes);
        continue;
      }
      const payload = lane.queue.takeBatch();
      if (!payload) return;
      if (payload.json.length > MAX_UNCHUNKED_LENGTH)
        lane.unsentBody = compressBody(primitives, payload.json);
      else sendUnchunked(payload);
    }
  }

  function flush(): void {
    isFlushScheduled = false;
    if (receiptByteCount !== null) {
      sendUnchunked(serializePayload({ type: 'receipt', byteCount: receiptByteCount }));
      receiptByteCount = null;
    }
    const windowBytes = sendWindow.getWindowBytes();
    fillWindow(normalLane, NORMAL_WINDOW_RATIO * windowBytes);
    urgentPayloads.splice(0).forEach(sendUnchunked);
    fillWindow(bulkLane, windowBytes);
  }

  function requestFlush(): void {
    if (isFlushScheduled) return;
    isFlushScheduled = true;
    scheduleFlush(flush);
  }

  return {
    send(payload, priority = 'normal') {
      if (priority === 'urgent' && payload.json.length <= MAX_UNCHUNKED_LENGTH) {
        urgentPayloads.push(payload);
      } else {
        (priority === 'bulk' ? bulkLane : normalLane).queue.push(payload);
      }
      requestFlush();
    },
    sendReceipt(receivedByteCount) {
      receiptByteCount = receivedByteCount;
      requestFlush();
    },
    flush,
    acknowledge(receivedByteCount) {
      const hadChunksInFlight = sendWindow.recordReceipt(receivedByteCount);
      requestFlush();
      return hadChunksInFlight;
    },
    getBacklogLength: () => normalLane.queue.getLength() + bulkLane.queue.getLength(),
  };
}
