import type { DialogueEvent } from '../dialogue/events.ts';
import { getInputMode } from '../dialogue/voice-interruption.ts';
import type { DialogueState } from '../dialogue/state.ts';
import { canEndEarly, getListenerSettings } from '../dialogue/status.ts';
import { createEchoGate } from '../input/echo-gate.ts';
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
  const gate = createEchoGate(
    engines.recognizer,
    () => getState().environment.settings.voiceInterruption,
  );
  const listener = createUtteranceListener({
    recognizer: gate.recognizer,
    clock,
    settings: {
      ...getListenerSettings(getState()),
      canEndEarly: (transcript) => canEndEarly(transcript, getState()),
    },
    onEvent(event, { hasNext }) {
      const isOnset = event.type === 'speechStart' || (event.type === 'onset' && event.isActive);
      if (isOnset && getInputMode(getState()) === 'armed')
        batch.push({ type: 'speechOverlapped', hasEcho: gate.hasEcho() });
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
      const inputMode = getInputMode(state);
      // Indexed now, so that the cost is outside a voice turn.
      getNameIndex(state.vocabulary);
      // A capture that an early delivery has left running must not record the readout.
      const isGateClosing = inputMode !== 'bypassed' && gate.getMode() === 'bypassed';
      // Changed hints restart a running capture, so they are applied while it is muted.
      if (inputMode === 'muted' || isGateClosing || name === 'closed') listener.setMuted(true);
      if (inputMode !== 'muted') gate.setMode(inputMode);
      listener.updateSettings(getListenerSettings(state));
      setOpen(name !== 'closed' || null);
      listener.setMuted(inputMode === 'muted');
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
