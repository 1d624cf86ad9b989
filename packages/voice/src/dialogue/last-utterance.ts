import { correctTranscript } from '../input/vocabulary/correct-transcript.ts';
import type { CommandId } from '../locales/en/command-table.ts';
import type { IntentEvent } from './events.ts';
import { isConnected, type SessionKey } from './hosts.ts';
import type { DialogueState, Reducer } from './state.ts';

/** These refer to the previous utterance, so they do not replace it. */
const REFERRING_COMMAND_IDS: readonly CommandId[] = ['readBack', 'send', 'scratch'];

/** What "scratch that" takes back. */
export type RetractableInput =
  /** `wasTransmitted`: the companion may have it, even while it is still in the outbox. */
  | { kind: 'message'; session: SessionKey; messageId: string; wasTransmitted: boolean }
  /** Consecutive utterances at the end of the draft, oldest first. */
  | { kind: 'draft'; session: SessionKey; texts: readonly string[] }
  | { kind: 'task'; session: SessionKey; taskId: string }
  | { kind: 'memory'; session: SessionKey; text: string }
  /** A grant that has not been approved, or an answer that has not been sent. */
  | { kind: 'response'; requestId: string }
  /** A decision or an answer that has been sent. */
  | { kind: 'final' };

export interface LastUtteranceState {
  text: string | null;
  startedAt: number | null;
  session: SessionKey | null;
  /** The words did not go to the agent, so "send that" can still send them. */
  isUnsent: boolean;
  input: RetractableInput | null;
}

export const INITIAL_LAST_UTTERANCE: LastUtteranceState = {
  text: null,
  startedAt: null,
  session: null,
  isUnsent: false,
  input: null,
};

function recordUtterance(
  { speech, target: { hostId, sessionId } }: IntentEvent,
  isUnsent: boolean,
  { vocabulary }: DialogueState,
): LastUtteranceState {
  const text = correctTranscript(speech.transcript, vocabulary);
  return {
    text,
    startedAt: speech.startedAt,
    session: { hostId, sessionId },
    isUnsent,
    input: null,
  };
}

export const reduceLastUtterance: Reducer<LastUtteranceState> = (last, event, state) => {
  switch (event.type) {
    case 'commandSpoken':
      return [
        REFERRING_COMMAND_IDS.includes(event.command.id)
          ? last
          : recordUtterance(event, true, state),
      ];
    case 'retractionSpoken':
    case 'objectionSpoken':
    case 'decisionSpoken':
    case 'answerSpoken':
      return [recordUtterance(event, true, state)];
    case 'messageSpoken':
      return [{ ...recordUtterance(event, false, state), input: last.input }];
    case 'textDrafted': {
      const { session, text } = event;
      const texts = last.input?.kind === 'draft' ? [...last.input.texts, text] : [text];
      return [{ ...last, input: { kind: 'draft', session, texts } }];
    }
    case 'messageAccepted': {
      const { target: session, messageId } = event;
      const wasTransmitted = isConnected(session.host);
      const input = { kind: 'message', session, messageId, wasTransmitted } as const;
      return [{ ...last, isUnsent: false, input }];
    }
    case 'connectionRestored':
      return last.input?.kind === 'message' && last.input.session.hostId === event.hostId
        ? [{ ...last, input: { ...last.input, wasTransmitted: true } }]
        : [last];
    case 'inputAcknowledged':
      return [event.speech.startedAt === last.startedAt ? { ...last, input: event.input } : last];
    case 'inputRecorded':
      return [
        { ...last, isUnsent: last.isUnsent && event.input?.kind !== 'final', input: event.input },
      ];
    default:
      return [last];
  }
};
