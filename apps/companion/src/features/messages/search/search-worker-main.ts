// The entry of a worker thread, which answers each request with a page of results. `null` ends it.
import { parentPort, workerData } from 'node:worker_threads';
import SqliteDatabase from 'better-sqlite3';
import { prepareSearchQuery, type SearchRequest } from './search-query.ts';

const database = new SqliteDatabase(workerData as string, { readonly: true });
const searchMessages = prepareSearchQuery(database);

parentPort?.on('message', (request: SearchRequest | null) => {
  if (request) {
    parentPort?.postMessage(searchMessages(request));
  } else {
    database.close();
    parentPort?.close();
  }
});
