import { CommandError, createUuid, type Approval } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import type { SessionService } from '../sessions/index.ts';
import { createApprovalRepository } from './approval-repository.ts';
import type { ApprovalRequest } from './approval-request.ts';

export type ExpiryReason = NonNullable<Approval['expiryReason']>;
export type Resolution =
  | { state: 'approved' | 'rejected'; decidedByDeviceId: string | null }
  | { state: 'expired'; expiryReason: ExpiryReason };

/** Stores and publishes each change of an approval, together with its message and session status. */
export interface ApprovalStore {
  listPendingApprovals: () => Approval[];
  /** Throws `not_found`. */
  getApproval: (approvalId: string) => Approval;
  addApproval: (request: ApprovalRequest) => Approval;
  /** Call inside a transaction. */
  resolveApproval: (approval: Approval, resolution: Resolution) => void;
}

export function createApprovalStore(
  { storage, eventLog, clock, random }: FeatureContext,
  { sessions, messages }: { sessions: SessionService; messages: MessageService },
): ApprovalStore {
  const repository = createApprovalRepository(storage);

  function saveApprovalMessage({ id, sessionId, title, state }: Approval): void {
    messages.saveMessage({
      id,
      sessionId,
      role: 'system',
      text: title,
      detail: { kind: 'approval', approvalId: id, state },
    });
  }

  function addApproval(request: ApprovalRequest): Approval {
    const {
      sessionId,
      kind,
      action,
      title,
      files = [],
      diff = '',
      command = null,
      workDir = sessions.getSession(sessionId).workDir,
    } = request;
    const approval: Approval = {
      id: createUuid(random),
      sessionId,
      kind,
      action,
      title,
      filePath: files[0]?.path ?? '',
      files,
      diff,
      command,
      workDir,
      grantOffers: null,
      decidedByGrant: null,
      createdAt: clock.now(),
      state: 'pending',
      expiryReason: null,
      decidedAt: null,
      decidedByDeviceId: null,
    };
    repository.insertApproval(approval);
    eventLog.publish({ type: 'approval.request', sessionId, approval });
    saveApprovalMessage(approval);
    sessions.recordActivity(sessionId, { type: 'approvalRequested' });
    return approval;
  }

  function resolveApproval(approval: Approval, resolution: Resolution): void {
    const { id, sessionId } = approval;
    const outcome = {
      expiryReason: null,
      decidedByDeviceId: null,
      decidedAt: clock.now(),
      ...resolution,
    };
    sessions.recordActivity(sessionId, { type: 'approvalResolved' });
    eventLog.publish({ type: 'approval.resolved', sessionId, id, ...outcome });
    const resolvedApproval = { ...approval, ...outcome };
    // The rows of a removed session are gone, but devices still close the sheet on the event.
    if (repository.updateApproval(resolvedApproval)) saveApprovalMessage(resolvedApproval);
  }

  return {
    listPendingApprovals: repository.listPendingApprovals,
    getApproval(approvalId) {
      const approval = repository.findApproval(approvalId);
      if (!approval)
        throw new CommandError('not_found', `approval id ${approvalId} does not exist`);
      return approval;
    },
    addApproval: (request) => storage.runTransaction(() => addApproval(request)),
    resolveApproval,
  };
}
