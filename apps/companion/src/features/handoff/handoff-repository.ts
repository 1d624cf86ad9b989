import type { Handoff } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

interface ConversationPositions {
  firstPosition: number;
  importEndPosition: number;
}

export interface HandoffRepository {
  listHandoffs: () => Handoff[];
  hasHandoff: (sessionId: string) => boolean;
  saveHandoff: (handoff: Handoff) => void;
  /** Returns whether there was one. */
  deleteHandoff: (sessionId: string) => boolean;
  getPositions: (sessionId: string) => ConversationPositions;
  savePositions: (sessionId: string, positions: ConversationPositions) => void;
}

export function createHandoffRepository(storage: Storage): HandoffRepository {
  storage.applyMigrations('handoff', import.meta.dirname);
  const { database } = storage;
  const selectHandoffs = database.prepare<[], Handoff>(
    'SELECT session_id AS sessionId, resume_command AS resumeCommand FROM handoffs',
  );
  const selectHandoff = database.prepare<[string]>('SELECT 1 FROM handoffs WHERE session_id = ?');
  const replaceHandoff = database.prepare<[Handoff]>(
    'REPLACE INTO handoffs VALUES (:sessionId, :resumeCommand)',
  );
  const deleteHandoff = database.prepare<[string]>('DELETE FROM handoffs WHERE session_id = ?');
  const selectPositions = database.prepare<[string], ConversationPositions>(
    `SELECT first_position AS firstPosition, import_end_position AS importEndPosition
     FROM conversation_positions WHERE session_id = ?`,
  );
  const replacePositions = database.prepare<[string, ConversationPositions]>(
    'REPLACE INTO conversation_positions VALUES (?, :firstPosition, :importEndPosition)',
  );

  return {
    listHandoffs: () => selectHandoffs.all(),
    hasHandoff: (sessionId) => selectHandoff.get(sessionId) !== undefined,
    saveHandoff: (handoff) => void replaceHandoff.run(handoff),
    deleteHandoff: (sessionId) => deleteHandoff.run(sessionId).changes > 0,
    getPositions: (sessionId) =>
      selectPositions.get(sessionId) ?? { firstPosition: 0, importEndPosition: 0 },
    savePositions: (sessionId, positions) => void replacePositions.run(sessionId, positions),
  };
}
