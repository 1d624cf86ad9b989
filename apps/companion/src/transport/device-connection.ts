import {
  commandHeaderSchema,
  createEmitter,
  createSecureChannel,
  MAX_BACKLOG_LENGTH,
  MAX_COMMAND_BYTES,
  resumeSchema,
  serializePayload,
  subscribeSchema,
  type ChannelKeys,
  type Clock,
  type Device,
  type HostPayload,
  type MessageSocket,
  type Payload,
  type RandomSource,
  type SerializedPayload,
} from '@voice-coding/protocol';
import type { EventFeed, FeedSubscription } from '../event-log/event-feed.ts';
import { describeError, type Logger } from '../logging/logger.ts';
import type { CommandDispatcher } from './command-dispatcher.ts';
import type { DeviceConnection } from './command-registry.ts';
import { nodePrimitives } from './node-primitives.ts';
import { getAckPriority, getEventPriority } from './payload-priority.ts';

export interface ConnectionDependencies {
  dispatchCommand: CommandDispatcher['dispatchCommand'];
  eventFeed: EventFeed;
  describeHost: () => Omit<HostPayload<'resumed'>, 'type'>;
  clock: Clock;
  random: RandomSource;
  logger: Logger;
}

export interface DeviceConnectionOptions {
  socket: MessageSocket;
  keys: ChannelKeys;
  device: Pick<Device, 'id' | 'role'>;
  /** Called at the first sealed frame. Until then, `hello` may have been a replay. */
  onAuthenticated: (instanceId: string) => void;
}

export interface ServedConnection extends DeviceConnection {
  close: () => void;
  /** Tells the device that its pairing has ended, and closes. */
  revoke: () => void;
}

/** Serves one socket whose `hello` was accepted: `resume` first, then commands and events. */
export function serveConnection(
  { dispatchCommand, eventFeed, describeHost, clock, random, logger }: ConnectionDependencies,
  { socket, keys, device: { id: deviceId, role }, onAuthenticated }: DeviceConnectionOptions,
): ServedConnection {
  const closed = createEmitter();
  let isClosed = false;
  /** Set by `resume`. */
  let subscription: FeedSubscription | undefined;
  const channel = createSecureChannel({
    socket,
    keys,
    clock,
    random,
    primitives: nodePrimitives,
    maxPayloadBytes: MAX_COMMAND_BYTES,
    // Runs after the I/O of this event-loop iteration, so the output of all agents shares frames.
    scheduleFlush: setImmediate,
    onPayload(payload) {
      try {
        handlePayload(payload);
      } catch (error) {
        logger.warn('payload rejected', { deviceId, ...describeError(error) });
        channel.close();
      }
    },
    onFault(fault) {
      logger.warn(fault, { deviceId });
      if (!subscription) channel.close();
    },
    onClose() {
      isClosed = true;
      closed.emit();
    },
  });

  const connection: ServedConnection = {
    sendEvent: (event) => sendPayload(serializePayload(event)),
    onClose(listener) {
      // An asynchronous handler can subscribe after the socket has closed.
      if (isClosed) queueMicrotask(listener);
      return closed.subscribe(listener);
    },
    close: channel.close,
    revoke() {
      channel.send(serializePayload({ type: 'revoked' } satisfies HostPayload), 'urgent');
      channel.flush();
      channel.close();
    },
  };

  function sendPayload(payload: SerializedPayload, priority = getEventPriority(payload)): void {
    if (isClosed) return;
    if (channel.getBacklogLength() <= MAX_BACKLOG_LENGTH) {
      channel.send(payload, priority);
    } else {
      logger.warn('slow device disconnected', { deviceId });
      channel.close();
    }
  }

  function handlePayload(payload: Payload): void {
    if (!subscription) handleResume(payload);
    else if (payload.type !== 'subscribe') handleCommand(payload);
    else subscription.setSessionIds(subscribeSchema.parse(payload).sessionIds);
  }

  function handleResume(payload: Payload): void {
    const resume = resumeSchema.parse(payload);
    onAuthenticated(resume.instanceId);
    subscription = eventFeed.subscribe(resume, sendPayload);
    connection.onClose(subscription.dispose);
    sendPayload(serializePayload({ type: 'resumed', ...describeHost() } satisfies HostPayload));
  }

  function handleCommand(payload: Payload): void {
    const { type, commandId } = commandHeaderSchema.parse(payload);
    const context = { commandId, role, device: { id: deviceId, connection } };
    void dispatchCommand(type, payload, context).then((outcome) => {
      const ack = serializePayload({ type: 'ack', commandId, outcome } satisfies HostPayload);
      sendPayload(ack, getAckPriority(type, ack));
    });
  }

  return connection;
}
