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

export interface SerializedEvent extends SerializedPayload {
  /** Replaces the event on a connection with `sessionIds`. */
  compactPayload?: SerializedPayload;
}

/** Selects the events of one connection. Without `sessionIds`, every event passes unchanged. */
export interface EventFilter {
  /** Replaces a stream that exceeds `MAX_STREAM_REPLAY_LENGTH` with a leading `message.gap`. */
  selectReplay: (missedEvents: SerializedEvent[]) => SerializedPayload[];
  forwardEvent: (event: SerializedEvent) => void;
  setSessionIds: (sessionIds: string[]) => void;
  dispose: Dispose;
}

export function serializeEvent(
  event: ServerEvent,
  compactEvent: ServerEvent,
  eventSeq: number,
): SerializedEvent {
  const payload: SerializedEvent = serializePayload({ eventSeq, ...event });
  if (compactEvent !== event)
    payload.compactPayload = serializePayload({ eventSeq, ...compactEvent });
  return payload;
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
  initialSessionIds: string[] | undefined,
  send: (payload: SerializedPayload) => void,
): EventFilter {
  let sessionIds = initialSessionIds && new Set(initialSessionIds);
  /** The latest `stats` of each unsubscribed session, in the order of their `eventSeq`. */
  const delayedStats = new Map<string | undefined, SerializedPayload>();
  let cancelTimer: Dispose | undefined;

  function isSubscribed({ sessionId = '' }: SerializedPayload): boolean {
    return sessionIds?.has(sessionId) ?? true;
  }

  function selectPayload(event: SerializedEvent): SerializedPayload | undefined {
    if (!sessionIds) return event;
    if (STREAM_EVENT_TYPES.has(event.type) && !isSubscribed(event)) return undefined;
    return event.compactPayload ?? event;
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
      const events = missedEvents.flatMap((event) => selectPayload(event) ?? []);
      const skippedIds = [...(sessionIds ?? [])].filter(
        (sessionId) =>
          sumJsonLengths(events.filter((event) => isStreamOf(sessionId, event))) >
          MAX_STREAM_REPLAY_LENGTH,
      );
      return [
        ...skippedIds.map(serializeGap),
        ...events.filter((event) => !skippedIds.some((sessionId) => isStreamOf(sessionId, event))),
      ];
    },
    forwardEvent(event) {
      const payload = selectPayload(event);
      if (!payload) return;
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
        if (!sessionIds?.has(sessionId)) send(serializeGap(sessionId));
      sessionIds = new Set(nextIds);
    },
    dispose: () => cancelTimer?.(),
  };
}
