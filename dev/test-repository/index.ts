import { execFileSync } from 'node:child_process';
import { chmodSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { devNull } from 'node:os';
import { dirname, join } from 'node:path';

/** Changes a project as its developer would at the desk. Paths are relative to its directory. */
export interface RepositoryDriver {
  getPath: (path: string) => string;
  readFile: (path: string) => string;
  writeFiles: (contentByPath: Record<string, string | Uint8Array>) => void;
  /** Returns the trimmed standard output. */
  runGit: (...args: string[]) => string;
  commitFiles: RepositoryDriver['writeFiles'];
  /** Installs a POSIX shell script in `.git/hooks`. */
  writeHook: (name: string, script: string) => void;
}

export function createRepositoryDriver(directory: string): RepositoryDriver {
  const env = { PATH: process.env.PATH, GIT_CONFIG_GLOBAL: devNull, GIT_CONFIG_NOSYSTEM: '1' };
  const identityArgs = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  const driver: RepositoryDriver = {
    getPath: (path) => join(directory, path),
    readFile: (path) => readFileSync(driver.getPath(path), 'utf8'),
    writeFiles(contentByPath) {
      for (const [path, content] of Object.entries(contentByPath)) {
        mkdirSync(dirname(driver.getPath(path)), { recursive: true });
        writeFileSync(driver.getPath(path), content);
      }
    },
    runGit: (...args) =>
      execFileSync('git', [...identityArgs, ...args], {
        cwd: directory,
        env,
        encoding: 'utf8',
        stdio: 'pipe',
      }).trim(),
    writeHook(name, script) {
      const path = `.git/hooks/${name}`;
      driver.writeFiles({ [path]: `#!/bin/sh\n${script}\n` });
      chmodSync(driver.getPath(path), 0o755);
    },
    commitFiles(contentByPath) {
      driver.writeFiles(contentByPath);
      driver.runGit('add', '--all');
      driver.runGit('commit', '--quiet', '--message=Update files');
    },
  };
  return driver;
}

/** Returns `lineCount` distinct lines of TypeScript that each contain `label`. */
export function createSourceText(lineCount: number, label = 'value'): string {
  return Array.from(
    { length: lineCount },
    (_, index) => `export const item${index + 1} = createItem('${label}', ${index + 1});\n`,
  ).join('');
}

/** Gives `repository` a bare `origin` that has its `main`. */
export function addBareRemote(
  { rootDirectory }: { rootDirectory: string },
  repository: RepositoryDriver,
): RepositoryDriver {
  const directory = join(rootDirectory, 'remote.git');
  repository.runGit('init', '--bare', '--initial-branch=main', directory);
  repository.runGit('remote', 'add', 'origin', directory);
  repository.runGit('push', '--set-upstream', 'origin', 'main');
  return createRepositoryDriver(directory);
}
