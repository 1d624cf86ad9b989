import type { Dispose } from '../runtime.ts';

export type Respond = (response: unknown) => void;

/** The part of a Socket.IO socket that either side uses. Both arguments of a message are untrusted. */
export interface MessageSocket {
  send: (eventName: string, message: unknown, onResponse?: Respond) => void;
  onMessage: (
    listener: (eventName: unknown, message: unknown, respond?: Respond) => void,
  ) => Dispose;
  /** Called once, when the socket closes or fails to connect. */
  onClose: (listener: () => void) => Dispose;
  close: () => void;
}

/** A phone sets this header on the WebSocket request. A web page cannot. */
export const DEVICE_HEADER_NAME = 'x-voice-coding-device';
