import type { Task } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const taskCollection: CollectionDefinition<Task> = {
  readSnapshot: (snapshot) => indexBy(snapshot.tasks, 'id'),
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
