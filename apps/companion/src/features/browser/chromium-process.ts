import { once } from 'node:events';
import { getCompileCacheDir } from 'node:module';
import { join } from 'node:path';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import { CommandError, createTaskQueue } from '@voice-coding/protocol';
import { findChromium } from '../../chromium/find-chromium.ts';
import { describeError, type Logger } from '../../logging/logger.ts';
import type { Environment } from '../../processes/environment.ts';
import type { ProcessSupervisor } from '../../processes/index.ts';
import type { ChromiumOptions } from './chromium-worker/launch-chromium.ts';

/** One Chromium for all sessions, and the worker thread that drives it. Both run only while a view is open. */
export interface ChromiumProcess {
  /** Resolves to the port of a new `ChromiumView`. */
  openView: () => Promise<MessagePort>;
  close: () => Promise<void>;
}

export function createChromiumProcess(
  profileDirectory: string,
  processes: Pick<ProcessSupervisor, 'createProcessTree'>,
  logger: Logger,
  listBlockedEndpoints: () => string[],
): ChromiumProcess {
  let instance: { worker: Worker; terminated: Promise<void> } | undefined;
  let viewCount = 0;
  // A profile admits one process, so a launch must not overlap the previous exit.
  const { enqueueTask } = createTaskQueue();

  async function startWorker(environment: Environment): Promise<Worker> {
    const executablePath = await findChromium(environment);
    if (!executablePath) {
      throw new CommandError(
        'unavailable',
        'no Chromium, Chrome or Edge executable was found on PATH',
        'Install Chromium or Google Chrome on your desktop to open pages there.',
      );
    }
    const blockedEndpoints = listBlockedEndpoints();
    const options: ChromiumOptions = {
      executablePath,
      profileDirectory,
      environment,
      blockedEndpoints,
    };
    const worker = new Worker(join(import.meta.dirname, 'chromium-worker/worker-main.ts'), {
      workerData: options,
      // A worker does not inherit the cache, without which it would load Node's type stripper.
      env: { ...process.env, NODE_COMPILE_CACHE: getCompileCacheDir() ?? '' },
    }).on('error', (error) => logger.error('Chromium worker failed', describeError(error)));
    await once(worker, 'message').catch((error: unknown) => {
      throw new CommandError(
        'unavailable',
        `Chromium failed to start: ${String(error)}`,
        'Chromium didn’t start on your desktop. Run “npm run companion -- diagnose” there.',
      );
    });
    return worker;
  }

  async function launchInstance(): Promise<NonNullable<typeof instance>> {
    const { environment, terminate } = await processes.createProcessTree(null);
    try {
      const worker = await startWorker(environment);
      const exited = new Promise((resolve) => worker.once('exit', resolve));
      return { worker, terminated: exited.then(terminate) };
    } catch (error) {
      await terminate();
      throw error;
    }
  }

  /** Also completes an exit that Chromium began, since that closes every view. */
  async function stopInstance(): Promise<void> {
    const stoppedInstance = instance;
    instance = undefined;
    stoppedInstance?.worker.postMessage(null);
    await stoppedInstance?.terminated;
  }

  function releaseView(): void {
    viewCount--;
    void enqueueTask(async () => (viewCount === 0 ? stopInstance() : undefined));
  }

  return {
    openView: () =>
      enqueueTask(async () => {
        instance ??= await launchInstance();
        const { port1, port2 } = new MessageChannel();
        instance.worker.postMessage(port2, [port2]);
        viewCount++;
        return port1.once('close', releaseView);
      }),
    close: () => enqueueTask(stopInstance),
  };
}
