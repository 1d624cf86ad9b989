import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { devNull } from 'node:os';
import { join } from 'node:path';

/** Copies the sample project to `directory` and commits it on `main`, ignoring the user's git settings. */
export function createSampleRepository(directory: string): void {
  cpSync(join(import.meta.dirname, 'sample-repository'), directory, { recursive: true });
  const env = { PATH: process.env.PATH, GIT_CONFIG_GLOBAL: devNull, GIT_CONFIG_NOSYSTEM: '1' };
  for (const args of [
    ['init', '--initial-branch=main'],
    ['config', 'user.name', 'Demo agent'],
    ['config', 'user.email', 'demo-agent@example.com'],
    ['add', '.'],
    ['commit', '--message', 'Add the duration parser'],
  ]) {
    execFileSync('git', args, { cwd: directory, env });
  }
}
