import type { HostStores } from '@voice-coding/client';
import type { CommandInput, CommandType } from '@voice-coding/protocol';
import type {
  AudioRoute,
  DialogueSettings,
  MediaButton,
  PlaybackResult,
  SessionNotification,
} from '@voice-coding/voice';

export type Command = {
  [Type in CommandType]: { commandType: Type; input: CommandInput<Type> };
}[CommandType];

/** What the user says, and what the user means by it. */
export interface UserSpeech {
  text: string;
  /** The canonical phrase of a command, decision or answer. Null for any other speech. */
  meaning: string | null;
  /** The words sound like `meaning`, or have a second reading. */
  isAmbiguous?: boolean;
  isUnfinished?: boolean;
  /** The words before a pause of half a second, at which a quick reply can be sent. */
  textBeforePause?: string;
  isUncertain?: boolean;
  isStartClipped?: boolean;
  /** The speech has paused a readout. A `short` one ends within 1 s of that. */
  overlap?: 'short' | 'long' | 'longWithEcho';
  /** What the app had told the user when the speech began. */
  mode?: 'dictating' | 'paused';
}

export type Tap =
  | 'stopSpeakingPressed'
  | 'stopAgentPressed'
  | 'keepReadingPressed'
  | 'requestDismissed'
  | 'requestReopened'
  | 'listeningResumed';

/** Everything that crosses the dialogue's boundary. An earcon is the text `<soundName>`. */
export type Observation =
  | { type: 'speechStarted' | 'speechRecognized' | 'speechCutOff'; speech: UserSpeech }
  | { type: 'playbackStarted'; text: string }
  | { type: 'playbackEnded'; text: string; result: PlaybackResult }
  | { type: 'listeningEnded' }
  | { type: 'tapped'; tap: Tap | 'notificationOpened' }
  | { type: 'buttonPressed'; button: MediaButton }
  | { type: 'sessionShown'; sessionId: string | null; cause: 'touch' | 'voice' | 'deletion' }
  /** Reported only while the device has no spoken output. */
  | { type: 'screenRead'; requestId: string | null; question: string }
  | { type: 'deviceChanged'; change: string }
  | { type: 'messageSubmitted'; sessionId: string; text: string; messageId: string }
  | { type: 'messageDiscarded'; messageId: string }
  | ({ type: 'commandSent' } & Command)
  | { type: 'ackReceived'; commandType: CommandType; result: unknown }
  | { type: 'eventReceived'; summary: string }
  /** Neither side has made a sound for longer than any timeout of the dialogue. */
  | { type: 'silenceElapsed' }
  /** Nothing has delayed the outcome of the last utterance, and its time has elapsed. */
  | { type: 'outcomeDue' }
  | { type: 'everythingRead'; sessionId: string }
  | { type: 'runEnded' };

export type Observer = (observation: Observation) => void;

/** The facts that the oracle may look up. None of them comes from the dialogue. */
export interface SystemProbe {
  now: () => number;
  /** The companion's state, as far as it has reached the device. */
  stores: HostStores;
  isConnected: () => boolean;
  getSettings: () => DialogueSettings;
  /** False if readouts are off or no voice is installed. */
  hasSpokenOutput: () => boolean;
  getDeviceState: () => {
    isForeground: boolean;
    isCapturing: boolean;
    audioRoute: AudioRoute;
    notifications: SessionNotification[];
  };
  getShownSessionId: () => string | null;
  getDraft: (sessionId: string) => string;
  countUndeliveredMessages: () => number;
  /** The sentences of the reply that directly precedes each request, by request id. */
  explanations: ReadonlyMap<string, readonly string[]>;
  listReplySentences: (sessionId: string) => string[];
  /** Empty while the latest turn runs, and if it was stopped. */
  listFinalReplySentences: (sessionId: string) => string[];
  /** True if an agent has received the message, or it is still in a queue. */
  hasCompanionMessage: (messageId: string) => boolean;
}
