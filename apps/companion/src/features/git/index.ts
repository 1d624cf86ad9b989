import { CommandError, type DiffScope } from '@voice-coding/protocol';
import type { CheckpointService } from '../checkpoints/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import { createTextPager } from '../text-pager.ts';
import type { GitOperationService } from '../git-operations/index.ts';
import { createBranchDiff } from './branch-diff.ts';
import { createChangeListEncoder } from './change-list-encoder.ts';
import { assertCanCommit, COMMIT_TEXTS, commitFiles } from './commit-files.ts';
import { formatPatch } from './format-patch.ts';
import type { DiffSource } from '../../git/diff-source.ts';
import {
  getWorkingTree,
  locateSession,
  type GitDependencies,
} from '../sessions/session-working-tree.ts';
import { trackSessionStats } from './session-stats.ts';
import { readVocabulary } from './vocabulary.ts';
import { createWorkingTreeDiff } from './working-tree-diff.ts';

export function registerGit(
  context: FeatureContext,
  dependencies: GitDependencies & {
    checkpoints: CheckpointService;
    gitOperations: GitOperationService;
  },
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
    if (scope === 'session' || scope === 'turn')
      return dependencies.checkpoints.getDiffSource(sessionId, scope, paths);
    const tree = await getWorkingTree(dependencies, sessionId, paths);
    return scope === 'branch' ? createBranchDiff(tree) : createWorkingTreeDiff(tree);
  }

  commands.registerRequest('git.changes', async ({ sessionId, scope, baseRevision }) => {
    trackSession(dependencies.sessions.getSession(sessionId));
    const { files, omittedFileCount } = await (await getDiffSource(sessionId, scope)).listChanges();
    return { ...encodeChangeList(files, baseRevision), omittedFileCount };
  });

  commands.registerRequest('git.diff', ({ sessionId, scope, path, oldPath, pageIndex }) =>
    readTextPage(`${sessionId}:${scope}:${path}`, pageIndex, async () => {
      const source = await getDiffSource(sessionId, scope, oldPath ? [oldPath, path] : [path]);
      return formatPatch(await source.readPatch());
    }),
  );

  commands.registerEffect('git.commit', async ({ sessionId, ...commit }, { commandId }) => {
    const tree = await getWorkingTree(dependencies, sessionId);
    assertCanCommit(tree, commit.paths);
    let shortHash = '';
    const { state, text, output } = await dependencies.gitOperations.startOperation(
      { id: commandId, sessionId, kind: 'commit', text: COMMIT_TEXTS.progressText },
      async (control) => {
        shortHash = await commitFiles(tree, commit, control);
        return { text: `Committed ${shortHash}.` };
      },
    );
    if (state === 'succeeded') return { shortHash };
    throw new CommandError(
      'unavailable',
      `git.commit ended as ${state}: ${output}`,
      `${text}\n${output}`.trim(),
    );
  });

  commands.registerRequest('git.vocabulary', async ({ sessionId }) => ({
    terms: await readVocabulary(await locateSession(dependencies, sessionId)),
  }));
}
