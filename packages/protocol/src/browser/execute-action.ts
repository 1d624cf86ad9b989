import * as z from 'zod';
import { CommandError } from '../command-error.ts';
import type {
  BrowserAction,
  BrowserResult,
  DialogAnswer,
  PageDialog,
  PageImage,
  PageState,
} from '../schemas/browser.ts';
import { buildPageScript } from './page-script.ts';
import type { PageTracker } from './page-tracker.ts';

const scriptResultSchema = z.object({
  text: z.string().optional(),
  matchCount: z.int().optional(),
  disabledElement: z.enum(['target', 'submitButton']).optional(),
});

/** The desktop's Chromium page or a phone's web view. Navigation functions need not wait for the load. */
export interface WebViewDriver {
  tracker: PageTracker;
  navigate: (url: string) => void;
  goBack: () => void;
  goForward: () => void;
  reload: () => void;
  evaluateScript: (expression: string, actionName: BrowserAction['name']) => Promise<unknown>;
  captureImage: () => Promise<PageImage>;
  answerDialog: (answer: DialogAnswer) => Promise<void>;
}

export function describeDialog({ kind, message }: PageDialog): string {
  return `${kind} dialog ${JSON.stringify(message)}`;
}

/** An open dialog admits only its own answer. */
export function checkDialogAdmitsAction({ dialog }: PageState, action: BrowserAction): void {
  if (action.name === 'answerDialog' && action.dialogId !== dialog?.id) {
    throw new CommandError(
      'conflict',
      `browser answerDialog rejected: dialogId ${action.dialogId} is no longer open`,
      'The page’s question is no longer open.',
    );
  }
  if (action.name !== 'answerDialog' && dialog) {
    throw new CommandError(
      'conflict',
      `browser ${action.name} rejected: the page is blocked by the ${describeDialog(dialog)}, which must be answered first`,
      'Answer the page’s question first.',
    );
  }
}

async function runPageScript(
  driver: WebViewDriver,
  action: BrowserAction,
): Promise<string | undefined> {
  const { text, matchCount, disabledElement } = scriptResultSchema.parse(
    await driver.evaluateScript(buildPageScript(action), action.name),
  );
  if (!('target' in action)) return text;
  const target = `target ${JSON.stringify(action.target)}`;
  if (disabledElement) {
    throw new CommandError(
      'conflict',
      disabledElement === 'target'
        ? `browser ${action.name} rejected: ${target} is disabled`
        : `browser type entered the text but did not submit: the submit button of ${target} is disabled`,
    );
  }
  if (matchCount === undefined) return undefined;
  throw new CommandError(
    matchCount === 0 ? 'not_found' : 'invalid_input',
    `browser ${action.name} rejected: ${target} matches ${matchCount} elements, expected 1`,
  );
}

/** Gives an action the same meaning on every device. A dialog ends it early, with `page.dialog` set. */
export async function executeBrowserAction(
  driver: WebViewDriver,
  action: BrowserAction,
): Promise<BrowserResult> {
  const { getPage, updatePage, waitForLoad, raceWithDialog } = driver.tracker;
  checkDialogAdmitsAction(getPage(), action);

  /** Android reports a load only once the server has responded. */
  function startLoad(startNavigation: () => void): void {
    updatePage({ isLoading: true, loadError: null });
    startNavigation();
  }

  switch (action.name) {
    case 'snapshot':
      return { image: await raceWithDialog(driver.captureImage()), page: getPage() };
    case 'readText':
      return { text: await raceWithDialog(runPageScript(driver, action)), page: getPage() };
    case 'click':
    case 'type':
      await raceWithDialog(runPageScript(driver, action));
      break;
    case 'answerDialog':
      await driver.answerDialog(action);
      break;
    case 'navigate':
      startLoad(() => driver.navigate(action.url));
      break;
    case 'back':
      if (getPage().canGoBack) startLoad(driver.goBack);
      break;
    case 'forward':
      if (getPage().canGoForward) startLoad(driver.goForward);
      break;
    case 'reload':
      startLoad(driver.reload);
  }
  await waitForLoad();
  return { page: getPage() };
}
