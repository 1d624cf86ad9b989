import { SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import { findSession, type HostedSession, type SessionKey } from './hosts.ts';
import { sayFeedback } from './readout-actions.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

export interface FocusState {
  /** The session that the user talks to. */
  session: SessionKey | null;
  /** Touch is locked, so only speech moves the focus. */
  isTouchLocked: boolean;
}

export function getFocusedSession({ hosts, focus }: DialogueState): HostedSession | null {
  return findSession(hosts, focus.session);
}

export function isFocused({ focus }: DialogueState, sessionId: string): boolean {
  return focus.session?.sessionId === sessionId;
}

function moveFocus(
  focus: FocusState,
  key: SessionKey | null,
  ...actions: Action[]
): Transition<FocusState> {
  if (key?.sessionId === focus.session?.sessionId) return [focus];
  const session = key && { hostId: key.hostId, sessionId: key.sessionId };
  return [{ ...focus, session }, { type: 'focusChanged' }, ...actions];
}

export const reduceFocus: Reducer<FocusState> = (focus, event, state) => {
  const { session, isTouchLocked } = focus;
  switch (event.type) {
    case 'sessionShown':
      if (!isTouchLocked) return moveFocus(focus, event.session);
      // A browser's Back gesture passes through the lock.
      return session && session.sessionId !== event.session?.sessionId
        ? [focus, { effect: 'showSession', session }]
        : [focus];
    case 'sessionSwitched':
      return moveFocus(focus, event.target, { effect: 'showSession', session: event.target });
    case 'touchLockChanged':
      return [{ ...focus, isTouchLocked: event.isLocked }];
    case 'sessionRemoved':
      return isFocused(state, event.sessionId)
        ? moveFocus(focus, null, sayFeedback(SESSION_PHRASES.removed))
        : [focus];
    default:
      return [focus];
  }
};
