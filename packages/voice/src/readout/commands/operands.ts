import type { SimpleCommand } from '@voice-coding/protocol';
import { OPERAND_PHRASES } from '../../locales/en/readout/commands.ts';
import { getFileName } from '../file-names.ts';

/** A longer path outside the project is reduced to its last components. */
const MAX_OUTSIDE_COMPONENT_COUNT = 3;

const DIRECTORY_NAMES = new Map(
  Object.entries({
    '.': OPERAND_PHRASES.currentDirectory,
    '~': OPERAND_PHRASES.homeDirectory,
    $HOME: OPERAND_PHRASES.homeDirectory,
    '/': OPERAND_PHRASES.rootDirectory,
  }),
);

/** A parent or hidden directory, an expansion or a host, any of which must be heard. */
const SIGNIFICANT_DIRECTORY = /(?:^|\/)\.(?:[^/]+\/|\.$)|^~|[$`*?{]|^[^/]*:(?!:)/;
const URL_PATTERN = /^[a-z][a-z\d+]*:\/\/(?:[^/?#]*@)?([^/?#]*)([^?#]*)/i;

const trimTrailingSlash = (path: string): string => path.replace(/(?<=.)\/$/, '');
const hasExtension = (path: string): boolean => /[^/]\.\w+$/.test(path);

/** The host and the last path component, without credentials or a query. */
export function formatUrl(url: string): string {
  const [, host, path = ''] = URL_PATTERN.exec(url) ?? [];
  if (!host) return url;
  return [host, getFileName(trimTrailingSlash(path))].filter(Boolean).join('/');
}

/** A substitution is described as a command of its own, so its program is enough here. */
export function abbreviateSubstitutions(text: string): string {
  return text.replace(/\$\(([^\s()]+)\s[^()]*\)/g, '$($1)');
}

export interface PathContext {
  projectDirectory: string;
  /** Relative paths may not start at `projectDirectory`. */
  changesDirectory: boolean;
  /** The file names that several paths in the command line share. */
  ambiguousFileNames: ReadonlySet<string>;
}

export function createPathContext(
  commands: readonly SimpleCommand[],
  workDir: string,
  projectDirectory: string,
): PathContext {
  const texts = new Set(commands.flatMap(({ words }) => words.map(({ text }) => text)));
  const fileNames = new Set<string>();
  const ambiguousFileNames = new Set<string>();
  for (const text of texts) {
    // A path outside the project is never reduced to its file name.
    if (text.startsWith('/') && !text.startsWith(`${projectDirectory}/`)) continue;
    const fileName = getFileName(text);
    (fileNames.has(fileName) ? ambiguousFileNames : fileNames).add(fileName);
  }
  const changesDirectory = workDir !== projectDirectory || texts.has('cd') || texts.has('pushd');
  return { projectDirectory, changesDirectory, ambiguousFileNames };
}

function formatRelativePath(path: string, context: PathContext): string {
  if (SIGNIFICANT_DIRECTORY.test(path)) return abbreviateSubstitutions(path);
  const fileName = getFileName(path);
  return hasExtension(path) && !context.ambiguousFileNames.has(fileName)
    ? fileName
    : path.replace(/^\.\//, '');
}

/** Names a file of the project by its file name, and anything else by enough of its path. */
export function formatPath(text: string, context: PathContext): string {
  if (URL_PATTERN.test(text)) return formatUrl(text);
  const { projectDirectory, changesDirectory } = context;
  const path = trimTrailingSlash(text);
  if (path === projectDirectory) return OPERAND_PHRASES.projectDirectory;
  const directoryName = DIRECTORY_NAMES.get(path);
  if (directoryName) return directoryName;
  if (!path.startsWith('/')) return formatRelativePath(path, context);
  if (path.startsWith(`${projectDirectory}/`)) {
    const name = formatRelativePath(path.slice(projectDirectory.length + 1), context);
    return changesDirectory ? OPERAND_PHRASES.inProject(name) : name;
  }
  const components = path.split('/').slice(1);
  if (components.length <= MAX_OUTSIDE_COMPONENT_COUNT || SIGNIFICANT_DIRECTORY.test(path))
    return abbreviateSubstitutions(path);
  return OPERAND_PHRASES.outsideProject(components.slice(-2).join('/'));
}
