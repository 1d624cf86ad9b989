import type { Turn } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

const MAX_TURNS_PER_SESSION = 100;

export interface TurnRepository {
  findLatestTurn: (sessionId: string) => Turn | undefined;
  /** One for each session that has had a turn. */
  listLatestTurns: () => Turn[];
  /** Oldest first. */
  listTurns: (sessionId: string) => Turn[];
  /** Also deletes the session's turns past `MAX_TURNS_PER_SESSION`. */
  insertTurn: (turn: Turn) => void;
  updateLatestTurn: (turn: Turn) => void;
}

const parseTurn = (json: string): Turn => JSON.parse(json) as Turn;

export function createTurnRepository(storage: Storage): TurnRepository {
  storage.applyMigrations('turns', import.meta.dirname);
  const { database } = storage;
  // A unary plus keeps SQLite from planning a query again for each bound value.
  const selectLatest = database.prepare<[string], { ordinal: number; turn: string }>(
    'SELECT ordinal, turn FROM turns WHERE session_id = +? ORDER BY ordinal DESC LIMIT 1',
  );
  const selectAllLatest = database
    .prepare<[], string>(
      `SELECT turn FROM sessions CROSS JOIN turns ON session_id = id
       WHERE ordinal = (SELECT max(ordinal) FROM turns WHERE session_id = id)`,
    )
    .pluck();
  const selectBySession = database
    .prepare<[string], string>('SELECT turn FROM turns WHERE session_id = +? ORDER BY ordinal')
    .pluck();
  const upsert = database.prepare<[string, number, string]>(
    'INSERT INTO turns VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET turn = excluded.turn',
  );
  const deleteThrough = database.prepare<[string, number]>(
    'DELETE FROM turns WHERE session_id = +? AND ordinal <= +?',
  );
  const getLatestOrdinal = (sessionId: string): number => selectLatest.get(sessionId)?.ordinal ?? 0;

  return {
    findLatestTurn(sessionId) {
      const row = selectLatest.get(sessionId);
      return row && parseTurn(row.turn);
    },
    listLatestTurns: () => selectAllLatest.all().map(parseTurn),
    listTurns: (sessionId) => selectBySession.all(sessionId).map(parseTurn),
    insertTurn(turn) {
      const ordinal = getLatestOrdinal(turn.sessionId) + 1;
      upsert.run(turn.sessionId, ordinal, JSON.stringify(turn));
      deleteThrough.run(turn.sessionId, ordinal - MAX_TURNS_PER_SESSION);
    },
    updateLatestTurn: (turn) =>
      void upsert.run(turn.sessionId, getLatestOrdinal(turn.sessionId), JSON.stringify(turn)),
  };
}
