import {
  answerHello,
  KEY_BYTES,
  type Clock,
  type HostPayload,
  type MessageSocket,
  type RandomSource,
  type Respond,
} from '@voice-coding/protocol';
import { createEventFeed } from '../event-log/event-feed.ts';
import type { EventLog } from '../event-log/event-log.ts';
import type { Logger } from '../logging/logger.ts';
import type { CommandDispatcher } from './command-dispatcher.ts';
import { createConnectionRegistry } from './connection-registry.ts';
import type { DeviceAuthority } from './device-authority.ts';
import { serveConnection } from './device-connection.ts';
import { nodePrimitives } from './node-primitives.ts';

export interface SocketOptions {
  /** Whether a desktop token may replace the PIN. */
  allowsToken: boolean;
  onAuthenticated?: () => void;
}

/** Everything between a socket of any listener and the command dispatcher. */
export interface Transport extends Pick<DeviceAuthority, 'setAddressSource'> {
  hostId: string;
  /** The listener bounds the size, lifetime and number of unauthenticated sockets. */
  acceptSocket: (socket: MessageSocket, options: SocketOptions) => void;
  close: () => void;
}

interface TransportDependencies {
  eventLog: EventLog;
  clock: Clock;
  random: RandomSource;
  logger: Logger;
}

export function createTransport(
  { eventLog, clock, random, logger }: TransportDependencies,
  pairing: DeviceAuthority,
  dispatchCommand: CommandDispatcher['dispatchCommand'],
): Transport {
  const { identity, devices } = pairing;
  const sockets = new Set<MessageSocket>();
  const connections = createConnectionRegistry(eventLog, devices);
  const eventFeed = createEventFeed(eventLog, clock, random);
  const dependencies = { dispatchCommand, eventFeed, describeHost, clock, random, logger };
  let isClosed = false;

  function describeHost(): Omit<HostPayload<'resumed'>, 'type'> {
    const addresses = pairing.listAddresses();
    const lanAddress = addresses.find(({ kind }) => kind === 'lan');
    // The mDNS name still resolves after DHCP has changed every LAN address.
    const mdnsAddresses = lanAddress ? [{ ...lanAddress, host: `${identity.name}.local` }] : [];
    return { hostName: identity.name, addresses: [...addresses, ...mdnsAddresses] };
  }

  function acceptSocket(socket: MessageSocket, options: SocketOptions): void {
    const answerPairing = pairing.createResponder(options.allowsToken);

    function handleHello(message: unknown, respond: Respond): void {
      const ephemeralKeyPair = nodePrimitives.createKeyPair(random.getBytes(KEY_BYTES));
      const keyPairs = { staticKeyPair: identity.keyPair, ephemeralKeyPair };
      const { response, accepted } = answerHello(keyPairs, message, devices.findDevice);
      respond(response);
      if (!accepted) {
        logger.warn('hello refused');
        socket.close();
        return;
      }
      const connection = serveConnection(dependencies, {
        socket,
        ...accepted,
        onAuthenticated(instanceId) {
          options.onAuthenticated?.();
          connections.authenticate(connection, instanceId);
        },
      });
      connections.add(connection, accepted.device.id);
    }

    socket.setMessageHandler((eventName, message, respond) => {
      if (respond && eventName === 'hello') {
        handleHello(message, respond);
        return;
      }
      const pairingResponse = respond && answerPairing(eventName, message);
      if (pairingResponse) void pairingResponse.then(respond);
      else socket.close();
    });
    sockets.add(socket);
    socket.onClose(() => sockets.delete(socket));
    if (isClosed) socket.close();
  }

  return {
    hostId: identity.id,
    acceptSocket,
    setAddressSource: pairing.setAddressSource,
    close() {
      isClosed = true;
      for (const socket of sockets) socket.close();
    },
  };
}
