import { createUuid, type Session } from '@voice-coding/protocol';
import type { AgentUpdate } from '../../agents/acp/update-decoder.ts';
import type { FeatureContext } from '../feature-context.ts';
import { toHistoryMessages } from '../messages/agent-messages.ts';
import type { MessageService } from '../messages/index.ts';
import type { MessageDraft } from '../messages/timeline.ts';
import type { SessionService } from '../sessions/index.ts';
import type { TurnService } from '../turns/index.ts';
import { toSummary } from '../turns/turn-outcome.ts';
import { compareHistories } from './compare-histories.ts';
import type { HandoffRepository } from './handoff-repository.ts';

export interface ImporterDependencies {
  sessions: SessionService;
  messages: MessageService;
  turns: TurnService;
}

/** Call its functions inside a transaction. */
export interface HistoryImporter {
  /** Adds to the chat what it lacks of the agent's stored `history`. Returns whether there was any. */
  importHistory: (session: Session, history: AgentUpdate[]) => boolean;
  /** Records that the messages so far belong to an earlier conversation. */
  startConversation: (sessionId: string) => void;
}

function describeImport(lostPromptCount: number, followsRestore: boolean): string {
  // The agent also has the turns that were made after the backup.
  if (followsRestore) return "Recovered from the agent's own history.";
  if (lostPromptCount === 0) return 'Continued at the desk.';
  const messagesText = lostPromptCount === 1 ? 'message' : `${lostPromptCount} messages`;
  return `Continued at the desk from an earlier point, so the agent no longer knows your last ${messagesText} above.`;
}

export function createHistoryImporter(
  { random, restoreState }: FeatureContext,
  repository: HandoffRepository,
  { sessions, messages, turns }: ImporterDependencies,
): HistoryImporter {
  /** The prompt of a running turn has not reached the agent yet, so the desk's turns precede it. */
  const getEndPosition = (sessionId: string): number =>
    turns.findRunningTurn(sessionId)?.firstPosition ?? messages.getNextPosition(sessionId);

  function insertMessages(sessionId: string, position: number, drafts: MessageDraft[]): void {
    // Devices read a turn's replies aloud, so the turn moves first.
    const firstPosition = position + drafts.length;
    turns.updateTurn(sessionId, { firstPosition, chainFirstPosition: firstPosition });
    messages.insertMessages(sessionId, position, drafts);
  }

  return {
    importHistory(session, history) {
      const { id: sessionId } = session;
      const { firstPosition, importEndPosition } = repository.getPositions(sessionId);
      const endPosition = getEndPosition(sessionId);
      const chat = messages
        .iterateMessages(sessionId, {
          firstPosition,
          beforePosition: endPosition,
          omitsToolCalls: true,
        })
        .filter(({ role }) => role !== 'system')
        .toArray()
        .reverse();
      const stored = toHistoryMessages(session, history, random);
      const { newMessages, lostPromptCount } = compareHistories(chat, stored, importEndPosition);
      if (newMessages.length === 0) return false;

      const followsRestore = (chat.at(-1)?.createdAt ?? 0) < (restoreState.restoredAt ?? 0);
      const notice: MessageDraft = {
        id: createUuid(random),
        sessionId,
        role: 'system',
        text: describeImport(lostPromptCount, followsRestore),
        detail: { kind: 'notice', level: lostPromptCount === 0 ? 'info' : 'error' },
      };
      const continuesImport = endPosition === importEndPosition && lostPromptCount === 0;
      const drafts = continuesImport ? newMessages : [notice, ...newMessages];
      insertMessages(sessionId, endPosition, drafts);
      repository.savePositions(sessionId, {
        firstPosition,
        importEndPosition: endPosition + drafts.length,
      });

      const lastReply = newMessages.findLast(({ role }) => role === 'agent');
      if (lastReply && chat.length > 0 && !turns.findRunningTurn(sessionId))
        sessions.recordActivity(sessionId, {
          type: 'turnFinished',
          statusText: toSummary(lastReply.text),
        });
      return true;
    },
    startConversation: (sessionId) =>
      repository.savePositions(sessionId, {
        firstPosition: getEndPosition(sessionId),
        importEndPosition: 0,
      }),
  };
}
