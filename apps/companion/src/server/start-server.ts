import { systemClock } from '@voice-coding/protocol';
import { createCompanion, type Companion, type CompanionOptions } from '../companion.ts';
import { startControlServer, type ServerStatus } from '../control/control-server.ts';
import { createFileLogger, getLogPath } from '../logging/file-logger.ts';
import type { Logger } from '../logging/logger.ts';
import { startDailyBackups } from '../storage/backups/daily-backups.ts';
import { getDataPaths } from '../storage/data-paths.ts';
import { tryLockFile } from '../storage/file-lock.ts';
import { startDeviceListener, type DeviceListenerOptions } from '../transport/device-listener.ts';
import { nodeRandomSource } from '../transport/node-primitives.ts';
import { startWebListener, type WebListenerOptions } from '../web/web-listener.ts';

type SystemServices = 'clock' | 'random' | 'logger';

export interface ServerOptions
  extends Omit<CompanionOptions, SystemServices>, Partial<Pick<CompanionOptions, SystemServices>> {
  deviceListener: DeviceListenerOptions;
  webListener: WebListenerOptions;
}

/** A companion with its device, web and control listeners. */
export interface CompanionServer {
  companion: Companion;
  logger: Logger;
  getStatus: () => ServerStatus;
  close: () => Promise<void>;
}

export class AlreadyRunningError extends Error {
  override readonly name = 'AlreadyRunningError';
}

/** Rejects with `AlreadyRunningError` or a listener's error, and then leaves nothing open. */
export async function startServer(options: ServerOptions): Promise<CompanionServer> {
  const { dataDirectory, clock = systemClock, random = nodeRandomSource } = options;
  // Locked first, because crash recovery would end the processes of a running instance.
  const releaseLock = tryLockFile(getDataPaths(dataDirectory).instanceLock);
  if (!releaseLock) {
    throw new AlreadyRunningError(`another companion is using dataDirectory ${dataDirectory}`);
  }
  const resources = new AsyncDisposableStack();
  resources.defer(releaseLock);
  try {
    const logger = options.logger ?? createFileLogger(getLogPath(dataDirectory), clock);
    const companion = createCompanion({ ...options, clock, random, logger });
    resources.defer(companion.close);
    resources.defer(startDailyBackups({ ...options, clock, logger }));
    const deviceListener = await startDeviceListener(companion, options.deviceListener);
    resources.defer(deviceListener.close);
    const webListener = await startWebListener(companion, options.webListener);
    resources.defer(webListener.close);

    const { publicOrigin } = options.webListener;
    companion.browser.blockEndpoint(`*:${deviceListener.port}`);
    companion.browser.blockEndpoint(`*:${new URL(webListener.url).port}`);
    if (publicOrigin) {
      const { hostname, port } = new URL(publicOrigin);
      companion.browser.blockEndpoint(`${hostname}:${port || '443'}`);
    }

    const getStatus = (): ServerStatus => ({
      pid: process.pid,
      dataDirectory,
      port: deviceListener.port,
      webUrl: webListener.url,
      publicOrigin: publicOrigin ?? null,
      addresses: deviceListener.listAddresses(),
    });
    const controlServer = await startControlServer(dataDirectory, companion, getStatus);
    resources.defer(controlServer.close);

    logger.info('companion started', { pid: process.pid, port: deviceListener.port });
    resources.defer(() => logger.info('companion stopping'));
    return { companion, logger, getStatus, close: () => resources.disposeAsync() };
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
}
