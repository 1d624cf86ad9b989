import { setTimeout as delay } from 'node:timers/promises';

let loading: Promise<void> | undefined;

async function importSdk(): Promise<void> {
  await delay(1);
  await import('@agentclientprotocol/sdk');
  await delay(1);
}

/**
 * Call before importing a module that uses the SDK. Loading it blocks the event loop for about
 * 60 ms, so I/O is served before and after that, and the caller's own work does not add to it.
 */
export function loadAcpSdk(): Promise<void> {
  return (loading ??= importSdk());
}
