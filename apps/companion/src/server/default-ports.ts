import { DEFAULT_DEVICE_PORT } from '@voice-coding/protocol';

export const DEFAULT_PORTS = { port: DEFAULT_DEVICE_PORT, webPort: DEFAULT_DEVICE_PORT + 1 };
