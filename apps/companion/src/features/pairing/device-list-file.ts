import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';

const storedDevice = z.object({
  id: z.string(),
  name: z.string(),
  publicKey: z.codec(z.hex(), z.custom<Uint8Array>(), {
    decode: (hex) => Buffer.from(hex, 'hex'),
    encode: (bytes) => Buffer.from(bytes).toString('hex'),
  }),
  pairedAt: z.number(),
});
const deviceList = z.array(storedDevice);

export type StoredDevice = z.output<typeof storedDevice>;

/** Returns null for a missing or damaged file. */
export function readDeviceList(path: string): StoredDevice[] | null {
  try {
    return deviceList.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch {
    return null;
  }
}

/** Deletes the file if it cannot be updated, because it may list a revoked device. */
export function writeDeviceList(path: string, devices: StoredDevice[]): void {
  const content = deviceList.encode(devices);
  if (isDeepStrictEqual(content, deviceList.encode(readDeviceList(path) ?? []))) return;
  try {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    // In place: a power loss can undo a rename, which would bring back the previous list.
    writeFileSync(path, JSON.stringify(content), { mode: 0o600, flush: true });
  } catch (error) {
    rmSync(path, { force: true });
    throw error;
  }
}
