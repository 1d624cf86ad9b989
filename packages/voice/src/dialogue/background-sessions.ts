import { REQUEST_PHRASES } from '../locales/en/dialogue/requests.ts';
import { SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import type { ReadoutPart } from '../output/readout-queue.ts';
import type { DialogueEvent } from './events.ts';
import { isFocused } from './focus.ts';
import { askConfirmation } from './follow-up.ts';
import { findOldestApproval, listSessions, type HostedSession } from './hosts.ts';
import { switchSession } from './navigation-commands.ts';
import { queueReadout, removeReadouts, sayError } from './readout-actions.ts';
import {
  describeAttention,
  getRequestKind,
  hasFailed,
  summarizeOutcome,
} from './session-summary.ts';
import type { Action, DialogueState } from './state.ts';

const KEY_PREFIX = 'background:';

type Topic = 'request' | 'outcome' | 'queue';

/** The unfocused session with a pending approval, if the app named it last. */
export function findNamedApprovalSession(state: DialogueState): HostedSession | null {
  const { namedSessionId } = state.readouts;
  if (namedSessionId === null || isFocused(state, namedSessionId)) return null;
  const target = listSessions(state.hosts).find(({ sessionId }) => sessionId === namedSessionId);
  return target && findOldestApproval(target) ? target : null;
}

/** Answers a decision word that has no sheet to apply to. */
export function offerNamedSession(state: DialogueState): Action {
  const target = findNamedApprovalSession(state);
  if (!target) return sayError(REQUEST_PHRASES.noLongerWaiting);
  return askConfirmation(
    [REQUEST_PHRASES.notDecided, REQUEST_PHRASES.switchOffer(target.session.label)],
    {
      namedSessionId: target.sessionId,
      onYes: switchSession(target, state),
    },
  );
}

function announceSession(
  { sessionId }: HostedSession,
  topic: Topic,
  sentences: string[],
  state: DialogueState,
): Action[] {
  const { settings, isForeground } = state.environment;
  if (isFocused(state, sessionId) || !isForeground) return [];
  const chime: ReadoutPart[] = settings.chime ? [{ soundName: 'chime' }] : [];
  return [
    queueReadout({
      kind: topic === 'request' ? 'attention' : 'background',
      key: `${KEY_PREFIX}${sessionId}:${topic}`,
      namedSessionId: sessionId,
      parts: [...chime, ...(settings.summaries ? sentences : [])],
    }),
  ];
}

function cancelAnnouncements(keySuffix: string): Action {
  return removeReadouts(({ key }) => key?.startsWith(KEY_PREFIX + keySuffix) ?? false);
}

/** The focused session reads its own request and result. */
function announceReturn(state: DialogueState): Action {
  const sessions = listSessions(state.hosts).filter(
    ({ sessionId }) => !isFocused(state, sessionId),
  );
  return queueReadout({
    kind: 'attention',
    key: KEY_PREFIX,
    ...describeAttention(sessions, undefined),
  });
}

/** Announces the sessions without the focus, and on return to the foreground all that wait. */
export function announceBackgroundSessions(event: DialogueEvent, state: DialogueState): Action[] {
  switch (event.type) {
    case 'turnEnded': {
      const { target, turn } = event;
      if (turn.state === 'cancelled') return [];
      const sentences = summarizeOutcome(
        target.session.label,
        hasFailed(turn),
        turn.notice ?? turn.summary,
      );
      return announceSession(target, 'outcome', sentences, state);
    }
    case 'requestKindChanged': {
      const { target } = event;
      const requestKind = getRequestKind(target);
      if (!requestKind) return [cancelAnnouncements(`${target.sessionId}:request`)];
      return announceSession(
        target,
        'request',
        [SESSION_PHRASES.attention[requestKind](target.session.label)],
        state,
      );
    }
    case 'heldCountChanged': {
      const { target, heldCountChange } = event;
      if (heldCountChange < 0) return [cancelAnnouncements(`${target.sessionId}:queue`)];
      return announceSession(
        target,
        'queue',
        [SESSION_PHRASES.attention.heldQueue(target.session.label)],
        state,
      );
    }
    case 'focusChanged':
      return state.focus.session ? [cancelAnnouncements(`${state.focus.session.sessionId}:`)] : [];
    case 'foregroundChanged':
      return [cancelAnnouncements(''), ...(event.isForeground ? [announceReturn(state)] : [])];
    default:
      return [];
  }
}
