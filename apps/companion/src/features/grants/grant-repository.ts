import type { Grant, GrantScope } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

/** Lists are ordered oldest first. */
export interface GrantRepository {
  listAllGrants: () => Grant[];
  listGrants: (sessionId: string) => Grant[];
  insertGrant: (grant: Grant) => void;
  deleteGrant: (grantId: string) => void;
}

type GrantRow = Omit<Grant, 'scope'> & { scope: string };

const SELECT_GRANTS =
  'SELECT id, session_id AS sessionId, scope, created_at AS createdAt FROM grants';

const parseGrant = (row: GrantRow): Grant => ({
  ...row,
  scope: JSON.parse(row.scope) as GrantScope,
});

export function createGrantRepository(storage: Storage): GrantRepository {
  storage.applyMigrations('grants', import.meta.dirname);
  const { database } = storage;
  const selectAll = database.prepare<[], GrantRow>(`${SELECT_GRANTS} ORDER BY rowid`);
  // A unary plus keeps SQLite from planning a query again for each bound value.
  const selectBySession = database.prepare<[string], GrantRow>(
    `${SELECT_GRANTS} WHERE session_id = +? ORDER BY rowid`,
  );
  const insert = database.prepare<[GrantRow]>(
    'INSERT INTO grants VALUES (:id, :sessionId, :scope, :createdAt)',
  );
  const deleteById = database.prepare<[string]>('DELETE FROM grants WHERE id = ?');

  return {
    listAllGrants: () => selectAll.all().map(parseGrant),
    listGrants: (sessionId) => selectBySession.all(sessionId).map(parseGrant),
    insertGrant: (grant) => void insert.run({ ...grant, scope: JSON.stringify(grant.scope) }),
    deleteGrant: (grantId) => void deleteById.run(grantId),
  };
}
