import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function runInTemporaryDirectory<Result>(
  operation: (temporaryDirectory: string) => Promise<Result>,
): Promise<Result> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'voice-coding-diff-'));
  try {
    return await operation(temporaryDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
