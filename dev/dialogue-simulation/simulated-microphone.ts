import type { CaptureEvent, RecognizerAvailability, SpeechRecognizer } from '@voice-coding/voice';
import type { VirtualClock } from '../simulation/virtual-clock.ts';
import type { Observer, UserSpeech } from './observations.ts';

/** Just often enough for the recognizer's watchdog. */
const IDLE_FRAME_INTERVAL_MS = 4900;
/** While the app is playing, so that the echo gate warms up. */
const ECHO_FRAME_INTERVAL_MS = 400;
const ECHO_VOLUME_DB = -40;
const OVERLAP_DURATION_MS = 100;
/** Longer speech ends more than 1 s after it has paused a readout. */
const MAX_SHORT_DURATION_MS = 1000;
const LEADING_SILENCE_MS = 150;
const PAUSE_DURATION_MS = 450;
/** Shorter than the silence that ends an utterance. */
const MAX_FRAME_DURATION_MS = 800;

interface SpeechTiming {
  durationMs: number;
  /** How long the final transcript takes. */
  recognitionMs: number;
  failsRecognition: boolean;
}

export interface SimulatedMicrophone {
  recognizer: SpeechRecognizer;
  isCapturing: () => boolean;
  /** It captures, and nothing is playing. */
  isListening: () => boolean;
  /** Resolves once the closing silence is over. `speech` is null for noise. A speaker who cannot
   * pause a readout gives up. */
  say: (speech: UserSpeech | null, timing: SpeechTiming) => Promise<void>;
  setAvailability: (availability: RecognizerAvailability) => void;
}

interface ActiveCapture {
  emit: (event: CaptureEvent) => void;
  hasFrames: boolean;
  utterance?: { speech: UserSpeech; timing: SpeechTiming };
}

/** Unlike the scripted recognizer, it emits one frame for each stretch of speech or silence. */
export function createSimulatedMicrophone(
  clock: VirtualClock,
  observe: Observer,
  speaker: { isPlaying: () => boolean; hasEcho: boolean },
): SimulatedMicrophone {
  let availability: RecognizerAvailability = { status: 'ready' };
  let reportAvailability: (() => void) | null = null;
  let activeCapture: ActiveCapture | null = null;
  let hasListened = false;

  function endListening(): void {
    if (hasListened) observe({ type: 'listeningEnded' });
    hasListened = false;
  }

  function emitFrame(capture: ActiveCapture, durationMs: number, isSpeech: boolean): void {
    const range = { startedAt: clock.now() - durationMs, endedAt: clock.now() };
    const signal = { volumeDb: isSpeech ? -20 : -60, speechProbability: Number(isSpeech) };
    capture.hasFrames = true;
    capture.emit({ type: 'frame', frame: { ...range, ...signal } });
  }

  const startCapture: SpeechRecognizer['startCapture'] = (hints, emit) => {
    const capture: ActiveCapture = { emit, hasFrames: false };
    let cancelIdleFrame = clock.setTimeout(emitIdleFrame, IDLE_FRAME_INTERVAL_MS);
    let cancelEchoFrame = clock.setTimeout(emitEchoFrame, ECHO_FRAME_INTERVAL_MS);
    // The capture that probes a suspended engine has no such hint, and hears nothing.
    if (hints.expectsConfirmation !== undefined) {
      activeCapture = capture;
      hasListened = true;
    }

    function emitIdleFrame(): void {
      cancelIdleFrame = clock.setTimeout(emitIdleFrame, IDLE_FRAME_INTERVAL_MS);
      if (!capture.utterance) emitFrame(capture, LEADING_SILENCE_MS, false);
    }

    function emitEchoFrame(): void {
      if (!speaker.isPlaying()) return;
      cancelEchoFrame = clock.setTimeout(emitEchoFrame, ECHO_FRAME_INTERVAL_MS);
      const range = { startedAt: clock.now() - ECHO_FRAME_INTERVAL_MS, endedAt: clock.now() };
      const signal = { volumeDb: ECHO_VOLUME_DB, speechProbability: Number(speaker.hasEcho) };
      emit({ type: 'frame', frame: { ...range, ...signal } });
    }

    function endCapture(): void {
      cancelEchoFrame();
      cancelIdleFrame();
      activeCapture = null;
    }

    return {
      abort() {
        endCapture();
        if (capture.utterance) observe({ type: 'speechCutOff', speech: capture.utterance.speech });
      },
      async finish() {
        endCapture();
        if (!capture.utterance) return { transcript: '', isUncertain: false };
        const { speech, timing } = capture.utterance;
        await new Promise<void>((resolve) => clock.setTimeout(resolve, timing.recognitionMs));
        observe({ type: timing.failsRecognition ? 'speechCutOff' : 'speechRecognized', speech });
        if (timing.failsRecognition) throw new Error('timing.failsRecognition is true');
        return { transcript: speech.text, isUncertain: speech.isUncertain ?? false };
      },
    };
  };

  function getOverlap(
    speech: UserSpeech | null,
    { durationMs }: SpeechTiming,
  ): UserSpeech['overlap'] {
    const hasPause = speech?.textBeforePause !== undefined;
    if (!hasPause && durationMs <= MAX_SHORT_DURATION_MS) return 'short';
    return speaker.hasEcho ? 'longWithEcho' : 'long';
  }

  async function say(intendedSpeech: UserSpeech | null, timing: SpeechTiming): Promise<void> {
    const capture = activeCapture;
    if (!capture) return;
    const overlap = speaker.isPlaying() ? getOverlap(intendedSpeech, timing) : undefined;
    if (overlap) emitFrame(capture, OVERLAP_DURATION_MS, true);
    if (speaker.isPlaying()) return;
    const isStartClipped = Boolean(intendedSpeech?.isStartClipped) && !capture.hasFrames;
    const speech = intendedSpeech && { ...intendedSpeech, isStartClipped, overlap };
    if (speech) observe({ type: 'speechStarted', speech });
    if (!isStartClipped && !overlap) emitFrame(capture, LEADING_SILENCE_MS, false);
    for (const transcript of [speech?.textBeforePause, speech?.text ?? '']) {
      if (transcript === undefined) continue;
      emitFrame(capture, 0, true);
      for (
        let remainingMs = timing.durationMs;
        remainingMs > 0;
        remainingMs -= MAX_FRAME_DURATION_MS
      ) {
        await clock.advance(Math.min(remainingMs, MAX_FRAME_DURATION_MS));
        emitFrame(capture, Math.min(remainingMs, MAX_FRAME_DURATION_MS), true);
        if (speech) capture.utterance = { speech, timing };
        capture.emit({ type: 'transcript', transcript });
      }
      await clock.advance(PAUSE_DURATION_MS);
      emitFrame(capture, PAUSE_DURATION_MS, false);
    }
    await clock.advance(PAUSE_DURATION_MS);
    emitFrame(capture, PAUSE_DURATION_MS, false);
  }

  return {
    recognizer: {
      open(_language, onAvailability) {
        reportAvailability = () => onAvailability(availability);
        const cancelReport = clock.setTimeout(reportAvailability, 0);
        return () => {
          cancelReport();
          reportAvailability = null;
          endListening();
        };
      },
      startCapture,
      listLanguages: () => Promise.resolve([]),
    },
    isCapturing: () => activeCapture !== null,
    isListening: () => activeCapture !== null && !speaker.isPlaying(),
    say,
    setAvailability(value) {
      if (value.status === 'ready' && availability.status === 'ready') return;
      availability = value;
      if (value.status !== 'ready') endListening();
      reportAvailability?.();
    },
  };
}
