// The entries of a directory, its modules and subdirectories, are the nodes of one import graph.
// An import between two files is an edge in the graph of their nearest common directory.
import { globSync, readFileSync, statSync } from 'node:fs';
import { basename, dirname, join, relative, resolve, sep } from 'node:path';
import type { Rule } from 'eslint';
import ts from 'typescript';

interface RuleOptions {
  /** Maps a specifier prefix, such as `@/`, to an absolute directory. */
  aliases: Record<string, string>;
}

interface FileImport {
  /** A directory, or a module pattern. */
  target: string;
  offset: number;
}

/** An editor keeps the rule loaded while the other files change. */
const CACHE_LIFETIME_MS = 30_000;
/** Makes a glob pattern that matches all platform variants of a module. */
const MODULE_SUFFIX = '.{ts,tsx,web.ts,web.tsx,ios.ts,ios.tsx,android.ts,android.tsx}';
const EXTENSION_PATTERN = /(\.(web|ios|android))?(\.tsx?)?$/;
/** Tests may import anything, and nothing imports them. */
const EXCLUDED_NAME_PATTERN = /^(node_modules|dist)$|\.test\.tsx?$/;

const cache = new Map<string, { dependencies: Set<string>; expiresAt: number }>();

const isModule = (entry: string): boolean => entry.endsWith(MODULE_SUFFIX);

function toEntry(path: string): string {
  const isDirectory = statSync(path, { throwIfNoEntry: false })?.isDirectory();
  return isDirectory ? path : path.replace(EXTENSION_PATTERN, MODULE_SUFFIX);
}

/** Includes re-exports, type-only imports and dynamic imports. Excludes packages. */
function listImports(filePath: string, sourceText: string, { aliases }: RuleOptions): FileImport[] {
  return ts.preProcessFile(sourceText).importedFiles.flatMap(({ fileName: specifier, pos }) => {
    const [prefix, baseDirectory] = specifier.startsWith('.')
      ? ['', dirname(filePath)]
      : (Object.entries(aliases).find(([alias]) => specifier.startsWith(alias)) ?? []);
    if (baseDirectory === undefined) return [];
    return {
      target: toEntry(resolve(baseDirectory, specifier.slice(prefix?.length))),
      offset: pos,
    };
  });
}

/** Returns the two sibling entries that contain `source` and `target`, unless one contains the other. */
function findEdge(source: string, target: string): [string, string] | undefined {
  const sourceSegments = source.split(sep);
  const targetSegments = target.split(sep);
  const index = sourceSegments.findIndex(
    (segment, position) => segment !== targetSegments[position],
  );
  if (index === -1 || index === targetSegments.length) return undefined;
  return [
    sourceSegments.slice(0, index + 1).join(sep),
    targetSegments.slice(0, index + 1).join(sep),
  ];
}

function listFiles(entry: string): string[] {
  const [directory, pattern] = isModule(entry)
    ? [dirname(entry), basename(entry)]
    : [entry, '**/*.{ts,tsx}'];
  const isExcluded = (path: string): boolean => EXCLUDED_NAME_PATTERN.test(basename(path));
  return globSync(pattern, { cwd: directory, exclude: isExcluded })
    .filter((path) => !isExcluded(path))
    .map((path) => join(directory, path));
}

/** Returns the siblings of `entry` that it imports. */
function getDependencies(entry: string, options: RuleOptions): Set<string> {
  const cached = cache.get(entry);
  if (cached && cached.expiresAt > Date.now()) return cached.dependencies;
  const dependencies = new Set(
    listFiles(entry)
      .flatMap((filePath) => listImports(filePath, readFileSync(filePath, 'utf8'), options))
      .map(({ target }) => findEdge(entry, target))
      .flatMap((edge) => (edge?.[0] === entry ? edge[1] : [])),
  );
  cache.set(entry, { dependencies, expiresAt: Date.now() + CACHE_LIFETIME_MS });
  return dependencies;
}

function findShortestPath(start: string, end: string, options: RuleOptions): string[] | undefined {
  // Iteration also visits the entries that are added during it, which makes this breadth-first.
  const paths = new Map([[start, [start]]]);
  for (const [entry, path] of paths) {
    if (entry === end) return path;
    for (const dependency of getDependencies(entry, options)) {
      if (!paths.has(dependency)) paths.set(dependency, [...path, dependency]);
    }
  }
  return undefined;
}

function formatEntry(entry: string): string {
  return isModule(entry) ? basename(entry, MODULE_SUFFIX) : `${basename(entry)}/`;
}

export const noDirectoryCycle: Rule.RuleModule = {
  meta: {
    type: 'problem',
    docs: { description: 'Disallow import cycles that include a directory' },
    messages: { cycle: 'This import is part of a cycle in {{directory}}/: {{cycle}}.' },
    schema: [{ type: 'object', properties: { aliases: { type: 'object' } } }],
    defaultOptions: [{ aliases: {} }],
  },
  create: (context) => ({
    Program() {
      const { filename, sourceCode, cwd } = context;
      const [options] = context.options as [RuleOptions];
      const source = toEntry(filename);
      for (const { target, offset } of listImports(filename, sourceCode.text, options)) {
        const edge = findEdge(source, target);
        if (!edge || edge.every(isModule)) continue;
        const [importer, imported] = edge;
        const path = findShortestPath(imported, importer, options);
        if (!path) continue;
        context.report({
          loc: sourceCode.getLocFromIndex(offset),
          messageId: 'cycle',
          data: {
            directory: relative(cwd, dirname(importer)) || '.',
            cycle: [importer, ...path].map(formatEntry).join(' → '),
          },
        });
      }
    },
  }),
};
