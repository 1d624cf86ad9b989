import {
  CommandError,
  createUuid,
  type Approval,
  type GrantOffers,
  type GrantScope,
} from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import type { SessionService } from '../sessions/index.ts';
import { createApprovalRepository } from './approval-repository.ts';
import type { ApprovalRequest } from './approval-request.ts';

export type ExpiryReason = NonNullable<Approval['expiryReason']>;
export interface Decision {
  state: 'approved' | 'rejected';
  decidedByDeviceId: string | null;
  decidedByGrant?: GrantScope;
}
export type Resolution = Decision | { state: 'expired'; expiryReason: ExpiryReason };

/** Stores and publishes each change of an approval, together with its message and session status. */
export interface ApprovalStore {
  listPendingApprovals: () => Approval[];
  /** Throws `not_found`. */
  getApproval: (approvalId: string) => Approval;
  addPendingApproval: (request: ApprovalRequest, grantOffers: GrantOffers) => Approval;
  /** Records a request that a grant has approved. Devices receive only its message. */
  addGrantedApproval: (request: ApprovalRequest, scope: GrantScope) => void;
  /** Call inside a transaction. */
  updateOffers: (approval: Approval, grantOffers: GrantOffers) => void;
  /** Call inside a transaction. */
  resolveApproval: (approval: Approval, resolution: Resolution) => void;
}

export function createApprovalStore(
  { storage, eventLog, clock, random }: FeatureContext,
  { sessions, messages }: { sessions: SessionService; messages: MessageService },
): ApprovalStore {
  const repository = createApprovalRepository(storage);

  function saveApprovalMessage(approval: Approval): void {
    const { id, sessionId, title, state, expiryReason, decidedByGrant, toolCallId } = approval;
    const files = approval.files.map(({ path, linesAdded, linesRemoved }) => ({
      path,
      linesAdded,
      linesRemoved,
    }));
    messages.saveMessage({
      id,
      sessionId,
      role: 'system',
      text: title,
      detail: {
        kind: 'approval',
        approvalId: id,
        state,
        ...(expiryReason && { expiryReason }),
        ...(decidedByGrant && { decidedByGrant }),
        ...(toolCallId && { toolCallId }),
        ...(files.length > 0 && { files }),
      },
    });
  }

  function createApproval(request: ApprovalRequest): Approval {
    const {
      sessionId,
      kind,
      action,
      title,
      toolCallId,
      files = [],
      diff = '',
      command = null,
      workDir = sessions.getSession(sessionId).workDir,
    } = request;
    return {
      id: createUuid(random),
      sessionId,
      kind,
      action,
      title,
      toolCallId,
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
  }

  function addPendingApproval(request: ApprovalRequest, grantOffers: GrantOffers): Approval {
    const approval = { ...createApproval(request), grantOffers };
    const { sessionId } = approval;
    repository.insertApproval(approval);
    eventLog.publish({ type: 'approval.request', sessionId, approval });
    saveApprovalMessage(approval);
    sessions.recordActivity(sessionId, { type: 'approvalRequested' });
    return approval;
  }

  function addGrantedApproval(request: ApprovalRequest, decidedByGrant: GrantScope): void {
    const approval: Approval = {
      ...createApproval(request),
      state: 'approved',
      decidedAt: clock.now(),
      decidedByGrant,
    };
    repository.insertApproval(approval);
    saveApprovalMessage(approval);
  }

  function updateOffers(approval: Approval, grantOffers: GrantOffers): void {
    const { id: approvalId, sessionId } = approval;
    repository.updateApproval({ ...approval, grantOffers });
    eventLog.publish({ type: 'grant.offers', sessionId, approvalId, grantOffers });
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
    addPendingApproval: (...args) => storage.runTransaction(() => addPendingApproval(...args)),
    addGrantedApproval: (...args) => storage.runTransaction(() => addGrantedApproval(...args)),
    updateOffers,
    resolveApproval,
  };
}
