import type { Clock, Dispose } from '@voice-coding/protocol';
import { hasContentWords } from '../locales/en/hesitations.ts';
import type { CaptureEvent, SpeechRecognizer, TimeRange } from './speech-recognizer.ts';
import { MIN_VOLUME_DB, type ActivityClassifier } from './activity-classifier.ts';
import { createEarlyDelivery } from './early-delivery.ts';
import {
  advanceEndpointer,
  createEndpointerState,
  getDeadline,
  hasOnset,
  restartEndpointer,
  type EndedPhase,
  type EndpointerInput,
} from './endpointer.ts';
import type { ListenerEvent, ListenerSettings, Utterance } from './listener-types.ts';

const LEVEL_RANGE_DB = 50;
/** A shorter silence at the start of a capture can be the gap between two words. */
const MIN_LEADING_SILENCE_MS = 100;
const NOISE: ListenerEvent = { type: 'discarded', reason: 'noise', transcript: '' };

export interface UtteranceCapture {
  hasSignal: () => boolean;
  /** Stops capturing; speech in progress is reported as interrupted. */
  abort: () => void;
}

interface UtteranceCaptureOptions {
  recognizer: SpeechRecognizer;
  classifier: ActivityClassifier;
  clock: Clock;
  getSettings: () => ListenerSettings;
  emit: (event: ListenerEvent | Promise<ListenerEvent>) => void;
  /** The utterance has ended and the recognizer is free; the transcript may still be pending. */
  onEnd: () => void;
}

/** Runs one capture of the recognizer through the endpointer. */
export function startUtteranceCapture(options: UtteranceCaptureOptions): UtteranceCapture {
  const { recognizer, classifier, clock, getSettings, emit, onEnd } = options;
  let transcript = '';
  let firstFrameAt: number | undefined;
  let isAborted = false;
  let cancelTimer: Dispose | undefined;
  const capture = recognizer.startCapture(getSettings(), handleCaptureEvent);
  let state = createEndpointerState(clock.getMonotonicTime(), {
    prefersSpeed: getSettings().prefersSpeed,
    isStreaming: capture.isStreaming,
  });
  const canEndEarly = (text: string): boolean => getSettings().canEndEarly?.(text) ?? false;
  const earlyDelivery = createEarlyDelivery({ capture, canEndEarly, emit });

  function handleCaptureEvent(event: CaptureEvent): void {
    if (event.type === 'frame') {
      const { frame } = event;
      const level = (frame.volumeDb - MIN_VOLUME_DB) / LEVEL_RANGE_DB;
      emit({ type: 'level', level: Math.min(1, Math.max(0, level)) });
      firstFrameAt ??= frame.startedAt;
      const activity = classifier.classifyFrame(frame, {
        sensitivity: getSettings().sensitivity,
        offsetMs: frame.startedAt - firstFrameAt,
        hasWords: transcript !== '',
      });
      applyInput({ type: 'frame', activity, startedAt: frame.startedAt, endedAt: frame.endedAt });
    } else if (event.type === 'transcript') {
      const isResultPending = event.transcript === '' || Boolean(event.isFinalResultPending);
      applyInput({ type: 'resultStatus', isResultPending });
      if (event.transcript !== transcript) updateTranscript(event.transcript);
    }
    const { phase, lastFrameAt } = state;
    if (phase.name !== 'speech' || isAborted) return;
    earlyDelivery.update(phase, lastFrameAt, createUtterance(phase.speech, transcript));
  }

  function updateTranscript(text: string): void {
    const wasSpeaking = state.phase.name === 'speech';
    transcript = text;
    applyInput({ type: 'words', time: clock.getMonotonicTime() });
    if (wasSpeaking) emitPartial();
  }

  function applyInput(input: EndpointerInput): void {
    if (isAborted) return;
    const previousPhase = state.phase;
    const previousDeadline = getDeadline(state);
    state = advanceEndpointer(state, input);
    if (getDeadline(state) !== previousDeadline) scheduleDeadline(getDeadline(state));
    const { phase } = state;
    if (phase === previousPhase) return;

    if (phase.name === 'ended' && state.isStreaming && transcript === '') {
      // The capture continues: a new one would miss the audio in between, and any late words.
      state = restartEndpointer(state);
      emit(NOISE);
    } else if (phase.name === 'ended') {
      const outcome = finishCapture(phase);
      onEnd();
      if (phase.reason !== 'belowThreshold' && !earlyDelivery.isUpToDate()) emit(outcome);
    } else if (phase.name === 'speech') {
      capture.trackSpeech?.(phase.speech, phase.isPaused);
      if (previousPhase.name === 'speech') return;
      emit({ type: 'speechStart', startedAt: phase.speech.startedAt });
      emitPartial();
    } else if (hasOnset(phase) !== hasOnset(previousPhase)) {
      emit({ type: 'onset', isActive: hasOnset(phase) });
    }
  }

  function emitPartial(): void {
    const text = earlyDelivery.getRemainingText(transcript);
    if (text && !isAborted) emit({ type: 'partial', transcript: text });
  }

  function createUtterance(speech: TimeRange, text: string): Utterance {
    const leadingSilenceMs = speech.startedAt - (firstFrameAt ?? state.captureStartedAt);
    const isStartClipped = leadingSilenceMs < MIN_LEADING_SILENCE_MS;
    return { ...speech, isStartClipped, transcript: text.trim() };
  }

  function createInterruption(): ListenerEvent {
    const text = earlyDelivery.getRemainingText(transcript);
    return { type: 'discarded', reason: 'interrupted', transcript: text };
  }

  function scheduleDeadline(time: number | null): void {
    cancelTimer?.();
    if (time === null) return;
    const delayMs = Math.max(0, Math.ceil(time - clock.getMonotonicTime()));
    cancelTimer = clock.setTimeout(() => applyInput({ type: 'deadline', time }), delayMs);
  }

  function finishCapture({ reason, speech }: EndedPhase): ListenerEvent | Promise<ListenerEvent> {
    if (reason === 'tooShort' || reason === 'belowThreshold') {
      capture.abort();
      return NOISE;
    }
    return capture.finish(speech).then((result): ListenerEvent => {
      const utterance = earlyDelivery.getRemainingUtterance({
        ...createUtterance(speech, result.transcript),
        isUncertain: result.isUncertain,
      });
      return hasContentWords(utterance.transcript) ? { type: 'utterance', utterance } : NOISE;
    }, createInterruption);
  }

  return {
    hasSignal: () => state.phase.name === 'speech' || hasOnset(state.phase),
    abort() {
      isAborted = true;
      cancelTimer?.();
      capture.abort();
      if (hasOnset(state.phase)) emit({ type: 'onset', isActive: false });
      if (state.phase.name === 'speech' && !earlyDelivery.isUpToDate()) emit(createInterruption());
    },
  };
}
