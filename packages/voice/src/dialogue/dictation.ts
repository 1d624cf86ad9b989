import { correctTranscript } from '../input/vocabulary/correct-transcript.ts';
import { matchCommand } from '../intents/match-command.ts';
import { classifyTurnEnd } from '../intents/turn-end.ts';
import type { CommandId } from '../locales/en/command-table.ts';
import { LISTENING_PHRASES } from '../locales/en/dialogue/listening.ts';
import { isEnglish } from '../locales/en/language.ts';
import { isUnreliableTranscript, type Speech } from './audio.ts';
import { draftText } from './delivery.ts';
import type { IntentEvent } from './events.ts';
import { findSession, getDraft, type SessionKey } from './hosts.ts';
import { interpretSpeech } from './interpret-speech.ts';
import { queueReadout, sayError, sayFeedback, setReadoutsPaused } from './readout-actions.ts';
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
  const target = findSession(state.hosts, session);
  if (!target) return [sayError(LISTENING_PHRASES.noSession)];
  return [
    ...draftText(target, correctTranscript(transcript, state.vocabulary)),
    queueReadout({ kind: 'feedback', key: 'draft', parts: [LISTENING_PHRASES.savedInDraft] }),
  ];
}

/** Acts on `speech`, unless more words are likely to belong to it. */
function handleSpeech(speech: Speech, state: DialogueState): Transition<DictationState> {
  const intent = findIntent(speech, state);
  const hasFreeText =
    intent?.type === 'messageSpoken' ||
    (intent?.type === 'objectionSpoken' && intent.hasRequest) ||
    (intent?.type === 'answerSpoken' && intent.answer.kind === 'freeText') ||
    (intent?.type === 'commandSpoken' && intent.command.argument !== '');
  const isSentenceOpen =
    hasFreeText &&
    isEnglish(state.environment.settings.language) &&
    classifyTurnEnd(speech.transcript) === 'unfinished';
  const awaitsText = isCommand(intent, TEXT_COMMAND_IDS) && !isUnreliableTranscript(speech);
  if (!isSentenceOpen && !awaitsText) return [OFF, raiseIntent(intent)];
  const timeoutMs = isSentenceOpen ? UNFINISHED_SENTENCE_TIMEOUT_MS : TEXT_COMMAND_TIMEOUT_MS;
  return [{ name: 'unfinished', speech, isSentenceOpen, endsAt: state.now + timeoutMs }];
}

/** Moves an unfinished sentence to the draft. */
function abandonSentence(
  dictation: DictationState,
  state: DialogueState,
): Transition<DictationState> {
  if (dictation.name !== 'unfinished') return [dictation];
  const { transcript, origin } = dictation.speech;
  return [OFF, ...saveInDraft(transcript, origin.session, state)];
}

function continueSpeech(
  dictation: Unfinished,
  speech: Speech,
  state: DialogueState,
): Transition<DictationState> {
  const { speech: start, isSentenceOpen } = dictation;
  const intent = findIntent(speech, state);
  if (intent && isSentenceOpen && isCommand(intent, STOP_COMMAND_IDS)) {
    return [...abandonSentence(dictation, state), intent];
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
  const joinedSpeech = {
    ...start,
    transcript,
    endedAt: speech.endedAt,
    ...(isSentenceOpen && speech.isUncertain && { isUncertain: true }),
  };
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
      // A touch has ended the pause, the dictation or the sentence while the user was speaking.
      const { dictationName, session } = speech.origin;
      if (dictationName === 'paused') return [dictation];
      if (dictationName !== 'off')
        return [dictation, ...saveInDraft(speech.transcript, session, state)];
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
      const { transcript, origin } = event;
      if (origin.dictationName === 'paused') return [dictation];
      return [
        ...abandonSentence(dictation, state),
        ...saveInDraft(transcript, origin.session, state),
      ];
    }
    case 'stopAgentPressed':
      // Sending the sentence would start the agent again.
      return abandonSentence(dictation, state);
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
