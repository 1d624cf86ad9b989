import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runGit } from '../../../git/git-runner.ts';
import { runInTemporaryDirectory } from '../../../file-system/temporary-directory.ts';

/** With this exit code, as for a binary file, `git merge-file` leaves its target unchanged. */
const MERGE_REFUSED_EXIT_CODE = 255;

/** Applies the change from `before` to `after` to `target`, except where `target` conflicts with it. */
export function mergeEdit(
  contents: Record<'target' | 'before' | 'after', Buffer>,
  environment: NodeJS.ProcessEnv,
): Promise<Buffer> {
  return runInTemporaryDirectory(async (directory) => {
    for (const [name, content] of Object.entries(contents))
      await writeFile(join(directory, name), content);
    await runGit(directory, ['merge-file', '--ours', 'target', 'before', 'after'], {
      environment,
      successExitCodes: [0, MERGE_REFUSED_EXIT_CODE],
    });
    return readFile(join(directory, 'target'));
  });
}
