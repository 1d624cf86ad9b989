import * as z from 'zod';
import { defineCommand } from './define-command.ts';

const settings = z.object({ keepAwake: z.boolean() });

export const commands = {
  /** Lists the subdirectories of `path`, sorted by name, without hidden ones. */
  'desktop.listDirectories': defineCommand(
    { path: z.string().min(1) },
    {
      path: z.string(),
      parentPath: z.string().nullable(),
      directories: z.array(z.object({ name: z.string(), path: z.string() })),
    },
    'desktop',
  ),
  'desktop.getSettings': defineCommand({}, settings.shape, 'desktop'),
  'desktop.setSettings': defineCommand(settings.shape, {}, 'desktop'),
};
