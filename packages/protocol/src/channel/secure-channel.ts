import type { Clock, RandomSource } from '../runtime.ts';
import { count } from '../schemas/fields.ts';
import { createFrameReceiver } from './frame-receiver.ts';
import { createFrameSender, type FrameSender } from './frame-sender.ts';
import { startHeartbeat } from './heartbeat.ts';
import type { MessageSocket } from './message-socket.ts';
import type { ChannelKeys } from './noise-ik.ts';
import { serializePayload, type Payload } from './payloads.ts';
import type { Primitives } from './primitives.ts';

export type ChannelFault =
  'integrity error' | 'sequence gap' | 'invalid payload' | 'heartbeat timeout';

export interface SecureChannelOptions {
  socket: MessageSocket;
  keys: ChannelKeys;
  primitives: Primitives;
  clock: Clock;
  random: RandomSource;
  maxPayloadBytes: number;
  /** Payloads that are sent before `flush` runs share frames. */
  scheduleFlush: (flush: () => void) => void;
  onPayload: (payload: Payload) => void;
  /** A chunk has arrived, or the peer has acknowledged one. */
  onProgress?: () => void;
  /** An integrity error drops the frame. Any other fault closes the channel. */
  onFault: (fault: ChannelFault) => void;
  onClose: () => void;
}

/** Prioritised, sealed and flow-controlled payloads over one socket. The same on both sides. */
export interface SecureChannel extends Omit<FrameSender, 'acknowledge' | 'sendReceipt'> {
  /** Discards unsent payloads and calls `onClose` synchronously. */
  close: () => void;
}

export function createSecureChannel(options: SecureChannelOptions): SecureChannel {
  const { socket, keys, primitives, random } = options;
  let isClosed = false;
  const { acknowledge, sendReceipt, ...sender } = createFrameSender(
    { key: keys.sendKey, primitives, random },
    options.clock,
    (frame) => socket.send(frame.type, frame),
    options.scheduleFlush,
  );
  const receiveFrame = createFrameReceiver(
    { key: keys.receiveKey, primitives, random },
    options.maxPayloadBytes,
  );
  const heartbeat = startHeartbeat(
    options.clock,
    () => sendControl({ type: 'ping' }),
    () => closeWithFault('heartbeat timeout'),
  );

  function sendControl(payload: Payload): void {
    sender.send(serializePayload(payload), 'urgent');
  }

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    heartbeat.stop();
    socket.close();
    options.onClose();
  }

  function closeWithFault(fault: ChannelFault): void {
    options.onFault(fault);
    close();
  }

  function handlePayload(payload: Payload): void {
    if (isClosed) return;
    switch (payload.type) {
      case 'ping':
        sendControl({ type: 'pong' });
        break;
      case 'pong':
        break;
      case 'receipt': {
        const byteCount = count.safeParse(payload.byteCount).data;
        if (byteCount === undefined) closeWithFault('invalid payload');
        else if (acknowledge(byteCount)) options.onProgress?.();
        break;
      }
      default:
        options.onPayload(payload);
    }
  }

  socket.onClose(close);
  socket.setMessageHandler((_eventName, message) => {
    const reception = receiveFrame(message);
    if (reception.status === 'dropped') {
      options.onFault('integrity error');
    } else if (reception.status === 'failed') {
      closeWithFault(reception.reason);
    } else {
      const { payloads, isChunk, receiptByteCount } = reception;
      heartbeat.recordActivity();
      if (isChunk) options.onProgress?.();
      payloads.forEach(handlePayload);
      if (receiptByteCount !== null) sendReceipt(receiptByteCount);
    }
  });

  return { ...sender, close };
}
