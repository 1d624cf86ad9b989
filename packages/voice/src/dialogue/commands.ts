import { matchCommand, type CommandMatch } from '../intents/match-command.ts';
import type { CommandId } from '../locales/en/command-table.ts';
import { RETRACTION_PHRASES } from '../locales/en/dialogue/messages.ts';
import { FOLLOW_UP_PHRASES } from '../locales/en/dialogue/requests.ts';
import { NAVIGATION_PHRASES } from '../locales/en/dialogue/sessions.ts';
import { AGENT_COMMANDS, stopAgent } from './agent-commands.ts';
import { APP_COMMANDS } from './app-commands.ts';
import { isUnreliableTranscript, type Speech } from './audio.ts';
import { BRANCH_COMMANDS } from './branch-commands.ts';
import type { DialogueEvent } from './events.ts';
import { getFocusedSession } from './focus.ts';
import { askConfirmation } from './follow-up.ts';
import { HANDOFF_COMMANDS } from './handoff-commands.ts';
import { findSession, type HostedSession } from './hosts.ts';
import { interpretText } from './interpret-speech.ts';
import { MESSAGE_COMMANDS } from './message-commands.ts';
import { NAVIGATION_COMMANDS, switchSession } from './navigation-commands.ts';
import { NEXT_SESSION_COMMANDS } from './next-session.ts';
import { PERMISSION_COMMANDS } from './permission-commands.ts';
import { sayError, sayFeedback } from './readout-actions.ts';
import { READOUT_COMMANDS } from './readout-commands.ts';
import { REVIEW_COMMANDS } from './review.ts';
import { retractLastInput } from './scratch-command.ts';
import type { Action, DialogueState } from './state.ts';
import { TASK_COMMANDS } from './task-commands.ts';
import { UNDO_COMMANDS } from './undo-commands.ts';

/** `target` is the session that had the focus when the utterance began. */
export type CommandHandler = (
  target: HostedSession,
  state: DialogueState,
  command: CommandMatch & { speech: Speech },
) => Action[];

export type CommandHandlers = Partial<Record<CommandId, CommandHandler>>;

const HANDLERS: Record<CommandId, CommandHandler> = {
  ...AGENT_COMMANDS,
  ...APP_COMMANDS,
  ...BRANCH_COMMANDS,
  ...HANDOFF_COMMANDS,
  ...MESSAGE_COMMANDS,
  ...NAVIGATION_COMMANDS,
  ...NEXT_SESSION_COMMANDS,
  ...PERMISSION_COMMANDS,
  ...READOUT_COMMANDS,
  ...REVIEW_COMMANDS,
  ...TASK_COMMANDS,
  ...UNDO_COMMANDS,
  scratch: retractLastInput,
};

/** A user says these over the end of a readout, so their start is often clipped. */
const INTERRUPTING_COMMAND_IDS: readonly CommandId[] = ['stop', 'stopTalking', 'skip'];
/** Their own question names the destination that matched. */
const SELF_CONFIRMING_COMMAND_IDS: readonly CommandId[] = ['switchSession', 'openProject'];

/** Runs each spoken command. An unreliable transcript is confirmed first; "no" makes its words ordinary speech. */
export function runCommands(event: DialogueEvent, state: DialogueState): Action[] {
  switch (event.type) {
    case 'commandSpoken': {
      const { command, speech } = event;
      const mayLackWords = speech.isStartClipped && !INTERRUPTING_COMMAND_IDS.includes(command.id);
      const isCertain = command.isCertain && !speech.isUncertain && !mayLackWords;
      const acceptance: Action = {
        type: 'commandAccepted',
        command: { ...command, isCertain },
        speech,
      };
      if (isCertain || SELF_CONFIRMING_COMMAND_IDS.includes(command.id)) return [acceptance];
      return [
        askConfirmation(FOLLOW_UP_PHRASES.confirmCommand(command.id, command.argument), {
          // An answer plays only while its session has the focus. Dictated words must not be lost.
          sessionId: command.argument === '' ? event.target.sessionId : undefined,
          onYes: [acceptance],
          onNo: [{ type: 'commandDeclined', speech }],
          isOwnRequest: (transcript) => matchCommand(transcript)?.isCertain ?? false,
        }),
      ];
    }
    case 'commandAccepted': {
      const { command, speech } = event;
      const target = findSession(state.hosts, speech.origin.session);
      return target
        ? HANDLERS[command.id](target, state, { ...command, speech })
        : [sayError(NAVIGATION_PHRASES.sessionRemoved)];
    }
    case 'commandDeclined': {
      const { speech } = event;
      // Words that were probably misheard are no request to the agent either.
      const target = isUnreliableTranscript(speech)
        ? null
        : findSession(state.hosts, speech.origin.session);
      return [
        target ? interpretText(speech, target, state) : sayFeedback(FOLLOW_UP_PHRASES.cancelled),
      ];
    }
    case 'switchRequested':
      return switchSession(event, state);
    case 'retractionSpoken':
      return [sayFeedback(RETRACTION_PHRASES.discarded)];
    case 'stopAgentPressed': {
      const target = getFocusedSession(state);
      return target ? [stopAgent(target)] : [];
    }
    default:
      return [];
  }
}
