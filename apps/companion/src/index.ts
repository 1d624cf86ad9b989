export type { AgentLauncher } from './agents/agent-launcher.ts';
export type { AgentProfile } from './agents/agent-profile.ts';
export { createCompanion, type Companion, type CompanionOptions } from './companion.ts';
export { startDeviceListener, type DeviceListener } from './transport/device-listener.ts';
export { nodePrimitives } from './transport/node-primitives.ts';
export type { Environment } from './processes/environment.ts';
