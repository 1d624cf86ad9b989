import { PERMISSION_PHRASES } from '../locales/en/dialogue/requests.ts';
import type { CommandHandlers } from './commands.ts';
import { sendCommand } from './effects.ts';
import { sayFeedback } from './readout-actions.ts';
import type { RequestState } from './request.ts';

function isUndecidedApproval(request: RequestState): boolean {
  return request?.kind === 'approval' && request.phase.name !== 'sending';
}

export const PERMISSION_COMMANDS = {
  allowEdits({ hostId, sessionId }, { request }) {
    if (isUndecidedApproval(request)) return [{ type: 'grantRequested', grantKind: 'edits' }];
    // The companion opens an approval of its own, which is announced like any other.
    return [
      sendCommand(hostId, 'grant.request', { sessionId }, ({ isGranted }) =>
        isGranted ? [sayFeedback(PERMISSION_PHRASES.editsAlreadyAllowed)] : [],
      ),
    ];
  },
  allowCommand: (_target, { request }) => [
    isUndecidedApproval(request)
      ? { type: 'grantRequested', grantKind: 'command' }
      : sayFeedback(PERMISSION_PHRASES.noRequest),
  ],
  askAgain: ({ hostId, sessionId }) => [
    sendCommand(hostId, 'grant.revoke', { sessionId }, () => [
      sendCommand(
        hostId,
        'controls.selectMode',
        { sessionId, purpose: 'asking' },
        ({ modeName }) => [
          sayFeedback(
            modeName === null ? PERMISSION_PHRASES.noAskingMode : PERMISSION_PHRASES.asking,
          ),
        ],
      ),
    ]),
    { type: 'grantSelected', grantKind: null },
  ],
  planMode: ({ hostId, sessionId }) => [
    sendCommand(
      hostId,
      'controls.selectMode',
      { sessionId, purpose: 'planning' },
      ({ modeName }) => [
        sayFeedback(
          modeName === null ? PERMISSION_PHRASES.noPlanningMode : PERMISSION_PHRASES.planning,
        ),
      ],
    ),
  ],
} satisfies CommandHandlers;
