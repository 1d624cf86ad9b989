import { readFile } from 'node:fs/promises';
import { posix } from 'node:path';
import { listProjectFiles } from '../../git/list-project-files.ts';
import { findProjectFile } from '../../file-system/project-path.ts';
import { splitRecords } from '../../git/git-runner.ts';
import { readWorkingTree, type GitLocation, type WorkingTree } from '../../git/working-tree.ts';

const MAX_BRANCH_COUNT = 20;
const MAX_TERM_COUNT = 2000;
const MAX_SEARCHED_FILE_COUNT = 200;
const MAX_SYMBOLS_PER_FILE = 30;
const RECENT_COMMIT_COUNT = 30;
const SOURCE_FILE = /\.([cm]?[jt]sx?|py|go|rs|java|kt|swift|rb|php|cs|[ch](pp)?|vue|svelte)$/;
const MAX_SEARCHED_FILE_BYTES = 256 * 1024;
/** A constant counts only at the top level of its file. */
const DECLARATION =
  /^(?:(?:export )?const|[ \t]*(?:(?:export|default|pub|public|private|static|final|abstract|async|data) )*(?:function|class|interface|type|enum|struct|trait|def|fn|func|fun)) ([A-Za-z_]\w{3,60})\b/gm;

async function listBranches({ git }: WorkingTree): Promise<string[]> {
  const output = await git([
    ...['for-each-ref', '--format=%(refname:lstrip=2)', '--sort=-committerdate'],
    ...[`--count=${MAX_BRANCH_COUNT}`, 'refs/heads'],
  ]);
  return output.match(/.+/g) ?? [];
}

/** Changed files, then those of the latest commits. */
async function listRecentPaths(tree: WorkingTree): Promise<string[]> {
  const output = await tree.git([
    ...['log', '-z', '--format=', '--name-only', '--relative', '--no-renames'],
    ...['--no-show-signature', `--max-count=${RECENT_COMMIT_COUNT}`, tree.baseObjectId],
  ]);
  return [...tree.modifiedPaths, ...tree.untrackedPaths, ...splitRecords(output)];
}

async function listSymbols(directory: string, paths: string[]): Promise<string[]> {
  const symbols: string[] = [];
  const sourcePaths = paths.values().filter((path) => SOURCE_FILE.test(path));
  for (const path of sourcePaths.take(MAX_SEARCHED_FILE_COUNT)) {
    const file = findProjectFile(directory, path);
    if (!file?.stats?.isFile() || file.stats.size > MAX_SEARCHED_FILE_BYTES) continue;
    const text = await readFile(file.realPath, 'utf8').catch(() => '');
    const matches = text.matchAll(DECLARATION).take(MAX_SYMBOLS_PER_FILE);
    symbols.push(...matches.map(([, name = '']) => name));
  }
  return symbols;
}

/** Branches come first. File and symbol names alternate, so that any prefix has both. */
export async function readVocabulary(location: GitLocation): Promise<string[]> {
  const tree = await readWorkingTree(location);
  const projectPaths = new Set(await listProjectFiles(location.directory, tree));
  const recentPaths = tree ? await listRecentPaths(tree) : [];
  const paths = [
    ...new Set(recentPaths.filter((path) => projectPaths.has(path))).union(projectPaths),
  ];
  const symbols = await listSymbols(location.directory, paths);
  const fileNames = paths.map((path) => posix.basename(path));

  const terms = new Set(tree ? await listBranches(tree) : []);
  const rankCount = Math.max(fileNames.length, symbols.length);
  for (let rank = 0; rank < rankCount && terms.size < MAX_TERM_COUNT; rank++) {
    for (const term of [fileNames[rank], symbols[rank]]) if (term) terms.add(term);
  }
  return [...terms].slice(0, MAX_TERM_COUNT);
}
