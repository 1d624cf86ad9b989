import {
  browserActionParameters,
  type BrowserAction,
  type BrowserResult,
} from '@voice-coding/protocol';
import type * as z from 'zod';
import type { ApprovalService } from '../approvals/index.ts';
import type { McpService } from '../mcp/index.ts';
import type { McpToolContext, McpToolOutput } from '../mcp/mcp-tool.ts';
import type { BrowserViews } from './browser-views.ts';

const APPROVAL_TITLES: Record<BrowserAction['name'], string> = {
  navigate: 'Open a page in the browser',
  back: 'Go back in the browser',
  forward: 'Go forward in the browser',
  reload: 'Reload the page',
  snapshot: 'Take a snapshot of the page',
  readText: 'Read the page',
  click: 'Click on the page',
  type: 'Type into the page',
};

function formatResult({ page, text, image }: BrowserResult): McpToolOutput {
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
  async function runApprovedAction(
    action: BrowserAction,
    { sessionId, signal }: McpToolContext,
  ): Promise<McpToolOutput> {
    const approvedUrl = views.findUrl(sessionId);
    const { name, ...parameters } = { url: approvedUrl, ...action };
    if (parameters.url === undefined)
      throw new Error(`browser ${name} rejected: no page is open; call browser_navigate first`);
    const command = Object.entries(parameters)
      .map(([key, value]) => `${key}: ${String(value)}`)
      .join('\n');
    const state = await approvals.requestApproval(
      { sessionId, kind: 'tool', action: { type: 'tool' }, title: APPROVAL_TITLES[name], command },
      signal,
    );
    if (state !== 'approved')
      throw new Error(`browser ${name} rejected: the approval state is ${state}`);
    if (name !== 'navigate' && views.findUrl(sessionId) !== approvedUrl) {
      throw new Error(
        `browser ${name} rejected: the page changed after the approval was requested`,
      );
    }
    return formatResult(await views.runAction(sessionId, action));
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

  const { navigate, click, type } = browserActionParameters;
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
}
