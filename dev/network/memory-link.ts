import { EventEmitter } from 'node:events';
import {
  createMessageSocket,
  type Clock,
  type MessageSocket,
  type Respond,
} from '@voice-coding/protocol';

export type Direction = 'toCompanion' | 'toClient';

export interface Delivery {
  json: string;
  delayMs: number;
}

/** Returns no delivery to drop a message, two to duplicate it, or other `json` to corrupt it. */
export type DeliveryPlanner = (json: string, direction: Direction) => Delivery[];

/** Two connected sockets. Like TCP, each direction keeps its order. */
export interface MemoryLink {
  clientSocket: MessageSocket;
  companionSocket: MessageSocket;
  /** Discards everything from now on, a close too. */
  blackhole: () => void;
  /** Closes both sockets at once, and discards the messages in flight. */
  disconnect: () => void;
}

export function createMemoryLink(
  clock: Clock,
  planDeliveries: DeliveryPlanner = (json) => [{ json, delayMs: 0 }],
): MemoryLink {
  const receivers = { toCompanion: new EventEmitter(), toClient: new EventEmitter() };
  const lastArrivalTimes = { toCompanion: 0, toClient: 0 };
  let isBlackholed = false;

  function scheduleArrival(direction: Direction, delayMs: number, onArrival: () => void): void {
    const arrivalTime = Math.max(lastArrivalTimes[direction], clock.now() + delayMs);
    lastArrivalTimes[direction] = arrivalTime;
    clock.setTimeout(() => {
      if (!isBlackholed) onArrival();
    }, arrivalTime - clock.now());
  }

  function transmitMessage(direction: Direction, message: unknown, receive: Respond): void {
    if (isBlackholed) return;
    for (const { json, delayMs } of planDeliveries(JSON.stringify(message ?? null), direction)) {
      scheduleArrival(direction, delayMs, () => receive(JSON.parse(json)));
    }
  }

  function createSocket(outgoing: Direction, incoming: Direction): MessageSocket {
    return createMessageSocket({
      emit(eventName, message, onResponse) {
        const respond: Respond = (response) =>
          transmitMessage(incoming, response, onResponse as Respond);
        transmitMessage(outgoing, message, (received) =>
          receivers[outgoing].emit('message', eventName, received, onResponse && respond),
        );
      },
      on: (eventName, listener) => receivers[incoming].on(eventName, listener),
      onAny: (listener) => receivers[incoming].on('message', listener),
      disconnect: () => scheduleArrival(outgoing, 0, () => receivers[outgoing].emit('disconnect')),
    });
  }

  const clientSocket = createSocket('toCompanion', 'toClient');
  const companionSocket = createSocket('toClient', 'toCompanion');
  return {
    clientSocket,
    companionSocket,
    blackhole() {
      isBlackholed = true;
    },
    disconnect() {
      isBlackholed = true;
      companionSocket.close();
      clientSocket.close();
    },
  };
}
