import { matchApprovalDecision } from '../intents/approval-decision.ts';
import { isDismissal, matchConfirmation } from '../intents/match-confirmation.ts';
import { matchOptions } from '../intents/match-options.ts';
import { FOLLOW_UP_PHRASES, REQUEST_PHRASES } from '../locales/en/dialogue/requests.ts';
import { describeOptions } from '../readout/question-field.ts';
import type { Speech } from './audio.ts';
import { isFocused } from './focus.ts';
import { queueReadout, removeReadouts, sayError, sayFeedback } from './readout-actions.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

const READOUT_KEY = 'followUp';
const ANSWER_TIMEOUT_MS = 15_000;

/** A question from the app itself. Only the next utterance can answer it. */
export interface FollowUp {
  sentences: readonly string[];
  /** If set, the question is dropped unless this session still has the focus. */
  sessionId?: string;
  namedSessionId?: string;
  /** The question is about the presented approval, so a decision word still refers to that. */
  allowsDecision?: boolean;
  /** Returns null if `transcript` is no answer. */
  matchAnswer: (transcript: string) => { actions: readonly Action[]; isCertain: boolean } | null;
}

export type FollowUpState =
  | { name: 'none' }
  | { name: 'asking'; followUp: FollowUp }
  | { name: 'asked'; followUp: FollowUp; askedAt: number };

interface ConfirmationOptions extends Omit<FollowUp, 'sentences' | 'matchAnswer'> {
  onYes: readonly Action[];
  onNo?: readonly Action[];
  /** For "cancel" or "never mind". Defaults to `onNo`. */
  onDismiss?: readonly Action[];
  /** True for words that resemble a "yes" but are interpreted by themselves. */
  isOwnRequest?: (transcript: string) => boolean;
}

export function askConfirmation(
  sentences: readonly string[],
  options: ConfirmationOptions,
): Action {
  const {
    onYes,
    onNo = [sayFeedback(FOLLOW_UP_PHRASES.cancelled)],
    onDismiss = onNo,
    isOwnRequest,
    ...fields
  } = options;
  const followUp: FollowUp = {
    sentences: [...sentences, FOLLOW_UP_PHRASES.yesOrNo],
    ...fields,
    matchAnswer(transcript) {
      const answer = matchConfirmation(transcript, sentences.join(' '));
      if (answer === 'yes' && isOwnRequest?.(transcript)) return null;
      const onRefusal = isDismissal(transcript) ? onDismiss : onNo;
      return answer && { actions: answer === 'yes' ? onYes : onRefusal, isCertain: true };
    },
  };
  return { type: 'followUpAsked', followUp };
}

export interface Choice {
  label: string;
  actions: readonly Action[];
}

export function askChoice(choices: readonly Choice[], namedSessionId?: string): Action {
  const labels = choices.map(({ label }) => label);
  const followUp: FollowUp = {
    sentences: [FOLLOW_UP_PHRASES.whichOne, ...describeOptions(labels)],
    namedSessionId,
    matchAnswer(transcript) {
      const match = matchOptions(transcript, labels);
      const choice = match?.indexes.length === 1 ? choices[match.indexes[0] ?? -1] : undefined;
      return match && choice ? { actions: choice.actions, isCertain: match.isCertain } : null;
    },
  };
  return { type: 'followUpAsked', followUp };
}

/**
 * Returns what `speech` selects. An answer that is doubtful or too early repeats the question. So
 * does a decision word, which may be meant as "yes" or "no".
 */
export function matchFollowUpAnswer(
  speech: Speech,
  state: FollowUpState,
): readonly Action[] | null {
  if (state.name === 'none') return null;
  const { followUp } = state;
  const repetition: Action[] = [{ type: 'followUpAsked', followUp }];
  if (matchApprovalDecision(speech.transcript)) return followUp.allowsDecision ? null : repetition;
  const answer = followUp.matchAnswer(speech.transcript);
  if (!answer) return null;
  if (speech.isStartClipped) return [sayError(REQUEST_PHRASES.tooEarly), ...repetition];
  const wasAsked = state.name === 'asked' && speech.startedAt >= state.askedAt;
  return wasAsked && answer.isCertain && !speech.isUncertain ? answer.actions : repetition;
}

/** An answer that has begun is not cut off. */
export function getFollowUpDeadline({ followUp, audio }: DialogueState): number {
  const isWaiting = followUp.name === 'asked' && audio.owner.name !== 'user';
  return isWaiting ? followUp.askedAt + ANSWER_TIMEOUT_MS : Infinity;
}

function closeFollowUp(
  followUpState: FollowUpState,
  { readouts }: DialogueState,
): Transition<FollowUpState> {
  if (followUpState.name === 'none') return [followUpState];
  // The utterance that closes this follow-up can ask the next one, which has the same key.
  return [
    { name: 'none' },
    removeReadouts(({ key, id }) => key === READOUT_KEY && id < readouts.nextId),
  ];
}

export const reduceFollowUp: Reducer<FollowUpState> = (current, event, state) => {
  switch (event.type) {
    case 'followUpAsked': {
      const { followUp } = event;
      const { sentences: parts, sessionId, namedSessionId } = followUp;
      if (sessionId !== undefined && !isFocused(state, sessionId)) {
        return [current, sayFeedback(FOLLOW_UP_PHRASES.cancelled)];
      }
      return [
        { name: 'asking', followUp },
        queueReadout({
          kind: 'feedback',
          key: READOUT_KEY,
          parts,
          namedSessionId,
          expectsAnswer: true,
        }),
      ];
    }
    case 'readoutEnded':
      if (current.name !== 'asking' || event.readout.key !== READOUT_KEY) return [current];
      return event.wasHeard
        ? [{ ...current, name: 'asked', askedAt: state.now }]
        : closeFollowUp(current, state);
    case 'followUpAnswered':
      return [current, ...event.actions];
    case 'deadlineReached':
      if (state.now < getFollowUpDeadline(state)) return [current];
      // After a silent timeout, a late "yes" would reach the agent as a message.
      return [...closeFollowUp(current, state), sayFeedback(FOLLOW_UP_PHRASES.timedOut)];
    case 'speechRecognized':
    case 'focusChanged':
      return closeFollowUp(current, state);
    case 'foregroundChanged':
      // The rest of a question would make no sense later.
      return current.name === 'asking' ? closeFollowUp(current, state) : [current];
    default:
      return [current];
  }
};
