import type { DiffScope } from '@voice-coding/protocol';
import type { CheckpointService } from '../checkpoints/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import { createTextPager } from '../text-pager.ts';
import { createChangeListEncoder } from './change-list-encoder.ts';
import { commitFiles } from './commit-files.ts';
import type { DiffSource } from '../../git/diff-source.ts';
import {
  getWorkingTree,
  locateSession,
  type GitDependencies,
} from '../sessions/session-working-tree.ts';
import { trackSessionStats } from './session-stats.ts';
import { readVocabulary } from './vocabulary.ts';
import { createWorkingTreeDiff } from './working-tree-diff.ts';

/** From `diff --git` up to the first hunk. A file that became a link has two such headers. */
const FILE_HEADER = /(?<=^|\n)diff --git [^\n]*\n(?:[^@\n][^\n]*\n)*/g;

export function registerGit(
  context: FeatureContext,
  dependencies: GitDependencies & { checkpoints: CheckpointService },
): void {
  const { commands } = context;
  const readTextPage = createTextPager(context);
  const encodeChangeList = createChangeListEncoder(context);
  const trackSession = trackSessionStats(context, dependencies);

  async function getDiffSource(
    sessionId: string,
    scope: DiffScope,
    paths?: string[],
  ): Promise<DiffSource> {
    return scope === 'workingTree'
      ? createWorkingTreeDiff(await getWorkingTree(dependencies, sessionId, paths))
      : dependencies.checkpoints.getDiffSource(sessionId, scope, paths);
  }

  commands.registerRequest('git.changes', async ({ sessionId, scope, baseRevision }) => {
    trackSession(dependencies.sessions.getSession(sessionId));
    const { files, omittedFileCount } = await (await getDiffSource(sessionId, scope)).listChanges();
    return { ...encodeChangeList(files, baseRevision), omittedFileCount };
  });

  commands.registerRequest('git.diff', ({ sessionId, scope, path, oldPath, pageIndex }) =>
    readTextPage(`${sessionId}:${scope}:${path}`, pageIndex, async () => {
      const source = await getDiffSource(sessionId, scope, oldPath ? [oldPath, path] : [path]);
      return (await source.readPatch()).replace(FILE_HEADER, '');
    }),
  );

  commands.registerEffect('git.commit', async ({ sessionId, ...commit }) => ({
    shortHash: await commitFiles(await getWorkingTree(dependencies, sessionId), commit),
  }));

  commands.registerRequest('git.vocabulary', async ({ sessionId }) => ({
    terms: await readVocabulary(await locateSession(dependencies, sessionId)),
  }));
}
