import type { ListenerSettings } from '../input/listener-types.ts';
import type { RecognizerAvailability } from '../input/speech-recognizer.ts';
import { FIXED_COMMAND_PHRASES } from '../intents/match-command.ts';
import { classifyTurnEnd } from '../intents/turn-end.ts';
import { isEnglish } from '../locales/en/language.ts';
import { getNextPart } from '../output/readout-queue.ts';
import { isAudible } from './audio.ts';
import { getFocusedSession, type FocusState } from './focus.ts';
import { hasRunningTurn, isConnected } from './hosts.ts';
import { findNextReadout, isControllable } from './readouts.ts';
import type { RequestState } from './request.ts';
import type { DialogueState } from './state.ts';

/** What the screens render. */
export interface DialogueStatus {
  focus: FocusState;
  request: RequestState;
  /** Null while the microphone is released. */
  availability: RecognizerAvailability | null;
  /** Audio is playing or still audible, so the microphone is muted or gated. */
  isSpeaking: boolean;
  /** The sentence being read. */
  sentence: string;
  /** The app's own question, while it waits for an answer. */
  followUpQuestion: string;
  isListeningPaused: boolean;
  isDictating: boolean;
  hasPausedReadout: boolean;
  hasOfflineVoice: boolean;
}

export function getStatus(state: DialogueState): DialogueStatus {
  const { focus, request, microphone, audio, followUp, dictation, readouts } = state;
  const { owner } = audio;
  const part = owner.name === 'app' ? getNextPart(owner.readout) : undefined;
  return {
    focus,
    request,
    availability: microphone.name === 'closed' ? null : microphone.availability,
    isSpeaking: isAudible(audio),
    sentence: typeof part === 'string' ? part : '',
    followUpQuestion: followUp.name === 'none' ? '' : followUp.followUp.sentences.join(' '),
    isListeningPaused: dictation.name === 'paused',
    isDictating: dictation.name === 'dictating',
    hasPausedReadout: readouts.queue.filter(isControllable(state)).some(({ isPaused }) => isPaused),
    hasOfflineVoice: readouts.hasOfflineVoice,
  };
}

export function getListenerSettings(state: DialogueState): ListenerSettings {
  const { environment, vocabulary, request, followUp } = state;
  const { language, vadSensitivity, voiceCommands, quickReplies } = environment.settings;
  return {
    language,
    sensitivity: vadSensitivity,
    vocabulary,
    expectsDecision: request?.kind === 'approval',
    expectsConfirmation: followUp.name !== 'none',
    expectedPhrases: voiceCommands ? FIXED_COMMAND_PHRASES : undefined,
    prefersSpeed: quickReplies,
  };
}

/**
 * Whether a request may be sent before its silence is over. Only an idle agent answers sooner for
 * it, and a waiting readout would mute a user who continues.
 */
export function canEndEarly(transcript: string, state: DialogueState): boolean {
  const { quickReplies, language } = state.environment.settings;
  const target = getFocusedSession(state);
  return (
    quickReplies &&
    isEnglish(language) &&
    target !== null &&
    isConnected(target.host) &&
    !hasRunningTurn(target) &&
    state.request === null &&
    state.followUp.name === 'none' &&
    state.dictation.name === 'off' &&
    !findNextReadout(state) &&
    classifyTurnEnd(transcript) === 'complete'
  );
}
