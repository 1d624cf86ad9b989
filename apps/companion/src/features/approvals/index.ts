import { createTaskQueue, type Session, type TaskQueue } from '@voice-coding/protocol';
import type { AgentService } from '../../agents/index.ts';
import { isFileEdit, type ToolCall } from '../../agents/tool-call.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { GrantService } from '../grants/index.ts';
import type { GrantRequirement } from '../grants/refusals.ts';
import type { MessageService } from '../messages/index.ts';
import type { PromptService } from '../prompts/index.ts';
import type { SessionService } from '../sessions/index.ts';
import type { TurnService } from '../turns/index.ts';
import { createToolRequest, type ApprovalRequest } from './approval-request.ts';
import { createApprovalStore, type Resolution } from './approval-store.ts';
import { trackOpenRequests } from './open-requests.ts';

export interface ApprovalService {
  /**
   * Asks the user on every device, unless a grant covers the request. Resolves once the decision is
   * on disk. Aborting `signal` expires the approval.
   */
  requestApproval: (request: ApprovalRequest, signal?: AbortSignal) => Promise<Resolution['state']>;
}

interface ApprovalDependencies {
  agents: AgentService;
  sessions: SessionService;
  agentPool: AgentPool;
  messages: MessageService;
  prompts: PromptService;
  turns: TurnService;
  grants: GrantService;
}

export function registerApprovals(
  context: FeatureContext,
  dependencies: ApprovalDependencies,
): ApprovalService {
  const { storage, eventLog, commands } = context;
  const { agents, agentPool, turns, grants } = dependencies;
  const store = createApprovalStore(context, dependencies);
  const { openRequest, decideRequest, listApprovals, expireApproval } = trackOpenRequests(
    context,
    store,
    dependencies,
  );
  const checkQueuesBySession = new Map<string, TaskQueue>();

  /** Checks differ in duration, so a queue keeps a session's requests in their order of arrival. */
  function getRequirement(request: ApprovalRequest): Promise<GrantRequirement> {
    const queue = checkQueuesBySession.get(request.sessionId) ?? createTaskQueue();
    checkQueuesBySession.set(request.sessionId, queue);
    return queue.enqueueTask(() => grants.getRequirement(request));
  }

  const requestApproval: ApprovalService['requestApproval'] = async (request, signal) => {
    const state = await openRequest(request, await getRequirement(request), signal);
    if (!signal?.aborted) await storage.syncToDisk();
    return signal?.aborted ? 'expired' : state;
  };

  async function describeRequest(session: Session, toolCall: ToolCall): Promise<ApprovalRequest> {
    if (!isFileEdit(toolCall) || toolCall.paths.length === 0)
      return createToolRequest(session, toolCall);
    const { createEditRequest } = await import('./edit-request.ts');
    return createEditRequest(session, toolCall, agents.listProfiles());
  }

  for (const approval of store.listPendingApprovals())
    expireApproval(approval, 'companionRestarted');
  eventLog.registerSnapshot('approvals', store.listPendingApprovals);
  eventLog.subscribe((event) => {
    if (event.type !== 'session.removed' && event.type !== 'session.cleared') return;
    checkQueuesBySession.delete(event.sessionId);
    for (const approval of listApprovals(event.sessionId)) expireApproval(approval, 'stopped');
  });
  agentPool.setHooks({
    async requestPermission(session, toolCall, signal) {
      const request = await describeRequest(session, toolCall);
      const state = await requestApproval({ ...request, toolCallId: toolCall.id }, signal);
      if (state !== 'approved') turns.recordRefusal(session.id, toolCall.id);
      return state;
    },
  });

  commands.registerRequest('approval.get', ({ id }) => ({ approval: store.getApproval(id) }));

  commands.registerTransaction('approval.decide', (input, { device }) => ({
    state: decideRequest(input, device?.id ?? null),
  }));

  commands.registerTransaction('grant.request', ({ sessionId }) => {
    const scope = { kind: 'edits' } as const;
    const isGranted = grants.isGranted(sessionId, scope);
    if (!isGranted && !listApprovals(sessionId).some(({ action }) => action.type === 'grant')) {
      const title = 'Allow edits in this session';
      void openRequest({ sessionId, kind: 'tool', action: { type: 'grant' }, title }, { scope });
    }
    return { isGranted };
  });

  return { requestApproval };
}
