import { watch, type WatchEventType } from 'node:fs';
import { sep } from 'node:path';
import type { Dispose } from '@voice-coding/protocol';

/**
 * Calls `listener` with the relative path of each changed entry. Returns `null` if `directory` is
 * missing or unreadable, or the system has no watcher left.
 */
export function watchDirectory(
  directory: string,
  listener: (path: string, eventType: WatchEventType) => void,
  { recursive = false } = {},
): Dispose | null {
  try {
    const watcher = watch(directory, { recursive, persistent: false }, (eventType, path) =>
      listener(path?.replaceAll(sep, '/') ?? '', eventType),
    );
    // Windows reports the deletion of `directory` as an error.
    watcher.on('error', () => listener('', 'rename'));
    return () => watcher.close();
  } catch {
    return null;
  }
}
