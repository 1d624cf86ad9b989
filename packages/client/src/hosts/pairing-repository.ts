import type { ClientContext } from '../client-context.ts';
import type { HostRecord } from '../pairing/host-record.ts';
import type { Pairing } from '../pairing/pairing-initiator.ts';
import { getHostKey, HOSTS_KEY } from '../storage/document-keys.ts';

/** Updating or deleting a pairing leaves alone a newer one that another window has stored. */
export interface PairingRepository {
  listPairings: () => Promise<Pairing[]>;
  /** Replaces a pairing with the same host. Throws if the key cannot be stored. */
  addPairing: (pairing: Pairing) => Promise<void>;
  updateRecord: (record: HostRecord) => void;
  deletePairing: (pairing: Pairing) => void;
}

export function createPairingRepository(context: ClientContext): PairingRepository {
  const { documents, secrets, logWarning } = context;

  function updateRecords(transform: (records: HostRecord[]) => HostRecord[]): void {
    documents.update<HostRecord[]>(HOSTS_KEY, (records = []) => transform(records));
  }

  return {
    async listPairings() {
      const pairings: Pairing[] = [];
      for (const record of (await documents.read<HostRecord[]>(HOSTS_KEY)) ?? []) {
        const secretKey = await secrets.read<string>(getHostKey(record.id, 'secret-key'));
        // A backup that is restored to another phone has the records but not the keystore.
        if (secretKey) pairings.push({ record, secretKey });
        else logWarning(`host ${record.id} has no secret key`);
      }
      return pairings;
    },
    async addPairing({ record, secretKey }) {
      secrets.write(getHostKey(record.id, 'secret-key'), secretKey);
      if (!(await secrets.flush())) throw new Error(`the key for host ${record.id} was not stored`);
      updateRecords((records) => [...records.filter(({ id }) => id !== record.id), record]);
      await documents.flush();
    },
    updateRecord: (record) =>
      updateRecords((records) =>
        records.map((stored) => (stored.deviceId === record.deviceId ? record : stored)),
      ),
    deletePairing({ record, secretKey }) {
      secrets.update<string>(getHostKey(record.id, 'secret-key'), (stored) =>
        stored === secretKey ? undefined : stored,
      );
      updateRecords((records) => records.filter(({ deviceId }) => deviceId !== record.deviceId));
    },
  };
}
