// The entry of a worker thread, which answers each list of terms with its results. `null` ends it.
import { parentPort, workerData } from 'node:worker_threads';
import SqliteDatabase from 'better-sqlite3';
import { prepareSearchQuery } from './search-query.ts';

const database = new SqliteDatabase(workerData as string, { readonly: true });
const searchMessages = prepareSearchQuery(database);

parentPort?.on('message', (terms: string[] | null) => {
  if (terms) {
    parentPort?.postMessage(searchMessages(terms));
  } else {
    database.close();
    parentPort?.close();
  }
});
