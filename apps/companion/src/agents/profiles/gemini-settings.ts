import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { parse as parseJsonc } from 'jsonc-parser';
import * as z from 'zod';
import type { Environment } from '../../processes/environment.ts';

/** A project's settings must not be able to open any other kind of file in the memory editor. */
const markdownName = z.string().endsWith('.md');
const settingsSchema = z.object({
  context: z.object({ fileName: markdownName.or(z.array(markdownName).min(1)) }),
});

/** Returns the setting `context.fileName` of the project, or else that of the user. */
export async function readContextFileNames(
  workDir: string,
  { HOME = homedir(), GEMINI_CLI_HOME = HOME }: Environment,
): Promise<string[] | undefined> {
  for (const directory of [workDir, GEMINI_CLI_HOME]) {
    const text = await readFile(join(directory, '.gemini/settings.json'), 'utf8').catch(() => '');
    const { data } = settingsSchema.safeParse(parseJsonc(text));
    if (data) return [data.context.fileName].flat();
  }
  return undefined;
}
