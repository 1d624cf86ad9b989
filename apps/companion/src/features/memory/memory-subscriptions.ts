import { basename, dirname, join } from 'node:path';
import type { Dispose } from '@voice-coding/protocol';
import type { DeviceConnection } from '../../transport/command-registry.ts';
import { findProjectFile } from '../../file-system/project-path.ts';
import { watchDirectory } from '../../file-system/watch-directory.ts';

export interface MemoryLocation {
  projectId: string;
  directory: string;
  fileName: string;
}

/** Editors replace a file when they save it, so this watches the directories of the link and its target. */
function watchMemoryFile({ directory, fileName }: MemoryLocation, onChange: () => void): Dispose {
  const linkPath = join(directory, fileName);
  const paths = new Set([linkPath, findProjectFile(directory, fileName)?.realPath ?? linkPath]);
  const watchers = [...paths].map((path) =>
    watchDirectory(dirname(path), (name) => {
      if (name === basename(path)) onChange();
    }),
  );
  return () => watchers.forEach((dispose) => dispose?.());
}

/** Returns a function that sends `memory.changed` for `location` until `connection` closes. */
export function createMemorySubscriber(): (
  connection: DeviceConnection,
  location: MemoryLocation,
) => void {
  const watchersByConnection = new WeakMap<DeviceConnection, Map<string, Dispose>>();

  return (connection, location) => {
    const { projectId, directory, fileName } = location;
    const watchers = watchersByConnection.get(connection) ?? new Map<string, Dispose>();
    if (watchers.size === 0) {
      watchersByConnection.set(connection, watchers);
      connection.onClose(() => watchers.forEach((dispose) => dispose()));
    }
    // The link's target can have changed since the previous subscription.
    const path = join(directory, fileName);
    watchers.get(path)?.();
    const sendChange = (): void =>
      connection.sendEvent({ type: 'memory.changed', projectId, fileName });
    watchers.set(path, watchMemoryFile(location, sendChange));
  };
}
