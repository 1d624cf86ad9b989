import { RETRACTION_PHRASES } from '../locales/en/dialogue/messages.ts';
import { stopAgent } from './agent-commands.ts';
import type { CommandHandler } from './commands.ts';
import { removeFromDraft, sendCommand } from './effects.ts';
import { findSession, getDraft, listUnsentMessages, type HostedSession } from './hosts.ts';
import type { RetractableInput } from './last-utterance.ts';
import { sayError, sayFeedback } from './readout-actions.ts';
import type { Action, DialogueState } from './state.ts';

/** Withdraws the message, or stops the turn that has it. No other turn is stopped. */
function retractMessage(
  target: HostedSession,
  { messageId, wasTransmitted }: RetractableInput & { kind: 'message' },
): Action[] {
  const { hostId, sessionId } = target;
  const discard: Action = { effect: 'discardMessage', hostId, messageId };
  const confirmation = sayFeedback(RETRACTION_PHRASES.messageWithdrawn);
  const failure = listUnsentMessages(target).find(({ id }) => id === messageId)?.failure;
  if (!wasTransmitted || (failure && failure.code !== 'timeout')) return [discard, confirmation];
  return [
    discard,
    sendCommand(
      hostId,
      'prompt.withdraw',
      { sessionId, messageId },
      ({ wasQueued, runningTurnId }) => {
        if (runningTurnId !== null) return [stopAgent(target, runningTurnId)];
        return [wasQueued ? confirmation : sayFeedback(RETRACTION_PHRASES.turnEnded)];
      },
      (errorText) => [sayError(errorText, RETRACTION_PHRASES.mayBeDelivered)],
    ),
  ];
}

/** The utterance before the removed one becomes the next to be taken back. */
function retractDraftText(session: HostedSession, texts: readonly string[]): Action[] {
  const draft = getDraft(session);
  const text = texts.at(-1);
  if (text === undefined || !draft.endsWith(text)) return [sayFeedback(RETRACTION_PHRASES.nothing)];
  return [
    removeFromDraft(session, text),
    { type: 'inputRecorded', input: { kind: 'draft', session, texts: texts.slice(0, -1) } },
    sayFeedback(RETRACTION_PHRASES.removedFromDraft),
  ];
}

function retractInput(input: RetractableInput | null, state: DialogueState): Action[] {
  if (input?.kind === 'final') return [sayFeedback(RETRACTION_PHRASES.final)];
  if (input?.kind === 'response' && input.requestId === state.request?.id) {
    return [{ type: 'responseRetracted' }];
  }
  const target = input && input.kind !== 'response' && findSession(state.hosts, input.session);
  if (!target) return [sayFeedback(RETRACTION_PHRASES.nothing)];
  const { hostId, sessionId, session } = target;
  switch (input.kind) {
    case 'message':
      return retractMessage(target, input);
    case 'draft':
      return retractDraftText(target, input.texts);
    case 'task':
      return [
        sendCommand(hostId, 'task.delete', { id: input.taskId }, () => [
          sayFeedback(RETRACTION_PHRASES.taskRemoved),
        ]),
      ];
    case 'memory': {
      const item = { projectId: session.projectId, sessionId, text: input.text };
      return [
        sendCommand(hostId, 'memory.removeItem', item, ({ wasRemoved }) => [
          sayFeedback(
            wasRemoved ? RETRACTION_PHRASES.memoryRemoved : RETRACTION_PHRASES.memoryChanged,
          ),
        ]),
      ];
    }
  }
}

/** "Scratch that": takes back the last thing that the user said, whatever it was. */
export const retractLastInput: CommandHandler = (_target, state) => [
  { type: 'inputRecorded', input: null },
  ...retractInput(state.lastUtterance.input, state),
];
