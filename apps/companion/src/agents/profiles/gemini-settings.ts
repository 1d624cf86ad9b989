import { readFile, realpath } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join, relative, sep, isAbsolute } from 'node:path';
import { parse as parseJsonc } from 'jsonc-parser';
import * as z from 'zod';
import type { Environment } from '../../processes/environment.ts';

/** A project's settings must not be able to open any other kind of file in the memory editor. */
const markdownName = z.string().endsWith('.md');
const settingsSchema = z.object({
  context: z.object({ fileName: markdownName.or(z.array(markdownName).min(1)) }),
});
const trustDisabledSchema = z.object({
  security: z.object({ folderTrust: z.object({ enabled: z.literal(false) }) }),
});
/** Trust levels by path. */
const trustRulesSchema = z.record(z.string(), z.string()).catch({});

async function readJsonc(path: string): Promise<unknown> {
  return parseJsonc(await readFile(path, 'utf8').catch(() => ''));
}

/** Returns the setting `context.fileName` of the project, or else that of the user. */
export async function readContextFileNames(
  workDir: string,
  { HOME = homedir(), GEMINI_CLI_HOME = HOME }: Environment,
): Promise<string[] | undefined> {
  for (const directory of [workDir, GEMINI_CLI_HOME]) {
    const { data } = settingsSchema.safeParse(
      await readJsonc(join(directory, '.gemini/settings.json')),
    );
    if (data) return [data.context.fileName].flat();
  }
  return undefined;
}

async function containsPath(directory: string, path: string): Promise<boolean> {
  const relativePath = relative(await realpath(directory).catch(() => directory), path);
  return relativePath.split(sep)[0] !== '..' && !isAbsolute(relativePath);
}

/** The agent does not report its decision. Of the rules that cover `workDir`, the longest applies. */
export async function isDirectoryTrusted(
  workDir: string,
  {
    HOME = homedir(),
    GEMINI_CLI_HOME = HOME,
    GEMINI_CLI_TRUST_WORKSPACE,
    GEMINI_CLI_TRUSTED_FOLDERS_PATH = join(GEMINI_CLI_HOME, '.gemini/trustedFolders.json'),
  }: Environment,
): Promise<boolean> {
  if (GEMINI_CLI_TRUST_WORKSPACE === 'true' || GEMINI_CLI_TRUST_WORKSPACE === 'false')
    return GEMINI_CLI_TRUST_WORKSPACE === 'true';
  const settings = await readJsonc(join(GEMINI_CLI_HOME, '.gemini/settings.json'));
  if (trustDisabledSchema.safeParse(settings).success) return true;
  const rules = Object.entries(
    trustRulesSchema.parse(await readJsonc(GEMINI_CLI_TRUSTED_FOLDERS_PATH)),
  ).sort(([firstPath], [secondPath]) => secondPath.length - firstPath.length);
  const realWorkDir = await realpath(workDir);
  for (const [path, level] of rules) {
    if (await containsPath(level === 'TRUST_PARENT' ? dirname(path) : path, realWorkDir))
      return level !== 'DO_NOT_TRUST';
  }
  return false;
}
