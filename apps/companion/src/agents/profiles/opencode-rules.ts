import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join, matchesGlob } from 'node:path';
import { parse as parseJsonc } from 'jsonc-parser';
import * as z from 'zod';
import type { Environment } from '../../processes/environment.ts';

/** Maps tool name patterns to an action, or to actions by argument pattern. The last match wins. */
const permissionsSchema = z.record(z.string(), z.string().or(z.record(z.string(), z.string())));
type Permissions = z.infer<typeof permissionsSchema>;

const configSchema = z.object({
  permission: permissionsSchema.or(z.string().transform((action) => ({ '*': action }))).catch({}),
  /** The older form of `permission`, with lower precedence. */
  tools: z.record(z.string(), z.boolean()).catch({}),
});

const EDIT_TOOL_NAMES = ['write', 'patch', 'multiedit'];

/** From `directory` up to the root of its repository. */
function listProjectDirectories(directory: string): string[] {
  const isRoot = existsSync(join(directory, '.git')) || dirname(directory) === directory;
  return isRoot ? [directory] : [directory, ...listProjectDirectories(dirname(directory))];
}

function getManagedDirectory({ ProgramData = String.raw`C:\ProgramData` }: Environment): string {
  if (process.platform === 'win32') return join(ProgramData, 'opencode');
  return process.platform === 'darwin' ? '/Library/Application Support/opencode' : '/etc/opencode';
}

const listConfigPaths = (directory: string | undefined): string[] =>
  directory ? ['opencode.json', 'opencode.jsonc'].map((name) => join(directory, name)) : [];

const readExistingFiles = (paths: string[]): Promise<string[]> =>
  Promise.all(paths.filter(existsSync).map((path) => readFile(path, 'utf8')));

/**
 * Reads OpenCode's local configuration, in ascending precedence. `opencode debug config` would
 * print it, but takes seconds and can leave one of OpenCode's lock files behind.
 */
async function readConfigTexts(workDir: string, environment: Environment): Promise<string[]> {
  const {
    HOME = homedir(),
    XDG_CONFIG_HOME = join(HOME, '.config'),
    OPENCODE_CONFIG = '',
    OPENCODE_CONFIG_DIR,
    OPENCODE_CONFIG_CONTENT = '',
    OPENCODE_PERMISSION = '{}',
  } = environment;
  const projectDirectories = listProjectDirectories(workDir);
  const userPaths = [
    join(XDG_CONFIG_HOME, 'opencode/config.json'),
    ...listConfigPaths(join(XDG_CONFIG_HOME, 'opencode')),
    OPENCODE_CONFIG,
    ...projectDirectories.toReversed().flatMap(listConfigPaths),
    ...[...projectDirectories, HOME].flatMap((parent) =>
      listConfigPaths(join(parent, '.opencode')),
    ),
    ...listConfigPaths(OPENCODE_CONFIG_DIR),
  ];
  return [
    ...(await readExistingFiles(userPaths)),
    OPENCODE_CONFIG_CONTENT,
    ...(await readExistingFiles(listConfigPaths(getManagedDirectory(environment)))),
    `{"permission": ${OPENCODE_PERMISSION}}`,
  ].map((text) =>
    text.replaceAll(/\{env:([^}]+)\}/g, (_, name: string) => environment[name] ?? ''),
  );
}

/** Merges as OpenCode does: a repeated key keeps its first position. */
function mergePermissions(configTexts: string[]): Permissions {
  const permissions: Permissions = {};
  const toolPermissions: Permissions = {};
  for (const text of configTexts) {
    const config = configSchema.safeParse(parseJsonc(text)).data;
    for (const [name, isEnabled] of Object.entries(config?.tools ?? {})) {
      toolPermissions[EDIT_TOOL_NAMES.includes(name) ? 'edit' : name] = isEnabled ? 'ask' : 'deny';
    }
    for (const [name, rules] of Object.entries(config?.permission ?? {})) {
      const previousRules = permissions[name];
      const areBothMaps = typeof previousRules === 'object' && typeof rules === 'object';
      permissions[name] = areBothMaps ? { ...previousRules, ...rules } : rules;
    }
  }
  return { ...toolPermissions, ...permissions };
}

/** Returns `ask`, followed by the user's rules that match `toolName`. Only a rule that names the tool can allow it. */
function getToolRules(permissions: Permissions, toolName: string): Record<string, string> {
  const actions = new Map([['*', 'ask']]);
  for (const [name, rules] of Object.entries(permissions)) {
    if (!matchesGlob(toolName, name)) continue;
    const actionsByPattern = typeof rules === 'string' ? { '*': rules } : rules;
    for (const [pattern, action] of Object.entries(actionsByPattern)) {
      actions.delete(pattern);
      actions.set(pattern, action === 'allow' && name !== toolName ? 'ask' : action);
    }
  }
  return Object.fromEntries(actions);
}

/** Returns the value of `OPENCODE_PERMISSION` that makes edits and commands ask unless a rule of the user decides them. */
export async function createPermissionOverride(
  workDir: string,
  environment: Environment,
): Promise<string> {
  const permissions = mergePermissions(await readConfigTexts(workDir, environment));
  return JSON.stringify({
    ...permissionsSchema.safeParse(parseJsonc(environment.OPENCODE_PERMISSION ?? '')).data,
    edit: 'ask',
    bash: 'ask',
    // The permission requests of subagents are not known to reach ACP.
    task: 'deny',
    // A key that the user also has keeps its position. These patterns are new keys, so they come last and win.
    'edi?': getToolRules(permissions, 'edit'),
    'bas?': getToolRules(permissions, 'bash'),
    'tas?': 'deny',
  });
}
