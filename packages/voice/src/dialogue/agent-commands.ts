import { AGENT_PHRASES, SESSION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import type { CommandHandlers } from './commands.ts';
import { sendCommand } from './effects.ts';
import { askConfirmation } from './follow-up.ts';
import { describeBranchStatus } from './git-operations.ts';
import { hasRunningTurn, type SessionKey } from './hosts.ts';
import { queueSessionReadout } from './live-readouts.ts';
import { getActivity } from './progress.ts';
import { createAnswerRequest, removeReadouts, sayError, sayFeedback } from './readout-actions.ts';
import { isControllable } from './readouts.ts';
import { describeStatus } from './session-summary.ts';
import type { Action } from './state.ts';

const STOP_READOUT_WINDOW_MS = 3000;

/** The ack means only that the agent was told. That it has stopped is said when its turn ends. */
export function stopAgent({ hostId, sessionId }: SessionKey, turnId?: string): Action {
  return sendCommand(
    hostId,
    'session.cancel',
    { sessionId, turnId },
    ({ wasRunning }) => [
      sayFeedback(wasRunning ? { soundName: 'sent' } : AGENT_PHRASES.notRunning),
    ],
    (errorText) => [sayError(errorText, AGENT_PHRASES.mayBeRunning)],
  );
}

export const AGENT_COMMANDS = {
  stopAgent: (target) => [stopAgent(target)],
  stop(target, state, { speech }) {
    const readoutEndedAt = state.readouts.last?.endedAt ?? -Infinity;
    if (speech.startedAt - readoutEndedAt > STOP_READOUT_WINDOW_MS) return [stopAgent(target)];
    return [
      removeReadouts(isControllable(state)),
      sayFeedback(hasRunningTurn(target) ? AGENT_PHRASES.stillRunning : { soundName: 'sent' }),
    ];
  },
  resumeQueue: ({ hostId, sessionId }) => [
    sendCommand(hostId, 'queue.resume', { sessionId }, ({ resumedCount }) => [
      sayFeedback(AGENT_PHRASES.queueResumed(resumedCount)),
    ]),
  ],
  clearQueue: ({ hostId, sessionId }) => [
    sendCommand(hostId, 'queue.clear', { sessionId }, ({ removedCount }) => [
      sayFeedback(AGENT_PHRASES.queueCleared(removedCount)),
    ]),
  ],
  status(target, state) {
    const { sessionId, session } = target;
    // These two can change faster than they are spoken, so they are not live.
    const activity = getActivity(target, state);
    const branch = session.branch === '' ? [] : [SESSION_PHRASES.branch(session)];
    const request = { ...createAnswerRequest(target), namedSessionId: sessionId };
    return [
      queueSessionReadout(target, request, (currentTarget) => [
        ...describeStatus(currentTarget, activity),
        ...branch,
        ...describeBranchStatus(currentTarget),
      ]),
    ];
  },
  clearSession({ hostId, sessionId, session }) {
    const clear = sendCommand(
      hostId,
      'user.message',
      { sessionId, text: '/clear' },
      ({ isQueued }) => [sayFeedback(isQueued ? AGENT_PHRASES.clearQueued : AGENT_PHRASES.cleared)],
    );
    return [
      askConfirmation([AGENT_PHRASES.confirmClear(session.label)], { sessionId, onYes: [clear] }),
    ];
  },
} satisfies CommandHandlers;
