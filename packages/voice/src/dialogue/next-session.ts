import { SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import type { CommandHandlers } from './commands.ts';
import { isFocused } from './focus.ts';
import { listSessions, type HostedSession } from './hosts.ts';
import { requestSwitch } from './navigation-commands.ts';
import { sayFeedback } from './readout-actions.ts';
import { describeUnknownSessions, listAttentionEntries } from './session-summary.ts';
import type { DialogueState } from './state.ts';

/**
 * The most urgent unread session. Without one, the session after the focused one in the order of
 * urgency, so that repeated calls visit each session whose request or error remains.
 */
export function findNextSession(state: DialogueState): HostedSession | undefined {
  const targets = listAttentionEntries(listSessions(state.hosts)).map(({ target }) => target);
  const focusedIndex = targets.findIndex(({ sessionId }) => isFocused(state, sessionId));
  const otherTargets = targets.filter((_, index) => index !== focusedIndex);
  return (
    otherTargets.find(({ session }) => session.unread) ??
    targets[focusedIndex + 1] ??
    otherTargets[0]
  );
}

export const NEXT_SESSION_COMMANDS = {
  nextSession(_target, state) {
    const target = findNextSession(state);
    return [
      target
        ? requestSwitch(target)
        : sayFeedback(SESSION_PHRASES.noOtherAttention, ...describeUnknownSessions(state.hosts)),
    ];
  },
} satisfies CommandHandlers;
