import { createEmitter } from '@voice-coding/protocol';
import { createStore } from 'zustand/vanilla';
import type { ClientContext } from '../client-context.ts';
import { createHelloSource } from '../connection/hello-source.ts';
import { createHostConnection } from '../connection/host-connection.ts';
import { loadAttachments } from '../outbox/attachments.ts';
import { expireCommitDrafts } from '../outbox/commit-drafts.ts';
import { loadDrafts } from '../outbox/drafts.ts';
import { loadOutboxEntries } from '../outbox/outbox-storage.ts';
import { createOutbox } from '../outbox/outbox.ts';
import { listCandidateAddresses, mergeReportedAddresses } from '../pairing/host-record.ts';
import type { Pairing } from '../pairing/pairing-initiator.ts';
import { createHostStores } from '../stores/host-stores.ts';
import { persistMessageCache } from '../stores/messages/message-cache.ts';
import { eraseHostData, type ErasureScope } from './erase-host-data.ts';
import type { Host } from './host.ts';
import { attachOfflineCache } from './offline-cache.ts';

export interface OpenHost extends Host {
  close: () => void;
  eraseData: (scope: ErasureScope) => void;
}

/** Restores what is stored for a host. It connects at the first call of `reconnect`. */
export async function openHost(
  context: ClientContext,
  { record: initialRecord, secretKey }: Pairing,
): Promise<OpenHost> {
  const { documents, primitives, clock } = context;
  const { id } = initialRecord;
  const record = createStore(() => initialRecord);
  const connection = createHostConnection(context, {
    helloSource: createHelloSource(
      context,
      primitives.createKeyPair(primitives.decodeBase64(secretKey)),
      primitives.decodeBase64(initialRecord.publicKey),
    ),
    listAddresses: () => listCandidateAddresses(record.getState()),
    onResumed: ({ hostName, addresses }) =>
      record.setState((current) => ({
        name: hostName,
        reportedAddresses: mergeReportedAddresses(current, addresses),
      })),
  });
  connection.state.subscribe((...states) => {
    if (states.some(({ status }) => status === 'connected')) {
      record.setState({ lastSeenAt: clock.now() });
    }
  });

  const { channel, reconnect } = connection;
  const stores = createHostStores(channel);
  const offlineCache = await attachOfflineCache(context, id, stores);
  const [outboxEntries, drafts, attachments, closeMessageCache] = await Promise.all([
    loadOutboxEntries(documents, initialRecord),
    loadDrafts(documents, id, { channel, stores }),
    loadAttachments(documents, id, { channel, stores }),
    persistMessageCache(context, id, { cache: stores.messages.cache, sessions: stores.sessions }),
  ]);
  expireCommitDrafts(drafts, stores);

  function closeCaches(): void {
    offlineCache.close();
    closeMessageCache();
  }

  connection.state.subscribe(({ status }) => {
    if (status !== 'connected') offlineCache.writePendingChanges();
  });

  const erased = createEmitter();
  const host: OpenHost = {
    id,
    record,
    connection: connection.state,
    channel,
    stores,
    outbox: createOutbox(context, connection, outboxEntries),
    drafts,
    attachments,
    setAddress(address) {
      record.setState({ address });
      reconnect();
    },
    reconnect,
    onErased: erased.subscribe,
    eraseData(scope) {
      // A later write would restore the documents.
      closeCaches();
      eraseHostData(documents, host, scope);
      erased.emit();
    },
    close() {
      connection.close();
      closeCaches();
    },
  };
  return host;
}
