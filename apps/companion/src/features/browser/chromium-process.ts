import { CommandError, createTaskQueue } from '@voice-coding/protocol';
import type { BrowserContext, Page } from 'playwright-core';
import type { ProcessSupervisor } from '../../processes/index.ts';

/** One Chromium for all sessions. It runs only while it has a page. */
export interface ChromiumProcess {
  openPage: () => Promise<Page>;
  close: () => Promise<void>;
}

export function createChromiumProcess(
  profileDirectory: string,
  processes: Pick<ProcessSupervisor, 'createProcessTree'>,
  listBlockedEndpoints: () => string[],
): ChromiumProcess {
  let context: BrowserContext | undefined;
  let pageCount = 0;
  // A profile admits one process, so a launch must not overlap the previous exit.
  const { enqueueTask } = createTaskQueue();

  async function launchContext(): Promise<BrowserContext> {
    const { launchChromium } = await import('./launch-chromium.ts');
    const { environment, terminate } = await processes.createProcessTree(null);
    try {
      const launchedContext = await launchChromium({
        profileDirectory,
        environment,
        blockedEndpoints: listBlockedEndpoints(),
      });
      return launchedContext.once('close', () => {
        context = undefined;
        void enqueueTask(terminate);
      });
    } catch (error) {
      await terminate();
      if (error instanceof CommandError) throw error;
      throw new CommandError(
        'unavailable',
        `Chromium failed to start: ${String(error)}`,
        'Chromium didn’t start on your desktop. Run “npm run companion -- diagnose” there.',
      );
    }
  }

  return {
    openPage: () =>
      enqueueTask(async () => {
        context ??= await launchContext();
        const page = await context.newPage();
        pageCount++;
        return page.once('close', () => {
          pageCount--;
          void enqueueTask(async () => (pageCount === 0 ? context?.close() : undefined));
        });
      }),
    close: () => enqueueTask(async () => context?.close()),
  };
}
