import { getCompileCacheDir } from 'node:module';
import { join } from 'node:path';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import { MAX_SCROLLBACK_LINES, type TerminalSize } from '@voice-coding/protocol';
import { describeError, type Logger } from '../../../logging/logger.ts';
import type { EmulatorOptions } from './messages.ts';

let worker: Worker | undefined;
let emulatorCount = 0;

function releaseWorker(): void {
  if (--emulatorCount > 0) return;
  void worker?.terminate();
  worker = undefined;
}

/**
 * Starts an emulator. All share one worker thread, which ends when their last port has closed.
 * If the thread fails, all ports close.
 */
export function startEmulator(size: TerminalSize, logger: Logger): MessagePort {
  const { port1, port2: port } = new MessageChannel();
  const options: EmulatorOptions = { port, size, scrollbackLineCount: MAX_SCROLLBACK_LINES };
  worker ??= new Worker(join(import.meta.dirname, 'worker-main.ts'), {
    // A worker does not inherit the cache, without which it would load Node's type stripper.
    env: { NODE_COMPILE_CACHE: getCompileCacheDir() ?? '' },
  }).on('error', (error) => logger.error('terminal emulator failed', describeError(error)));
  worker.postMessage(options, [port]);
  emulatorCount++;
  return port1.on('close', releaseWorker);
}
