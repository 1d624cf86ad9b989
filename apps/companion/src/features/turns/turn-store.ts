import { createEmitter, createUuid, type Dispose, type Turn } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import type { SessionService } from '../sessions/index.ts';
import { recordOutcome, type TurnOutcome } from './turn-outcome.ts';
import { createTurnRepository, type TurnRepository } from './turn-repository.ts';

type TurnFacts = Partial<
  Pick<
    Turn,
    'failedCommands' | 'changes' | 'checkpointFailure' | 'firstPosition' | 'chainFirstPosition'
  >
>;

/**
 * Stores and publishes each change of a turn, together with its messages and session status.
 * Call the functions that write inside a transaction.
 */
export interface TurnStore extends Pick<
  TurnRepository,
  'findLatestTurn' | 'listTurns' | 'listLatestTurns'
> {
  findRunningTurn: (sessionId: string) => Turn | undefined;
  /** `predecessor` is the turn whose end starts this one. */
  addTurn: (sessionId: string, predecessor?: Turn) => Turn;
  /** Has no effect unless the session has a running turn. */
  updateTurn: (sessionId: string, facts: TurnFacts) => void;
  /** Has no effect unless the session has a running turn. */
  endTurn: (sessionId: string, outcome: TurnOutcome, facts?: TurnFacts) => void;
  /** `listener` runs inside the transaction that ends the turn, and may start the next one. */
  onEnded: (listener: (turn: Turn) => void) => Dispose;
}

export function createTurnStore(
  { storage, eventLog, clock, random }: FeatureContext,
  { sessions, messages }: { sessions: SessionService; messages: MessageService },
): TurnStore {
  const repository = createTurnRepository(storage);
  const ended = createEmitter<[Turn]>();

  function findRunningTurn(sessionId: string): Turn | undefined {
    const turn = repository.findLatestTurn(sessionId);
    return turn?.state === 'running' ? turn : undefined;
  }

  return {
    findRunningTurn,
    findLatestTurn: repository.findLatestTurn,
    listTurns: repository.listTurns,
    listLatestTurns: repository.listLatestTurns,
    onEnded: ended.subscribe,
    addTurn(sessionId, predecessor) {
      messages.completeReply(sessionId);
      const firstPosition = messages.getNextPosition(sessionId);
      const turn: Turn = {
        id: createUuid(random),
        sessionId,
        state: 'running',
        firstPosition,
        chainFirstPosition: predecessor?.chainFirstPosition ?? firstPosition,
        startedAt: clock.now(),
        endedAt: null,
        summary: null,
        notice: null,
        failedCommands: [],
        changes: null,
        checkpointFailure: null,
      };
      repository.insertTurn(turn);
      eventLog.publish({ type: 'turn.start', sessionId, turn });
      sessions.recordActivity(sessionId, { type: 'turnStarted' });
      return turn;
    },
    updateTurn(sessionId, facts) {
      const runningTurn = findRunningTurn(sessionId);
      if (!runningTurn) return;
      const turn = { ...runningTurn, ...facts };
      repository.updateLatestTurn(turn);
      eventLog.publish({ type: 'turn.update', sessionId, turn });
    },
    endTurn(sessionId, outcome, facts) {
      const runningTurn = findRunningTurn(sessionId);
      if (!runningTurn) return;
      const { state } = outcome;
      const texts = recordOutcome(messages, runningTurn, outcome);
      const turn = { ...runningTurn, ...facts, ...texts, state, endedAt: clock.now() };
      repository.updateLatestTurn(turn);
      eventLog.publish({ type: 'turn.end', sessionId, turn });

      const statusText = turn.summary;
      if (state === 'cancelled') sessions.recordActivity(sessionId, { type: 'turnCancelled' });
      else if (state !== 'finished')
        sessions.recordActivity(sessionId, { type: 'failed', statusText });
      ended.emit(turn);
      // A session with more work stays running and rings no bell.
      if (state === 'finished' && !findRunningTurn(sessionId))
        sessions.recordActivity(sessionId, { type: 'turnFinished', statusText });
    },
  };
}
