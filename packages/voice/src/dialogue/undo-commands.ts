import { describeRestorePlan, describeRestoreResult } from '../readout/restore-plan.ts';
import type { CommandHandler, CommandHandlers } from './commands.ts';
import { sendCommand } from './effects.ts';
import { askConfirmation } from './follow-up.ts';
import { sayFeedback } from './readout-actions.ts';

/** Names what would change, and restores that plan, and no more, after a "yes". */
function createRestoreCommand(type: 'undo' | 'redo'): CommandHandler {
  return ({ hostId, sessionId }) => [
    sendCommand(hostId, 'checkpoint.plan', { sessionId, target: { type } }, ({ plan }) => {
      const restore = sendCommand(
        hostId,
        'checkpoint.restore',
        { sessionId, planId: plan.id },
        (result) => [sayFeedback(...describeRestoreResult(type, plan, result))],
      );
      return [askConfirmation(describeRestorePlan(type, plan), { sessionId, onYes: [restore] })];
    }),
  ];
}

export const UNDO_COMMANDS = {
  undo: createRestoreCommand('undo'),
  redo: createRestoreCommand('redo'),
} satisfies CommandHandlers;
