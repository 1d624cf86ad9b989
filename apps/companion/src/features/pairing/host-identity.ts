import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { hostname } from 'node:os';
import { deriveId, KEY_BYTES, type RandomSource } from '@voice-coding/protocol';
import { getDataPaths } from '../../storage/data-paths.ts';
import type { HostIdentity } from '../../transport/device-authority.ts';
import { nodePrimitives } from '../../transport/node-primitives.ts';

const KEY_FILE_PATTERN = /^v1 ([\da-f]{64})\s*$/;

function createKeyFile(keyPath: string, random: RandomSource): void {
  const content = `v1 ${Buffer.from(random.getBytes(KEY_BYTES)).toString('hex')}\n`;
  const temporaryPath = `${keyPath}.tmp`;
  writeFileSync(temporaryPath, content, { mode: 0o600, flush: true });
  renameSync(temporaryPath, keyPath);
}

/** Creates the host's key at the first start. A damaged key file is never replaced silently. */
export function loadHostIdentity(dataDirectory: string, random: RandomSource): HostIdentity {
  const keyPath = getDataPaths(dataDirectory).hostKey;
  if (!existsSync(keyPath)) createKeyFile(keyPath, random);
  const secretKeyHex = KEY_FILE_PATTERN.exec(readFileSync(keyPath, 'utf8'))?.[1];
  if (!secretKeyHex) {
    throw new Error(
      `${keyPath} is not a version 1 key file; restore it, or delete it and pair every device again`,
    );
  }
  const keyPair = nodePrimitives.createKeyPair(Buffer.from(secretKeyHex, 'hex'));
  return { id: deriveId(keyPair.publicKey), name: hostname().replace(/\..*/, ''), keyPair };
}
