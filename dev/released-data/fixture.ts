import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { ClientOptions, KeyValueStorage } from '@voice-coding/client';
import { createMemoryStorage } from '../network/test-client.ts';
import type { TestCompanion } from '../test-companion/index.ts';
import { createRepositoryDriver } from '../test-repository/index.ts';

/** Paths are relative to the root directory; those of `committedFiles`, to the repository. */
interface FixtureFiles {
  repositoryPath: string;
  committedFiles: Record<string, string>;
  worktreePath: string;
  files: Record<string, string>;
}

type DeviceFixture = Record<'documents' | 'secrets', Record<string, unknown>>;

/** The data that one release stored, with its placeholders replaced for one test companion. */
export interface Fixture {
  readJson: (fileName: string) => unknown;
  createDeviceStorage: (fileName: string) => Pick<ClientOptions, 'storage' | 'secretStorage'>;
  /** Replaces the data of the companion, which must be stopped. */
  restoreDesktopData: () => void;
}

function createJsonStorage(valuesByKey: Record<string, unknown>): KeyValueStorage {
  return createMemoryStorage(
    new Map(Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

export function openFixture(
  directoryName: string,
  { rootDirectory, dataDirectory, port }: TestCompanion,
): Fixture {
  const readText = (fileName: string): string =>
    readFileSync(join(import.meta.dirname, directoryName, fileName), 'utf8')
      .replaceAll('{{root}}', rootDirectory)
      .replaceAll('"{{port}}"', String(port));
  const readJson = (fileName: string): unknown => JSON.parse(readText(fileName));

  function restoreFiles(fixtureFiles: FixtureFiles): void {
    const { repositoryPath, committedFiles, worktreePath, files } = fixtureFiles;
    const root = createRepositoryDriver(rootDirectory);
    const repository = createRepositoryDriver(root.getPath(repositoryPath));
    root.runGit('init', '--initial-branch=main', repositoryPath);
    repository.commitFiles(committedFiles);
    repository.runGit('worktree', 'add', '-b', basename(worktreePath), root.getPath(worktreePath));
    root.writeFiles(files);
  }

  return {
    readJson,
    createDeviceStorage(fileName) {
      const { documents, secrets } = readJson(fileName) as DeviceFixture;
      return { storage: createJsonStorage(documents), secretStorage: createJsonStorage(secrets) };
    },
    restoreDesktopData() {
      rmSync(dataDirectory, { recursive: true });
      mkdirSync(dataDirectory, { mode: 0o700 });
      restoreFiles(readJson('files.json') as FixtureFiles);
      // A dump restores an FTS5 table by writing to sqlite_schema, which defensive mode forbids.
      const databasePath = join(dataDirectory, 'companion.sqlite');
      const database = new DatabaseSync(databasePath, { defensive: false });
      database.exec(readText('companion.sql'));
      database.close();
    },
  };
}
