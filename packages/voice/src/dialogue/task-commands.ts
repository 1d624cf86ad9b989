import { correctTranscript } from '../input/vocabulary/correct-transcript.ts';
import { TASK_PHRASES } from '../locales/en/dialogue/messages.ts';
import { getReadoutSentences } from '../readout/markdown/sentence-stream.ts';
import type { CommandHandlers } from './commands.ts';
import { sendCommand } from './effects.ts';
import { sayAnswer, sayFeedback } from './readout-actions.ts';

export const TASK_COMMANDS = {
  addTask(target, { vocabulary }, { argument, speech }) {
    const description = correctTranscript(argument, vocabulary);
    const input = { projectId: target.session.projectId, description };
    return [
      sendCommand(target.hostId, 'task.create', input, ({ task }) => [
        {
          type: 'inputAcknowledged',
          speech,
          input: { kind: 'task', session: target, taskId: task.id },
        },
        sayFeedback(TASK_PHRASES.taskAdded(description)),
      ]),
    ];
  },
  listTasks(target) {
    const { host, session } = target;
    const tasks = [...host.tasks.values()].filter(
      ({ projectId, state }) => projectId === session.projectId && state === 'open',
    );
    const isLoaded = !host.projectIdsWithUnloadedTasks.has(session.projectId);
    if (!isLoaded && tasks.length === 0) return [sayAnswer(target, [TASK_PHRASES.unloadedTasks])];
    const items = tasks.map(({ description }, index) =>
      TASK_PHRASES.task(index + 1, getReadoutSentences(description)[0] ?? ''),
    );
    const caveats = isLoaded ? [] : [TASK_PHRASES.outdatedTasks];
    return [sayAnswer(target, [TASK_PHRASES.openTasks(tasks.length), ...items, ...caveats])];
  },
  addMemory(target, { vocabulary }, { argument, speech }) {
    const { hostId, sessionId, session } = target;
    const text = correctTranscript(argument, vocabulary);
    return [
      sendCommand(
        hostId,
        'memory.append',
        { projectId: session.projectId, sessionId, text },
        () => [
          { type: 'inputAcknowledged', speech, input: { kind: 'memory', session: target, text } },
          sayFeedback(TASK_PHRASES.memoryAdded(text)),
        ],
      ),
    ];
  },
} satisfies CommandHandlers;
