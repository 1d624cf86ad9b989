import type {
  Clock,
  HostAddress,
  MessageSocket,
  Primitives,
  RandomSource,
} from '@voice-coding/protocol';
import type { DocumentStorage } from './storage/document-storage.ts';
import type { KeyValueStorage } from './storage/key-value-storage.ts';

/** Returns at once. Messages that are sent before the socket has connected are buffered. */
export type SocketFactory = (address: HostAddress) => MessageSocket;

export interface ClientOptions {
  /** Must accept values of 12 MiB: the attachments of a message, in Base64. */
  storage: KeyValueStorage;
  /** Holds one short value per host. */
  secretStorage: KeyValueStorage;
  /** Displayed in the desktop's list of paired devices. */
  deviceName: string;
  clock: Clock;
  random: RandomSource;
  openSocket: SocketFactory;
  /** Never receives a key or message text. */
  logWarning: (message: string) => void;
  /** Defaults to `portablePrimitives`. */
  primitives?: Primitives;
}

/** What every part of the client receives. */
export interface ClientContext extends Omit<Required<ClientOptions>, 'storage' | 'secretStorage'> {
  documents: DocumentStorage;
  secrets: DocumentStorage;
}
