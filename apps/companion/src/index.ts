export { createCompanion, type Companion, type CompanionOptions } from './companion.ts';
export { startDeviceListener, type DeviceListener } from './transport/device-listener.ts';
export { nodePrimitives } from './transport/node-primitives.ts';
