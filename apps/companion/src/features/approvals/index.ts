import { CommandError, type Approval } from '@voice-coding/protocol';
import { isFileEdit } from '../../agents/acp/tool-call.ts';
import type { AgentService } from '../../agents/index.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import type { PromptService } from '../prompts/index.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import type { SessionService } from '../sessions/index.ts';
import { describeToolCall, type ApprovalRequest } from './approval-request.ts';
import { createApprovalStore, type ExpiryReason, type Resolution } from './approval-store.ts';
import { hasFileChanged, type FileSnapshot } from './file-snapshot.ts';

export interface ApprovalService {
  /** Asks the user on every device. Aborting `signal` expires the approval. */
  requestApproval: (request: ApprovalRequest, signal?: AbortSignal) => Promise<Resolution['state']>;
}

interface ApprovalDependencies {
  agents: AgentService;
  sessions: SessionService;
  agentPool: AgentPool;
  messages: MessageService;
  prompts: PromptService;
}

/** The caller that waits for a pending approval. Without one, an approval cannot be decided. */
interface Requester {
  approval: Approval;
  snapshots: FileSnapshot[];
  settle: (state: Resolution['state']) => void;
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

export function registerApprovals(
  context: FeatureContext,
  dependencies: ApprovalDependencies,
): ApprovalService {
  const { storage, eventLog, commands } = context;
  const { agents, agentPool, prompts } = dependencies;
  const store = createApprovalStore(context, dependencies);
  const writeWithRetry = createRetryingWriter(context);
  const requesters = new Map<string, Requester>();

  function expireApproval(approval: Approval, expiryReason: ExpiryReason): void {
    requesters.get(approval.id)?.settle('expired');
    writeWithRetry(() => store.resolveApproval(approval, { state: 'expired', expiryReason }));
  }

  const requestApproval: ApprovalService['requestApproval'] = async (request, signal) => {
    if (signal?.aborted) return 'expired';
    const approval = store.addApproval(request);
    const handleAbort = (): void =>
      expireApproval(approval, signal?.reason === 'agentExited' ? 'agentExited' : 'withdrawn');
    signal?.addEventListener('abort', handleAbort);
    return new Promise((resolve) => {
      requesters.set(approval.id, {
        approval,
        snapshots: request.snapshots ?? [],
        settle(state) {
          requesters.delete(approval.id);
          signal?.removeEventListener('abort', handleAbort);
          resolve(state);
        },
      });
    });
  };

  for (const approval of store.listPendingApprovals())
    expireApproval(approval, 'companionRestarted');
  eventLog.registerSnapshot('approvals', store.listPendingApprovals);
  eventLog.subscribe((event) => {
    if (event.type !== 'session.removed') return;
    for (const { approval } of requesters.values()) {
      if (approval.sessionId === event.sessionId) expireApproval(approval, 'withdrawn');
    }
  });
  agentPool.setHooks({
    async requestPermission(session, toolCall, signal) {
      if (!isFileEdit(toolCall) || toolCall.paths.length === 0) {
        return requestApproval(describeToolCall(session, toolCall), signal);
      }
      const { describeEdit } = await import('./edit-request.ts');
      return requestApproval(describeEdit(session, toolCall, agents.listProfiles()), signal);
    },
  });

  commands.registerRequest('approval.get', ({ id }) => ({ approval: store.getApproval(id) }));

  commands.registerTransaction('approval.decide', ({ id, approved }, { device }) => {
    const requester = requesters.get(id);
    if (!requester) throw createLateDecisionError(store.getApproval(id));
    const { approval, snapshots, settle } = requester;
    const changedFile = approved ? snapshots.find(hasFileChanged) : undefined;
    const resolution: Resolution = changedFile
      ? { state: 'expired', expiryReason: 'fileChanged' }
      : { state: approved ? 'approved' : 'rejected', decidedByDeviceId: device?.id ?? null };
    storage.runAfterCommit(() => settle(resolution.state));
    store.resolveApproval(approval, resolution);
    if (changedFile) {
      prompts.notifyAgent(
        approval.sessionId,
        `Your edit was not applied because ${changedFile.path} changed after you requested it. Read the file again and propose the edit against its current content.`,
      );
    }
    return { state: resolution.state };
  });

  return { requestApproval };
}
