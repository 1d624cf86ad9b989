import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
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
