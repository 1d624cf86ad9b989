import type { Approval } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

export interface ApprovalRepository {
  /** Oldest first. */
  listPendingApprovals: () => Approval[];
  findApproval: (approvalId: string) => Approval | undefined;
  insertApproval: (approval: Approval) => void;
  /** Returns false if the approval has been deleted with its session. */
  updateApproval: (approval: Approval) => boolean;
}

const parseApproval = (json: string): Approval => JSON.parse(json) as Approval;

export function createApprovalRepository(storage: Storage): ApprovalRepository {
  storage.applyMigrations('approvals', import.meta.dirname);
  const { database } = storage;
  const selectPending = database
    .prepare<[], string>("SELECT approval FROM approvals WHERE state = 'pending' ORDER BY rowid")
    .pluck();
  const selectById = database
    .prepare<[string], string>('SELECT approval FROM approvals WHERE id = ?')
    .pluck();
  const insert = database.prepare<[string, string, string, string]>(
    'INSERT INTO approvals VALUES (?, ?, ?, ?)',
  );
  const update = database.prepare<[string, string, string]>(
    'UPDATE approvals SET state = ?, approval = ? WHERE id = ?',
  );

  return {
    listPendingApprovals: () => selectPending.all().map(parseApproval),
    findApproval: (approvalId) => selectById.all(approvalId).map(parseApproval)[0],
    insertApproval: (approval) =>
      void insert.run(approval.id, approval.sessionId, approval.state, JSON.stringify(approval)),
    updateApproval: (approval) =>
      update.run(approval.state, JSON.stringify(approval), approval.id).changes > 0,
  };
}
