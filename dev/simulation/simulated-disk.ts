import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Tracks which state of one companion process's database would survive a power loss. */
export interface SimulatedDisk {
  syncFile: () => Promise<void>;
  /** Replaces the database in `directory` by the last synced state. */
  restoreSyncedState: (directory: string) => void;
}

function listDatabaseFiles(directory: string): string[] {
  return readdirSync(directory).filter((fileName) => fileName.includes('.sqlite'));
}

export function createSimulatedDisk(
  dataDirectory: string,
  waitForDisk: () => Promise<void>,
): SimulatedDisk {
  const readFiles = (): [fileName: string, content: Buffer][] =>
    listDatabaseFiles(dataDirectory).map((fileName) => [
      fileName,
      readFileSync(join(dataDirectory, fileName)),
    ]);
  let syncedFiles = readFiles();

  return {
    async syncFile() {
      const files = readFiles();
      await waitForDisk();
      syncedFiles = files;
    },
    restoreSyncedState(directory) {
      for (const fileName of listDatabaseFiles(directory)) rmSync(join(directory, fileName));
      for (const [fileName, content] of syncedFiles)
        writeFileSync(join(directory, fileName), content);
    },
  };
}
