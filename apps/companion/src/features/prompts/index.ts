import { CommandError, createUuid, summarizeAttachment } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import { validateAttachments } from './attachment-content.ts';
import { createAttachmentStore } from './attachment-store.ts';
import { isSlashCommand, validateText } from './prompt-content.ts';
import { createPromptRepository, type Prompt, type PromptKey } from './prompt-repository.ts';
import { createPromptScheduler, type SchedulerDependencies } from './prompt-scheduler.ts';
import { createQueueStore } from './queue-store.ts';
import { discardRestoredPrompts } from './restored-prompts.ts';

const HELD_AFTER_RESTORE_TEXT =
  'A backup was restored. A message from before that is on hold, because it may have run already.';

/** The companion's own texts for the agent. They do not appear in the history. */
export interface PromptService {
  /** Sends `text` ahead of the queued prompts. It becomes a note if the running turn does not finish. */
  notifyAgent: (sessionId: string, text: string) => void;
  /** Stores `text` to accompany the next prompt. It starts no turn. */
  addNote: (sessionId: string, text: string) => void;
}

export function registerPrompts(
  context: FeatureContext,
  dependencies: SchedulerDependencies,
): PromptService {
  const { storage, restoreState, eventLog, commands, clock, random } = context;
  const { sessions, messages, turns } = dependencies;
  const repository = createPromptRepository(storage);
  if (restoreState.isFirstStart)
    storage.runTransaction(() => discardRestoredPrompts(repository, messages));
  const attachmentStore = createAttachmentStore(context);
  const queue = createQueueStore(eventLog, repository, attachmentStore, messages);
  const scheduler = createPromptScheduler(
    context,
    repository,
    attachmentStore,
    queue,
    dependencies,
  );
  const { locks, updateQueue } = scheduler;

  function findPrompt(
    { sessionId, messageId }: PromptKey,
    state: Prompt['state'],
  ): Prompt | undefined {
    const prompt = repository.findPrompt(messageId);
    return prompt?.sessionId === sessionId && prompt.state === state ? prompt : undefined;
  }

  function getPrompt(key: PromptKey, state: Prompt['state']): Prompt {
    const prompt = findPrompt(key, state);
    if (prompt) return prompt;
    throw new CommandError(
      'conflict',
      `messageId ${key.messageId} is not ${state}`,
      'This message was already sent or removed.',
    );
  }

  function saveCompanionText(sessionId: string, text: string, state: 'queued' | 'note'): void {
    repository.savePrompt({
      id: createUuid(random),
      sessionId,
      state,
      author: 'companion',
      text,
      imageRef: null,
      spoken: false,
      isHeld: false,
      pendingApprovalId: null,
    });
  }

  const isOnlyWaitingPrompt = ({ id, sessionId }: Prompt): boolean =>
    queue.getQueue(sessionId).prompts.every((prompt) => prompt.isHeld || prompt.id === id);

  function precedesRestore(ageMs: number | undefined): boolean {
    const { restoredAt } = restoreState;
    return ageMs !== undefined && restoredAt !== null && clock.now() - ageMs < restoredAt;
  }

  eventLog.registerSnapshot('promptQueues', () =>
    repository.listSessionIds('queued').map(queue.getQueue),
  );

  commands.registerTransaction('user.message', (input, { commandId }) => {
    const { text, attachments = [] } = input;
    const sessionId = sessions.getSession(input.sessionId).id;
    validateText(text, attachments.length > 0);
    validateAttachments(attachments);
    const hasImage = attachments.some(({ kind }) => kind !== 'file');
    const prompt: Prompt = {
      id: commandId,
      sessionId,
      state: 'queued',
      author: 'user',
      text,
      imageRef: hasImage ? (input.imageRef ?? commandId) : null,
      ...(attachments.length > 0 && { attachments: attachments.map(summarizeAttachment) }),
      spoken: input.spoken ?? false,
      // The command journal that would identify a repeat was lost with the replaced database.
      isHeld: precedesRestore(input.ageMs),
      // A slash command cannot be joined with other speech.
      pendingApprovalId: isSlashCommand(text) ? null : (input.pendingApprovalId ?? null),
    };
    updateQueue(sessionId, () => {
      repository.savePrompt(prompt);
      attachmentStore.saveAttachments(prompt, attachments);
      if (prompt.isHeld) messages.addNotice(sessionId, 'info', HELD_AFTER_RESTORE_TEXT);
      else if (prompt.pendingApprovalId)
        scheduler.releaseSpeech(sessionId, prompt.pendingApprovalId);
      // A continuation must not overtake the queued message that it continues.
      else if (input.isContinuation && isOnlyWaitingPrompt(prompt)) scheduler.deliverPrompt(prompt);
    });
    return { messageId: prompt.id, isQueued: repository.findPrompt(prompt.id)?.state === 'queued' };
  });

  commands.registerRequest('attachment.getThumbnail', ({ sessionId, messageId, index }) => ({
    data: attachmentStore.findThumbnail(sessionId, messageId, index) ?? null,
  }));

  commands.registerRequest('prompt.lock', (key, caller) => {
    getPrompt(key, 'queued');
    locks.acquireLock(key, caller);
    return {};
  });

  commands.registerRequest('prompt.unlock', (key, caller) => {
    locks.releaseLock(key, caller);
    return {};
  });

  commands.registerTransaction('prompt.edit', ({ text, ...key }) => {
    const prompt = getPrompt(key, 'queued');
    validateText(text, prompt.attachments !== undefined);
    updateQueue(key.sessionId, () => repository.savePrompt({ ...prompt, text }));
    return {};
  });

  commands.registerTransaction('prompt.withdraw', (key) => {
    const prompt = findPrompt(key, 'queued');
    if (prompt) updateQueue(key.sessionId, () => queue.withdrawPrompt(prompt));
    const runningTurn = findPrompt(key, 'delivered') && turns.findRunningTurn(key.sessionId);
    return { wasQueued: prompt !== undefined, runningTurnId: runningTurn?.id ?? null };
  });

  commands.registerTransaction('prompt.sendNow', (key) => {
    const prompt = getPrompt(key, 'queued');
    if (locks.isLocked(prompt.id)) {
      throw new CommandError(
        'conflict',
        `prompt.sendNow rejected: messageId ${prompt.id} is locked`,
        'This message is being edited.',
      );
    }
    updateQueue(key.sessionId, () => {
      if (scheduler.deliverPrompt(prompt)) return;
      throw new CommandError(
        'unavailable',
        `prompt.sendNow rejected: messageId ${prompt.id} cannot be delivered as steering`,
        'This message has to wait until the agent has finished.',
      );
    });
    return {};
  });

  commands.registerTransaction('prompt.retry', (key) => {
    const prompt = findPrompt(key, 'queued') ?? getPrompt(key, 'interrupted');
    updateQueue(key.sessionId, () =>
      repository.savePrompt({ ...prompt, state: 'queued', isHeld: false }),
    );
    return {};
  });

  commands.registerTransaction('queue.resume', ({ sessionId }) => ({
    resumedCount: scheduler.resumeQueue(sessions.getSession(sessionId).id),
  }));

  commands.registerTransaction('queue.clear', ({ sessionId }) => {
    const prompts = repository
      .listPrompts(sessions.getSession(sessionId).id, 'queued')
      .filter(({ author }) => author === 'user');
    updateQueue(sessionId, () => prompts.forEach(queue.withdrawPrompt));
    return { removedCount: prompts.length };
  });

  commands.registerRequest('session.cancel', ({ sessionId, turnId }) => {
    const turn = turns.findRunningTurn(sessionId);
    const wasRunning = turn !== undefined && (turnId === undefined || turnId === turn.id);
    if (wasRunning) scheduler.cancelTurn(sessionId);
    return { wasRunning };
  });

  return {
    notifyAgent: (sessionId, text) =>
      storage.runTransaction(() =>
        updateQueue(sessionId, () => saveCompanionText(sessionId, text, 'queued')),
      ),
    addNote: (sessionId, text) => saveCompanionText(sessionId, text, 'note'),
  };
}
