import type { ConnectionState, HostChannel } from '@voice-coding/client';
import {
  ACK_TIMEOUT_MS,
  CommandError,
  createEmitter,
  type Clock,
  type ServerEvent,
  type Snapshot,
} from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CONNECTED, RECONNECTING } from '../voice/records.ts';
import type { Command, Observer } from './observations.ts';
import type { SimulatedCompanion } from './simulated-companion.ts';

const DEFAULT_LATENCY_MS = 20;

/** A channel that, like a socket, keeps the order in each direction and loses what is in flight. */
export interface SimulatedLink {
  channel: HostChannel;
  connection: StoreApi<ConnectionState>;
  isConnected: () => boolean;
  publish: (event: ServerEvent) => void;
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
  const undeliveredEvents: ServerEvent[] = [];
  /** Cancels the frames in flight and rejects the pending requests. */
  const closeHandlers: (() => void)[] = [];
  const lastArrivalTimes = { uplink: 0, downlink: 0 };
  let latencyMs = DEFAULT_LATENCY_MS;

  function sendFrame(direction: 'uplink' | 'downlink', onArrival: () => void): void {
    lastArrivalTimes[direction] = Math.max(lastArrivalTimes[direction], clock.now() + latencyMs);
    closeHandlers.push(clock.setTimeout(onArrival, lastArrivalTimes[direction] - clock.now()));
  }

  function deliverEvents(count: number, isReplay: boolean): void {
    for (const event of undeliveredEvents.splice(0, count)) {
      observe({ type: 'eventReceived', summary: summarizeEvent(event) });
      events.emit(event, { isReplay });
    }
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

      if (!isConnected()) {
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
      subscribeToSession: () => () => undefined,
    },
    connection,
    isConnected,
    publish(event) {
      undeliveredEvents.push(event);
      if (isConnected()) sendFrame('downlink', () => deliverEvents(1, false));
    },
    setLatency(value = DEFAULT_LATENCY_MS) {
      latencyMs = value;
    },
    disconnect() {
      if (!isConnected()) return;
      observe({ type: 'eventReceived', summary: 'socket closed' });
      connection.setState(RECONNECTING, true);
      Object.assign(lastArrivalTimes, { uplink: 0, downlink: 0 });
      for (const handleClose of closeHandlers.splice(0)) handleClose();
    },
    connect(method) {
      if (isConnected()) return;
      observe({ type: 'eventReceived', summary: `socket opened, with a ${method}` });
      if (method === 'replay') deliverEvents(Infinity, true);
      else snapshots.emit(companion.getSnapshot());
      undeliveredEvents.length = 0;
      connection.setState(CONNECTED, true);
      connections.emit();
    },
  };
}
