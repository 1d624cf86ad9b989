// The entry of the worker thread. Each port that it receives gets an emulator of its own.
import { flushCompileCache } from 'node:module';
import { parentPort } from 'node:worker_threads';
import { serveEmulator } from './emulator.ts';

parentPort?.on('message', serveEmulator);
// A terminated worker would not write its cache.
flushCompileCache();
