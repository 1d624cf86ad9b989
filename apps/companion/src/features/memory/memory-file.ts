import { isUtf8 } from 'node:buffer';
import { hash } from 'node:crypto';
import { access, constants, readFile } from 'node:fs/promises';
import { CommandError, MAX_MEMORY_FILE_BYTES } from '@voice-coding/protocol';
import { findProjectFile } from '../../file-system/project-path.ts';
import { toFileText } from './text-format.ts';

const MISSING_FILE_VERSION = 0;
/** The longest hash prefix that is a safe integer. */
const VERSION_BYTES = 6;
const PERMISSION_ERROR_CODES = new Set<unknown>(['EACCES', 'EPERM', 'EROFS']);

export interface StoredMemory {
  fileName: string;
  /** With symbolic links resolved, so that a write keeps them. */
  realPath: string;
  fileText: string;
  memoryVersion: number;
}

function getVersion(fileText: string): number {
  return hash('sha256', fileText, 'buffer').readUIntBE(0, VERSION_BYTES) + 1;
}

export function assertMemorySize(fileName: string, byteCount: number): void {
  if (byteCount <= MAX_MEMORY_FILE_BYTES) return;
  throw new CommandError(
    'limit_exceeded',
    `${fileName} has ${byteCount} bytes, and the limit is ${MAX_MEMORY_FILE_BYTES}`,
    `${fileName} can hold at most 1 MB here. Shorten it, or edit it on your desktop.`,
  );
}

export async function readMemoryFile(directory: string, fileName: string): Promise<StoredMemory> {
  const file = findProjectFile(directory, fileName);
  if (!file || file.stats?.isFile() === false) {
    throw new CommandError(
      'forbidden',
      `${fileName} does not resolve to a regular file inside ${directory}`,
      `${fileName} is ${file ? 'not a text file' : 'a link that leads outside the project'}. Edit it on your desktop.`,
    );
  }
  const { realPath, stats } = file;
  if (!stats) return { fileName, realPath, fileText: '', memoryVersion: MISSING_FILE_VERSION };

  assertMemorySize(fileName, stats.size);
  const bytes = await readFile(realPath);
  // ASCII text in UTF-16 without a byte order mark is valid UTF-8, but every other byte is NUL.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new CommandError(
      'invalid_input',
      `${fileName} is not UTF-8 text`,
      `${fileName} is not UTF-8 text${bytes.includes(0) ? ' (it has NUL bytes)' : ''}, so saving it here would damage it. Convert it to UTF-8 on your desktop.`,
    );
  }
  const fileText = bytes.toString();
  return { fileName, realPath, fileText, memoryVersion: getVersion(fileText) };
}

/** Replaces the file atomically, keeping its mode and owner, and resolves with the new version. */
export async function writeMemoryFile(memory: StoredMemory, editorText: string): Promise<number> {
  const { fileName, realPath, memoryVersion } = memory;
  const fileText = await toFileText(editorText.replaceAll('\0', ''), memory.fileText);
  assertMemorySize(fileName, Buffer.byteLength(fileText));
  const { default: writeFileAtomic } = await import('write-file-atomic');
  try {
    // A rename would also replace a read-only file.
    if (memoryVersion !== MISSING_FILE_VERSION) await access(realPath, constants.W_OK);
    await writeFileAtomic(realPath, fileText);
  } catch (error) {
    if (!PERMISSION_ERROR_CODES.has((error as NodeJS.ErrnoException).code)) throw error;
    throw new CommandError(
      'forbidden',
      `${realPath} is not writable`,
      `${fileName} or its folder is read-only. Change that on your desktop, then save again.`,
    );
  }
  return getVersion(fileText);
}
