import type { RecognizerAvailability } from '../input/speech-recognizer.ts';
import { LISTENING_PHRASES } from '../locales/en/dialogue/listening.ts';
import { canSpeak } from './background-speech.ts';
import { queueLiveReadout } from './live-readouts.ts';
import { queueReadout } from './readout-actions.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

const READOUT_KEY = 'microphone';

export type MicrophoneState =
  | { name: 'closed' }
  /** `lost` has been listening, so the user is told when it listens again. */
  | { name: 'opening' | 'listening' | 'lost'; availability: RecognizerAvailability | null };

function shouldListen({ environment, focus }: DialogueState): boolean {
  return environment.settings.microphone && environment.isForeground && focus.session !== null;
}

/** The background, a call, an alarm or a browser's demand for a gesture prevents readouts too. */
export function isAudioSuspended(state: DialogueState): boolean {
  const { microphone } = state;
  const availability = microphone.name === 'closed' ? null : microphone.availability;
  return (
    !canSpeak(state) ||
    availability?.status === 'needsGesture' ||
    (availability?.status === 'suspended' && availability.cause === 'interruption')
  );
}

function signalListeningEnd(): Action {
  return queueReadout({ kind: 'alert', parts: [{ soundName: 'paused' }] });
}

function sayLossCause(): Action {
  return queueLiveReadout({ kind: 'feedback', key: READOUT_KEY }, ({ microphone }) => {
    const status = microphone.name === 'closed' ? undefined : microphone.availability?.status;
    const cause = status && LISTENING_PHRASES.lossCauses.get(status);
    return { parts: cause ? [cause] : [] };
  });
}

function applyAvailability(
  { name }: MicrophoneState,
  availability: RecognizerAvailability,
): Transition<MicrophoneState> {
  if (name === 'closed') return [{ name }];
  if (availability.status === 'ready') {
    const next = { name: 'listening', availability } as const;
    return name === 'lost'
      ? [next, queueReadout({ kind: 'feedback', key: READOUT_KEY, parts: [{ soundName: 'sent' }] })]
      : [next];
  }
  if (name === 'opening') return [{ name, availability }];
  return [
    { name: 'lost', availability },
    ...(name === 'listening' ? [signalListeningEnd()] : []),
    sayLossCause(),
  ];
}

/** Opens the microphone while a session has the focus, and makes each end of listening audible. */
export const reduceMicrophone: Reducer<MicrophoneState> = (microphone, event, state) => {
  if (event.type === 'availability') return applyAvailability(microphone, event.availability);
  const isOpen = microphone.name !== 'closed';
  if (event.type !== 'stateSettled' || shouldListen(state) === isOpen) return [microphone];
  if (!isOpen) return [{ name: 'opening', availability: null }, { type: 'listeningStarted' }];
  return microphone.name === 'listening'
    ? [{ name: 'closed' }, signalListeningEnd()]
    : [{ name: 'closed' }];
};
