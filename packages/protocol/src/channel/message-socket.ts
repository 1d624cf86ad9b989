import { createEmitter } from '../emitter.ts';
import type { Dispose } from '../runtime.ts';

/** A phone sets this header on the WebSocket request. A web page cannot. */
export const DEVICE_HEADER_NAME = 'x-voice-coding-device';

export type Respond = (response: unknown) => void;
export type MessageHandler = (eventName: unknown, message: unknown, respond?: Respond) => void;

/** Named, untrusted messages, each with an optional response. */
export interface MessageSocket {
  send: (eventName: string, message: unknown, onResponse?: Respond) => void;
  /** Replaces the previous handler. Nothing is delivered after the socket has closed. */
  setMessageHandler: (handler: MessageHandler) => void;
  /** Called once, when the socket closes or fails to connect; synchronously by `close`. */
  onClose: (listener: () => void) => Dispose;
  close: () => void;
}

/** What the sockets of `socket.io` and `socket.io-client` have in common. */
export interface SocketIoSocket {
  emit: (eventName: string, ...values: unknown[]) => unknown;
  on: (eventName: 'disconnect', listener: () => void) => unknown;
  onAny: (listener: (...values: unknown[]) => void) => unknown;
  disconnect: () => unknown;
}

export function createMessageSocket(socket: SocketIoSocket): MessageSocket {
  const closed = createEmitter();
  let handleMessage: MessageHandler | undefined;
  let isClosed = false;

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    socket.disconnect();
    closed.emit();
  }

  socket.on('disconnect', close);
  socket.onAny((eventName, message, ack) => {
    const respond = typeof ack === 'function' ? (ack as Respond) : undefined;
    if (!isClosed) handleMessage?.(eventName, message, respond);
  });

  return {
    send(eventName, message, onResponse) {
      if (isClosed) return;
      if (onResponse) socket.emit(eventName, message, onResponse);
      else socket.emit(eventName, message);
    },
    setMessageHandler(handler) {
      handleMessage = handler;
    },
    onClose: closed.subscribe,
    close,
  };
}
