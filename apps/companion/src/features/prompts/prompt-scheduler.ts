import type { ContentBlock } from '@agentclientprotocol/sdk';
import type { PromptQueue } from '@voice-coding/protocol';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import type { SessionService } from '../sessions/index.ts';
import { isClearCommand, toContentBlocks } from './prompt-content.ts';
import type { Prompt, PromptRepository } from './prompt-repository.ts';
import { recordOutcome } from './turn-outcome.ts';
import { startTurn, type Turn, type TurnOutcome } from './turn.ts';

const RESTART_OUTCOME: TurnOutcome = {
  type: 'failed',
  userMessage:
    'This turn was interrupted because the desktop app stopped. Retry, or send a new message.',
};

const UNSAVED_OUTCOME_TEXT =
  'The agent has stopped, and your desktop cannot save anything. Free some space on its disk.';

export interface SchedulerDependencies {
  sessions: SessionService;
  agentPool: AgentPool;
  messages: MessageService;
}

/**
 * Runs one turn per session at a time. A prompt is committed as delivered before the agent
 * receives it, so after a crash it counts as interrupted and is never sent twice.
 */
export interface PromptScheduler {
  getQueue: (sessionId: string) => PromptQueue;
  publishQueue: (sessionId: string) => void;
  isRunning: (sessionId: string) => boolean;
  /** Starts a turn with the next queued prompt, unless one is running. */
  advanceQueue: (sessionId: string) => void;
  /** Adds the queued `prompt` to the running turn. */
  steerTurn: (prompt: Prompt) => void;
  cancelTurn: (sessionId: string) => void;
}

export function createPromptScheduler(
  context: FeatureContext,
  repository: PromptRepository,
  { sessions, agentPool, messages }: SchedulerDependencies,
): PromptScheduler {
  const { storage, eventLog, logger } = context;
  const writeWithRetry = createRetryingWriter(context);
  const turns = new Map<string, Turn>();

  function getQueue(sessionId: string): PromptQueue {
    const prompts = repository
      .listPrompts(sessionId, 'queued')
      .filter(({ author }) => author === 'user')
      .map(({ id, text, imageRef, spoken }) => ({ id, text, imageRef, spoken, isHeld: false }));
    return { sessionId, prompts };
  }

  const publishQueue = (sessionId: string): void =>
    eventLog.publish({ type: 'prompt.queue', ...getQueue(sessionId) });
  const isRunning = (sessionId: string): boolean =>
    repository.listPrompts(sessionId, 'delivered').length > 0;
  const readContent = (prompt: Prompt): ContentBlock[] =>
    toContentBlocks(prompt, repository.findImage(prompt.id));

  function setPromptState(prompt: Prompt, state: 'delivered' | 'interrupted'): void {
    repository.savePrompt({ ...prompt, state });
    if (prompt.author !== 'user') return;
    const { id, sessionId, text, imageRef, spoken } = prompt;
    const detail = { kind: 'prompt', isInterrupted: state === 'interrupted' } as const;
    messages.saveMessage({ id, sessionId, role: 'user', text, imageRef, spoken, detail });
  }

  function clearSession({ id, sessionId }: Prompt): void {
    repository.deletePrompt(id);
    const text = 'Session cleared. The agent starts with a fresh context.';
    messages.saveMessage({
      id,
      sessionId,
      role: 'system',
      text,
      detail: { kind: 'notice', level: 'info' },
    });
    sessions.clearSession(sessionId);
    agentPool.resetConversation(sessionId);
  }

  function beginTurn(prompt: Prompt): void {
    const { sessionId } = prompt;
    setPromptState(prompt, 'delivered');
    sessions.recordActivity(sessionId, { type: 'turnStarted' });
    storage.runAfterCommit(() => {
      const turn = startTurn({ sessions, agentPool, logger }, sessionId, readContent(prompt));
      turns.set(sessionId, turn);
      // A power loss would otherwise return the prompt to the queue, and it would run again.
      storage.syncInBackground();
      void turn.outcome.then((outcome) => {
        turns.delete(sessionId);
        endTurn(sessionId, outcome);
      });
    });
  }

  function endTurn(sessionId: string, outcome: TurnOutcome): void {
    writeWithRetry(
      () => saveTurnEnd(sessionId, outcome),
      () => sessions.reportUnsavedFailure(sessionId, UNSAVED_OUTCOME_TEXT),
    );
  }

  function saveTurnEnd(sessionId: string, outcome: TurnOutcome): void {
    if (!sessions.findSession(sessionId)) return;
    for (const prompt of repository.listPrompts(sessionId, 'delivered')) {
      if (outcome.type === 'failed' && prompt.author === 'user')
        setPromptState(prompt, 'interrupted');
      else repository.deletePrompt(prompt.id);
    }
    const activity = recordOutcome(messages, sessionId, outcome);
    const hasQueuedPrompts = repository.listPrompts(sessionId, 'queued').length > 0;
    // A session with more work is not announced as finished.
    if (outcome.type !== 'finished' || !hasQueuedPrompts)
      sessions.recordActivity(sessionId, activity);
    if (!hasQueuedPrompts) return;
    advanceQueue(sessionId);
    publishQueue(sessionId);
  }

  function advanceQueue(sessionId: string): void {
    for (const prompt of repository.listPrompts(sessionId, 'queued')) {
      if (isRunning(sessionId)) return;
      if (isClearCommand(prompt)) clearSession(prompt);
      else beginTurn(prompt);
    }
  }

  for (const sessionId of repository.listSessionIds('delivered')) {
    endTurn(sessionId, RESTART_OUTCOME);
  }

  return {
    getQueue,
    publishQueue,
    isRunning,
    advanceQueue,
    steerTurn(prompt) {
      const turn = turns.get(prompt.sessionId);
      if (!turn?.acceptsSteering()) return;
      setPromptState(prompt, 'delivered');
      storage.runAfterCommit(() => turn.steer(readContent(prompt)));
    },
    cancelTurn: (sessionId) => turns.get(sessionId)?.cancel(),
  };
}
