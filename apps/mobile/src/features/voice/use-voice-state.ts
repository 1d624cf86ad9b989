import type { VoiceStatus } from '@voice-coding/voice';
import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ColorName } from '../../design-system/index.ts';
import { useVoiceStatus } from '../../services/index.ts';
import type { VoiceService } from '../../services/services.ts';
import { updateSettings } from '../../services/settings-store.ts';

export interface VoiceAction {
  label: string;
  run: (voice: VoiceService) => void;
  /** Ignores a tap right after the state has changed, which was meant for the previous action. */
  hasInputDelay?: boolean;
}

interface VoiceState {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  /** Shown while there is no caption. */
  hint: string;
  hasLevel?: boolean;
  /** What a tap on the voice button does. */
  action: VoiceAction;
}

const TURN_OFF: VoiceAction = {
  label: 'Turn off the microphone',
  run: () => updateSettings({ microphone: false }),
  hasInputDelay: true,
};
const RESTART: VoiceAction = { label: 'Listen again', run: (voice) => voice.restartListening() };
const IDLE = { label: 'Idle', icon: MicOff, color: 'textMuted', action: RESTART } as const;
const LISTENING = {
  label: 'Listening',
  icon: Mic,
  color: 'accent',
  hasLevel: true,
  action: TURN_OFF,
} as const;

const VOICE_STATES = {
  speaking: {
    label: 'Speaking',
    icon: Volume2,
    color: 'text',
    hint: 'Tap to stop.',
    action: {
      label: 'Stop speaking',
      run: (voice) => voice.dispatch({ type: 'stopSpeakingPressed' }),
    },
  },
  listening: { ...LISTENING, hint: 'Talk, or say “voice help”.' },
  readoutPaused: {
    ...LISTENING,
    hint: 'Say “keep reading”.',
    action: {
      label: 'Keep reading',
      run: (voice) => voice.dispatch({ type: 'keepReadingPressed' }),
    },
  },
  dictating: { ...LISTENING, label: 'Dictating', hint: 'Say “send that” when done.' },
  listeningPaused: {
    label: 'Paused',
    icon: Pause,
    color: 'warning',
    hint: 'Say “resume listening”.',
    action: {
      label: 'Resume listening',
      run: (voice) => voice.dispatch({ type: 'listeningResumed' }),
    },
  },
  off: {
    ...IDLE,
    hint: 'Tap the microphone to talk.',
    action: { label: 'Turn on the microphone', run: () => updateSettings({ microphone: true }) },
  },
  needsGesture: {
    label: 'Tap to start',
    icon: Play,
    color: 'warning',
    hint: 'Your browser needs one tap.',
    // The engine resumes on any tap. A restart would create its audio context outside the gesture.
    action: { label: 'Start listening', run: () => undefined },
  },
  loading: {
    label: 'Loading',
    icon: Hourglass,
    color: 'textMuted',
    hint: 'Preparing speech…',
    hasLevel: true,
    action: TURN_OFF,
  },
  suspended: { ...IDLE, hint: 'Interrupted. Resumes by itself.' },
  unavailable: { ...IDLE, hint: 'Voice input isn’t available.' },
} satisfies Record<string, VoiceState>;

function getStateName(status: VoiceStatus): keyof typeof VOICE_STATES {
  if (status.isSpeaking) return 'speaking';
  switch (status.availability?.status) {
    case undefined:
      return 'off';
    case 'ready':
      if (status.isListeningPaused) return 'listeningPaused';
      if (status.isDictating) return 'dictating';
      return status.hasPausedReadout ? 'readoutPaused' : 'listening';
    case 'loading':
    case 'needsGesture':
    case 'suspended':
      return status.availability.status;
    default:
      return 'unavailable';
  }
}

/** `listeningHint` replaces the hint while the app listens. */
export function useVoiceState(listeningHint?: string): VoiceState {
  const state: VoiceState = VOICE_STATES[useVoiceStatus(getStateName)];
  return listeningHint && state.label === LISTENING.label
    ? { ...state, hint: listeningHint }
    : state;
}

/** Returns what the app says or has asked, or the last `maxLength` characters of the user's speech. */
export function useCaption(maxLength: number): string {
  return useVoiceStatus(
    ({ isSpeaking, sentence, partialTranscript, isListeningPaused, followUpQuestion }) => {
      if (isSpeaking || isListeningPaused) return sentence;
      if (partialTranscript.length <= maxLength) return partialTranscript || followUpQuestion;
      return `…${partialTranscript.slice(-maxLength).replace(/^\S* /, '')}`;
    },
  );
}
