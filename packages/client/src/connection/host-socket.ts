import {
  createSecureChannel,
  hostPayloadSchema,
  isEventType,
  serializePayload,
  type HostPayload,
  type Payload,
  type Resume,
  type Subscribe,
} from '@voice-coding/protocol';
import type { ClientContext } from '../client-context.ts';
import { createCommandSender } from './command-sender.ts';
import type { AcceptedSocket } from './connection-attempt.ts';
import { getOutdatedSideOfSnapshot, type OutdatedSide } from './connection-state.ts';
import type { EventReceiver } from './event-receiver.ts';
import type { EventOrigin, HostChannel } from './host-channel.ts';

export interface HostSocketOptions extends AcceptedSocket {
  instanceId: string;
  /** The subscribed sessions. */
  sessionIds: string[];
  events: EventReceiver;
  onResumed: (payload: HostPayload<'resumed'>) => void;
  onRevoked: () => void;
  /** Must close the socket: without the snapshot, later events would be applied to stale state. */
  onInvalidSnapshot: (outdatedSide: OutdatedSide) => void;
  onClose: () => void;
}

export interface HostSocket {
  /** False until the companion has answered `resume`. Before that it accepts only small frames. */
  isAuthenticated: () => boolean;
  request: HostChannel['request'];
  setSessionIds: (sessionIds: string[]) => void;
  close: () => void;
}

/** Resumes on one accepted socket, and routes its payloads until it closes. */
export function startHostSocket(context: ClientContext, options: HostSocketOptions): HostSocket {
  const { primitives, clock, random, logWarning } = context;
  const { socket, keys, instanceId, sessionIds, events } = options;
  let origin: EventOrigin = { isReplay: true };
  let isAuthenticated = false;

  function routePayload(payload: Payload): void {
    const parsed = isEventType(payload.type)
      ? undefined
      : hostPayloadSchema.safeParse(payload).data;
    switch (parsed?.type) {
      case 'ack':
        commands.handleAck(parsed.commandId, parsed.outcome);
        break;
      case 'snapshot':
        events.handleSnapshot(parsed);
        break;
      case 'resumed':
        origin = { isReplay: false };
        options.onResumed(parsed);
        break;
      case 'revoked':
        options.onRevoked();
        break;
      case undefined:
        events.handleEvent(payload, origin);
        if (payload.type === 'snapshot')
          options.onInvalidSnapshot(getOutdatedSideOfSnapshot(payload.state));
    }
  }

  const channel = createSecureChannel({
    socket,
    keys,
    primitives,
    clock,
    random,
    // The companion is trusted, and refusing its snapshot would only repeat it.
    maxPayloadBytes: Infinity,
    // A command leaves before the app stores or renders anything for it.
    scheduleFlush: (flush) => flush(),
    onPayload(payload) {
      isAuthenticated = true;
      try {
        routePayload(payload);
      } catch (error) {
        // The other payloads of this frame must still be delivered.
        logWarning(`a listener of ${payload.type} failed: ${String(error)}`);
      }
    },
    onProgress: () => commands.restartTimeouts(),
    onFault: logWarning,
    onClose() {
      commands.rejectAll();
      options.onClose();
    },
  });
  const commands = createCommandSender(context, channel);
  const resume: Resume = { type: 'resume', instanceId, sessionIds, ...events.getCursor() };
  channel.send(serializePayload(resume));

  return {
    isAuthenticated: () => isAuthenticated,
    request: commands.request,
    setSessionIds: (nextIds) =>
      channel.send(
        serializePayload({ type: 'subscribe', sessionIds: nextIds } satisfies Subscribe),
      ),
    close: channel.close,
  };
}
