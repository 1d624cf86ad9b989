import { REQUEST_PHRASES } from '../locales/en/dialogue/requests.ts';
import { SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import type { ReadoutPart } from '../output/readout-queue.ts';
import { describeTurnWarnings } from '../readout/turn-facts.ts';
import type { DialogueEvent } from './events.ts';
import { canSpeak } from './background-speech.ts';
import { isFocused } from './focus.ts';
import { askConfirmation } from './follow-up.ts';
import { countHeldPrompts, findOldestApproval, listSessions, type HostedSession } from './hosts.ts';
import { queueLiveReadout, queueSessionReadout } from './live-readouts.ts';
import { requestSwitch } from './navigation-commands.ts';
import { removeReadouts, sayError } from './readout-actions.ts';
import {
  describeAttention,
  getRequestKind,
  getSessionName,
  hasFailed,
  summarizeOutcome,
} from './session-summary.ts';
import type { Action, DialogueState } from './state.ts';

const KEY_PREFIX = 'background:';
const CHIME: ReadoutPart = { soundName: 'chime' };

type Topic = 'request' | 'outcome' | 'queue';

/** The unfocused session with a pending approval, if the app named it last. */
export function findNamedApprovalSession(state: DialogueState): HostedSession | null {
  const { namedSessionId } = state.readouts;
  if (namedSessionId === null || isFocused(state, namedSessionId)) return null;
  const target = listSessions(state.hosts).find(({ sessionId }) => sessionId === namedSessionId);
  return target && findOldestApproval(target) ? target : null;
}

/** An unfocused session with a pending approval, preferably the one that the app named last. */
export function findOtherApprovalSession(state: DialogueState): HostedSession | undefined {
  return (
    findNamedApprovalSession(state) ??
    listSessions(state.hosts).find(
      (target) => !isFocused(state, target.sessionId) && findOldestApproval(target),
    )
  );
}

/** Answers a decision word that has no sheet to apply to. */
export function offerOtherSession(state: DialogueState): Action {
  const target = findOtherApprovalSession(state);
  if (!target) return sayError(REQUEST_PHRASES.noLongerWaiting);
  return askConfirmation(
    [REQUEST_PHRASES.notDecided, REQUEST_PHRASES.switchOffer(getSessionName(target, state.hosts))],
    {
      namedSessionId: target.sessionId,
      onYes: [requestSwitch(target)],
    },
  );
}

function announceSession(
  target: HostedSession,
  topic: Topic,
  describeSession: (target: HostedSession, name: string) => string[],
  state: DialogueState,
): Action[] {
  const { sessionId } = target;
  const { settings } = state.environment;
  if (isFocused(state, sessionId) || !canSpeak(state)) return [];
  const kind = topic === 'request' ? 'attention' : 'background';
  const key = `${KEY_PREFIX}${sessionId}:${topic}`;
  return [
    queueSessionReadout(target, { kind, key, namedSessionId: sessionId }, (currentTarget) => {
      const sentences = describeSession(currentTarget, getSessionName(currentTarget, state.hosts));
      if (sentences.length === 0) return [];
      return [...(settings.chime ? [CHIME] : []), ...(settings.summaries ? sentences : [])];
    }),
  ];
}

function describeWaitingRequest(target: HostedSession, name: string): string[] {
  const requestKind = getRequestKind(target);
  return requestKind ? [SESSION_PHRASES.attention[requestKind](name)] : [];
}

function describeHeldQueue(target: HostedSession, name: string): string[] {
  const hasHeldPrompts = countHeldPrompts(target) > 0;
  return hasHeldPrompts ? [SESSION_PHRASES.attention.heldQueue(name)] : [];
}

function cancelAnnouncements(keySuffix: string): Action {
  return removeReadouts(({ key }) => key?.startsWith(KEY_PREFIX + keySuffix) ?? false);
}

/** The focused session reads its own request and result. */
function announceReturn(): Action {
  return queueLiveReadout({ kind: 'attention', key: KEY_PREFIX }, (state) =>
    describeAttention(
      listSessions(state.hosts).filter(({ sessionId }) => !isFocused(state, sessionId)),
      state,
    ),
  );
}

/** Announces the sessions without the focus, and on return to the foreground all that wait. */
export function announceBackgroundSessions(event: DialogueEvent, state: DialogueState): Action[] {
  switch (event.type) {
    case 'turnEnded': {
      const { target, turn } = event;
      if (turn.state === 'cancelled') return [];
      const name = getSessionName(target, state.hosts);
      const sentences = [
        ...summarizeOutcome(name, hasFailed(turn), turn.notice ?? turn.summary),
        ...describeTurnWarnings(turn),
      ];
      return announceSession(target, 'outcome', () => sentences, state);
    }
    case 'requestOpened':
      return announceSession(event.target, 'request', describeWaitingRequest, state);
    case 'promptsHeld':
      return announceSession(event.target, 'queue', describeHeldQueue, state);
    case 'focusChanged':
      return state.focus.session ? [cancelAnnouncements(`${state.focus.session.sessionId}:`)] : [];
    case 'foregroundChanged':
      return event.isForeground ? [cancelAnnouncements(''), announceReturn()] : [];
    case 'backgroundSpeechChanged':
      return [cancelAnnouncements(''), ...(event.isPossible ? [announceReturn()] : [])];
    default:
      return [];
  }
}
