import type { ContentBlock } from '@agentclientprotocol/sdk';
import { isClearCommand, type Turn } from '@voice-coding/protocol';
import type { AgentPool } from '../agent-pool/index.ts';
import type { ControlsService } from '../controls/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import type { SessionService } from '../sessions/index.ts';
import type { TurnService } from '../turns/index.ts';
import { trackUnpromptedReplies } from '../turns/unprompted-replies.ts';
import type { AttachmentStore } from './attachment-store.ts';
import { createEditorLocks, type EditorLocks } from './editor-locks.ts';
import { isSlashCommand, toContentBlocks, type ApprovalSummary } from './prompt-content.ts';
import { createPromptDelivery, type PromptDelivery } from './prompt-delivery.ts';
import type { Prompt, PromptRepository } from './prompt-repository.ts';
import type { QueueStore } from './queue-store.ts';

export interface SchedulerDependencies {
  sessions: SessionService;
  agentPool: AgentPool;
  messages: MessageService;
  controls: ControlsService;
  turns: TurnService;
}

/**
 * Decides when each queued prompt reaches the agent. A prompt is committed as delivered before the
 * agent receives it, so after a crash it counts as interrupted and is never sent twice.
 */
export interface PromptScheduler {
  locks: EditorLocks;
  /** Call inside a transaction. Runs `operation`, starts the next prompt if it can, and publishes the queue. */
  updateQueue: (sessionId: string, operation: () => void) => void;
  /** Starts a turn with the queued `prompt`, or steers the running one. Returns false if it has to wait. */
  deliverPrompt: (prompt: Prompt) => boolean;
  /** Delivers or holds the speech that waited for `approvalId`, unless that is still pending. */
  releaseSpeech: (sessionId: string, approvalId: string) => void;
  /** Stops the running turn. Its end holds the prompts that are queued now. */
  cancelTurn: (sessionId: string) => void;
  /** Returns the number of prompts that it released. */
  resumeQueue: (sessionId: string) => number;
}

export function createPromptScheduler(
  context: FeatureContext,
  repository: PromptRepository,
  attachmentStore: AttachmentStore,
  queue: QueueStore,
  dependencies: SchedulerDependencies,
): PromptScheduler {
  const { storage, eventLog } = context;
  const { sessions, agentPool, messages, controls, turns } = dependencies;
  const writeWithRetry = createRetryingWriter(context);
  const unpromptedReplies = trackUnpromptedReplies(context, dependencies);
  const locks = createEditorLocks(context, (sessionId) =>
    writeWithRetry(() => queue.changeQueue(sessionId, () => advanceQueue(sessionId))),
  );
  const deliveries = new Map<string, PromptDelivery>();
  /** For each turn that is being stopped, the ids of the prompts that were queued at the request. */
  const stoppedPromptIds = new Map<string, Set<string>>();

  const listQueued = (sessionId: string): Prompt[] => repository.listPrompts(sessionId, 'queued');
  const isLocked = ({ id }: Prompt): boolean => locks.isLocked(id);

  function findApproval(approvalId: string | null): ApprovalSummary | undefined {
    const message = approvalId === null ? undefined : messages.findMessage(approvalId);
    if (message?.detail.kind !== 'approval') return undefined;
    return { title: message.text, state: message.detail.state };
  }

  /** The prompts that form one message with `prompt`: all that was said during the same approval. */
  function listBatch(prompt: Prompt): Prompt[] {
    if (prompt.pendingApprovalId === null) return [prompt];
    return listQueued(prompt.sessionId).filter(
      ({ pendingApprovalId, isHeld }) =>
        pendingApprovalId === prompt.pendingApprovalId && isHeld === prompt.isHeld,
    );
  }

  function readContent(batch: Prompt[], notes: Prompt[] = []): ContentBlock[] {
    return toContentBlocks({
      texts: batch.map(({ text }) => text),
      attachments: batch.flatMap(attachmentStore.listAttachments),
      approval: findApproval(batch[0]?.pendingApprovalId ?? null),
      notes: notes.map(({ text }) => text),
    });
  }

  function clearSession({ id, sessionId }: Prompt): void {
    repository.deletePrompt(id);
    for (const note of repository.listPrompts(sessionId, 'note')) repository.deletePrompt(note.id);
    const text = 'Session cleared. The agent starts with a fresh context.';
    const detail = { kind: 'notice', level: 'info' } as const;
    messages.saveMessage({ id, sessionId, role: 'system', text, detail });
    sessions.clearSession(sessionId);
    agentPool.resetConversation(sessionId);
  }

  function startPrompt(prompt: Prompt, predecessor?: Turn): void {
    const { sessionId, text } = prompt;
    if (isClearCommand(text)) {
      clearSession(prompt);
      return;
    }
    // An agent would take a note as the argument of a slash command.
    const notes = isSlashCommand(text) ? [] : repository.listPrompts(sessionId, 'note');
    const batch = listBatch(prompt);
    const content = readContent(batch, notes);
    const delivery = createPromptDelivery(context, dependencies, sessionId, content);
    storage.runAfterCommit(() => deliveries.set(sessionId, delivery));
    turns.startTurn(sessionId, delivery.runPrompts, predecessor);
    for (const part of [...batch, ...notes]) queue.moveToHistory(part, 'delivered');
  }

  function steerTurn(prompt: Prompt): boolean {
    const { sessionId, text } = prompt;
    const delivery = deliveries.get(sessionId);
    if (!delivery?.acceptsSteering() || !controls.getControls(sessionId).supportsSteering)
      return false;
    const batch = listBatch(prompt);
    if (isClearCommand(text) || batch.some(isLocked)) return false;
    for (const part of batch) queue.moveToHistory(part, 'delivered');
    const content = readContent(batch);
    storage.runAfterCommit(() => delivery.steerTurn(content));
    return true;
  }

  function advanceQueue(sessionId: string, predecessor?: Turn): void {
    for (const prompt of listQueued(sessionId)) {
      if (prompt.isHeld || findApproval(prompt.pendingApprovalId)?.state === 'pending') continue;
      if (listBatch(prompt).some(isLocked)) return;
      if (turns.findRunningTurn(sessionId)) {
        unpromptedReplies.endReply(sessionId);
        return;
      }
      startPrompt(prompt, predecessor);
    }
  }

  function updateQueue(sessionId: string, operation: () => void, predecessor?: Turn): void {
    queue.changeQueue(sessionId, () => {
      operation();
      advanceQueue(sessionId, predecessor);
    });
  }

  function releaseSpeech(sessionId: string, approvalId: string): void {
    const state = findApproval(approvalId)?.state;
    const speech = listQueued(sessionId).filter(
      ({ pendingApprovalId, isHeld }) => pendingApprovalId === approvalId && !isHeld,
    );
    if (state === 'expired') speech.forEach(queue.holdPrompt);
    else if (speech[0] && (state === 'approved' || state === 'rejected')) steerTurn(speech[0]);
  }

  function settlePrompts({ sessionId, state }: Turn): void {
    const hasFailed = state === 'failed' || state === 'interrupted';
    const areNotesDelivered = !hasFailed && deliveries.get(sessionId)?.hasReachedAgent();
    for (const prompt of repository.listPrompts(sessionId, 'delivered')) {
      if (prompt.author === 'user' ? hasFailed : !areNotesDelivered) retainPrompt(prompt);
      else repository.deletePrompt(prompt.id);
    }
    if (state === 'finished') return;
    // A message that the user sent after asking for the stop is a new one, and runs.
    const heldIds = state === 'cancelled' ? stoppedPromptIds.get(sessionId) : undefined;
    for (const prompt of listQueued(sessionId)) {
      if (prompt.author === 'companion' || (heldIds?.has(prompt.id) ?? true))
        queue.holdPrompt(prompt);
    }
  }

  /** Keeps a delivered prompt that the agent may not have received. It starts nothing by itself. */
  function retainPrompt(prompt: Prompt): void {
    if (prompt.author === 'user') queue.moveToHistory(prompt, 'interrupted');
    else queue.holdPrompt(prompt);
  }

  function releaseTurnState(sessionId: string): void {
    deliveries.delete(sessionId);
    stoppedPromptIds.delete(sessionId);
  }

  // After a restart, nothing starts by itself.
  writeWithRetry(() => {
    for (const sessionId of repository.listSessionIds('delivered'))
      repository.listPrompts(sessionId, 'delivered').forEach(retainPrompt);
    for (const sessionId of repository.listSessionIds('queued'))
      queue.changeQueue(sessionId, () => listQueued(sessionId).forEach(queue.holdPrompt));
  });
  turns.onEnded((turn) => {
    storage.runAfterCommit(() => releaseTurnState(turn.sessionId));
    const predecessor = turn.state === 'finished' ? turn : undefined;
    updateQueue(turn.sessionId, () => settlePrompts(turn), predecessor);
  });
  agentPool.onUpdates((session, updates) => {
    if (
      updates.some((update) => update.type === 'toolCall' && update.toolCall.status === 'completed')
    )
      deliveries.get(session.id)?.confirmSteering();
  });
  eventLog.subscribe((event) => {
    if (event.type === 'session.removed') {
      releaseTurnState(event.sessionId);
    } else if (event.type === 'approval.resolved') {
      const { sessionId, id } = event;
      writeWithRetry(() => updateQueue(sessionId, () => releaseSpeech(sessionId, id)));
    }
  });

  return {
    locks,
    updateQueue,
    releaseSpeech,
    deliverPrompt(prompt) {
      if (turns.findRunningTurn(prompt.sessionId)) return steerTurn(prompt);
      startPrompt(prompt);
      return true;
    },
    cancelTurn(sessionId) {
      stoppedPromptIds.set(sessionId, new Set(listQueued(sessionId).map(({ id }) => id)));
      turns.cancelTurn(sessionId);
    },
    resumeQueue(sessionId) {
      const stoppedIds = stoppedPromptIds.get(sessionId);
      const heldPrompts = listQueued(sessionId).filter(
        ({ id, author, isHeld }) => author === 'user' && (isHeld || stoppedIds?.has(id)),
      );
      storage.runAfterCommit(() => stoppedIds?.clear());
      updateQueue(sessionId, () => {
        for (const prompt of heldPrompts) repository.savePrompt({ ...prompt, isHeld: false });
      });
      return heldPrompts.length;
    },
  };
}
