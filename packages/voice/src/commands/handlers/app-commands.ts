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
    question: need === 'question',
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

export function createAppCommands(context: CommandContext): CommandHandlers<'Tabs' | 'Listening'> {
  const { selectTab } = context.screen;
  return {
    'show chat': ({ session }) => selectTab(session.id, 'chat'),
    'show diff': ({ session }) => selectTab(session.id, 'diff'),
    'show terminal': ({ session }) => selectTab(session.id, 'terminal'),
    'show browser': ({ session }) => selectTab(session.id, 'browser'),
    'show memory': ({ session }) => selectTab(session.id, 'memory'),
    'pause listening'() {
      context.setListeningPaused(true);
      context.sayFeedback('Paused. Say "resume listening" to continue.');
    },
    'resume listening'() {
      context.setListeningPaused(false);
      context.sayFeedback('Listening.');
    },
    'voice help': (request) => context.sayAnswer(describeCommands(context, request)),
  };
}
