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
  /** A guess at the whole transcript. Unless it is empty, the search is faster and less thorough. */
  draftText: string;
}

export interface SpeechModels {
  /** The speech probability of one frame. Calls settle in order. */
  detectSpeech: (samples: Float32Array, isFirstFrame: boolean) => Promise<number>;
  /** After `signal` aborts, it settles early with an incomplete transcript. */
  transcribe: (request: TranscriptionRequest, signal: AbortSignal) => Promise<RecognitionResult>;
  release: () => void;
}
