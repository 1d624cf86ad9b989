import { CommandError, createUuid } from '@voice-coding/protocol';
import type { ControlsService } from '../controls/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import { isClearCommand, validateImage, validateText } from './prompt-content.ts';
import { createPromptRepository, type Prompt } from './prompt-repository.ts';
import { createPromptScheduler, type SchedulerDependencies } from './prompt-scheduler.ts';
import { trackUnpromptedReplies } from './unprompted-replies.ts';

export interface PromptService {
  /** Sends `text` to the agent ahead of the queued prompts. It does not appear in the history. */
  notifyAgent: (sessionId: string, text: string) => void;
}

interface PromptKey {
  sessionId: string;
  messageId: string;
}

export function registerPrompts(
  context: FeatureContext,
  dependencies: SchedulerDependencies & { controls: ControlsService },
): PromptService {
  const { storage, eventLog, commands, random } = context;
  const { sessions, messages, controls } = dependencies;
  const repository = createPromptRepository(storage);
  const scheduler = createPromptScheduler(context, repository, dependencies);
  trackUnpromptedReplies(context, dependencies, scheduler.isRunning);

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

  const canSteer = (prompt: Prompt): boolean =>
    !isClearCommand(prompt) && controls.getControls(prompt.sessionId).supportsSteering;

  /** Returns whether `prompt` has to wait. */
  function schedulePrompt({ id, sessionId }: Prompt): boolean {
    scheduler.advanceQueue(sessionId);
    const isQueued = repository.findPrompt(id)?.state === 'queued';
    if (isQueued) scheduler.publishQueue(sessionId);
    return isQueued;
  }

  eventLog.registerSnapshot('promptQueues', () =>
    repository.listSessionIds('queued').map(scheduler.getQueue),
  );

  commands.registerTransaction('user.message', (input, { commandId }) => {
    const { text, image } = input;
    const sessionId = sessions.getSession(input.sessionId).id;
    validateText(text, image !== undefined);
    if (image) validateImage(image);
    const prompt: Prompt = {
      id: commandId,
      sessionId,
      state: 'queued',
      author: 'user',
      text,
      imageRef: image ? (input.imageRef ?? commandId) : null,
      spoken: input.spoken ?? false,
      pendingApprovalId: input.pendingApprovalId ?? null,
    };
    repository.savePrompt(prompt);
    if (image) repository.insertImage(prompt.id, image);
    // A continuation must not overtake the queued message that it continues.
    if (
      input.isContinuation &&
      canSteer(prompt) &&
      scheduler.getQueue(sessionId).prompts.length === 1
    ) {
      scheduler.steerTurn(prompt);
    }
    return { messageId: prompt.id, isQueued: schedulePrompt(prompt) };
  });

  commands.registerTransaction('prompt.edit', ({ text, ...key }) => {
    const prompt = getPrompt(key, 'queued');
    validateText(text, prompt.imageRef !== null);
    repository.savePrompt({ ...prompt, text });
    scheduler.publishQueue(key.sessionId);
    return {};
  });

  commands.registerTransaction('prompt.withdraw', (key) => {
    const prompt = findPrompt(key, 'queued');
    if (!prompt) return { wasQueued: false, runningTurnId: null };
    // A retried prompt is already in the history, where it keeps its Retry button.
    const message = messages.findMessage(prompt.id);
    if (message) repository.savePrompt({ ...prompt, state: 'interrupted', text: message.text });
    else repository.deletePrompt(prompt.id);
    scheduler.publishQueue(key.sessionId);
    return { wasQueued: true, runningTurnId: null };
  });

  commands.registerTransaction('prompt.sendNow', (key) => {
    const prompt = getPrompt(key, 'queued');
    if (!canSteer(prompt)) {
      throw new CommandError(
        'unavailable',
        `prompt.sendNow rejected: messageId ${prompt.id} cannot be delivered as steering`,
        'This message has to wait until the agent has finished.',
      );
    }
    scheduler.steerTurn(prompt);
    scheduler.publishQueue(key.sessionId);
    return {};
  });

  commands.registerTransaction('prompt.retry', (key) => {
    const prompt = findPrompt(key, 'queued') ?? getPrompt(key, 'interrupted');
    repository.savePrompt({ ...prompt, state: 'queued' });
    schedulePrompt(prompt);
    return {};
  });

  // It writes nothing, so that an agent can be stopped even when the disk is full.
  commands.registerRequest('session.cancel', ({ sessionId }) => {
    const wasRunning = scheduler.isRunning(sessionId);
    scheduler.cancelTurn(sessionId);
    return { wasRunning };
  });

  return {
    notifyAgent(sessionId, text) {
      repository.savePrompt({
        id: createUuid(random),
        sessionId,
        state: 'queued',
        author: 'companion',
        text,
        imageRef: null,
        spoken: false,
        pendingApprovalId: null,
      });
      scheduler.advanceQueue(sessionId);
    },
  };
}
