// The entry of a worker thread, which reads the directories in `workerData` and exits.
import { parentPort, workerData } from 'node:worker_threads';
import { readDirectory } from './read-directory.ts';

parentPort?.postMessage((workerData as string[]).map(readDirectory));
