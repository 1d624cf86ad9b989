import type { Clock, Dispose } from '@voice-coding/protocol';
import type { RecognizerAvailability, SpeechRecognizer } from './speech-recognizer.ts';
import { superviseRecognizer } from './supervise-recognizer.ts';
import { createActivityClassifier } from './activity-classifier.ts';
import type {
  EventDelivery,
  ListenerEvent,
  ListenerSettings,
  UtteranceListener,
} from './listener-types.ts';
import { createOrderedEmitter } from './ordered-emitter.ts';
import { startUtteranceCapture, type UtteranceCapture } from './utterance-capture.ts';

const HINT_NAMES = [
  'vocabulary',
  'expectsDecision',
  'expectsConfirmation',
  'expectedPhrases',
  'prefersSpeed',
] as const;

interface UtteranceListenerOptions {
  recognizer: SpeechRecognizer;
  clock: Clock;
  settings: ListenerSettings;
  onEvent: (event: ListenerEvent, delivery: EventDelivery) => void;
}

export function createUtteranceListener(options: UtteranceListenerOptions): UtteranceListener {
  const { clock, onEvent } = options;
  const recognizer = superviseRecognizer(options.recognizer, clock);
  const classifier = createActivityClassifier();
  const emitInOrder = createOrderedEmitter(onEvent);
  let { settings } = options;
  let closeRecognizer: Dispose | null = null;
  let capture: UtteranceCapture | null = null;
  let isReady = false;
  let isMuted = false;
  let level = 0;

  function emit(event: ListenerEvent | Promise<ListenerEvent>): void {
    if (event instanceof Promise || event.type !== 'level') {
      emitInOrder(event);
    } else if (event.level !== level) {
      level = event.level;
      onEvent(event, { hasNext: false });
    }
  }

  function abortCapture(): void {
    const abortedCapture = capture;
    capture = null;
    abortedCapture?.abort();
    emit({ type: 'level', level: 0 });
  }

  function reconcileCapture(): void {
    if (!isReady || isMuted) {
      abortCapture();
      return;
    }
    capture ??= startUtteranceCapture({
      recognizer,
      classifier,
      clock,
      emit,
      getSettings: () => settings,
      onEnd() {
        capture = null;
        reconcileCapture();
      },
    });
  }

  function handleAvailability(availability: RecognizerAvailability): void {
    isReady = availability.status === 'ready';
    classifier.resetNoiseFloor();
    reconcileCapture();
    onEvent({ type: 'availability', availability }, { hasNext: false });
  }

  function stop(): void {
    isReady = false;
    abortCapture();
    closeRecognizer?.();
    closeRecognizer = null;
  }

  function start(): void {
    stop();
    closeRecognizer = recognizer.open(settings.language, handleAvailability);
  }

  return {
    start,
    stop,
    setMuted(shouldMute) {
      isMuted = shouldMute;
      reconcileCapture();
    },
    updateSettings(changes) {
      const previous = settings;
      settings = { ...settings, ...changes };
      const haveHintsChanged = HINT_NAMES.some((name) => settings[name] !== previous[name]);
      if (settings.language !== previous.language && closeRecognizer) {
        start();
      } else if (haveHintsChanged && capture && !capture.hasSignal()) {
        abortCapture();
        reconcileCapture();
      }
    },
  };
}
