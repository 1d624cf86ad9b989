import { once } from 'node:events';
import type { Turn } from '@voice-coding/protocol';
import { describeError } from '../../logging/logger.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import type { SessionService } from '../sessions/index.ts';
import { applyCommandResult } from './command-results.ts';
import { NORMAL_OUTCOME, type TurnOutcome } from './turn-outcome.ts';
import { createTurnStore, type TurnStore } from './turn-store.ts';

const UNSAVED_OUTCOME_TEXT =
  'The agent has stopped, and your desktop cannot save anything. Free some space on its disk.';

/** A rejection is logged, and the turn continues without the hook's result. */
export interface TurnHooks {
  /** Awaited before the agent receives the prompt. */
  prepareTurn: (turn: Turn) => Promise<Pick<Turn, 'checkpointFailure'>>;
  /** Awaited before `turn.end`. Skipped at shutdown and for a deleted session. */
  completeTurn: (turn: Turn) => Promise<Pick<Turn, 'changes'>>;
}

/**
 * The agent's part of a turn. It never rejects. `signal` aborts when the user stops the turn, and
 * `prepared` resolves when the agent may start.
 */
export type TurnWork = (signal: AbortSignal, prepared: Promise<void>) => Promise<TurnOutcome>;

type FindPrerequisite = (sessionId: string) => Promise<unknown> | undefined;

export interface TurnService extends Pick<
  TurnStore,
  'findRunningTurn' | 'listTurns' | 'updateTurn' | 'onEnded'
> {
  setHooks: (hooks: TurnHooks) => void;
  /** A turn is prepared only after the promise that `find` returns for its session, or a stop. */
  setPrerequisite: (find: FindPrerequisite) => void;
  /** Call inside a transaction, for a session with no running turn. `work` starts after the commit. */
  startTurn: (sessionId: string, work: TurnWork, predecessor?: Turn) => void;
  /** It writes nothing, so that an agent can be stopped even when the disk is full. */
  cancelTurn: (sessionId: string) => void;
  /** Records that the tool call did not run, because its permission request was not approved. */
  recordRefusal: (sessionId: string, toolCallId: string) => void;
  /** Whether `recordRefusal` was called for `toolCallId` during the running turn. */
  wasRefused: (sessionId: string, toolCallId: string) => boolean;
}

interface TurnDependencies {
  sessions: SessionService;
  agentPool: AgentPool;
  messages: MessageService;
}

/** What a running turn collects in memory until its end is stored. */
interface TurnProgress {
  controller: AbortController;
  refusedToolCallIds: Set<string>;
  /** The calls that the agent reported as failed after the user's stop. */
  stoppedToolCallIds: Set<string>;
  failedCommands: string[];
}

function resolveOutcome(reported: TurnOutcome, progress: TurnProgress): TurnOutcome {
  if (reported.state === 'failed') return reported;
  // A stop also counts when it arrives after the agent's last output.
  if (progress.controller.signal.aborted) return { state: 'cancelled' };
  // Some agents end the turn as cancelled after a rejection, which is no stop.
  const wasRefused = progress.refusedToolCallIds.size > 0;
  return reported.state === 'cancelled' && wasRefused ? NORMAL_OUTCOME : reported;
}

export function registerTurns(
  context: FeatureContext,
  dependencies: TurnDependencies,
): TurnService {
  const { storage, eventLog, logger } = context;
  const { sessions, agentPool, messages } = dependencies;
  const store = createTurnStore(context, dependencies);
  const writeWithRetry = createRetryingWriter(context);
  const progressBySession = new Map<string, TurnProgress>();
  let hooks: TurnHooks | undefined;
  let findPrerequisite: FindPrerequisite | undefined;

  function logHookFailure(error: unknown): undefined {
    logger.error('turn hook failed', describeError(error));
  }

  function saveTurnEnd(sessionId: string, operation: () => void): void {
    writeWithRetry(operation, () => sessions.reportUnsavedFailure(sessionId, UNSAVED_OUTCOME_TEXT));
  }

  async function prepareTurn(turn: Turn, signal: AbortSignal): Promise<void> {
    const prerequisite = findPrerequisite?.(turn.sessionId);
    if (prerequisite) await Promise.race([prerequisite, once(signal, 'abort')]);
    const facts = await hooks?.prepareTurn(turn).catch(logHookFailure);
    if (facts?.checkpointFailure) writeWithRetry(() => store.updateTurn(turn.sessionId, facts));
  }

  async function completeTurn(sessionId: string): Promise<Pick<Turn, 'changes'> | undefined> {
    if (!hooks) return undefined;
    const turn = store.findRunningTurn(sessionId);
    return turn && hooks.completeTurn(turn);
  }

  async function runTurn(turn: Turn, work: TurnWork): Promise<void> {
    const { sessionId } = turn;
    const progress: TurnProgress = {
      controller: new AbortController(),
      refusedToolCallIds: new Set(),
      stoppedToolCallIds: new Set(),
      failedCommands: [],
    };
    progressBySession.set(sessionId, progress);
    const prepared = prepareTurn(turn, progress.controller.signal);
    const [outcome] = await Promise.all([work(progress.controller.signal, prepared), prepared]);
    // A device reads a reply's last sentence once it is complete, which need not wait for the hook.
    if (outcome.state === 'finished') writeWithRetry(() => messages.completeReply(sessionId));
    const facts = await completeTurn(sessionId).catch(logHookFailure);
    saveTurnEnd(sessionId, () => {
      storage.runAfterCommit(() => progressBySession.delete(sessionId));
      // Some agents report no status for a call that was rejected.
      for (const toolCallId of progress.refusedToolCallIds)
        messages.closeToolCall(toolCallId, 'failed');
      for (const toolCallId of progress.stoppedToolCallIds)
        messages.closeToolCall(toolCallId, 'stopped');
      const { failedCommands } = progress;
      store.endTurn(sessionId, resolveOutcome(outcome, progress), { ...facts, failedCommands });
    });
  }

  for (const { sessionId, state } of store.listLatestTurns()) {
    if (state === 'running')
      saveTurnEnd(sessionId, () => store.endTurn(sessionId, { state: 'interrupted' }));
  }
  eventLog.registerSnapshot(
    'turns',
    (sessionIds) =>
      sessionIds?.flatMap((id) => store.findLatestTurn(id) ?? []) ?? store.listLatestTurns(),
  );
  agentPool.onUpdates((session, updates) => {
    const progress = progressBySession.get(session.id);
    if (!progress) return;
    for (const update of updates) {
      if (update.type !== 'toolCall' || progress.refusedToolCallIds.has(update.toolCall.id))
        continue;
      const { toolCall } = update;
      if (!progress.controller.signal.aborted)
        progress.failedCommands = applyCommandResult(progress.failedCommands, toolCall);
      else if (toolCall.status === 'failed') progress.stoppedToolCallIds.add(toolCall.id);
    }
  });
  context.onShutdown(() => (hooks = undefined));

  return {
    findRunningTurn: store.findRunningTurn,
    listTurns: store.listTurns,
    updateTurn: store.updateTurn,
    onEnded: store.onEnded,
    setHooks: (newHooks) => void (hooks = newHooks),
    setPrerequisite: (find) => void (findPrerequisite = find),
    startTurn(sessionId, work, predecessor) {
      const turn = store.addTurn(sessionId, predecessor);
      storage.runAfterCommit(() => void runTurn(turn, work));
    },
    cancelTurn: (sessionId) => progressBySession.get(sessionId)?.controller.abort(),
    recordRefusal: (sessionId, toolCallId) =>
      void progressBySession.get(sessionId)?.refusedToolCallIds.add(toolCallId),
    wasRefused: (sessionId, toolCallId) =>
      progressBySession.get(sessionId)?.refusedToolCallIds.has(toolCallId) ?? false,
  };
}
