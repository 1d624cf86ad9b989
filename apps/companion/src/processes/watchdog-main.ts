import { finished } from 'node:stream/promises';
import SqliteDatabase from 'better-sqlite3';
import { readBootId, readProcessTable } from './process-table.ts';
import { terminateTrees } from './terminate-trees.ts';
import { createTreeRepository } from './tree-repository.ts';

const [databasePath, runId] = process.argv.slice(2);
await finished(process.stdin.resume());

const database = new SqliteDatabase(databasePath, { readonly: true });
const trees = createTreeRepository(database).listTrees(await readBootId());
database.close();
// A restarted companion may already have recorded trees of its own.
await terminateTrees(
  trees.filter((tree) => tree.runId === runId),
  () => readProcessTable(process.env),
);
