import { formatCount } from '../../locales/en/format.ts';
import { getReadoutSentences } from '../../readout/markdown/sentence-stream.ts';
import type { CommandContext, CommandHandlers } from './command-handler.ts';

export function createTaskCommands(context: CommandContext): CommandHandlers {
  return {
    async addTask({ host, session: { projectId }, argument }) {
      await host.channel.request('task.create', { projectId, description: argument });
      context.sayFeedback(`Added the task: ${argument}.`);
    },
    listTasks({ host, session }) {
      const tasks = [...host.stores.tasks.getState().values()].filter(
        ({ projectId, state }) => projectId === session.projectId && state === 'open',
      );
      context.sayAnswer([
        tasks.length === 0
          ? 'There are no open tasks.'
          : `${formatCount(tasks.length, 'open task')}.`,
        ...tasks.map(
          ({ description }, index) => `${index + 1}: ${getReadoutSentences(description)[0] ?? ''}`,
        ),
      ]);
    },
    async addMemory({ host, session: { id, projectId }, argument }) {
      await host.channel.request('memory.append', { projectId, sessionId: id, text: argument });
      context.sayFeedback(`Added to memory: ${argument}.`);
    },
  };
}
