import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { networkInterfaces } from 'node:os';
import { DEVICE_HEADER_NAME, isLoopbackHost, type ReportedAddress } from '@voice-coding/protocol';
import { createServer } from '../node-http.ts';
import { createAdmissionControl } from './admission-control.ts';
import { listReachableAddresses, type NetworkInterfaces } from './network-addresses.ts';
import { attachSocketServer, type ListenerTarget, type OriginPolicy } from './socket-server.ts';

export interface DeviceListenerOptions {
  /** Defaults to all interfaces, IPv4 and IPv6. */
  host?: string;
  port: number;
  getNetworkInterfaces?: () => NetworkInterfaces;
}

export interface DeviceListener {
  port: number;
  listAddresses: () => ReportedAddress[];
  close: () => Promise<void>;
}

/** A page on any other origin, also one that DNS rebinding points here, meets neither condition. */
const checkOrigin: OriginPolicy = ({ headers, socket }) => {
  const originHost = URL.parse(headers.origin ?? '')?.hostname.replace(/^\[|\]$/g, '') ?? '';
  if (!headers[DEVICE_HEADER_NAME] && !isLoopbackHost(originHost)) return 'denied';
  return isLoopbackHost(socket.remoteAddress ?? '') ? 'pinOrToken' : 'pinOnly';
};

/** Serves Socket.IO, and nothing else, to phones and tablets. */
export async function startDeviceListener(
  target: ListenerTarget,
  { host, port, getNetworkInterfaces = networkInterfaces }: DeviceListenerOptions,
): Promise<DeviceListener> {
  const admission = createAdmissionControl(target.clock);
  const server = createServer((_request, response) => {
    response.writeHead(404, { connection: 'close' }).end();
  });
  server.on('connection', (socket: Socket) => {
    if (!admission.admitSocket(socket)) socket.destroy();
  });
  const detach = attachSocketServer(server, target, checkOrigin, admission);
  await once(server.listen({ host, port }), 'listening');

  const bound = server.address() as AddressInfo;
  const listAddresses = (): ReportedAddress[] =>
    listReachableAddresses(getNetworkInterfaces(), bound);
  target.transport.setAddressSource(listAddresses);
  return {
    port: bound.port,
    listAddresses,
    async close() {
      detach();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
