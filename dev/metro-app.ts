import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { connect, createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import {
  createStaticApp,
  generateWebAssets,
  PRODUCTION_WEB_PROJECT,
  spawnExpo,
  type WebApp,
} from '@voice-coding/companion';
import { SPEECH_ASSET_PATH } from '../apps/mobile/src/platform/speech/web/speech-assets.ts';

const METRO_HOST = '127.0.0.1';
const START_POLL_INTERVAL_MS = 250;
const ASSET_DIRECTORY = join(import.meta.dirname, 'dist/web-assets');
const METRO_VARIABLES = {
  // Unless headless, Expo announces the server over mDNS and downloads a debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
  // The first bundle must include the screens, which the entry imports dynamically.
  EXPO_NO_METRO_LAZY: '1',
};

/** Serves the production app from Metro's development server, which reloads it when its source changes. */
export interface MetroApp extends WebApp {
  /** Resolves when the first bundle is built. Metro ends with this process. */
  startMetro: () => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, METRO_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function createMetroApp(): Promise<MetroApp> {
  const metroAddress = { host: METRO_HOST, port: await findFreePort() };
  const metroUrl = `http://${METRO_HOST}:${metroAddress.port}`;
  const assetApp = createStaticApp(Promise.resolve(ASSET_DIRECTORY));

  return {
    async startMetro() {
      await generateWebAssets(PRODUCTION_WEB_PROJECT, ASSET_DIRECTORY);
      const args = ['start', '--localhost', '--port', String(metroAddress.port)];
      const metro = spawnExpo(PRODUCTION_WEB_PROJECT, args, METRO_VARIABLES);
      let page: Response | undefined;
      while (!page) {
        const exitStatus = metro.exitCode ?? metro.signalCode;
        if (exitStatus !== null) throw new Error(`Metro exited with ${exitStatus}`);
        page = await fetch(metroUrl).catch(() => delay(START_POLL_INTERVAL_MS, undefined));
      }
      const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
      if (bundlePath) await (await fetch(metroUrl + bundlePath)).arrayBuffer();
    },

    async handleRequest(request, response) {
      const { method, url: path, headers } = request;
      if (path?.startsWith(SPEECH_ASSET_PATH)) return assetApp.handleRequest(request, response);
      const metroRequest = request.pipe(createRequest({ ...metroAddress, method, path, headers }));
      const [metroResponse] = (await once(metroRequest, 'response')) as [IncomingMessage];
      await pipeline(
        metroResponse,
        response.writeHead(metroResponse.statusCode ?? 502, metroResponse.headers),
      );
    },

    handleUpgrade({ url = '/', headers }, socket, head) {
      if (url.startsWith('/socket.io/')) return;
      const headerLines = Object.entries(headers).map(
        ([name, value]) => `${name}: ${String(value)}`,
      );
      const metroSocket = connect(metroAddress);
      metroSocket.write([`GET ${url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
      metroSocket.write(head);
      pipeline(socket, metroSocket, socket).catch(() => socket.destroy());
    },
  };
}
