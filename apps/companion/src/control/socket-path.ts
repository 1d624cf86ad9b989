import { hash } from 'node:crypto';
import { lstatSync, mkdirSync, realpathSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** `sun_path` has 104 bytes on macOS and 108 on Linux, including the terminator. */
const MAX_SOCKET_PATH_BYTES = 103;

/** Returns the control socket's path, in a directory that only this user can enter. */
export function prepareControlSocketPath(dataDirectory: string): string {
  const realDirectory = realpathSync.native(dataDirectory);
  const instanceId = hash('sha256', realDirectory).slice(0, 32);
  const userId = process.getuid?.();
  if (userId === undefined) return String.raw`\\.\pipe\voice-coding-${instanceId}`;

  const preferredPath = join(realDirectory, 'control', 'socket');
  // Not `os.tmpdir()`: it differs between a login service and an SSH session.
  const socketPath =
    Buffer.byteLength(preferredPath) <= MAX_SOCKET_PATH_BYTES
      ? preferredPath
      : `/tmp/voice-coding-${userId}/${instanceId}`;

  const socketDirectory = dirname(socketPath);
  mkdirSync(socketDirectory, { recursive: true, mode: 0o700 });
  const stats = lstatSync(socketDirectory);
  if (!stats.isDirectory() || stats.uid !== userId || (stats.mode & 0o077) !== 0) {
    throw new Error(`${socketDirectory} must be a directory with owner ${userId} and mode 0700`);
  }
  return socketPath;
}
