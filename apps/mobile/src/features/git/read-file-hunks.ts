import type { HostChannel } from '@voice-coding/client';
import type { ChangedFile, DiffScope } from '@voice-coding/protocol';
import { parseHunks, type DiffHunk } from '../../views/diff/parse-unified-diff.ts';

/** Resolves with the hunks of the first page of a file's diff. */
export async function readFileHunks(
  channel: HostChannel,
  sessionId: string,
  scope: DiffScope,
  { path, oldPath }: Pick<ChangedFile, 'path' | 'oldPath'>,
): Promise<DiffHunk[]> {
  const page = await channel.request('git.diff', { sessionId, scope, path, oldPath, pageIndex: 0 });
  return parseHunks(page.lines);
}
