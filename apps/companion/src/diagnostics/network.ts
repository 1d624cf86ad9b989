import { once } from 'node:events';
import { createServer } from 'node:net';
import { formatHostAddress, type ReportedAddress } from '@voice-coding/protocol';
import type { Finding } from './finding.ts';

export async function checkFreePort(name: string, port: number, option: string): Promise<Finding> {
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return { name, status: 'ok', detail: `${port} is free` };
  } catch {
    const remedy = `Stop the program that uses it, or choose another port with ${option}.`;
    return { name, status: 'error', detail: `${port} is in use`, remedy };
  } finally {
    server.close();
  }
}

export function checkAddresses(addresses: ReportedAddress[]): Finding {
  const name = 'Addresses';
  const detail = addresses
    .filter(({ kind }) => kind !== 'loopback')
    .map((address) => `${address.label} ${formatHostAddress(address)}`)
    .join(', ');
  if (detail) return { name, status: 'ok', detail };
  const remedy =
    'Join the phone’s Wi-Fi network or start Tailscale, and do not limit --host to loopback.';
  return { name, status: 'warning', detail: 'none that a phone can reach', remedy };
}
