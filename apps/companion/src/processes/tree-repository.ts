import type { Database } from 'better-sqlite3';
import type { ProcessIdentity } from './process-table.ts';
import type { TreeRecord } from './terminate-trees.ts';

export interface TreeRepository {
  listTrees: (bootId: string) => (TreeRecord & { runId: string })[];
  hasTrees: () => boolean;
  insertTree: (tag: string, runId: string, bootId: string) => void;
  saveRoot: (tag: string, root: ProcessIdentity) => void;
  deleteTree: (tag: string) => void;
  deleteAllTrees: () => void;
}

interface TreeRow {
  tag: string;
  runId: string;
  pid: number | null;
  startTime: number | null;
}

export function createTreeRepository(database: Database): TreeRepository {
  const selectByBoot = database.prepare<[string], TreeRow>(
    `SELECT tag, run_id AS runId, root_pid AS pid, root_start_time AS startTime
     FROM process_trees WHERE boot_id = ?`,
  );
  const insert = database.prepare<[string, string, string]>(
    'INSERT INTO process_trees (tag, run_id, boot_id) VALUES (?, ?, ?)',
  );
  const updateRoot = database.prepare<[number, number, string]>(
    'UPDATE process_trees SET root_pid = ?, root_start_time = ? WHERE tag = ?',
  );
  const deleteByTag = database.prepare<[string]>('DELETE FROM process_trees WHERE tag = ?');

  return {
    listTrees: (bootId) =>
      selectByBoot.all(bootId).map(({ pid, startTime, ...tree }) => ({
        ...tree,
        root: pid === null || startTime === null ? null : { pid, startTime },
      })),
    hasTrees: () => database.prepare('SELECT 1 FROM process_trees').get() !== undefined,
    insertTree: (tag, runId, bootId) => void insert.run(tag, runId, bootId),
    saveRoot: (tag, root) => void updateRoot.run(root.pid, root.startTime, tag),
    deleteTree: (tag) => void deleteByTag.run(tag),
    deleteAllTrees: () => void database.exec('DELETE FROM process_trees'),
  };
}
