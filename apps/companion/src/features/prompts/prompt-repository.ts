import type { AttachmentSummary, QueuedPrompt } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

export interface Prompt extends QueuedPrompt {
  sessionId: string;
  /** A `note` is the companion's. It accompanies the next prompt and starts no turn. */
  state: 'queued' | 'delivered' | 'interrupted' | 'note';
  author: 'user' | 'companion';
  pendingApprovalId: string | null;
}

export interface PromptKey {
  sessionId: string;
  messageId: string;
}

export interface PromptRepository {
  findPrompt: (promptId: string) => Prompt | undefined;
  /** In delivery order: the companion's prompts, speech during an approval, then the rest by arrival. */
  listPrompts: (sessionId: string, state: Prompt['state']) => Prompt[];
  listSessionIds: (state: Prompt['state']) => string[];
  /** Inserts `prompt`, or updates its `state`, `text` and `isHeld`. */
  savePrompt: (prompt: Prompt) => void;
  deletePrompt: (promptId: string) => void;
}

type PromptRow = Omit<Prompt, 'spoken' | 'isHeld' | 'attachments'> & {
  spoken: number;
  isHeld: number;
  attachments: string | null;
};

const SELECT_PROMPTS = `SELECT id, session_id AS sessionId, state, author, text, spoken,
  image_ref AS imageRef, pending_approval_id AS pendingApprovalId, is_held AS isHeld,
  attachments FROM prompts`;

const toPrompt = ({ attachments, ...row }: PromptRow): Prompt => ({
  ...row,
  ...(attachments !== null && { attachments: JSON.parse(attachments) as AttachmentSummary[] }),
  spoken: row.spoken === 1,
  isHeld: row.isHeld === 1,
});

export function createPromptRepository(storage: Storage): PromptRepository {
  storage.applyMigrations('prompts', import.meta.dirname);
  const { database } = storage;
  const selectById = database.prepare<[string], PromptRow>(`${SELECT_PROMPTS} WHERE id = ?`);
  // A unary plus keeps SQLite from planning a query again for each bound value.
  const selectBySession = database.prepare<[string, string], PromptRow>(
    `${SELECT_PROMPTS} WHERE session_id = +? AND state = +?
     ORDER BY author = 'user', pending_approval_id IS NULL, queue_order`,
  );
  const selectSessionIds = database
    .prepare<[string], string>('SELECT DISTINCT session_id FROM prompts WHERE state = ?')
    .pluck();
  const upsert = database.prepare<PromptRow>(
    `INSERT INTO prompts
       (id, session_id, state, author, text, image_ref, spoken, pending_approval_id, is_held,
        attachments)
     VALUES (:id, :sessionId, :state, :author, :text, :imageRef, :spoken, :pendingApprovalId, :isHeld,
       :attachments)
     ON CONFLICT (id) DO UPDATE SET state = :state, text = :text, is_held = :isHeld`,
  );
  const deleteById = database.prepare<[string]>('DELETE FROM prompts WHERE id = ?');

  return {
    findPrompt: (promptId) => selectById.all(promptId).map(toPrompt)[0],
    listPrompts: (sessionId, state) => selectBySession.all(sessionId, state).map(toPrompt),
    listSessionIds: (state) => selectSessionIds.all(state),
    savePrompt: (prompt) =>
      void upsert.run({
        ...prompt,
        spoken: Number(prompt.spoken),
        isHeld: Number(prompt.isHeld),
        attachments: prompt.attachments ? JSON.stringify(prompt.attachments) : null,
      }),
    deletePrompt: (promptId) => void deleteById.run(promptId),
  };
}
