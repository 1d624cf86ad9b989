import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { id } from './fields.ts';

const project = z.object({ id, name: z.string(), path: z.string(), active: z.boolean() });
export type Project = z.infer<typeof project>;

export const commands = {
  'project.list': defineCommand({}, { projects: z.array(project) }),
  'project.add': defineCommand({ path: z.string().min(1) }, { project }, 'desktop'),
  'project.setActive': defineCommand({ projectId: id, active: z.boolean() }, {}),
  'project.remove': defineCommand({ projectId: id }, {}, 'desktop'),
};

export const events = {
  'project.update': z.object({ project }),
  'project.removed': z.object({ projectId: id }),
};

export const snapshot = { projects: z.array(project) };
