import type { HostChannel } from '@voice-coding/client';
import { sortChangedFiles, type CommandInput, type CommandResult } from '@voice-coding/protocol';

export type ChangeList = Omit<CommandResult<'git.changes'>, 'removedPaths'>;

/** Returns the whole list, but transfers only its differences from `baseList`. */
export async function readChangedFiles(
  { request }: Pick<HostChannel, 'request'>,
  input: Omit<CommandInput<'git.changes'>, 'baseRevision'>,
  baseList?: ChangeList,
): Promise<ChangeList> {
  const baseRevision = baseList?.listRevision;
  const { removedPaths, ...result } = await request('git.changes', { ...input, baseRevision });
  if (!removedPaths || !baseList) return result;
  const filesByPath = new Map(
    [...baseList.files, ...result.files].map((file) => [file.path, file]),
  );
  for (const path of removedPaths) filesByPath.delete(path);
  return { ...result, files: sortChangedFiles(filesByPath.values()) };
}
