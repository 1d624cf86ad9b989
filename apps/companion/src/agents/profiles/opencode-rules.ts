import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { parse as parseJsonc } from 'jsonc-parser';
import * as z from 'zod';
import type { Environment } from '../../processes/environment.ts';

/** Maps patterns to actions. A lone action applies to every pattern. */
const rulesSchema = z
  .record(z.string(), z.string())
  .or(z.string().transform((action) => ({ '*': action })))
  .optional();
const configSchema = z.object({ permission: z.object({ edit: rulesSchema, bash: rulesSchema }) });
type PermissionRules = z.infer<typeof configSchema>['permission'];

/** From the root of the repository down to `directory`. */
function listProjectDirectories(directory: string): string[] {
  const isRoot = existsSync(join(directory, '.git')) || dirname(directory) === directory;
  return isRoot ? [directory] : [...listProjectDirectories(dirname(directory)), directory];
}

const listConfigPaths = (directory: string): string[] =>
  ['opencode.json', 'opencode.jsonc'].map((name) => join(directory, name));

/**
 * Merges the user's rules from OpenCode's configuration files. `opencode debug config` would print
 * them, but it takes seconds and can leave one of OpenCode's lock files behind.
 */
export async function readPermissionRules(
  workDir: string,
  environment: Environment,
): Promise<PermissionRules> {
  const {
    HOME = homedir(),
    XDG_CONFIG_HOME = join(HOME, '.config'),
    OPENCODE_CONFIG,
  } = environment;
  const projectDirectories = listProjectDirectories(workDir);
  const paths = [
    ...listConfigPaths(join(XDG_CONFIG_HOME, 'opencode')),
    ...(OPENCODE_CONFIG ? [OPENCODE_CONFIG] : []),
    ...projectDirectories.flatMap(listConfigPaths),
    ...projectDirectories.flatMap((directory) => listConfigPaths(join(directory, '.opencode'))),
  ];
  const rules: PermissionRules = {};
  for (const path of paths.filter(existsSync)) {
    const { data } = configSchema.safeParse(parseJsonc(await readFile(path, 'utf8')));
    rules.edit = { ...rules.edit, ...data?.permission.edit };
    rules.bash = { ...rules.bash, ...data?.permission.bash };
  }
  return rules;
}
