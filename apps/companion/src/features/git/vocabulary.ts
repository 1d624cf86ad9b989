import { posix } from 'node:path';
import { listProjectFiles } from '../files/list-project-files.ts';
import { splitRecords } from './git-runner.ts';
import { createWorkingTreeDiff } from './working-tree-diff.ts';
import { readWorkingTree, type GitLocation, type WorkingTree } from './working-tree.ts';

const MAX_BRANCH_COUNT = 20;
const MAX_TERM_COUNT = 2000;
const MAX_SEARCHED_FILE_COUNT = 200;
const MAX_SYMBOLS_PER_FILE = 30;
const RECENT_COMMIT_COUNT = 30;
const SOURCE_FILE = /\.([cm]?[jt]sx?|py|go|rs|java|kt|swift|rb|php|cs|[ch](pp)?|vue|svelte)$/;
/** POSIX extended syntax. A constant counts only at the top level of its file. */
const DECLARATION_PATTERN =
  '^((export )?const|[[:space:]]*((export|default|pub|public|private|static|final|abstract|async|data) )*' +
  '(function|class|interface|type|enum|struct|trait|def|fn|func|fun)) [A-Za-z_][A-Za-z0-9_]{3,60}';

async function listBranches({ git }: WorkingTree): Promise<string[]> {
  const output = await git([
    ...['for-each-ref', '--format=%(refname:lstrip=2)', '--sort=-committerdate'],
    ...[`--count=${MAX_BRANCH_COUNT}`, 'refs/heads'],
  ]);
  return output.match(/.+/g) ?? [];
}

/** Changed files, then those of the latest commits. */
async function listRecentPaths(tree: WorkingTree): Promise<string[]> {
  const { files } = await createWorkingTreeDiff(tree).listChanges();
  const output = await tree.git([
    ...['log', '-z', '--format=', '--name-only', '--relative', '--no-renames'],
    ...['--no-show-signature', `--max-count=${RECENT_COMMIT_COUNT}`, tree.baseObjectId],
  ]);
  return [...files.map((file) => file.path), ...splitRecords(output)];
}

/** Returns the names that `paths` declare, in the order of `paths`. */
async function listSymbols({ git }: WorkingTree, paths: string[]): Promise<string[]> {
  const sourcePaths = paths
    .filter((path) => SOURCE_FILE.test(path))
    .slice(0, MAX_SEARCHED_FILE_COUNT);
  if (sourcePaths.length === 0) return [];
  const output = await git(
    [
      ...[
        'grep',
        '--untracked',
        '--no-recurse-submodules',
        '--no-color',
        '--no-full-name',
        '-zoIE',
      ],
      ...[DECLARATION_PATTERN, '--', ...sourcePaths],
    ],
    { successExitCodes: [0, 1] },
  );
  const matchesByPath = Map.groupBy(output.matchAll(/^(.+?)\0.* (\w+)$/gm), (match) => match[1]);
  return sourcePaths
    .flatMap((path) => matchesByPath.get(path)?.slice(0, MAX_SYMBOLS_PER_FILE) ?? [])
    .flatMap((match) => match[2] ?? []);
}

/** Branches come first. File and symbol names alternate, so that any prefix has both. */
export async function readVocabulary(location: GitLocation): Promise<string[]> {
  const tree = await readWorkingTree(location);
  const projectPaths = new Set(await listProjectFiles(location));
  const recentPaths = tree ? await listRecentPaths(tree) : [];
  const paths = [
    ...new Set(recentPaths.filter((path) => projectPaths.has(path))).union(projectPaths),
  ];
  const symbols = tree ? await listSymbols(tree, paths) : [];
  const fileNames = paths.map((path) => posix.basename(path));

  const terms = new Set(tree ? await listBranches(tree) : []);
  const rankCount = Math.max(fileNames.length, symbols.length);
  for (let rank = 0; rank < rankCount && terms.size < MAX_TERM_COUNT; rank++) {
    for (const term of [fileNames[rank], symbols[rank]]) if (term) terms.add(term);
  }
  return [...terms].slice(0, MAX_TERM_COUNT);
}
