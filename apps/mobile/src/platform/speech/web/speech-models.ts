import type { RecognitionHints, RecognitionResult } from '@voice-coding/voice';

export interface TranscriptionRequest {
  samples: Float32Array;
  hints: RecognitionHints;
  /** `samples` may be a whole decision or command. Requires an empty `confirmedText`. */
  isShortUtterance: boolean;
  /** False if the audio could also be a cough or a sneeze. */
  isClearSpeech: boolean;
  /** The known start of the transcript, which is not searched again. */
  confirmedText: string;
  /** The transcript of a part of `samples`. What the model still agrees with is not searched. */
  draftText: string;
}

export interface SpeechModels {
  /** The speech probability of one frame. Calls settle in order. */
  detectSpeech: (samples: Float32Array, isFirstFrame: boolean) => Promise<number>;
  /** After `signal` aborts, it settles early with an incomplete transcript. */
  transcribe: (request: TranscriptionRequest, signal: AbortSignal) => Promise<RecognitionResult>;
  release: () => void;
}
