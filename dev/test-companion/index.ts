import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createStaticApp,
  getLogPath,
  startServer,
  type Companion,
  type CompanionOptions,
  type CompanionServer,
  type ServerOptions,
} from '@voice-coding/companion';
import type { Project } from '@voice-coding/protocol';
import { createDemoAgentProfile } from '../scripted-agent/profile.ts';
import { createCompanionDriver, LOOPBACK_HOST, type CompanionDriver } from './driver.ts';
import { createTestWorkspace, type TestWorkspace } from './workspace.ts';

/** `environment` and `agentProfiles` add to the defaults. */
export interface TestCompanionOptions extends Partial<Omit<CompanionOptions, 'dataDirectory'>> {
  /** Served by the web listener. Defaults to `web` in the root directory. */
  webBuildDirectory?: string;
  publicOrigin?: string;
}

export interface TestCompanion extends TestWorkspace, CompanionDriver {
  /** The device listener's port, on 127.0.0.1. */
  port: number;
  webUrl: string;
  /** The sample project. */
  project: Project;
  /** A restart replaces it. */
  getCompanion: () => Companion;
  readLog: () => string;
  stop: () => Promise<void>;
  /** Starts the stopped companion with the same data and ports. */
  start: () => Promise<void>;
  restart: () => Promise<void>;
  /** Stops the companion and its paired clients, and deletes its files. */
  close: () => Promise<void>;
}

/** Starts the real companion in this process, on loopback, with the demo agent as its default. */
export async function createTestCompanion(
  options: TestCompanionOptions = {},
): Promise<TestCompanion> {
  const workspace = createTestWorkspace();
  const driver = createCompanionDriver(workspace);
  const { webBuildDirectory = join(workspace.rootDirectory, 'web'), publicOrigin } = options;
  const companionOptions: Omit<ServerOptions, 'deviceListener' | 'webListener'> = {
    ...options,
    dataDirectory: workspace.dataDirectory,
    environment: { ...workspace.environment, ...options.environment },
    agentProfiles: [
      createDemoAgentProfile(workspace.agentStateDirectory),
      ...(options.agentProfiles ?? []),
    ],
  };
  const app = createStaticApp(Promise.resolve(webBuildDirectory));
  const startOnPorts = (port: number, webPort: number): Promise<CompanionServer> =>
    startServer({
      ...companionOptions,
      deviceListener: { host: LOOPBACK_HOST, port },
      webListener: { port: webPort, publicOrigin, app },
    });

  let server = await startOnPorts(0, 0);
  const { port, webUrl } = server.getStatus();
  const { project } = await driver.request('project.add', { path: workspace.projectDirectory });

  async function start(): Promise<void> {
    server = await startOnPorts(port, Number(new URL(webUrl).port));
  }

  return {
    ...workspace,
    ...driver,
    port,
    webUrl,
    project,
    getCompanion: () => server.companion,
    readLog: () => readFileSync(getLogPath(workspace.dataDirectory), 'utf8'),
    stop: () => server.close(),
    start,
    restart: () => server.close().then(start),
    async close() {
      await driver.closeClients();
      await server.close();
      await workspace.removeFiles();
    },
  };
}
