import type { Sensitivity } from '../input/listener-types.ts';
import type { AudioRoute, BackgroundSupport } from '../output/media-platform.ts';
import type { ReviewFile, ReviewHunk } from '../readout/diffs/review-types.ts';
import type { AudioState } from './audio.ts';
import type { ConnectionsState } from './connections.ts';
import type { DeliveryState } from './delivery.ts';
import type { DictationState } from './dictation.ts';
import type { Effect } from './effects.ts';
import type { DialogueEvent } from './events.ts';
import type { FocusState } from './focus.ts';
import type { FollowUpState } from './follow-up.ts';
import type { Hosts } from './hosts.ts';
import type { LastUtteranceState } from './last-utterance.ts';
import type { LiveReadoutsState } from './live-readouts.ts';
import type { MediaSessionState } from './media-session.ts';
import type { MicrophoneState } from './microphone.ts';
import type { NotificationsState } from './notifications.ts';
import type { ProgressState } from './progress.ts';
import type { ReadEverythingState } from './read-everything.ts';
import type { ReadoutsState } from './readouts.ts';
import type { RepliesState } from './replies.ts';
import type { RequestState } from './request.ts';
import type { ReviewState } from './review.ts';
import type { InterruptionState } from './voice-interruption.ts';

export interface DialogueSettings {
  microphone: boolean;
  readouts: boolean;
  briefReadouts: boolean;
  voiceCommands: boolean;
  quickReplies: boolean;
  summaries: boolean;
  chime: boolean;
  voiceInterruption: boolean;
  mediaButtons: boolean;
  notifications: boolean;
  backgroundRunning: boolean;
  /** Applies to a phone in the background. */
  speaksOnLoudspeaker: boolean;
  vadSensitivity: Sensitivity;
  speechRate: number;
  /** BCP 47 tag. */
  language: string;
  voiceId: string | null;
}

/** What the app determines and the dialogue only reads. */
export interface DialogueEnvironment {
  settings: DialogueSettings;
  isForeground: boolean;
  backgroundSupport: BackgroundSupport;
  audioRoute: AudioRoute;
  /** How long the speaker can still be audible after a playback has reported its end. */
  outputLatencyMs: number;
  parseDiff: (diff: string) => (ReviewFile & { hunks: ReviewHunk[] })[];
}

/** Each concern has one reducer, which alone changes it. */
export interface Concerns {
  environment: DialogueEnvironment;
  hosts: Hosts;
  focus: FocusState;
  microphone: MicrophoneState;
  vocabulary: readonly string[];
  audio: AudioState;
  readouts: ReadoutsState;
  liveReadouts: LiveReadoutsState;
  replies: RepliesState;
  readEverything: ReadEverythingState;
  progress: ProgressState;
  connections: ConnectionsState;
  request: RequestState;
  followUp: FollowUpState;
  dictation: DictationState;
  delivery: DeliveryState;
  lastUtterance: LastUtteranceState;
  review: ReviewState;
  interruption: InterruptionState;
  canSpeak: boolean;
  mediaSession: MediaSessionState;
  notifications: NotificationsState;
}

export interface DialogueState extends Concerns {
  /** The time of the event that is being applied. */
  now: number;
}

/** An event for the reducers, or an effect for the runtime. */
export type Action = DialogueEvent | Effect;

export type Transition<Concern> = readonly [next: Concern, ...actions: Action[]];

export type Reducer<Concern> = (
  concern: Concern,
  event: DialogueEvent,
  state: DialogueState,
) => Transition<Concern>;
