import { CommandError, createUuid, type CommandInput, type Task } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { TaskRepository } from './task-repository.ts';

/** Changes to tasks, whether a device or an agent makes them. */
export interface TaskService {
  createTask: (input: CommandInput<'task.create'>) => Task;
  /** Changes only the given fields. With `projectId`, a task of another project is `not_found`. */
  editTask: (input: CommandInput<'task.edit'>, projectId?: string) => Task;
}

export function createTaskService(
  { eventLog, clock, random }: FeatureContext,
  repository: TaskRepository,
): TaskService {
  function saveTask(fields: Omit<Task, 'updatedAt'>): Task {
    const task = { ...fields, updatedAt: clock.now() };
    repository.saveTask(task);
    eventLog.publish({ type: 'task.update', task });
    return task;
  }

  return {
    createTask: ({ projectId, description }) =>
      saveTask({ id: createUuid(random), projectId, description, resolution: null, state: 'open' }),
    editTask(input, projectId) {
      const task = repository.findTask(input.id);
      if (!task || (projectId !== undefined && task.projectId !== projectId)) {
        throw new CommandError(
          'not_found',
          `task id ${input.id} does not exist`,
          'This task was deleted.',
        );
      }
      const { description = task.description, state = task.state } = input;
      const { resolution = task.resolution } = input;
      const editedTask = {
        ...task,
        description,
        state,
        resolution: resolution === '' ? null : resolution,
      };
      const conflictingField = (['description', 'resolution'] as const).find(
        (name) =>
          input.base?.[name] !== undefined &&
          input.base[name] !== task[name] &&
          editedTask[name] !== task[name],
      );
      if (conflictingField) {
        throw new CommandError(
          'conflict',
          `task.edit rejected: base.${conflictingField} of task id ${task.id} is outdated`,
          'This task changed while you edited it.',
        );
      }
      return saveTask(editedTask);
    },
  };
}
