import {
  browserActionParameters,
  checkDialogAdmitsAction,
  describeDialog,
  type BrowserAction,
  type BrowserResult,
  type PageDialog,
} from '@voice-coding/protocol';
import type * as z from 'zod';
import type { ApprovalService } from '../approvals/index.ts';
import type { McpService } from '../mcp/index.ts';
import type { McpToolContext, McpToolOutput } from '../mcp/mcp-tool.ts';
import type { BrowserViews } from './browser-views.ts';
import { DIALOG_TIMEOUT_MS } from './desktop-owner.ts';

const APPROVAL_TITLES: Record<BrowserAction['name'], string> = {
  navigate: 'Open a page in the browser',
  back: 'Go back in the browser',
  forward: 'Go forward in the browser',
  reload: 'Reload the page',
  snapshot: 'Take a snapshot of the page',
  readText: 'Read the page',
  click: 'Click on the page',
  type: 'Type into the page',
  answerDialog: 'Answer the page’s question',
};

const DESKTOP_DIALOG_HINT = `The user can answer it in the Browser tab, or you can call browser_answer_dialog. It is cancelled after ${DIALOG_TIMEOUT_MS / 60_000} minutes.`;
const DEVICE_DIALOG_HINT = 'Only the user can answer it, on the device that shows the page.';

/** The text that the user approves. An answer is shown with its dialog, in place of the id. */
function formatAction(url: string, action: BrowserAction, dialog: PageDialog | null): string {
  const parameters = { url, ...action, ...(dialog && { question: describeDialog(dialog) }) };
  return Object.entries(parameters)
    .filter(([key]) => key !== 'name' && key !== 'dialogId')
    .map(([key, value]) => `${key}: ${String(value)}`)
    .join('\n');
}

function formatResult({ page, text, image }: BrowserResult, dialogHint: string): McpToolOutput {
  if (page.dialog)
    return `URL: ${page.url}\nThe page is blocked by the ${describeDialog(page.dialog)}. ${dialogHint}`;
  if (page.loadError !== null) throw new Error(`${page.url} failed to load: ${page.loadError}`);
  const summary = `URL: ${page.url}\nTitle: ${page.title}${page.isLoading ? '\nThe page is still loading.' : ''}`;
  if (!image) return text === undefined ? summary : `${summary}\n\n${text}`;
  return [
    { type: 'text', text: summary },
    { type: 'image', mimeType: 'image/jpeg', data: image.data },
  ];
}

/** Gives agents the browser actions. Each call needs the user's approval, whatever the agent's mode. */
export function registerBrowserTools(
  mcp: Pick<McpService, 'registerTool'>,
  approvals: Pick<ApprovalService, 'requestApproval'>,
  views: BrowserViews,
): void {
  function getDialogHint(sessionId: string): string {
    return views.findOwner(sessionId)?.deviceId ? DEVICE_DIALOG_HINT : DESKTOP_DIALOG_HINT;
  }

  async function runApprovedAction(
    action: BrowserAction,
    { sessionId, signal }: McpToolContext,
  ): Promise<McpToolOutput> {
    const { name } = action;
    const approvedPage = views.findPage(sessionId);
    const url = name === 'navigate' ? action.url : approvedPage?.url;
    if (url === undefined)
      throw new Error(`browser ${name} rejected: no page is open; call browser_navigate first`);
    if (approvedPage) checkDialogAdmitsAction(approvedPage, action);
    const command = formatAction(url, action, approvedPage?.dialog ?? null);
    const state = await approvals.requestApproval(
      { sessionId, kind: 'tool', action: { type: 'tool' }, title: APPROVAL_TITLES[name], command },
      signal,
    );
    if (state !== 'approved')
      throw new Error(`browser ${name} rejected: the approval state is ${state}`);
    if (name !== 'navigate' && views.findPage(sessionId)?.url !== url) {
      throw new Error(
        `browser ${name} rejected: the page changed after the approval was requested`,
      );
    }
    return formatResult(await views.runAction(sessionId, action), getDialogHint(sessionId));
  }

  function registerAction<Input extends z.ZodRawShape>(
    name: string,
    description: string,
    input: Input,
    createAction: (parameters: z.infer<z.ZodObject<Input>>) => BrowserAction,
  ): void {
    mcp.registerTool({
      name,
      description,
      input,
      run: (parameters, context) => runApprovedAction(createAction(parameters), context),
    });
  }

  const { navigate, click, type, answerDialog } = browserActionParameters;
  registerAction(
    'browser_navigate',
    "Open an http or https URL in this session's browser, which the user also sees.",
    navigate,
    (input) => ({ name: 'navigate', ...input }),
  );
  registerAction('browser_click', 'Click an element.', click, (input) => ({
    name: 'click',
    ...input,
  }));
  registerAction('browser_type', 'Replace the text of a field.', type, (input) => ({
    name: 'type',
    ...input,
  }));
  registerAction('browser_back', 'Go to the previous page.', {}, () => ({ name: 'back' }));
  registerAction('browser_forward', 'Go to the next page.', {}, () => ({ name: 'forward' }));
  registerAction('browser_reload', 'Reload the page.', {}, () => ({ name: 'reload' }));
  registerAction('browser_snapshot', 'Take a screenshot.', {}, () => ({ name: 'snapshot' }));
  registerAction('browser_read_text', "Read the page's text.", {}, () => ({ name: 'readText' }));
  mcp.registerTool({
    name: 'browser_answer_dialog',
    description: "Answer the page's open alert, confirm, prompt or beforeunload dialog.",
    input: answerDialog,
    run(input, context) {
      const dialog = views.findPage(context.sessionId)?.dialog;
      if (!dialog) throw new Error('browser answerDialog rejected: no dialog is open');
      if (views.findOwner(context.sessionId)?.deviceId) throw new Error(DEVICE_DIALOG_HINT);
      return runApprovedAction({ name: 'answerDialog', dialogId: dialog.id, ...input }, context);
    },
  });
}
