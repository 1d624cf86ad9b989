import { TASK_DIGEST_FIELDS, type Task } from '@voice-coding/protocol';
import { removeItem, setItem } from './collection-store.ts';
import type { PagedDefinition } from './paged-store.ts';

export const taskCollection: PagedDefinition<Task> = {
  digestFields: TASK_DIGEST_FIELDS,
  readSnapshot: ({ tasks, taskDigests, sessions }) => ({
    items: tasks,
    digests: taskDigests,
    preloadedIds: sessions.map(({ projectId }) => projectId),
  }),
  async requestPage(channel, request) {
    const { tasks, nextCursor } = await channel.request('task.list', request);
    return { items: tasks, nextCursor };
  },
  applyEvent(tasks, event) {
    switch (event.type) {
      case 'task.update':
        return setItem(tasks, event.task.id, event.task);
      case 'task.removed':
        return removeItem(tasks, event.id);
      case 'project.removed':
        return new Map([...tasks].filter(([, task]) => task.projectId !== event.projectId));
      default:
        return tasks;
    }
  },
};
