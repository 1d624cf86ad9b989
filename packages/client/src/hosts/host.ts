import type { Dispose, HostAddress } from '@voice-coding/protocol';
import type { StoreApi } from 'zustand/vanilla';
import type { ConnectionState } from '../connection/connection-state.ts';
import type { HostChannel } from '../connection/host-channel.ts';
import type { Attachments } from '../outbox/attachments.ts';
import type { Drafts } from '../outbox/drafts.ts';
import type { Outbox } from '../outbox/outbox.ts';
import type { HostRecord } from '../pairing/host-record.ts';
import type { HostStores } from '../stores/host-stores.ts';

/** One paired companion. */
export interface Host {
  id: string;
  record: StoreApi<HostRecord>;
  connection: StoreApi<ConnectionState>;
  channel: HostChannel;
  stores: HostStores;
  outbox: Outbox;
  drafts: Drafts;
  attachments: Attachments;
  /** Saves `address` and connects anew. */
  setAddress: (address: HostAddress) => void;
  /** Replaces the socket at once, without a backoff delay. */
  reconnect: () => void;
  /** `listener` runs at revocation and at Unpair. It must erase any other copy of the host's data. */
  onErased: (listener: () => void) => Dispose;
}
