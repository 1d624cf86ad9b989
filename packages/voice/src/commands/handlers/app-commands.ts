import { getSessionNeed } from '../../announcements/session-summary.ts';
import { hasActiveTurn, type HostedSession } from '../../conversation/hosted-session.ts';
import { formatList } from '../../locales/en/format.ts';
import { COMMAND_GROUPS, type HelpTopic } from '../../locales/en/command-table.ts';
import type { CommandContext, CommandHandlers } from './command-handler.ts';

/** While an approval or a question waits, the help covers only what resolves it. */
function describeCommands({ player }: CommandContext, target: HostedSession): string[] {
  const { session } = target;
  const need = getSessionNeed(target);
  const isWaiting = need === 'approval' || need === 'question';
  const isApplicable: Record<HelpTopic, boolean> = {
    always: !isWaiting,
    readout: !isWaiting && player.getLastReadout() !== null,
    turn: hasActiveTurn(session),
    approval: need === 'approval',
    changes: need === 'approval' || session.linesAdded + session.linesRemoved > 0,
  };
  const sentences = COMMAND_GROUPS.filter(({ topic }) => topic && isApplicable[topic]).map(
    ({ title, commands }) =>
      `${title}: ${formatList(
        commands.map(({ phrase }) => phrase.toLowerCase()),
        'or',
      )}.`,
  );
  return need === 'approval' ? ['Say approve or reject to decide.', ...sentences] : sentences;
}

export function createAppCommands(context: CommandContext): CommandHandlers {
  const { selectTab } = context.screen;
  return {
    showChat: ({ session }) => selectTab(session.id, 'chat'),
    showDiff: ({ session }) => selectTab(session.id, 'diff'),
    showTerminal: ({ session }) => selectTab(session.id, 'terminal'),
    showBrowser: ({ session }) => selectTab(session.id, 'browser'),
    showMemory: ({ session }) => selectTab(session.id, 'memory'),
    pauseListening() {
      context.setListeningPaused(true);
      context.sayFeedback('Paused. Say "resume listening" to continue.');
    },
    resumeListening() {
      context.setListeningPaused(false);
      context.sayFeedback('Listening.');
    },
    help: (request) => context.sayAnswer(describeCommands(context, request)),
  };
}
