import {
  createEmitter,
  createUuid,
  MAX_REPLAY_BUFFER_LENGTH,
  MAX_REPLAY_LENGTH,
  serializePayload,
  type Clock,
  type HostPayload,
  type RandomSource,
  type Resume,
  type SerializedPayload,
} from '@voice-coding/protocol';
import { createEventCompactor } from './event-compactor.ts';
import { createEventFilter, sumJsonLengths, type EventFilter } from './event-filter.ts';
import type { EventLog } from './event-log.ts';
import { readPartialSnapshot } from './partial-snapshot.ts';
import { createReplayBuffer } from './replay-buffer.ts';

export type FeedSubscription = Pick<EventFilter, 'setSessionIds' | 'dispose'>;

/** The event log as devices receive it: numbered, serialized once, and replayable. */
export interface EventFeed {
  /** Sends the missed events, or a snapshot if they are evicted or too many, and then each new event. */
  subscribe: (resume: Resume, send: (payload: SerializedPayload) => void) => FeedSubscription;
}

export function createEventFeed(eventLog: EventLog, clock: Clock, random: RandomSource): EventFeed {
  const logEpoch = createUuid(random);
  const buffer = createReplayBuffer(MAX_REPLAY_BUFFER_LENGTH);
  const appended = createEmitter<[SerializedPayload]>();
  const compactEvent = createEventCompactor();

  eventLog.subscribe((event) => {
    const payload = serializePayload({ eventSeq: buffer.getLastSeq() + 1, ...compactEvent(event) });
    buffer.append(payload);
    appended.emit(payload);
  });

  function serializeSnapshot({ sessionIds }: Resume): SerializedPayload {
    const lastSeq = buffer.getLastSeq();
    const state = readPartialSnapshot(eventLog, sessionIds);
    return serializePayload({ type: 'snapshot', logEpoch, lastSeq, state } satisfies HostPayload);
  }

  return {
    subscribe(resume, send) {
      const filter = createEventFilter(clock, resume.sessionIds, send);
      const missedEvents = resume.logEpoch === logEpoch ? buffer.readAfter(resume.afterSeq) : null;
      const replay = missedEvents && filter.selectReplay(missedEvents);
      const isReplayable = replay !== null && sumJsonLengths(replay) <= MAX_REPLAY_LENGTH;
      for (const payload of isReplayable ? replay : [serializeSnapshot(resume)]) send(payload);
      const unsubscribe = appended.subscribe(filter.forwardEvent);
      return {
        setSessionIds: filter.setSessionIds,
        dispose() {
          unsubscribe();
          filter.dispose();
        },
      };
    },
  };
}
