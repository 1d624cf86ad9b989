import type { Approval, GrantScope, Question } from '@voice-coding/protocol';
import { REQUEST_PHRASES } from '../locales/en/dialogue/requests.ts';
import { offerOtherSession } from './background-sessions.ts';
import { getFocusedSession, isFocused } from './focus.ts';
import { findOldestApproval, findOldestQuestion, type SessionKey } from './hosts.ts';
import { queueReadout, sayError } from './readout-actions.ts';
import {
  announceRequest,
  ANNOUNCEMENT_KEY,
  cancelAnnouncement,
  describeRequest,
  preemptsAnnouncement,
  sayReminder,
} from './request-announcement.ts';
import { reduceSpokenApproval } from './spoken-approval.ts';
import { reduceSpokenQuestion } from './spoken-question.ts';
import type { DialogueState, Reducer, Transition } from './state.ts';

export type GrantKind = GrantScope['kind'];

/** Speech decides or answers a request only in the phase `heard`. */
type RequestPhase =
  /** What the agent wrote before the request has not loaded yet. */
  | { name: 'loading' }
  | { name: 'announcing' }
  /** The announcement failed or was stopped, or another session was named after it. */
  | { name: 'unheard' }
  | { name: 'heard'; heardAt: number }
  | { name: 'sending' };

interface RequestFields extends SessionKey {
  id: string;
  phase: RequestPhase;
  /** The user has closed the sheet. */
  isDismissed: boolean;
  /** It was announced while the messages before it could not be loaded. */
  lacksNarration: boolean;
}

export interface PresentedApproval extends RequestFields {
  kind: 'approval';
  approval: Approval;
  /** The grant that approving would also create. */
  grantKind: GrantKind | null;
}

export interface PresentedQuestion extends RequestFields {
  kind: 'question';
  question: Question;
  /** The spoken values of the fields before the current one. */
  answers: readonly string[][];
}

/** The focused session's oldest approval, or else its oldest question. The sheet renders it. */
export type PresentedRequest = PresentedApproval | PresentedQuestion;
export type RequestState = PresentedRequest | null;

function findPendingRequest(state: DialogueState): RequestState {
  const target = getFocusedSession(state);
  if (!target) return null;
  const { hostId, sessionId } = target;
  const fields = {
    hostId,
    sessionId,
    phase: { name: 'loading' },
    isDismissed: false,
    lacksNarration: false,
  } as const;
  const approval = findOldestApproval(target);
  if (approval) return { ...fields, kind: 'approval', id: approval.id, approval, grantKind: null };
  const question = findOldestQuestion(target);
  return question ? { ...fields, kind: 'question', id: question.id, question, answers: [] } : null;
}

function presentPendingRequest(
  request: RequestState,
  state: DialogueState,
): Transition<RequestState> {
  // A request leaves the host's state before the ack that confirms the response.
  if (request?.phase.name === 'sending' && isFocused(state, request.sessionId)) return [request];
  const pendingRequest = findPendingRequest(state);
  if (pendingRequest?.id !== request?.id) {
    const [next, ...actions] = presentPendingRequest(pendingRequest, state);
    return [next, cancelAnnouncement(), ...actions];
  }
  if (!request) return [request];
  const feedName = state.replies.feed.name;
  const isDue =
    request.phase.name === 'loading'
      ? feedName !== 'loading'
      : request.lacksNarration && feedName !== 'unavailable' && !request.isDismissed;
  if (isDue) return announceRequest(request, state);
  if (request.kind !== 'approval' || pendingRequest?.kind !== 'approval') return [request];
  if (pendingRequest.approval === request.approval) return [request];
  // A snapshot replaces the record, and a grant made on another device changes its offers.
  const next = { ...request, approval: pendingRequest.approval };
  const isReworded = describeRequest(next, state).join() !== describeRequest(request, state).join();
  return isReworded && !request.isDismissed ? announceRequest(next, state) : [next];
}

function setHeard(
  request: PresentedRequest,
  wasHeard: boolean,
  { now }: DialogueState,
): PresentedRequest {
  return { ...request, phase: wasHeard ? { name: 'heard', heardAt: now } : { name: 'unheard' } };
}

const reducePresentedRequest: Reducer<PresentedRequest> = (request, event, state) => {
  const { phase } = request;
  if (phase.name === 'sending') {
    if (event.type === 'requestDismissed') return [{ ...request, isDismissed: true }];
    const isSettled = event.type === 'responseSettled' && event.requestId === request.id;
    return [isSettled ? setHeard(request, !request.isDismissed, state) : request];
  }
  switch (event.type) {
    case 'readoutEnded':
      return [
        event.readout.key === ANNOUNCEMENT_KEY ? setHeard(request, event.wasHeard, state) : request,
      ];
    case 'readoutQueued':
      return preemptsAnnouncement(event.request, state)
        ? announceRequest(request, state)
        : [request];
    case 'sessionNamed':
      if (event.sessionId === request.sessionId || !state.readouts.hasOfflineVoice)
        return [request];
      if (phase.name === 'announcing') return announceRequest(request, state);
      return [phase.name === 'heard' ? { ...request, phase: { name: 'unheard' } } : request];
    case 'foregroundChanged':
      return event.isForeground && !request.isDismissed
        ? announceRequest(request, state)
        : [request];
    case 'backgroundSpeechChanged':
      return event.isPossible && phase.name === 'announcing'
        ? announceRequest(request, state)
        : [request];
    case 'announcementRequested':
      return announceRequest(request, state);
    case 'requestReopened':
      return request.isDismissed ? announceRequest(request, state) : [request];
    case 'requestDismissed':
      return [
        { ...request, isDismissed: true, lacksNarration: false, phase: { name: 'unheard' } },
        cancelAnnouncement(),
      ];
    case 'decisionDenied':
    case 'messageAccepted':
      if (phase.name === 'heard' || request.isDismissed) {
        return [request, sayReminder(request)];
      }
      return phase.name === 'unheard' ? announceRequest(request, state) : [request];
    default:
      return request.kind === 'approval'
        ? reduceSpokenApproval(request, event, state)
        : reduceSpokenQuestion(request, event, state);
  }
};

/** Presents the focused session's request, and tracks whether it is what the user heard last. */
export const reduceRequest: Reducer<RequestState> = (request, event, state) => {
  if (event.type === 'stateSettled') return presentPendingRequest(request, state);
  if (event.type === 'approvalExpired' && event.approvalId === request?.id) {
    const parts = [REQUEST_PHRASES.expiryReasons[event.reason]];
    return [request, queueReadout({ kind: 'feedback', key: 'expiry', parts })];
  }
  const answersFollowUp =
    event.type === 'decisionConfirmed' ||
    event.type === 'decisionDenied' ||
    event.type === 'answerConfirmed';
  if (answersFollowUp && event.requestId !== request?.id) {
    return [request, sayError(REQUEST_PHRASES.noLongerWaiting)];
  }
  if (event.type === 'decisionSpoken' && request?.kind !== 'approval') {
    return [request, offerOtherSession(state)];
  }
  return request ? reducePresentedRequest(request, event, state) : [request];
};
