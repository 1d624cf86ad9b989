import type { Approval, GitOperation, Turn } from '@voice-coding/protocol';
import type { ListenerEvent } from '../input/listener-types.ts';
import type { ApprovalDecision } from '../intents/approval-decision.ts';
import type { AnswerMatch } from '../intents/match-answer.ts';
import type { CommandMatch } from '../intents/match-command.ts';
import type { MediaButton } from '../output/media-platform.ts';
import type { Readout, ReadoutFilter, ReadoutRequest } from '../output/readout-queue.ts';
import type { PlaybackResult } from '../output/speech-synthesizer.ts';
import type { Overlap, Speech } from './audio.ts';
import type { FollowUp } from './follow-up.ts';
import type { HostedSession, HostState, SessionKey } from './hosts.ts';
import type { RetractableInput } from './last-utterance.ts';
import type { LiveReadout } from './live-readouts.ts';
import type { MessageFeed } from './replies.ts';
import type { GrantKind } from './request.ts';
import type { Review } from './review.ts';
import type { Action, DialogueEnvironment } from './state.ts';

/** What the user does by touch. */
export type ScreenEvent =
  | { type: 'sessionShown'; session: SessionKey | null }
  | { type: 'touchLockChanged'; isLocked: boolean }
  | { type: 'requestDismissed' }
  | { type: 'requestReopened' }
  | { type: 'grantSelected'; grantKind: GrantKind | null }
  | { type: 'stopSpeakingPressed' }
  | { type: 'stopAgentPressed' }
  | { type: 'keepReadingPressed' }
  | { type: 'voiceSelected' }
  | { type: 'notificationOpened'; session: SessionKey }
  | { type: 'listeningResumed' };

/** What the runtime observes. */
type RuntimeEvent =
  | Exclude<ListenerEvent, { type: 'level' | 'partial' }>
  | { type: 'environmentChanged'; changes: Partial<DialogueEnvironment> }
  /** `isInitial`: the state that `host` replaces came from the device's cache. */
  | { type: 'hostChanged'; host: HostState; isInitial: boolean }
  | { type: 'hostRemoved'; hostId: string }
  | { type: 'messagesChanged'; sessionId: string; feed: MessageFeed }
  | { type: 'approvalExpired'; approvalId: string; reason: NonNullable<Approval['expiryReason']> }
  | { type: 'sessionRead'; sessionId: string }
  | { type: 'spokenMessageDelivered'; isQueued: boolean }
  | { type: 'playbackEnded'; result: PlaybackResult }
  /** The user has begun to speak over a readout. */
  | { type: 'speechOverlapped'; hasEcho: boolean }
  | { type: 'mediaButtonPressed'; button: MediaButton }
  | { type: 'mediaSessionInterrupted'; isInterrupted: boolean }
  | { type: 'voicesChecked'; hasOfflineVoice: boolean }
  /** The time has reached the result of `getNextDeadline`. */
  | { type: 'deadlineReached' };

/** What an utterance means. */
export type IntentEvent = { speech: Speech; target: HostedSession } & (
  | { type: 'followUpAnswered'; actions: readonly Action[] }
  | { type: 'commandSpoken'; command: CommandMatch }
  | { type: 'decisionSpoken'; decision: ApprovalDecision }
  | { type: 'answerSpoken'; answer: AnswerMatch }
  | { type: 'retractionSpoken' }
  | { type: 'deferralSpoken' }
  /** `hasRequest`: `text` also says what to do instead. */
  | { type: 'objectionSpoken'; text: string; hasRequest: boolean }
  | { type: 'messageSpoken'; text: string }
);

/** What one concern tells another. */
type InternalEvent =
  | { type: 'foregroundChanged'; isForeground: boolean }
  | { type: 'backgroundSpeechChanged'; isPossible: boolean }
  | { type: 'focusChanged' }
  | { type: 'switchRequested'; session: SessionKey; confirmation: string }
  | { type: 'sessionSwitched'; target: HostedSession; wasFocused: boolean }
  | { type: 'sessionRemoved'; sessionId: string }
  | { type: 'turnStarted' | 'turnEnded'; target: HostedSession; turn: Turn }
  | { type: 'checkpointFailed'; sessionId: string; cause: string }
  | { type: 'requestOpened' | 'promptsHeld'; target: HostedSession }
  | { type: 'gitOperationEnded'; target: HostedSession; operation: GitOperation }
  | { type: 'connectionRestored'; hostId: string }
  | { type: 'listeningStarted' }
  | { type: 'vocabularyLoaded'; sessionId: string; terms: readonly string[] }
  // Speech
  | { type: 'speechRecognized'; speech: Speech }
  | { type: 'overlappingSpeechRecognized'; speech: Speech; overlap: Overlap }
  | { type: 'speechInterrupted'; transcript: string; origin: Speech['origin'] }
  | { type: 'listeningPaused' }
  | { type: 'dictationStarted'; target: HostedSession }
  | { type: 'dictationEnded' }
  | { type: 'commandAccepted'; command: CommandMatch; speech: Speech }
  | { type: 'commandDeclined'; speech: Speech }
  | { type: 'inputRecorded'; input: RetractableInput | null }
  /** The companion has stored `input`, which came from `speech`. */
  | { type: 'inputAcknowledged'; input: RetractableInput; speech: Speech }
  | { type: 'textDrafted'; session: SessionKey; text: string }
  | { type: 'messageAccepted'; target: HostedSession; messageId: string }
  | { type: 'messageRefused'; target: HostedSession; text: string; refusal: string }
  // Requests and follow-ups
  | { type: 'announcementRequested' }
  | { type: 'grantRequested'; grantKind: GrantKind }
  | { type: 'decisionConfirmed'; requestId: string; decision: ApprovalDecision }
  | { type: 'decisionDenied'; requestId: string }
  | { type: 'answerConfirmed'; requestId: string; values: string[] }
  | { type: 'responseRetracted' }
  | { type: 'responseSettled'; requestId: string }
  | { type: 'followUpAsked'; followUp: FollowUp }
  // Readouts
  | { type: 'readoutQueued'; request: ReadoutRequest }
  | ({ type: 'liveReadoutQueued' } & LiveReadout)
  | { type: 'readoutsRemoved'; isMatch: ReadoutFilter }
  | { type: 'readoutsUpdated'; isMatch: ReadoutFilter; changes: Partial<ReadoutRequest> }
  | { type: 'sessionNamed'; sessionId: string }
  | { type: 'partEnded'; readoutId: number; result: PlaybackResult }
  | { type: 'readoutEnded'; readout: Readout; wasHeard: boolean }
  | { type: 'narrationRequested' }
  | { type: 'turnLoaded'; target: HostedSession; firstPosition: number; sentences: string[] }
  | { type: 'reviewAdvanced'; review: Review }
  /** All consequences of an outside event have been applied. */
  | { type: 'stateSettled' }
  /** Follows `stateSettled`, so that every readout competes by rank before one starts. */
  | { type: 'queueSettled' };

export type DialogueEvent = ScreenEvent | RuntimeEvent | IntentEvent | InternalEvent;

export type EventOf<Type extends DialogueEvent['type']> = DialogueEvent & { type: Type };
