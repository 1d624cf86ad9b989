import {
  CommandError,
  type Approval,
  type CommandInput,
  type GrantScope,
} from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { GrantService } from '../grants/index.ts';
import type { GrantRequirement } from '../grants/refusals.ts';
import type { PromptService } from '../prompts/index.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import type { ApprovalRequest } from './approval-request.ts';
import type { ApprovalStore, Decision, ExpiryReason, Resolution } from './approval-store.ts';
import { hasFileChanged, type FileSnapshot } from './file-snapshot.ts';

type FinalState = Resolution['state'];

/** A pending approval with the caller that waits for it. Without one, an approval cannot be decided. */
interface OpenRequest {
  approval: Approval;
  snapshots: FileSnapshot[];
  requirement: GrantRequirement;
  settle: (state: FinalState) => void;
}

export interface OpenRequests {
  /** Resolves when the outcome has committed: at once if a grant meets `requirement`. */
  openRequest: (
    request: ApprovalRequest,
    requirement: GrantRequirement,
    signal?: AbortSignal,
  ) => Promise<FinalState>;
  /** Call inside a transaction. */
  decideRequest: (input: CommandInput<'approval.decide'>, deviceId: string | null) => FinalState;
  listApprovals: (sessionId: string) => Approval[];
  expireApproval: (approval: Approval, expiryReason: ExpiryReason) => void;
}

function toExpiryReason(abortReason: unknown): ExpiryReason {
  return abortReason === 'agentExited' || abortReason === 'stopped' ? abortReason : 'withdrawn';
}

function createLateDecisionError({ id, state }: Approval): CommandError {
  const isDecided = state === 'approved' || state === 'rejected';
  return new CommandError(
    'conflict',
    `approval.decide rejected: approval ${id} is no longer pending`,
    isDecided
      ? `This request was already ${state}.`
      : 'This request has expired, so nothing was changed.',
  );
}

export function trackOpenRequests(
  context: FeatureContext,
  store: ApprovalStore,
  { grants, prompts }: { grants: GrantService; prompts: PromptService },
): OpenRequests {
  const writeWithRetry = createRetryingWriter(context);
  const requestsById = new Map<string, OpenRequest>();

  const listRequests = (sessionId: string): OpenRequest[] =>
    [...requestsById.values()].filter(({ approval }) => approval.sessionId === sessionId);

  const findGrantedScope = (
    sessionId: string,
    requirement: GrantRequirement,
  ): GrantScope | undefined =>
    'scope' in requirement && grants.isGranted(sessionId, requirement.scope)
      ? requirement.scope
      : undefined;

  function expireApproval(approval: Approval, expiryReason: ExpiryReason): void {
    requestsById.get(approval.id)?.settle('expired');
    writeWithRetry(() => store.resolveApproval(approval, { state: 'expired', expiryReason }));
  }

  const openRequest: OpenRequests['openRequest'] = (request, requirement, signal) => {
    if (signal?.aborted) return Promise.resolve('expired');
    const grantedScope = findGrantedScope(request.sessionId, requirement);
    if (grantedScope) {
      store.addGrantedApproval(request, grantedScope);
      return Promise.resolve('approved');
    }
    const approval = store.addPendingApproval(
      request,
      grants.getOffers(request.sessionId, requirement),
    );
    const handleAbort = (): void => expireApproval(approval, toExpiryReason(signal?.reason));
    signal?.addEventListener('abort', handleAbort);
    const { promise, resolve } = Promise.withResolvers<FinalState>();
    function settle(state: FinalState): void {
      requestsById.delete(approval.id);
      signal?.removeEventListener('abort', handleAbort);
      resolve(state);
    }
    const { snapshots = [] } = request;
    context.storage.runAfterCommit(() =>
      requestsById.set(approval.id, { approval, snapshots, requirement, settle }),
    );
    return promise;
  };

  function applyDecision(
    { approval, snapshots, settle }: OpenRequest,
    decision: Decision,
  ): FinalState {
    const changedFile = decision.state === 'approved' ? snapshots.find(hasFileChanged) : undefined;
    const resolution: Resolution = changedFile
      ? { state: 'expired', expiryReason: 'fileChanged' }
      : decision;
    context.storage.runAfterCommit(() => settle(resolution.state));
    store.resolveApproval(approval, resolution);
    if (changedFile) {
      prompts.notifyAgent(
        approval.sessionId,
        `Your edit was not applied because ${changedFile.path} changed after you requested it. Read the file again and propose the edit against its current content.`,
      );
    }
    return resolution.state;
  }

  function addOfferedGrants(
    { approval, requirement }: OpenRequest,
    grantKind: GrantScope['kind'],
  ): void {
    const offer = grants.getOffers(approval.sessionId, requirement)[grantKind];
    if ('refusal' in offer) {
      const message = `grantKind ${grantKind} is not offered for approval ${approval.id}`;
      throw new CommandError('invalid_input', message, offer.refusal);
    }
    grants.addGrants(approval.sessionId, offer.scope);
  }

  const decideRequest: OpenRequests['decideRequest'] = (
    { id, approved, grantKind },
    decidedByDeviceId,
  ) => {
    const request = requestsById.get(id);
    if (!request) throw createLateDecisionError(store.getApproval(id));
    if (!approved) return applyDecision(request, { state: 'rejected', decidedByDeviceId });

    const { sessionId, action } = request.approval;
    if (grantKind || action.type === 'grant') addOfferedGrants(request, grantKind ?? 'edits');
    const decision: Decision = { state: 'approved', decidedByDeviceId };
    const state = applyDecision(request, decision);
    for (const otherRequest of listRequests(sessionId)) {
      const decidedByGrant = findGrantedScope(sessionId, otherRequest.requirement);
      if (decidedByGrant && otherRequest !== request)
        applyDecision(otherRequest, { ...decision, decidedByGrant });
    }
    return state;
  };

  grants.onChanged((sessionId) => {
    for (const { approval, requirement } of listRequests(sessionId)) {
      if (!findGrantedScope(sessionId, requirement))
        store.updateOffers(approval, grants.getOffers(sessionId, requirement));
    }
  });

  return {
    openRequest,
    decideRequest,
    listApprovals: (sessionId) => listRequests(sessionId).map(({ approval }) => approval),
    expireApproval,
  };
}
