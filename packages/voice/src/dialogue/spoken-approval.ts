import type { ApprovalDecision } from '../intents/approval-decision.ts';
import { REQUEST_PHRASES } from '../locales/en/dialogue/requests.ts';
import { findNamedApprovalSession } from './background-sessions.ts';
import { sendCommand } from './effects.ts';
import type { EventOf } from './events.ts';
import { askConfirmation } from './follow-up.ts';
import { sayError, sayFeedback } from './readout-actions.ts';
import { announceRequest, describeDecision } from './request-announcement.ts';
import type { GrantKind, PresentedApproval } from './request.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

function sendDecision(
  request: PresentedApproval,
  decision: ApprovalDecision,
): Transition<PresentedApproval> {
  const { hostId, id, grantKind } = request;
  const approved = decision === 'approve';
  const settlement: Action = { type: 'responseSettled', requestId: id };
  return [
    { ...request, phase: { name: 'sending' } },
    { type: 'inputRecorded', input: { kind: 'final' } },
    sendCommand(
      hostId,
      'approval.decide',
      { id, approved, ...(approved && grantKind && { grantKind }) },
      ({ state }) => [
        settlement,
        // An expiry has its own event and sentence.
        ...(state === 'approved'
          ? [sayFeedback({ soundName: 'approved' }, REQUEST_PHRASES.approved)]
          : []),
        ...(state === 'rejected' ? [sayFeedback(REQUEST_PHRASES.rejected)] : []),
      ],
      (errorText) => [settlement, sayError(errorText)],
    ),
  ];
}

/** The one gate between a spoken word and a decision. */
function handleDecision(
  request: PresentedApproval,
  { decision, speech }: EventOf<'decisionSpoken'>,
  state: DialogueState,
): Transition<PresentedApproval> {
  const { phase } = request;
  if (phase.name === 'unheard') {
    const otherLabel = findNamedApprovalSession(state)?.session.label;
    const hint = otherLabel ? [REQUEST_PHRASES.switchHint(otherLabel)] : [];
    return [...announceRequest(request, state), sayError(REQUEST_PHRASES.notDecided, ...hint)];
  }
  if (phase.name !== 'heard') return [request, sayError(REQUEST_PHRASES.notDecided)];

  // "Don't approve" is transcribed as "approve" if its first word falls in the muted period.
  if (speech.isStartClipped || speech.startedAt < phase.heardAt) {
    return [request, sayError(REQUEST_PHRASES.tooEarly, REQUEST_PHRASES.help.approval)];
  }
  if (!speech.isUncertain) return sendDecision(request, decision);
  return [
    request,
    askConfirmation([REQUEST_PHRASES.confirmDecision(decision)], {
      allowsDecision: true,
      onYes: [{ type: 'decisionConfirmed', requestId: request.id, decision }],
      onNo: [{ type: 'decisionDenied', requestId: request.id }],
    }),
  ];
}

/** Widens the request to a grant. It decides nothing: the user hears the scope and must approve. */
function offerGrant(
  request: PresentedApproval,
  grantKind: GrantKind,
  state: DialogueState,
): Transition<PresentedApproval> {
  const { action, grantOffers } = request.approval;
  if (action.type === 'grant') return announceRequest(request, state);
  const offer = grantOffers?.[grantKind] ?? { refusal: REQUEST_PHRASES.noGrantOffer };
  const isRefused = 'refusal' in offer;
  // The request remains in the phase `heard`.
  if (isRefused && request.phase.name === 'heard' && request.grantKind === null)
    return [request, sayFeedback(offer.refusal)];
  const next = { ...request, grantKind: isRefused ? null : offer.scope.kind };
  return [
    ...announceRequest(
      next,
      state,
      request.phase.name === 'heard' ? describeDecision(next) : undefined,
    ),
    isRefused
      ? sayFeedback(offer.refusal)
      : { type: 'inputRecorded', input: { kind: 'response', requestId: request.id } },
  ];
}

export const reduceSpokenApproval: Reducer<PresentedApproval> = (request, event, state) => {
  switch (event.type) {
    case 'decisionSpoken':
      return handleDecision(request, event, state);
    case 'decisionConfirmed':
      return request.phase.name === 'heard'
        ? sendDecision(request, event.decision)
        : [request, sayError(REQUEST_PHRASES.notDecided)];
    case 'grantRequested':
      return offerGrant(request, event.grantKind, state);
    case 'grantSelected':
      return [{ ...request, grantKind: event.grantKind }];
    case 'responseRetracted':
      return announceRequest({ ...request, grantKind: null }, state);
    default:
      return [request];
  }
};
