import { join } from 'node:path';
import { CommandError } from '@voice-coding/protocol';
import type { ProcessSupervisor } from '../../processes/index.ts';
import type { Caller } from '../../transport/command-registry.ts';
import type { ApprovalService } from '../approvals/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { McpService } from '../mcp/index.ts';
import type { SessionService } from '../sessions/index.ts';
import { registerBrowserTools } from './browser-tools.ts';
import { createBrowserViews } from './browser-views.ts';
import { createChromiumProcess } from './chromium-process.ts';
import type { DeviceOwner } from './device-owner.ts';
import type { Screencast } from './screencast.ts';

interface BrowserDependencies {
  sessions: Pick<SessionService, 'getSession'>;
  processes: Pick<ProcessSupervisor, 'createProcessTree'>;
  approvals: Pick<ApprovalService, 'requestApproval'>;
  mcp: McpService;
}

export interface BrowserService {
  /** Blocks the requests of pages to one of the companion's listeners. `endpoint` is `host:port`, where `*` matches any host. */
  blockEndpoint: (endpoint: string) => void;
}

export function registerBrowser(
  context: FeatureContext,
  { sessions, processes, approvals, mcp }: BrowserDependencies,
): BrowserService {
  const { commands, eventLog, dataDirectory, logger } = context;
  const blockedEndpoints: string[] = [];
  const chromium = createChromiumProcess(
    join(dataDirectory, 'browser-profile'),
    processes,
    logger,
    () => {
      const mcpPort = mcp.getPort();
      return mcpPort === undefined ? blockedEndpoints : [...blockedEndpoints, `*:${mcpPort}`];
    },
  );
  const views = createBrowserViews(context, chromium);

  function getDeviceOwner(sessionId: string, { device }: Caller): DeviceOwner {
    const owner = views.findOwner(sessionId);
    if (owner?.deviceId && owner.deviceId === device?.id) return owner;
    throw new CommandError(
      'forbidden',
      `the caller does not own the web view of sessionId ${sessionId}`,
    );
  }

  function getScreencast(sessionId: string): Promise<Screencast> {
    const owner = views.findOwner(sessionId);
    if (owner?.deviceId === null) return owner.getScreencast();
    throw new CommandError('not_found', `sessionId ${sessionId} has no page open on the desktop`);
  }

  context.onShutdown(chromium.close);
  eventLog.subscribe((event) => {
    if (event.type === 'session.removed') views.closeView(event.sessionId);
  });
  registerBrowserTools(mcp, approvals, views);

  commands.registerRequest('browser.open', async ({ sessionId, url, location }, { device }) => {
    await views.openUrl(
      sessions.getSession(sessionId).id,
      url,
      location === 'device' && device ? device.id : null,
    );
    return {};
  });
  commands.registerRequest('browser.run', ({ sessionId, action }) =>
    views.runAction(sessions.getSession(sessionId).id, action),
  );
  commands.registerRequest('browser.close', ({ sessionId }) => {
    views.closeView(sessionId);
    return {};
  });

  commands.registerRequest('browser.report', ({ sessionId, page }, caller) => {
    if (caller.device) getDeviceOwner(sessionId, caller).reportPage(caller.device.connection, page);
    return {};
  });
  commands.registerRequest('browser.respond', ({ sessionId, requestId, response }, caller) => {
    getDeviceOwner(sessionId, caller).settleRequest(requestId, response);
    return {};
  });

  commands.registerRequest('browser.subscribe', async ({ sessionId, viewport }, { device }) => {
    if (device) await (await getScreencast(sessionId)).subscribe(device.connection, viewport);
    return {};
  });
  commands.registerRequest('browser.acknowledge', async ({ sessionId }, { device }) => {
    if (device) (await getScreencast(sessionId)).acknowledge(device.connection);
    return {};
  });
  commands.registerRequest('browser.unsubscribe', async ({ sessionId }, { device }) => {
    if (device) (await getScreencast(sessionId)).unsubscribe(device.connection);
    return {};
  });
  commands.registerRequest('browser.input', async ({ sessionId, input }, { device }) => {
    await (await getScreencast(sessionId)).applyInput(input, device?.connection);
    return {};
  });

  return { blockEndpoint: (endpoint) => void blockedEndpoints.push(endpoint) };
}
