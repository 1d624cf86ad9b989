import { CommandError, type DiffScope } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import { createTextPager } from '../files/text-pager.ts';
import { recordBaselines } from './baseline-recorder.ts';
import { createBaselineRepository } from './baseline-repository.ts';
import { commitFiles } from './commit-files.ts';
import type { DiffSource } from './diff-source.ts';
import { locateSession, type GitDependencies } from './git-dependencies.ts';
import { createSessionDiff } from './session-diff.ts';
import { trackSessionStats } from './session-stats.ts';
import { readVocabulary } from './vocabulary.ts';
import { createWorkingTreeDiff } from './working-tree-diff.ts';
import { readWorkingTree, type WorkingTree } from './working-tree.ts';

/** From `diff --git` up to the first hunk. A file that became a link has two such headers. */
const FILE_HEADER = /(?<=^|\n)diff --git [^\n]*\n(?:[^@\n][^\n]*\n)*/g;

export function registerGit(context: FeatureContext, dependencies: GitDependencies): void {
  const { commands } = context;
  const baselines = createBaselineRepository(context.storage);
  const readTextPage = createTextPager(context);
  const trackSession = trackSessionStats(context, dependencies);
  recordBaselines(context, dependencies, baselines);

  async function getWorkingTree(sessionId: string, paths?: string[]): Promise<WorkingTree> {
    const tree = await readWorkingTree(await locateSession(dependencies, sessionId), paths);
    if (tree) return tree;
    throw new CommandError(
      'not_found',
      `the directory of sessionId ${sessionId} is not in a git repository`,
      'This project isn’t a git repository.',
    );
  }

  async function getDiffSource(
    sessionId: string,
    scope: DiffScope,
    paths?: string[],
  ): Promise<DiffSource> {
    if (scope === 'workingTree')
      return createWorkingTreeDiff(await getWorkingTree(sessionId, paths));
    return createSessionDiff(
      await locateSession(dependencies, sessionId),
      paths?.flatMap((path) => baselines.findBaseline(sessionId, path) ?? []) ??
        baselines.listBaselines(sessionId),
    );
  }

  commands.registerRequest('git.changes', async ({ sessionId, scope }) => {
    trackSession(dependencies.sessions.getSession(sessionId));
    return (await getDiffSource(sessionId, scope)).listChanges();
  });

  commands.registerRequest('git.diff', ({ sessionId, scope, path, oldPath, pageIndex }) =>
    readTextPage(`${sessionId}:${scope}:${path}`, pageIndex, async () => {
      const source = await getDiffSource(sessionId, scope, oldPath ? [oldPath, path] : [path]);
      return (await source.readPatch()).replace(FILE_HEADER, '');
    }),
  );

  commands.registerEffect('git.commit', async ({ sessionId, ...commit }) => ({
    shortHash: await commitFiles(await getWorkingTree(sessionId), commit),
  }));

  commands.registerRequest('git.vocabulary', async ({ sessionId }) => ({
    terms: await readVocabulary(await locateSession(dependencies, sessionId)),
  }));
}
