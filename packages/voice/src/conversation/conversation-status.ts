import type { RecognizerAvailability } from '../input/speech-recognizer.ts';

export interface ConversationStatus {
  /** Null while the microphone is released. */
  availability: RecognizerAvailability | null;
  /** Audio is playing or still audible, so the microphone is muted. */
  isSpeaking: boolean;
  /** The sentence being read. */
  sentence: string;
  partialTranscript: string;
  /** Microphone level in [0, 1]. */
  level: number;
  isListeningPaused: boolean;
  hasPausedReadout: boolean;
  hasOfflineVoice: boolean;
}

export const INITIAL_CONVERSATION_STATUS: ConversationStatus = {
  availability: null,
  isSpeaking: false,
  sentence: '',
  partialTranscript: '',
  level: 0,
  isListeningPaused: false,
  hasPausedReadout: false,
  hasOfflineVoice: true,
};
