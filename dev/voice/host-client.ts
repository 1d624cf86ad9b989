import type { Host, OutboxEntry } from '@voice-coding/client';
import type { Clock, RandomSource } from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createOutbox } from '../../packages/client/src/outbox/outbox.ts';
import { createHostStores } from '../../packages/client/src/stores/host-stores.ts';

type OutboxParameters = Parameters<typeof createOutbox>;
type Transport = Pick<Host, 'id' | 'channel' | 'connection'>;

export interface HostClient extends Transport, Pick<Host, 'stores' | 'outbox' | 'drafts'> {
  record: StoreApi<{ name: string }>;
}

/** The client's real stores and outbox over `transport`, without persistence. */
export function createHostClient(
  transport: Transport,
  clock: Clock,
  random: RandomSource,
): HostClient {
  const { id, channel, connection } = transport;
  const texts = createStore<ReadonlyMap<string, string>>(() => new Map());
  return {
    ...transport,
    record: createStore(() => ({ name: id })),
    stores: createHostStores(channel),
    outbox: createOutbox(
      { clock, random } as OutboxParameters[0],
      { channel, state: connection } as OutboxParameters[1],
      createStore<readonly OutboxEntry[]>(() => []),
    ),
    drafts: {
      texts,
      setDraft: (sessionId, text) =>
        texts.setState(new Map(texts.getState()).set(sessionId, text), true),
    },
  };
}
