import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SimulatedAgents } from './simulated-agent.ts';

/** Tracks which state of one companion process's database would survive a power loss. */
export interface SimulatedDisk {
  syncFile: () => Promise<void>;
  /** Replaces the database in `directory` by the last synced state. */
  restoreSyncedState: (directory: string) => void;
}

interface SyncedState {
  files: [fileName: string, content: Buffer][];
  promptCount: number;
  editCount: number;
}

function listDatabaseFiles(directory: string): string[] {
  return readdirSync(directory).filter((fileName) => fileName.includes('.sqlite'));
}

export function createSimulatedDisk(
  dataDirectory: string,
  { prompts, editedFileNames }: SimulatedAgents,
  waitForDisk: () => Promise<void>,
): SimulatedDisk {
  let syncedState = readState();
  let isSyncing = false;

  function readState(): SyncedState {
    return {
      files: listDatabaseFiles(dataDirectory).map((fileName) => [
        fileName,
        readFileSync(join(dataDirectory, fileName)),
      ]),
      promptCount: prompts.length,
      editCount: editedFileNames.length,
    };
  }

  return {
    async syncFile() {
      const state = readState();
      isSyncing = true;
      await waitForDisk();
      isSyncing = false;
      syncedState = state;
    },
    restoreSyncedState(directory) {
      const { files, promptCount, editCount } = syncedState;
      for (const fileName of listDatabaseFiles(directory)) rmSync(join(directory, fileName));
      for (const [fileName, content] of files) writeFileSync(join(directory, fileName), content);
      // Prompts and decisions reach an agent while their sync runs. The invariants exempt only
      // those whose sync the power loss interrupts.
      if (!isSyncing) return;
      prompts.length = promptCount;
      editedFileNames.length = editCount;
    },
  };
}
