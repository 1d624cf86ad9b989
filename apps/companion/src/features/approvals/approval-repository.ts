import type { Approval } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

export interface ApprovalRepository {
  /** Oldest first. */
  listPendingApprovals: () => Approval[];
  findApproval: (approvalId: string) => Approval | undefined;
  saveApproval: (approval: Approval) => void;
}

const parseApproval = (json: string): Approval => JSON.parse(json) as Approval;

export function createApprovalRepository(storage: Storage): ApprovalRepository {
  storage.applyMigrations(import.meta.dirname);
  const { database } = storage;
  const selectPending = database
    .prepare<[], string>("SELECT approval FROM approvals WHERE state = 'pending' ORDER BY rowid")
    .pluck();
  const selectById = database
    .prepare<[string], string>('SELECT approval FROM approvals WHERE id = ?')
    .pluck();
  const upsert = database.prepare<[string, string, string, string]>(
    `INSERT INTO approvals VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET state = excluded.state, approval = excluded.approval`,
  );

  return {
    listPendingApprovals: () => selectPending.all().map(parseApproval),
    findApproval: (approvalId) => selectById.all(approvalId).map(parseApproval)[0],
    saveApproval: (approval) =>
      void upsert.run(approval.id, approval.sessionId, approval.state, JSON.stringify(approval)),
  };
}
