import type { GateMode } from '../input/echo-gate.ts';
import { matchCommand } from '../intents/match-command.ts';
import { BACKGROUND_PHRASES } from '../locales/en/dialogue/background.ts';
import { getNextPart, isSkippable } from '../output/readout-queue.ts';
import { isAudible } from './audio.ts';
import type { EventOf } from './events.ts';
import { sayError, sayFeedback, setReadoutsPaused } from './readout-actions.ts';
import { READOUT_COMMANDS } from './readout-commands.ts';
import { isControllable } from './readouts.ts';
import type { Action, DialogueState, Reducer } from './state.ts';

/** Speech that ends this soon after the pause could be the end of the app's own sentence. */
const ECHO_WINDOW_MS = 1000;
/** After this many pauses, a sentence plays to its end, and the gate learns the new level. */
const MAX_PAUSE_COUNT = 2;

/** The sentence that speech has paused last. */
export type InterruptionState = { readoutId: number; partIndex: number; pauseCount: number } | null;

function getPauseCount({ audio: { owner }, interruption }: DialogueState): number {
  const isSameSentence =
    owner.name === 'app' &&
    owner.readout.id === interruption?.readoutId &&
    owner.readout.nextIndex === interruption.partIndex;
  return isSameSentence ? interruption.pauseCount : 0;
}

/** A cut-off "Approve or reject?" sounds like "approve", so nothing that awaits an answer qualifies. */
function isInterruptible(state: DialogueState): boolean {
  const { audio, environment, request, followUp, dictation } = state;
  return (
    environment.settings.voiceInterruption &&
    environment.audioRoute !== 'loudspeaker' &&
    audio.owner.name === 'app' &&
    isSkippable(audio.owner.readout) &&
    typeof getNextPart(audio.owner.readout) === 'string' &&
    request === null &&
    followUp.name === 'none' &&
    dictation.name === 'off'
  );
}

/** What an open microphone lets through. */
export function getInputMode(state: DialogueState): GateMode | 'muted' {
  if (!isAudible(state.audio)) return 'bypassed';
  if (!isInterruptible(state)) return 'muted';
  return getPauseCount(state) < MAX_PAUSE_COUNT ? 'armed' : 'measuring';
}

function isReadoutCommand(transcript: string, { environment }: DialogueState): boolean {
  const id = environment.settings.voiceCommands ? matchCommand(transcript)?.id : undefined;
  return id !== undefined && (id === 'stop' || id in READOUT_COMMANDS);
}

function routeSpeech(
  { speech, overlap }: EventOf<'overlappingSpeechRecognized'>,
  state: DialogueState,
): Action[] {
  const { transcript, origin } = speech;
  // An echo of these has no destructive effect, so they need no confirmation.
  if (isReadoutCommand(transcript, state)) return [{ type: 'speechRecognized', speech }];

  const isLong = speech.endedAt - overlap.pausedAt > ECHO_WINDOW_MS;
  // The gate may have blocked the first word.
  if (isLong && !overlap.hasEcho)
    return [{ type: 'speechRecognized', speech: { ...speech, isStartClipped: true } }];

  const outcome: Action[] = isLong ? [{ type: 'speechInterrupted', transcript, origin }] : [];
  // A pause would need "keep reading", or would let a new request precede its explanation.
  if (!state.environment.settings.voiceCommands || state.request) return [...outcome, sayError()];
  return [
    setReadoutsPaused(isControllable(state), true),
    ...outcome,
    sayFeedback(BACKGROUND_PHRASES.readoutPaused),
  ];
}

/** Decides what speech that has paused a readout may mean. */
export const reduceInterruption: Reducer<InterruptionState> = (interruption, event, state) => {
  const { owner } = state.audio;
  if (event.type === 'speechOverlapped' && owner.name === 'app') {
    const { id: readoutId, nextIndex: partIndex } = owner.readout;
    return [{ readoutId, partIndex, pauseCount: getPauseCount(state) + 1 }];
  }
  return event.type === 'overlappingSpeechRecognized'
    ? [interruption, ...routeSpeech(event, state)]
    : [interruption];
};
