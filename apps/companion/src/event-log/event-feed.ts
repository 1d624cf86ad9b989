import {
  createEmitter,
  createUuid,
  MAX_REPLAY_LENGTH,
  serializePayload,
  type Dispose,
  type HostPayload,
  type RandomSource,
  type Resume,
  type SerializedPayload,
} from '@voice-coding/protocol';
import type { EventLog } from './event-log.ts';
import { createReplayBuffer } from './replay-buffer.ts';

/** The event log as devices receive it: numbered, serialised once, and replayable. */
export interface EventFeed {
  /** Sends the events after `cursor`, or a snapshot if they are gone, and then each new event. */
  subscribe: (
    cursor: Pick<Resume, 'logEpoch' | 'afterSeq'>,
    send: (payload: SerializedPayload) => void,
  ) => Dispose;
}

export function createEventFeed(eventLog: EventLog, random: RandomSource): EventFeed {
  const logEpoch = createUuid(random);
  const buffer = createReplayBuffer(MAX_REPLAY_LENGTH);
  const appended = createEmitter<[SerializedPayload]>();

  eventLog.subscribe((event) => {
    const payload = serializePayload({ eventSeq: buffer.getLastSeq() + 1, ...event });
    buffer.append(payload);
    appended.emit(payload);
  });

  function serializeSnapshot(): SerializedPayload {
    const lastSeq = buffer.getLastSeq();
    const state = eventLog.readSnapshot();
    return serializePayload({ type: 'snapshot', logEpoch, lastSeq, state } satisfies HostPayload);
  }

  return {
    subscribe(cursor, send) {
      const missedEvents = cursor.logEpoch === logEpoch ? buffer.readAfter(cursor.afterSeq) : null;
      for (const payload of missedEvents ?? [serializeSnapshot()]) send(payload);
      return appended.subscribe(send);
    },
  };
}
