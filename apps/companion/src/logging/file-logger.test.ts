import { execFileSync } from 'node:child_process';
import { mkdtempDisposableSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { startTestCompanion } from '../../../../dev/test-companion/vitest.ts';
import { createFileLogger } from './file-logger.ts';

test('rotation keeps the latest records in two private files', () => {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'logs-'));
  const logPath = join(directory.path, 'test.log');
  const logger = createFileLogger(logPath, systemClock, 100);
  for (let index = 0; index < 7; index++) logger.warn('event', { index });

  const readIndexes = (path) =>
    readFileSync(path, 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).index);
  expect(readdirSync(directory.path)).toEqual(['test.log', 'test.log.1']);
  expect([`${logPath}.1`, logPath].map(readIndexes)).toEqual([[4, 5], [6]]);
  expect(statSync(logPath).mode & 0o777).toBe(0o600);
});

test('a failed write does not throw', () => {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'logs-'));
  const logger = createFileLogger(join(directory.path, 'logs', 'test.log'), systemClock);
  rmSync(join(directory.path, 'logs'), { recursive: true });
  expect(() => logger.error('event')).not.toThrow();
});

test.skipIf(process.platform === 'win32')('a partial write leaves no incomplete record', () => {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'logs-'));
  const logPath = join(directory.path, 'test.log');
  const source = `
    const logger = require('./file-logger.ts').createFileLogger(process.argv[1], Date);
    for (const message of ['before', 'x'.repeat(2000), 'after']) logger.info(message);`;
  const script = 'ulimit -f 1 && exec "$0" --eval "$@"';
  execFileSync('sh', ['-c', script, process.execPath, source, logPath], {
    cwd: import.meta.dirname,
  });

  const lines = readFileSync(logPath, 'utf8').trim().split('\n');
  expect(lines.map((line) => JSON.parse(line).message)).toEqual(['before', 'after']);
});

test('the log of a pairing and a failed turn holds no PIN, token or message text', async () => {
  const companion = await startTestCompanion();
  const { host } = await companion.pairClient();
  const pin = await companion.createPin();
  const { token } = await companion.request('pairing.createToken', {});
  const { id: sessionId } = await companion.createSession();
  companion.agent.setScript('', [
    { type: 'echo' },
    { type: 'fail', message: 'confidential error' },
  ]);

  await host.channel.request('user.message', { sessionId, text: 'confidential prompt' });
  await expect.poll(() => host.stores.sessions.getState().get(sessionId).status).toBe('error');

  expect(companion.readLog()).toContain('companion started');
  for (const secret of [pin, token, 'confidential'])
    expect(companion.readLog()).not.toContain(secret);
});
