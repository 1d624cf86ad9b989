import type { ConnectionState, HostChannel } from '@voice-coding/client';
import {
  ACK_TIMEOUT_MS,
  CommandError,
  createEmitter,
  type Clock,
  type HostPayload,
  type Resume,
  type SerializedPayload,
  type ServerEvent,
  type Snapshot,
} from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FeedSubscription } from '../../apps/companion/src/event-log/event-feed.ts';
import { createSessionSubscriptions } from '../../packages/client/src/connection/session-subscriptions.ts';
import { CONNECTED, RECONNECTING } from '../voice/records.ts';
import type { Command, Observer } from './observations.ts';
import type { SimulatedCompanion } from './simulated-companion.ts';

const DEFAULT_LATENCY_MS = 20;

type FeedPayload = HostPayload<'snapshot'> | (ServerEvent & { eventSeq?: number });

/**
 * A channel that, like a socket, keeps the order in each direction and loses what is in flight.
 * It carries the companion's real event feed, so only subscribed sessions have a message stream.
 */
export interface SimulatedLink {
  channel: HostChannel;
  connection: StoreApi<ConnectionState>;
  isConnected: () => boolean;
  setLatency: (latencyMs?: number) => void;
  disconnect: () => void;
  connect: (method: 'replay' | 'snapshot') => void;
}

function summarizeEvent(event: ServerEvent): string {
  const details = [
    'sessionId' in event && event.sessionId,
    'turn' in event && event.turn.state,
    'approval' in event && event.approval.id,
    'question' in event && event.question.id,
    'id' in event && event.id,
    'prompts' in event && event.prompts.map(({ isHeld }) => (isHeld ? 'held' : 'waiting')).join(),
    event.type === 'agent.message' && `${event.messageId} ${event.text.slice(0, 10)}`,
  ];
  return [event.type, ...details].filter(Boolean).join(' ');
}

export function createSimulatedLink(
  companion: SimulatedCompanion,
  clock: Clock,
  observe: Observer,
): SimulatedLink {
  const events = createEmitter<[ServerEvent, { isReplay: boolean }]>();
  const snapshots = createEmitter<[Snapshot]>();
  const connections = createEmitter();
  const connection = createStore(() => RECONNECTING);
  const isConnected = (): boolean => connection.getState() === CONNECTED;
  /** Cancels the frames in flight and rejects the pending requests. */
  const closeHandlers: (() => void)[] = [];
  const lastArrivalTimes = { uplink: 0, downlink: 0 };
  let latencyMs = DEFAULT_LATENCY_MS;
  let cursor: Pick<Resume, 'logEpoch' | 'afterSeq'> = { logEpoch: null, afterSeq: 0 };
  /** Set from `resume` until the socket closes. */
  let subscription: FeedSubscription | undefined;
  const { getSessionIds, subscribeToSession } = createSessionSubscriptions((sessionIds) => {
    if (subscription) sendFrame('uplink', () => subscription?.setSessionIds(sessionIds));
  });

  function sendFrame(direction: 'uplink' | 'downlink', onArrival: () => void): void {
    lastArrivalTimes[direction] = Math.max(lastArrivalTimes[direction], clock.now() + latencyMs);
    closeHandlers.push(clock.setTimeout(onArrival, lastArrivalTimes[direction] - clock.now()));
  }

  function receivePayload({ json }: SerializedPayload, isReplay: boolean): void {
    const payload = JSON.parse(json) as FeedPayload;
    if (payload.type === 'snapshot') {
      const { logEpoch, lastSeq, state } = payload;
      const extent = state.sessionDigests.length > 0 ? 'partial' : 'whole';
      cursor = { logEpoch, afterSeq: lastSeq };
      observe({ type: 'eventReceived', summary: `${extent} snapshot` });
      snapshots.emit(state);
      return;
    }
    const { eventSeq = cursor.afterSeq, ...event } = payload;
    cursor.afterSeq = eventSeq;
    const summary = summarizeEvent(event);
    observe({ type: 'eventReceived', summary: isReplay ? `replayed ${summary}` : summary });
    events.emit(event, { isReplay });
  }

  const request: HostChannel['request'] = (commandType, input, options = {}) =>
    new Promise((resolve, reject) => {
      const { commandId = `command${companion.createSerialNumber()}`, onTimeout = settleRequest } =
        options;
      const command = { commandType, input } as Command;
      observe({ type: 'commandSent', ...command });
      const cancelTimeout = clock.setTimeout(
        () => onTimeout(new CommandError('timeout', `${commandType} had no ack`)),
        ACK_TIMEOUT_MS,
      );
      let isSettled = false;

      function settleRequest(outcome: unknown): void {
        if (isSettled) return;
        isSettled = true;
        cancelTimeout();
        observe({ type: 'ackReceived', commandType, result: outcome });
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome as never);
      }

      function rejectAsOffline(): void {
        settleRequest(new CommandError('offline', `${commandType} has no socket`));
      }

      // As on a real socket, a request is accepted during the replay.
      if (!subscription) {
        rejectAsOffline();
        return;
      }
      closeHandlers.push(rejectAsOffline);
      sendFrame('uplink', () => {
        try {
          const result = companion.executeCommand(command, commandId);
          sendFrame('downlink', () => settleRequest(result));
        } catch (error) {
          if (!(error instanceof CommandError)) throw error;
          sendFrame('downlink', () => settleRequest(error));
        }
      });
    });

  return {
    channel: {
      request,
      onEvent: events.subscribe,
      onSnapshot: snapshots.subscribe,
      onConnected: connections.subscribe,
      subscribeToSession,
    },
    connection,
    isConnected,
    setLatency(value = DEFAULT_LATENCY_MS) {
      latencyMs = value;
    },
    disconnect() {
      if (!isConnected()) return;
      observe({ type: 'eventReceived', summary: 'socket closed' });
      subscription?.dispose();
      subscription = undefined;
      connection.setState(RECONNECTING, true);
      Object.assign(lastArrivalTimes, { uplink: 0, downlink: 0 });
      for (const handleClose of closeHandlers.splice(0)) handleClose();
    },
    connect(method) {
      if (isConnected()) return;
      observe({ type: 'eventReceived', summary: 'socket opened' });
      if (method === 'snapshot') cursor.logEpoch = null;
      const missedPayloads: SerializedPayload[] = [];
      subscription = companion.feed.subscribe(
        { type: 'resume', instanceId: 'phone', sessionIds: getSessionIds(), ...cursor },
        (payload) => {
          if (isConnected()) sendFrame('downlink', () => receivePayload(payload, false));
          else missedPayloads.push(payload);
        },
      );
      for (const payload of missedPayloads) receivePayload(payload, true);
      connection.setState(CONNECTED, true);
      connections.emit();
    },
  };
}
