import * as z from 'zod';
import { MAX_TASK_TEXT_LENGTH } from '../limits.ts';
import { defineCommand } from './define-command.ts';
import { id, timestamp } from './fields.ts';
import { nextCursor, pageRequest, projectDigests } from './paging.ts';

const text = z.string().trim().max(MAX_TASK_TEXT_LENGTH);
const description = text.min(1);

const task = z.object({
  id,
  projectId: id,
  description,
  resolution: text.nullable(),
  state: z.enum(['open', 'resolved']),
  updatedAt: timestamp,
});
export type Task = z.infer<typeof task>;

const editableFields = task.pick({ description: true, resolution: true, state: true }).partial();

export const commands = {
  /** Oldest first. */
  'task.list': defineCommand(pageRequest.shape, { tasks: z.array(task), nextCursor }),
  'task.create': defineCommand({ projectId: id, description }, { task }),
  /** `base` has the texts that the edit started from. If another change has replaced one, fails with `conflict`. */
  'task.edit': defineCommand(
    { id, ...editableFields.shape, base: editableFields.omit({ state: true }).optional() },
    { task },
  ),
  'task.delete': defineCommand({ id }, {}),
};

export const events = {
  'task.update': z.object({ task }),
  'task.removed': z.object({ id }),
};

export const snapshot = { taskDigests: projectDigests, tasks: z.array(task) };
