import {
  MAX_STREAM_REPLAY_LENGTH,
  serializePayload,
  type Clock,
  type Dispose,
  type EventType,
  type SerializedPayload,
  type ServerEvent,
} from '@voice-coding/protocol';

/** A session's stream: the events that only its subscribers receive. */
const STREAM_EVENT_TYPES = new Set<string>([
  'agent.message',
  'message.update',
  'git.changed',
] satisfies EventType[]);
/** One saved file changes the stats of every session in its directory. */
export const STATS_DELAY_MS = 30_000;

/** Selects the events of one connection. */
export interface EventFilter {
  /** Replaces a stream that exceeds `MAX_STREAM_REPLAY_LENGTH` with a leading `message.gap`. */
  selectReplay: (missedEvents: SerializedPayload[]) => SerializedPayload[];
  forwardEvent: (event: SerializedPayload) => void;
  setSessionIds: (sessionIds: string[]) => void;
  dispose: Dispose;
}

export function sumJsonLengths(payloads: SerializedPayload[]): number {
  return payloads.reduce((sum, { json }) => sum + json.length, 0);
}

function serializeGap(sessionId: string): SerializedPayload {
  return serializePayload({ type: 'message.gap', sessionId } satisfies ServerEvent);
}

function isStreamOf(sessionId: string, event: SerializedPayload): boolean {
  return event.sessionId === sessionId && STREAM_EVENT_TYPES.has(event.type);
}

export function createEventFilter(
  clock: Clock,
  initialSessionIds: string[],
  send: (payload: SerializedPayload) => void,
): EventFilter {
  let sessionIds = new Set(initialSessionIds);
  /** The latest `stats` of each unsubscribed session, in the order of their `eventSeq`. */
  const delayedStats = new Map<string | undefined, SerializedPayload>();
  let cancelTimer: Dispose | undefined;

  function isSubscribed({ sessionId = '' }: SerializedPayload): boolean {
    return sessionIds.has(sessionId);
  }

  function isSelected(event: SerializedPayload): boolean {
    return !STREAM_EVENT_TYPES.has(event.type) || isSubscribed(event);
  }

  function flushStats(): void {
    if (!cancelTimer) return;
    cancelTimer();
    cancelTimer = undefined;
    for (const payload of delayedStats.values()) send(payload);
    delayedStats.clear();
  }

  return {
    selectReplay(missedEvents) {
      const events = missedEvents.filter(isSelected);
      const skippedIds = [...sessionIds].filter(
        (sessionId) =>
          sumJsonLengths(events.filter((event) => isStreamOf(sessionId, event))) >
          MAX_STREAM_REPLAY_LENGTH,
      );
      return [
        ...skippedIds.map(serializeGap),
        ...events.filter((event) => !skippedIds.some((sessionId) => isStreamOf(sessionId, event))),
      ];
    },
    forwardEvent(payload) {
      if (!isSelected(payload)) return;
      if (payload.type === 'stats' && !isSubscribed(payload)) {
        delayedStats.delete(payload.sessionId);
        delayedStats.set(payload.sessionId, payload);
        cancelTimer ??= clock.setTimeout(flushStats, STATS_DELAY_MS);
        return;
      }
      // The device resumes after the last `eventSeq` that it received, so no event may overtake another.
      flushStats();
      send(payload);
    },
    setSessionIds(nextIds) {
      flushStats();
      for (const sessionId of nextIds)
        if (!sessionIds.has(sessionId)) send(serializeGap(sessionId));
      sessionIds = new Set(nextIds);
    },
    dispose: () => cancelTimer?.(),
  };
}
