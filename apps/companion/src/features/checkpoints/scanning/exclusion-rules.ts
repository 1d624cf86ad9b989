import { hash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Ignore } from 'ignore';
import { listAncestors, splitParentPath } from '../file-version.ts';
import { DEFAULT_IGNORE_PATTERNS, NO_REPOSITORY_RULES, type RepositoryRules } from './git-state.ts';

const MATCHER_OPTIONS = { ignoreCase: process.platform !== 'linux', allowRelativePaths: true };
const VERSION_CONTROL_NAME = /^\.(git|hg|jj|svn)$/i;

/**
 * Decides which paths checkpoints omit. A directory's `.gitignore` is read once, at its first use,
 * so an instance gives the same answers after that file has changed.
 */
export interface ExclusionRules {
  /** Assumes that the parent of `path` is not excluded. */
  isExcluded: (path: string, isDirectory: boolean) => boolean;
  /** Instances with equal fingerprints ignore the same entries of `directoryPath`. */
  getFingerprint: (directoryPath: string) => string;
}

interface PatternSet {
  fingerprint: string;
  getMatcher: () => Ignore;
}

function createMatcher(): Ignore {
  const ignore = createRequire(import.meta.url)('ignore') as (options: object) => Ignore;
  return ignore(MATCHER_OPTIONS);
}

/** Like git, treats a missing or unreadable file as empty. */
function readPatterns(path: string): string[] {
  try {
    if (!statSync(path, { throwIfNoEntry: false })?.isFile()) return [];
    const lines = new TextDecoder().decode(readFileSync(path)).split(/\r?\n/);
    return lines.filter((line) => line.trim() !== '' && !line.startsWith('#'));
  } catch {
    return [];
  }
}

/** Rewrites a pattern of the `.gitignore` in `directoryPrefix` to apply from the repository's root. */
function anchorPattern(directoryPrefix: string, pattern: string): string {
  if (directoryPrefix === '') return pattern;
  const negation = pattern.startsWith('!') ? '!' : '';
  const body = pattern.slice(negation.length);
  const relativeBody = /\/./.test(body.trimEnd()) ? body.replace(/^\//, '') : `**/${body}`;
  return `${negation}/${directoryPrefix.replace(/[\\*?[]/g, '\\$&')}${relativeBody}`;
}

/** Compiles on first use, since a scan that finds no new entry matches nothing. */
function extendPatterns(parent: PatternSet | null, patterns: string[]): PatternSet {
  if (parent && patterns.length === 0) return parent;
  let matcher: Ignore | undefined;
  return {
    fingerprint: hash('sha1', [parent?.fingerprint, ...patterns].join('\n')),
    getMatcher: () =>
      (matcher ??= createMatcher()
        .add(parent?.getMatcher() ?? [])
        .add(patterns)),
  };
}

/** `dataPath` is the companion's data directory relative to `workDir`, if it is inside. */
export function createExclusionRules(
  workDir: string,
  { prefix, excludeFilePaths, trackedPaths }: RepositoryRules,
  dataPath?: string,
): ExclusionRules {
  const rootDirectory = join(workDir, prefix.replace(/[^/]+/g, '..'));
  const addIgnoreFile = (parent: PatternSet, directoryPrefix: string): PatternSet =>
    extendPatterns(
      parent,
      readPatterns(`${rootDirectory}/${directoryPrefix}.gitignore`).map((pattern) =>
        anchorPattern(directoryPrefix, pattern),
      ),
    );
  const rootPatterns = ['', ...listAncestors(prefix).map((path) => `${path}/`)].reduce(
    addIgnoreFile,
    extendPatterns(null, [...DEFAULT_IGNORE_PATTERNS, ...excludeFilePaths.flatMap(readPatterns)]),
  );
  // A repository of dotfiles in the home directory ignores the projects below it.
  if (prefix !== '' && rootPatterns.getMatcher().ignores(prefix))
    return createExclusionRules(workDir, NO_REPOSITORY_RULES, dataPath);

  const includedPaths = new Set(trackedPaths.flatMap((path) => [...listAncestors(path), path]));
  const includedPathsHash = hash('sha1', trackedPaths.join('\0'));
  const directories = new Map([['', { patterns: rootPatterns, isRepository: false }]]);

  function getDirectory(path: string): { patterns: PatternSet; isRepository: boolean } {
    const directory = directories.get(path) ?? {
      patterns: addIgnoreFile(getDirectory(splitParentPath(path)[0]).patterns, `${prefix}${path}/`),
      isRepository: existsSync(`${workDir}/${path}/.git`),
    };
    directories.set(path, directory);
    return directory;
  }

  return {
    getFingerprint: (path) => getDirectory(path).patterns.fingerprint + includedPathsHash,
    isExcluded(path, isDirectory) {
      const [parentPath, name] = splitParentPath(path);
      if (VERSION_CONTROL_NAME.test(name) || path === dataPath) return true;
      if (isDirectory && getDirectory(path).isRepository) return true;
      if (includedPaths.has(path)) return false;
      const matcher = getDirectory(parentPath).patterns.getMatcher();
      return matcher.ignores(`${prefix}${path}${isDirectory ? '/' : ''}`);
    },
  };
}
