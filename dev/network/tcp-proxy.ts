import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { createLinkShaper, type LinkShape } from './link-shaper.ts';
import type { Direction } from './memory-link.ts';

const LOOPBACK_HOST = '127.0.0.1';
const PACKET_BYTES = 1400;

const DIRECTIONS: Direction[] = ['toCompanion', 'toClient'];

interface ProxiedConnection {
  sockets: Socket[];
  discardedDirections: Set<Direction>;
}

/** A loopback TCP proxy that injects network faults. */
export interface TcpProxy {
  port: number;
  /** Closes every connection, and each new one until `restore`. */
  disconnect: () => void;
  /** Discards traffic, by default in both directions, and forwards no close. */
  blackhole: (direction?: Direction) => void;
  /** Forwards new connections again. A blackholed connection stays half-open. */
  restore: () => void;
  /** Delays all later traffic. The connections share the bandwidth. */
  shapeLink: (shape: LinkShape) => void;
  setTargetPort: (port: number) => void;
  /** The number of open sockets to the companion. */
  getUpstreamCount: () => number;
  /** Every byte that has passed. WebSocket masking still covers the client's bytes. */
  getRecording: () => Buffer;
  close: () => Promise<void>;
}

/** Calls each `deliver` in order, when its packet has crossed the link. */
type PacketScheduler = (byteCount: number, deliver: () => void) => void;

function createPacketScheduler(shape: LinkShape): PacketScheduler {
  const getDelayMs = createLinkShaper(shape, () => performance.now());
  const deliveries: (() => void)[] = [];
  return (byteCount, deliver) => {
    deliveries.push(deliver);
    // Timers with different delays can fire out of order.
    void setTimeout(getDelayMs(byteCount), null, { ref: false }).then(() => deliveries.shift()?.());
  };
}

export async function startTcpProxy(initialTargetPort: number): Promise<TcpProxy> {
  const connections = new Set<ProxiedConnection>();
  const recording: Buffer[] = [];
  let targetPort = initialTargetPort;
  let upstreamCount = 0;
  let isCut = false;
  let schedulers: Record<Direction, PacketScheduler> | undefined;
  let discardedDirections: Direction[] = [];

  function proxyConnection(client: Socket): void {
    const upstream = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    const connection = {
      sockets: [client, upstream],
      discardedDirections: new Set(discardedDirections),
    };

    function forwardTraffic(source: Socket, destination: Socket, direction: Direction): void {
      source.on('data', (data: Buffer) => {
        recording.push(data);
        if (connection.discardedDirections.has(direction)) return;
        if (!schedulers) destination.write(data);
        for (let offset = 0; schedulers && offset < data.length; offset += PACKET_BYTES) {
          const packet = data.subarray(offset, offset + PACKET_BYTES);
          schedulers[direction](packet.length, () => destination.write(packet));
        }
      });
      source.on('error', () => source.destroy());
      source.on('close', () => {
        if (destination.destroyed) connections.delete(connection);
        if (connection.discardedDirections.has(direction)) return;
        if (schedulers) schedulers[direction](0, () => destination.end());
        else destination.end();
      });
    }

    connections.add(connection);
    upstreamCount++;
    upstream.on('close', () => upstreamCount--);
    forwardTraffic(client, upstream, 'toCompanion');
    forwardTraffic(upstream, client, 'toClient');
  }

  function disconnect(): void {
    isCut = true;
    for (const { sockets } of connections) sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (isCut) client.destroy();
    else proxyConnection(client);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    disconnect,
    blackhole(direction) {
      discardedDirections = direction ? [direction] : DIRECTIONS;
      for (const connection of connections) {
        for (const discarded of discardedDirections) connection.discardedDirections.add(discarded);
      }
    },
    restore() {
      isCut = false;
      discardedDirections = [];
    },
    shapeLink(shape) {
      schedulers = {
        toCompanion: createPacketScheduler(shape),
        toClient: createPacketScheduler(shape),
      };
    },
    setTargetPort(port) {
      targetPort = port;
    },
    getUpstreamCount: () => upstreamCount,
    getRecording: () => Buffer.concat(recording),
    async close() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
