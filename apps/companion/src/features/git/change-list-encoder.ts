import { hash } from 'node:crypto';
import type { ChangedFile, CommandResult } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import { createExpiringCache } from '../../expiring-cache.ts';

const LIST_LIFETIME_MS = 30 * 60_000;
const MAX_LIST_COUNT = 8;

/** Returns all of `files` unless the list that had `baseRevision` is still cached. */
type EncodeChangeList = (
  files: ChangedFile[],
  baseRevision: string | undefined,
) => Omit<CommandResult<'git.changes'>, 'omittedFileCount'>;

export function createChangeListEncoder({ clock, onShutdown }: FeatureContext): EncodeChangeList {
  /** The JSON of each file by path, by `listRevision`. */
  const cache = createExpiringCache<Map<string, string>>(clock, LIST_LIFETIME_MS, MAX_LIST_COUNT);
  onShutdown(cache.clear);

  return (files, baseRevision) => {
    const baseEntries = baseRevision === undefined ? undefined : cache.get(baseRevision);
    const entries = new Map(files.map((file) => [file.path, JSON.stringify(file)]));
    const listRevision = hash('sha256', [...entries.values()].join(), 'base64url');
    cache.set(listRevision, entries);
    if (!baseEntries) return { files, listRevision };
    return {
      files: files.filter(({ path }) => entries.get(path) !== baseEntries.get(path)),
      removedPaths: [...baseEntries.keys()].filter((path) => !entries.has(path)),
      listRevision,
    };
  };
}
