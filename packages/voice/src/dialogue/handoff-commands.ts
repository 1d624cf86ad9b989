import { HANDOFF_PHRASES } from '../locales/en/dialogue/handoff.ts';
import type { CommandHandlers } from './commands.ts';
import { sendCommand } from './effects.ts';
import { queueReadout, sayFeedback } from './readout-actions.ts';

export const HANDOFF_COMMANDS = {
  startHandoff: ({ hostId, sessionId, session }) => [
    sendCommand(hostId, 'handoff.start', { sessionId }, ({ hasStoppedProcesses }) => [
      queueReadout({
        kind: 'feedback',
        namedSessionId: sessionId,
        parts: [
          HANDOFF_PHRASES.started(session.label),
          ...(hasStoppedProcesses ? [HANDOFF_PHRASES.stoppedProcesses] : []),
        ],
      }),
    ]),
  ],
  endHandoff: ({ hostId, sessionId }) => [
    sendCommand(hostId, 'handoff.end', { sessionId }, () => [sayFeedback(HANDOFF_PHRASES.ended)]),
  ],
} satisfies CommandHandlers;
