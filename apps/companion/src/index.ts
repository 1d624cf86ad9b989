export type { AgentLauncher } from './agents/agent-launcher.ts';
export type { AgentProfile } from './agents/agent-profile.ts';
export { CHROMIUM_PRIVACY_ARGS, findChromium } from './chromium/find-chromium.ts';
export { createCli } from './cli/context.ts';
export {
  addListenerOptions,
  tryStartServer,
  type ListenerOptions,
} from './cli/listener-options.ts';
export { formatPairing } from './cli/pair.ts';
export { createCompanion, type Companion, type CompanionOptions } from './companion.ts';
export { createControlClient, type ControlClient } from './control/control-client.ts';
export { getLogPath } from './logging/file-logger.ts';
export type { Environment } from './processes/environment.ts';
export { handleProcessEvents } from './server/process-lifecycle.ts';
export { startServer, type CompanionServer, type ServerOptions } from './server/start-server.ts';
export { startDeviceListener, type DeviceListener } from './transport/device-listener.ts';
export { nodePrimitives } from './transport/node-primitives.ts';
export { createStaticApp } from './web/static-app.ts';
export { ensureWebBuild } from './web/web-build.ts';
export { generateWebAssets, spawnExpo } from './web/web-export.ts';
export type { WebApp } from './web/web-listener.ts';
export { PRODUCTION_WEB_PROJECT, type WebProject } from './web/web-project.ts';
export { createWindowUrl, hasDisplay, openDesktopWindow } from './window/desktop-window.ts';
