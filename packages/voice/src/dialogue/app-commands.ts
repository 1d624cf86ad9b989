import { COMMAND_GROUPS, type HelpTopic } from '../locales/en/command-table.ts';
import { APP_PHRASES, LISTENING_PHRASES } from '../locales/en/dialogue/listening.ts';
import { REQUEST_PHRASES } from '../locales/en/dialogue/requests.ts';
import type { CommandHandler, CommandHandlers } from './commands.ts';
import type { TabName } from './effects.ts';
import { countHeldPrompts, hasRunningTurn, type HostedSession } from './hosts.ts';
import { sayAnswer, sayFeedback } from './readout-actions.ts';
import { getRequestKind } from './session-summary.ts';
import type { DialogueState } from './state.ts';

/** While an approval or a question waits, the help covers only what resolves it. */
function describeCommands(target: HostedSession, { readouts }: DialogueState): string[] {
  const { linesAdded, linesRemoved } = target.session;
  const requestKind = getRequestKind(target);
  const isApplicable: Record<HelpTopic, boolean> = {
    always: !requestKind,
    readout: !requestKind && readouts.last !== null,
    turn: hasRunningTurn(target) || countHeldPrompts(target) > 0,
    approval: requestKind === 'approval',
    changes: requestKind === 'approval' || linesAdded + linesRemoved > 0,
  };
  return [
    ...(requestKind ? [REQUEST_PHRASES.help[requestKind]] : []),
    ...COMMAND_GROUPS.filter(({ topic }) => topic && isApplicable[topic]).map(
      APP_PHRASES.helpGroup,
    ),
  ];
}

function createTabCommand(tab: TabName): CommandHandler {
  return ({ sessionId }) => [
    { effect: 'selectTab', sessionId, tab },
    sayFeedback(APP_PHRASES.tabShown(tab)),
  ];
}

export const APP_COMMANDS = {
  showChat: createTabCommand('chat'),
  showDiff: createTabCommand('diff'),
  showTerminal: createTabCommand('terminal'),
  showBrowser: createTabCommand('browser'),
  showMemory: createTabCommand('memory'),
  pauseListening: () => [{ type: 'listeningPaused' }, sayFeedback(LISTENING_PHRASES.paused)],
  resumeListening: () => [sayFeedback(LISTENING_PHRASES.resumed)],
  help: (target, state) => [sayAnswer(target, describeCommands(target, state))],
} satisfies CommandHandlers;
