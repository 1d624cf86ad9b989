import { correctTranscript } from '../input/vocabulary/correct-transcript.ts';
import { matchCommand } from '../intents/match-command.ts';
import { classifyTurnEnd } from '../intents/turn-end.ts';
import type { CommandId } from '../locales/en/command-table.ts';
import { LISTENING_PHRASES } from '../locales/en/dialogue/listening.ts';
import { isEnglish } from '../locales/en/language.ts';
import type { Speech } from './audio.ts';
import { appendToDraft } from './effects.ts';
import type { IntentEvent } from './events.ts';
import { findSession, getDraft, type SessionKey } from './hosts.ts';
import { interpretSpeech } from './interpret-speech.ts';
import { sayError, sayFeedback, setReadoutsPaused } from './readout-actions.ts';
import { isControllable } from './readouts.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

const UNFINISHED_SENTENCE_TIMEOUT_MS = 3000;
/** Added to the 900 ms that end an utterance, this is the window of a message's continuation. */
const TEXT_COMMAND_TIMEOUT_MS = 1100;
/** Their confirmation would mute a user who continues, and nothing can be appended afterwards. */
const TEXT_COMMAND_IDS: readonly CommandId[] = ['addTask', 'addMemory'];
const STOP_COMMAND_IDS: readonly CommandId[] = ['stop', 'stopAgent'];

/** How speech is collected before it is interpreted. */
export type DictationState =
  | { name: 'off' }
  /** `speech` waits until `endsAt` for the words that complete it. */
  | { name: 'unfinished'; speech: Speech; isSentenceOpen: boolean; endsAt: number }
  /** Speech goes to the draft, which was `initialDraft` before. */
  | { name: 'dictating'; initialDraft: string }
  /** Only "resume listening" counts. */
  | { name: 'paused' };

type Unfinished = Extract<DictationState, { name: 'unfinished' }>;

const OFF: DictationState = { name: 'off' };

function isCommand(intent: IntentEvent | null, ids: readonly CommandId[]): boolean {
  return intent?.type === 'commandSpoken' && ids.includes(intent.command.id);
}

/** Null if the session that the speech was meant for has been deleted. */
function findIntent(speech: Speech, state: DialogueState): IntentEvent | null {
  const session = speech.isRemainder ? state.lastUtterance.session : speech.origin.session;
  const target = findSession(state.hosts, session);
  return target && interpretSpeech(speech, target, state);
}

function raiseIntent(intent: IntentEvent | null): Action {
  return intent ?? sayError(LISTENING_PHRASES.noSession);
}

function saveInDraft(
  transcript: string,
  session: SessionKey | null,
  state: DialogueState,
): Action[] {
  return session ? [appendToDraft(session, correctTranscript(transcript, state.vocabulary))] : [];
}

/** Acts on `speech`, unless more words are likely to belong to it. */
function handleSpeech(speech: Speech, state: DialogueState): Transition<DictationState> {
  const intent = findIntent(speech, state);
  const hasFreeText =
    intent?.type === 'messageSpoken' ||
    (intent?.type === 'answerSpoken' && intent.answer.kind === 'freeText') ||
    (intent?.type === 'commandSpoken' && intent.command.argument !== '');
  const isSentenceOpen =
    hasFreeText &&
    isEnglish(state.environment.settings.language) &&
    classifyTurnEnd(speech.transcript) === 'unfinished';
  if (!isSentenceOpen && !isCommand(intent, TEXT_COMMAND_IDS)) return [OFF, raiseIntent(intent)];
  const timeoutMs = isSentenceOpen ? UNFINISHED_SENTENCE_TIMEOUT_MS : TEXT_COMMAND_TIMEOUT_MS;
  return [{ name: 'unfinished', speech, isSentenceOpen, endsAt: state.now + timeoutMs }];
}

function continueSpeech(
  { speech: start, isSentenceOpen }: Unfinished,
  speech: Speech,
  state: DialogueState,
): Transition<DictationState> {
  const intent = findIntent(speech, state);
  if (intent && isSentenceOpen && isCommand(intent, STOP_COMMAND_IDS)) {
    return [OFF, ...saveInDraft(start.transcript, start.origin.session, state), intent];
  }
  const standsAlone =
    intent?.type === 'decisionSpoken' ||
    (intent?.type === 'commandSpoken' && intent.command.id !== 'scratch');
  const isSameSession = start.origin.session?.sessionId === speech.origin.session?.sessionId;
  if (!isSameSession || (standsAlone && !isSentenceOpen)) {
    const [next, ...actions] = handleSpeech(speech, state);
    return [next, raiseIntent(findIntent(start, state)), ...actions];
  }
  // A recognizer ends even half a sentence with a full stop.
  const transcript = `${start.transcript.replace(/[.…]{1,3}$/, '')} ${speech.transcript}`;
  const joinedSpeech = { ...start, transcript, endedAt: speech.endedAt };
  return intent && isCommand(intent, ['scratch'])
    ? [OFF, { type: 'retractionSpoken', speech: joinedSpeech, target: intent.target }]
    : handleSpeech(joinedSpeech, state);
}

function routeSpeech(
  dictation: DictationState,
  speech: Speech,
  state: DialogueState,
): Transition<DictationState> {
  switch (dictation.name) {
    case 'paused': {
      const isResumed =
        !speech.isRemainder && matchCommand(speech.transcript)?.id === 'resumeListening';
      return isResumed ? [OFF, sayFeedback(LISTENING_PHRASES.resumed)] : [dictation];
    }
    case 'dictating':
      return [dictation, raiseIntent(findIntent(speech, state))];
    case 'unfinished':
      return continueSpeech(dictation, speech, state);
    case 'off': {
      const [next, ...actions] = handleSpeech(speech, state);
      // A paused explanation would let its request be read first.
      const pausesReadouts =
        speech.origin.interval === 'break' && state.request?.phase.name !== 'announcing';
      return pausesReadouts
        ? [next, setReadoutsPaused(isControllable(state), true), ...actions]
        : [next, ...actions];
    }
  }
}

export function getDictationDeadline({ dictation, audio }: DialogueState): number {
  return dictation.name === 'unfinished' && audio.owner.name !== 'user'
    ? dictation.endsAt
    : Infinity;
}

export const reduceDictation: Reducer<DictationState> = (dictation, event, state) => {
  switch (event.type) {
    case 'speechRecognized':
      return routeSpeech(dictation, event.speech, state);
    case 'deadlineReached':
      return dictation.name === 'unfinished' && state.now >= getDictationDeadline(state)
        ? [OFF, raiseIntent(findIntent(dictation.speech, state))]
        : [dictation];
    case 'speechInterrupted': {
      if (dictation.name === 'paused') return [dictation];
      const isUnfinished = dictation.name === 'unfinished';
      const start = isUnfinished ? `${dictation.speech.transcript} ` : '';
      return [
        isUnfinished ? OFF : dictation,
        ...saveInDraft(start + event.transcript, event.session, state),
      ];
    }
    case 'listeningPaused':
      return [{ name: 'paused' }];
    case 'listeningResumed':
      return [dictation.name === 'paused' ? OFF : dictation];
    case 'dictationStarted':
      return [{ name: 'dictating', initialDraft: getDraft(event.target) }];
    case 'dictationEnded':
      return [OFF];
    case 'focusChanged':
      return dictation.name === 'dictating'
        ? [OFF, sayFeedback(LISTENING_PHRASES.dictationLeft)]
        : [dictation];
    default:
      return [dictation];
  }
};
