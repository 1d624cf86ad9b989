import type { SerializedPayload } from '@voice-coding/protocol';

export interface ReplayBuffer {
  /** Stores the event whose `eventSeq` is `getLastSeq() + 1`. */
  append: (event: SerializedPayload) => void;
  getLastSeq: () => number;
  /** Returns null if an event after `afterSeq` has been evicted, or `afterSeq` was never assigned. */
  readAfter: (afterSeq: number) => SerializedPayload[] | null;
}

/** Keeps the newest events whose JSON has at most `maxLength` UTF-16 code units in total. */
export function createReplayBuffer(maxLength: number): ReplayBuffer {
  const eventsBySeq = new Map<number, SerializedPayload>();
  let lastSeq = 0;
  let lastEvictedSeq = 0;
  let totalLength = 0;

  return {
    append(event) {
      eventsBySeq.set(++lastSeq, event);
      totalLength += event.json.length;
      while (totalLength > maxLength) {
        totalLength -= eventsBySeq.get(++lastEvictedSeq)?.json.length ?? 0;
        eventsBySeq.delete(lastEvictedSeq);
      }
    },
    getLastSeq: () => lastSeq,
    readAfter(afterSeq) {
      if (afterSeq < lastEvictedSeq || afterSeq > lastSeq) return null;
      return [...eventsBySeq.values()].slice(afterSeq - lastEvictedSeq);
    },
  };
}
