import { MAX_SEND_WINDOW_BYTES, RECEIPT_INTERVAL_BYTES } from '../limits.ts';
import type { Clock } from '../runtime.ts';

/** How long a payload may wait in the link's buffers, where its priority has no effect. */
const TARGET_QUEUE_DELAY_MS = 150;
/** Below this queue delay the link has spare capacity, and the window at least doubles per round trip. */
const IDLE_QUEUE_DELAY_MS = TARGET_QUEUE_DELAY_MS / 4;
const MIN_WINDOW_BYTES = 4 * RECEIPT_INTERVAL_BYTES;
const INITIAL_WINDOW_BYTES = 2 * MIN_WINDOW_BYTES;
/** With at most this much in flight, a round trip has no queue delay of the sender's own making. */
const LIGHT_LOAD_BYTES = 1.5 * RECEIPT_INTERVAL_BYTES;

interface SentFrame {
  /** The plaintext bytes of the connection, up to and including this frame. */
  endOffset: number;
  /** When it was sent, including itself. */
  inFlightByteCount: number;
  sentAt: number;
  isChunk: boolean;
}

/** Estimates from receipts how many bytes in flight fill the link without a long queue. */
export interface SendWindow {
  recordFrame: (byteCount: number, isChunk: boolean) => void;
  /** Returns whether the receipt covers a chunk. */
  recordReceipt: (receivedByteCount: number) => boolean;
  getInFlightByteCount: () => number;
  getWindowBytes: () => number;
}

export function createSendWindow(clock: Clock): SendWindow {
  const inFlightFrames: SentFrame[] = [];
  let sentByteCount = 0;
  let acknowledgedByteCount = 0;
  let baseRoundTripMs = Infinity;
  let windowBytes = INITIAL_WINDOW_BYTES;

  /** The link delivered `inFlightByteCount` in one round trip; the window is what it delivers in the target time. */
  function resizeWindow({ inFlightByteCount, sentAt }: SentFrame): void {
    const roundTripMs = Math.max(clock.getMonotonicTime() - sentAt, 1);
    // The base rises too, as after a handover to a slower network.
    if (roundTripMs < baseRoundTripMs || inFlightByteCount <= LIGHT_LOAD_BYTES)
      baseRoundTripMs = roundTripMs;
    const minGain = roundTripMs - baseRoundTripMs < IDLE_QUEUE_DELAY_MS ? 2 : 0;
    const gain = Math.max((baseRoundTripMs + TARGET_QUEUE_DELAY_MS) / roundTripMs, minGain);
    windowBytes = Math.min(
      Math.max(gain * inFlightByteCount, MIN_WINDOW_BYTES),
      MAX_SEND_WINDOW_BYTES,
    );
  }

  return {
    recordFrame(byteCount, isChunk) {
      sentByteCount += byteCount;
      inFlightFrames.push({
        endOffset: sentByteCount,
        inFlightByteCount: sentByteCount - acknowledgedByteCount,
        sentAt: clock.getMonotonicTime(),
        isChunk,
      });
    },
    recordReceipt(receivedByteCount) {
      const receivedFrames = inFlightFrames.filter(
        ({ endOffset }) => endOffset <= receivedByteCount,
      );
      const lastFrame = receivedFrames[receivedFrames.length - 1];
      if (!lastFrame) return false;
      inFlightFrames.splice(0, receivedFrames.length);
      acknowledgedByteCount = lastFrame.endOffset;
      resizeWindow(lastFrame);
      return receivedFrames.some(({ isChunk }) => isChunk);
    },
    getInFlightByteCount: () => sentByteCount - acknowledgedByteCount,
    getWindowBytes: () => windowBytes,
  };
}
