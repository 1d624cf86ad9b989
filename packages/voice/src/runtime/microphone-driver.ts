import { isAudible } from '../dialogue/audio.ts';
import type { DialogueEvent } from '../dialogue/events.ts';
import type { DialogueState } from '../dialogue/state.ts';
import { canEndEarly, getListenerSettings } from '../dialogue/status.ts';
import { createUtteranceListener } from '../input/utterance-listener.ts';
import { getNameIndex } from '../input/vocabulary/name-index.ts';
import type { DialoguePorts, Dispatch, VoiceStatus } from './ports.ts';
import { createKeyedSubscription } from './subscription.ts';

interface MicrophoneCallbacks {
  getState: () => DialogueState;
  dispatch: Dispatch;
  /** Receives the values that change with each audio frame, which the dialogue does not need. */
  onSignal: (signal: Partial<Pick<VoiceStatus, 'level' | 'partialTranscript'>>) => void;
}

interface MicrophoneDriver {
  /** Makes the recognizer and the wake lock match `state`. */
  applyState: (state: DialogueState) => void;
  restart: () => void;
  dispose: () => void;
}

export function createMicrophoneDriver(
  { engines, clock }: DialoguePorts,
  { getState, dispatch, onSignal }: MicrophoneCallbacks,
): MicrophoneDriver {
  const batch: DialogueEvent[] = [];
  const listener = createUtteranceListener({
    recognizer: engines.recognizer,
    clock,
    settings: {
      ...getListenerSettings(getState()),
      canEndEarly: (transcript) => canEndEarly(transcript, getState()),
    },
    onEvent(event, { hasNext }) {
      if (event.type === 'level') onSignal({ level: event.level });
      else if (event.type === 'partial') onSignal({ partialTranscript: event.transcript });
      else batch.push(event);
      // Speech that began during a recognition must take the audio before a readout can.
      if (!hasNext && batch.length > 0) dispatch(...batch.splice(0));
      if (event.type === 'utterance' || event.type === 'discarded')
        onSignal({ partialTranscript: '' });
    },
  });
  const setOpen = createKeyedSubscription<true>(() => {
    listener.start();
    return listener.stop;
  });
  const setScreenAwake = createKeyedSubscription<true>(engines.keepScreenAwake);

  return {
    applyState(state) {
      const { name } = state.microphone;
      // Indexed now, so that the cost is outside a voice turn.
      getNameIndex(state.vocabulary);
      // Changed hints restart a running capture, so they are applied while it is muted.
      if (isAudible(state.audio) || name === 'closed') listener.setMuted(true);
      listener.updateSettings(getListenerSettings(state));
      setOpen(name !== 'closed' || null);
      listener.setMuted(isAudible(state.audio));
      setScreenAwake(name === 'listening' || null);
    },
    restart() {
      if (getState().microphone.name !== 'closed') listener.start();
    },
    dispose() {
      setOpen(null);
      setScreenAwake(null);
    },
  };
}
