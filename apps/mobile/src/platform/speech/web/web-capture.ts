import type { Capture, CaptureEvent } from '@voice-coding/voice';
import { FRAME_DURATION_MS, measureVolumeDb, type AudioFrame } from './audio-format.ts';
import { createSegmentedTranscription } from './segmented-transcription.ts';
import type { Expectations, SpeechModels } from './speech-models.ts';

export interface WebCapture extends Capture {
  addFrame: (frame: AudioFrame) => void;
}

interface WebCaptureOptions {
  models: SpeechModels;
  expectations: Expectations;
  onEvent: (event: CaptureEvent) => void;
  onEnd: () => void;
  onError: (error: unknown) => void;
}

export function startWebCapture(options: WebCaptureOptions): WebCapture {
  const { models, expectations, onEvent, onEnd, onError } = options;
  let isActive = true;
  let isFirstFrame = true;

  const transcription = createSegmentedTranscription({
    transcribe: models.transcribe,
    expectations,
    onError,
    onTranscript(transcript) {
      if (isActive) onEvent({ type: 'transcript', transcript });
    },
  });

  function endCapture(): void {
    isActive = false;
    onEnd();
  }

  return {
    addFrame({ samples, endedAt }) {
      models.detectSpeech(samples, isFirstFrame).then((speechProbability) => {
        if (!isActive) return;
        // The second half rounds the end of a sound to the nearest frame boundary, not the next.
        const volumeDb = measureVolumeDb(samples.subarray(samples.length / 2));
        const startedAt = endedAt - FRAME_DURATION_MS;
        transcription.addFrame({ samples, endedAt, volumeDb, speechProbability });
        onEvent({ type: 'frame', frame: { startedAt, endedAt, volumeDb, speechProbability } });
      }, onError);
      isFirstFrame = false;
    },
    trackSpeech: transcription.trackSpeech,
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
