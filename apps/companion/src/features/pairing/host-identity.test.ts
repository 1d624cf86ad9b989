import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemRandomSource } from '@voice-coding/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { loadHostIdentity } from './host-identity.ts';

function createDataDirectory() {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'host-identity-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true }));
  return {
    keyPath: join(dataDirectory, 'host.key'),
    loadIdentity: () => loadHostIdentity(dataDirectory, systemRandomSource),
  };
}

test.skipIf(process.platform === 'win32')('creates the key file once, with mode 0600', () => {
  const { keyPath, loadIdentity } = createDataDirectory();
  expect(loadIdentity().id).toBe(loadIdentity().id);
  expect(statSync(keyPath).mode & 0o777).toBe(0o600);
});

test('refuses a damaged key file with the remedy, and leaves it unchanged', () => {
  const { keyPath, loadIdentity } = createDataDirectory();
  writeFileSync(keyPath, 'v1 abc');
  expect(loadIdentity).toThrow(/restore it, or delete it/);
  expect(readFileSync(keyPath, 'utf8')).toBe('v1 abc');
});
