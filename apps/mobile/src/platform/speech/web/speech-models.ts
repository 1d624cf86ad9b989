import type { RecognitionHints } from '@voice-coding/voice';

/** What a second pass checks the audio for. */
export type Expectations = Pick<Required<RecognitionHints>, 'expectsDecision' | 'expectedPhrases'>;

export interface TranscriptionRequest extends Expectations {
  samples: Float32Array;
  /** False if the audio could also be a cough or a sneeze. */
  isClearSpeech: boolean;
  /** The known start of the transcript, which is not searched again. Expectations need it empty. */
  confirmedText: string;
  /** A guess at the whole transcript. Unless it is empty, the search is faster and less thorough. */
  draftText: string;
}

export interface SpeechModels {
  /** The speech probability of one frame. Calls settle in order. */
  detectSpeech: (samples: Float32Array, isFirstFrame: boolean) => Promise<number>;
  /** After `signal` aborts, it settles early with an incomplete transcript. */
  transcribe: (request: TranscriptionRequest, signal: AbortSignal) => Promise<string>;
  release: () => void;
}
