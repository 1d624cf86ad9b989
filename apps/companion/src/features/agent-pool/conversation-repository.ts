import type { Storage } from '../../storage/storage.ts';

export interface ConversationRepository {
  listConversationIds: () => string[];
  findConversationId: (sessionId: string) => string | undefined;
  saveConversationId: (sessionId: string, conversationId: string) => void;
  deleteConversationId: (sessionId: string) => void;
}

export function createConversationRepository(storage: Storage): ConversationRepository {
  storage.applyMigrations('agent-pool', import.meta.dirname);
  const { database } = storage;
  const selectAll = database
    .prepare<[], string>('SELECT conversation_id FROM conversations')
    .pluck();
  const selectBySession = database
    .prepare<[string], string>('SELECT conversation_id FROM conversations WHERE session_id = ?')
    .pluck();
  const replace = database.prepare<[string, string]>('REPLACE INTO conversations VALUES (?, ?)');
  const deleteBySession = database.prepare<[string]>(
    'DELETE FROM conversations WHERE session_id = ?',
  );

  return {
    listConversationIds: () => selectAll.all(),
    findConversationId: (sessionId) => selectBySession.get(sessionId),
    saveConversationId: (sessionId, conversationId) => void replace.run(sessionId, conversationId),
    deleteConversationId: (sessionId) => void deleteBySession.run(sessionId),
  };
}
