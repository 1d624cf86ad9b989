import { CommandError } from '@voice-coding/protocol';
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
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** A profile admits one process, so a launch must not overlap the previous exit. */
  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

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
        void runExclusively(terminate);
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
      runExclusively(async () => {
        context ??= await launchContext();
        const page = await context.newPage();
        pageCount++;
        return page.once('close', () => {
          pageCount--;
          void runExclusively(async () => (pageCount === 0 ? context?.close() : undefined));
        });
      }),
    close: () => runExclusively(async () => context?.close()),
  };
}
