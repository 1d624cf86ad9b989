import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { PHONE_VIEWPORT } from '../fixtures/viewports.ts';
import type { BrowserLauncher } from './browser-page.ts';

/** The tests run one at a time in a network namespace of their own, so the port is free. */
const DRIVER_URL = new URL('http://127.0.0.1:4444');

async function sendCommand<Value>(path: string, parameters: object = {}): Promise<Value> {
  const body = JSON.stringify(parameters);
  const response = await fetch(new URL(path, DRIVER_URL), { method: 'POST', body });
  if (!response.ok) throw new Error(`WebDriver command ${path} failed: ${await response.text()}`);
  return ((await response.json()) as { value: Value }).value;
}

/** Starts WebKitGTK on the X display of this process. */
export const launchWebKit: BrowserLauncher = async (environment, initScript) => {
  await using resources = new AsyncDisposableStack();
  const { DISPLAY, XAUTHORITY } = process.env;
  const driver = spawn('WebKitWebDriver', [`--port=${DRIVER_URL.port}`], {
    env: { ...environment, DISPLAY, XAUTHORITY, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    stdio: 'ignore',
    // The browser and its subprocesses join the driver's process group.
    detached: true,
  });
  await once(driver, 'spawn');
  const exit = once(driver, 'exit');
  resources.defer(async () => {
    if (driver.pid) process.kill(-driver.pid, 'SIGKILL');
    await exit;
  });
  await expect(() => fetch(new URL('/status', DRIVER_URL))).toPass();

  const browserOptions = {
    binary: join(import.meta.dirname, 'webkit-host.py'),
    args: [PHONE_VIEWPORT.width, PHONE_VIEWPORT.height, initScript].map(String),
  };
  const { sessionId } = await sendCommand<{ sessionId: string }>('/session', {
    capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': browserOptions } },
  });
  const sessionPath = `/session/${sessionId}`;
  const browserResources = resources.move();
  return {
    openUrl: (url) => sendCommand(`${sessionPath}/url`, { url }),
    startReload: () => sendCommand(`${sessionPath}/refresh`),
    evaluateExpression: (expression) =>
      sendCommand(`${sessionPath}/execute/sync`, { script: `return ${expression}`, args: [] }),
    async clickElement(selector) {
      const element = await sendCommand<Record<string, string>>(`${sessionPath}/element`, {
        using: 'css selector',
        value: selector,
      });
      await sendCommand(`${sessionPath}/element/${Object.values(element).join()}/click`);
    },
    [Symbol.asyncDispose]: () => browserResources.disposeAsync(),
  };
};
