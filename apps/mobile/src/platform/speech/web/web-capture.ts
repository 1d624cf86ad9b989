import type { ActivityFrame, Capture, CaptureEvent, RecognitionHints } from '@voice-coding/voice';
import { FRAME_DURATION_MS, measureVolumeDb, type AudioFrame } from './audio-format.ts';
import { createSegmentedTranscription } from './segmented-transcription.ts';
import type { SpeechModels } from './speech-models.ts';

export interface WebCapture extends Capture {
  addFrame: (frame: AudioFrame) => void;
}

interface WebCaptureOptions {
  models: SpeechModels;
  hints: RecognitionHints;
  onEvent: (event: CaptureEvent) => void;
  onEnd: () => void;
  onError: (error: unknown) => void;
}

export function startWebCapture(options: WebCaptureOptions): WebCapture {
  const { models, hints, onEvent, onEnd, onError } = options;
  let isActive = true;
  let isFirstFrame = true;

  const transcription = createSegmentedTranscription({
    transcribe: models.transcribe,
    hints,
    onError,
    onTranscript: (transcript) => emitEvent({ type: 'transcript', transcript }),
  });

  function emitEvent(event: CaptureEvent): void {
    if (isActive) onEvent(event);
  }

  function endCapture(): void {
    isActive = false;
    onEnd();
  }

  return {
    addFrame(frame) {
      models.detectSpeech(frame.samples, isFirstFrame).then((speechProbability) => {
        if (!isActive) return;
        const halves = splitFrame(frame, speechProbability);
        transcription.addFrame({ ...frame, volumeDb: halves[1].volumeDb, speechProbability });
        for (const half of halves) emitEvent({ type: 'frame', frame: half });
      }, onError);
      isFirstFrame = false;
    },
    trackSpeech: transcription.trackSpeech,
    isTranscriptCurrent: transcription.isSettled,
    finish(speech) {
      endCapture();
      return transcription.finish(speech);
    },
    abort() {
      endCapture();
      transcription.abort();
    },
  };
}

/** The volume of each half dates the end of a sound twice as precisely as the model's frame. */
function splitFrame(
  { samples, endedAt }: AudioFrame,
  speechProbability: number,
): [ActivityFrame, ActivityFrame] {
  const halfDurationMs = FRAME_DURATION_MS / 2;
  const measureHalf = (half: Float32Array, halfEndedAt: number): ActivityFrame => ({
    startedAt: halfEndedAt - halfDurationMs,
    endedAt: halfEndedAt,
    volumeDb: measureVolumeDb(half),
    speechProbability,
  });
  return [
    measureHalf(samples.subarray(0, samples.length / 2), endedAt - halfDurationMs),
    measureHalf(samples.subarray(samples.length / 2), endedAt),
  ];
}
