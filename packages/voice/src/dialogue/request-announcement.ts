import { REQUEST_PHRASES } from '../locales/en/dialogue/requests.ts';
import { hasKey, type ReadoutRequest } from '../output/readout-queue.ts';
import {
  describeApproval,
  describeGrantOffer,
} from '../readout/approvals/approval-announcement.ts';
import { describeField } from '../readout/question-field.ts';
import { findSession } from './hosts.ts';
import { queueReadout, removeReadouts } from './readout-actions.ts';
import type { PresentedApproval, PresentedQuestion, PresentedRequest } from './request.ts';
import { getSessionName } from './session-summary.ts';
import type { Action, DialogueState, Transition } from './state.ts';

export const ANNOUNCEMENT_KEY = 'request';
const REMINDER_KEY = 'reminder';
const LOAD_FAILURE_KEY = 'loadFailure';

/** The scope of the selected grant, if there is one, and the question that ends an announcement. */
export function describeDecision({ approval, grantKind }: PresentedApproval): string[] {
  const offer = grantKind && approval.grantOffers?.[grantKind];
  return [...(offer ? describeGrantOffer(offer) : []), REQUEST_PHRASES.decisionPrompt];
}

function describeQuestion(
  { question, answers }: PresentedQuestion,
  label: string | null,
): string[] {
  const field = question.fields[answers.length];
  const isContinued = answers.length > 0 && label === null;
  return [
    isContinued ? REQUEST_PHRASES.nextQuestion : REQUEST_PHRASES.questionIntroduction(label),
    ...(field ? describeField(field) : []),
  ];
}

/** Names the session unless it is the one that the user heard named last. */
export function describeRequest(
  request: PresentedRequest,
  { hosts, readouts }: DialogueState,
): string[] {
  const target = readouts.namedSessionId === request.sessionId ? null : findSession(hosts, request);
  const label = target ? getSessionName(target, hosts) : null;
  return request.kind === 'approval'
    ? [...describeApproval(request.approval, label), ...describeDecision(request)]
    : describeQuestion(request, label);
}

/** Reads what the agent wrote before `request`, or says once that it could not be loaded. */
function readNarration(request: PresentedRequest, isUnavailable: boolean): Action[] {
  if (!isUnavailable)
    return [removeReadouts(hasKey(LOAD_FAILURE_KEY)), { type: 'narrationRequested' }];
  const parts = [REQUEST_PHRASES.narrationUnavailable];
  return request.lacksNarration
    ? []
    : [queueReadout({ kind: 'feedback', key: LOAD_FAILURE_KEY, parts })];
}

/** Opens the sheet and reads the request, after what the agent wrote just before it. */
export function announceRequest<Request extends PresentedRequest>(
  request: Request,
  state: DialogueState,
  parts = describeRequest(request, state),
): Transition<Request> {
  const { sessionId } = request;
  if (state.replies.feed.name === 'loading') {
    return [
      { ...request, isDismissed: false, lacksNarration: false, phase: { name: 'loading' } },
      cancelAnnouncement(),
    ];
  }
  const lacksNarration = state.replies.feed.name === 'unavailable';
  return [
    { ...request, isDismissed: false, lacksNarration, phase: { name: 'announcing' } },
    ...readNarration(request, lacksNarration),
    queueReadout({
      kind: 'request',
      key: ANNOUNCEMENT_KEY,
      sessionId,
      namedSessionId: sessionId,
      parts,
      expectsAnswer: true,
    }),
  ];
}

/**
 * True if `request` names another session's request during the announcement's first sentence.
 * The announcement restarts after it, so completing that sentence would say it twice.
 */
export function preemptsAnnouncement(
  { kind, namedSessionId, parts }: ReadoutRequest,
  { audio: { owner }, readouts }: DialogueState,
): boolean {
  if (kind !== 'attention' || namedSessionId === undefined || owner.name !== 'app') return false;
  const announcement = readouts.queue.find(hasKey(ANNOUNCEMENT_KEY));
  return (
    announcement?.id === owner.readout.id &&
    announcement.nextIndex === 0 &&
    parts.some((part) => typeof part === 'string')
  );
}

export function sayReminder({ kind }: PresentedRequest): Action {
  return queueReadout({
    kind: 'feedback',
    key: REMINDER_KEY,
    parts: REQUEST_PHRASES.reminders[kind],
  });
}

/** Withdraws what is still to be said about the presented request. */
export function cancelAnnouncement(): Action {
  const keys = [ANNOUNCEMENT_KEY, REMINDER_KEY, LOAD_FAILURE_KEY];
  return removeReadouts(({ key = '' }) => keys.includes(key));
}
