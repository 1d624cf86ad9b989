import {
  createMessageSocket,
  DEVICE_HEADER_NAME,
  formatHostAddress,
  type HostAddress,
  type MessageSocket,
} from '@voice-coding/protocol';
import { io } from 'socket.io-client';

export function openSocketIoSocket({ host, port, isSecure }: HostAddress): MessageSocket {
  const socket = io(`${isSecure ? 'wss' : 'ws'}://${formatHostAddress({ host, port })}`, {
    transports: ['websocket'],
    // After an automatic reconnection, buffered frames would arrive before `hello`.
    reconnection: false,
    forceNew: true,
    // Browsers ignore this option; the companion checks their `Origin` instead.
    extraHeaders: { [DEVICE_HEADER_NAME]: '1' },
  });
  const messageSocket = createMessageSocket(socket);
  socket.on('connect_error', messageSocket.close);
  messageSocket.onClose(() => {
    // Engine.IO leaves an opening WebSocket open, and a browser queues the next one behind it.
    const { id, transport } = socket.io.engine;
    if (!id) transport.close();
  });
  return messageSocket;
}
