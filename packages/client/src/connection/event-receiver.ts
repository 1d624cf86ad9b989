import {
  createEmitter,
  parseEvent,
  type HostPayload,
  type Payload,
  type Resume,
  type ServerEvent,
  type Snapshot,
} from '@voice-coding/protocol';
import type { EventOrigin, HostChannel } from './host-channel.ts';

type EventCursor = Pick<Resume, 'logEpoch' | 'afterSeq'>;

/** Validates and publishes one host's events, and tracks the cursor for the next `resume`. */
export interface EventReceiver extends Pick<HostChannel, 'onEvent' | 'onSnapshot'> {
  getCursor: () => EventCursor;
  handleSnapshot: (snapshot: HostPayload<'snapshot'>) => void;
  handleEvent: (payload: Payload, origin: EventOrigin) => void;
}

export function createEventReceiver(logWarning: (message: string) => void): EventReceiver {
  const events = createEmitter<[ServerEvent, EventOrigin]>();
  const snapshots = createEmitter<[Snapshot]>();
  let cursor: EventCursor = { logEpoch: null, afterSeq: 0 };

  return {
    onEvent: events.subscribe,
    onSnapshot: snapshots.subscribe,
    getCursor: () => cursor,
    handleSnapshot({ logEpoch, lastSeq, state }) {
      cursor = { logEpoch, afterSeq: lastSeq };
      snapshots.emit(state);
    },
    handleEvent(payload, origin) {
      // A dropped event advances the cursor too, since a replay could not be read either.
      if (typeof payload.eventSeq === 'number') cursor.afterSeq = payload.eventSeq;
      const event = parseEvent(payload);
      if (event) events.emit(event, origin);
      else logWarning(`dropped an unknown or malformed payload of type ${payload.type}`);
    },
  };
}
