import { mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';

test('lists visible subdirectories in natural order, following symbolic links', async () => {
  const { request, homeDirectory, rootDirectory } = await startTestCompanion();
  for (const name of ['app 10', 'App 2', '.hidden']) mkdirSync(join(homeDirectory, name));
  writeFileSync(join(homeDirectory, 'notes.txt'), '');
  symlinkSync('App 2', join(homeDirectory, 'link'));
  symlinkSync('missing', join(homeDirectory, 'dangling'));

  const listing = await request('desktop.listDirectories', { path: '~' });

  expect(listing).toMatchObject({ path: homeDirectory, parentPath: rootDirectory });
  expect(listing.directories.map(({ name }) => name)).toEqual([
    'App 2',
    'app 10',
    'duration-parser',
    'link',
  ]);
});

test('a PIN-paired device can neither list directories nor change settings', async () => {
  const { host } = await (await startTestCompanion()).pairClient();
  await expect(
    host.channel.request('desktop.listDirectories', { path: '~' }),
  ).rejects.toMatchObject({ code: 'forbidden' });
  await expect(
    host.channel.request('desktop.setSettings', { keepAwake: false }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('prevents sleep during a turn, and on mains power while a phone is paired', async () => {
  const scopes = [];
  const companion = await startTestCompanion({ inhibitSleep: (scope) => scopes.push(scope) });
  const { host } = await companion.pairClient();
  const { id: sessionId } = await companion.createSession();

  await host.channel.request('user.message', { sessionId, text: 'hello' });
  await expect.poll(() => scopes).toEqual(['onMainsPower', 'always', 'onMainsPower']);
  expect(companion.agent.getPromptTexts()).toEqual(['hello']);

  await companion.request('device.revoke', { deviceId: host.record.getState().deviceId });
  expect(scopes.at(-1)).toBeNull();
});

test('keepAwake applies at once and survives a restart', async () => {
  let scope;
  const companion = await startTestCompanion({ inhibitSleep: (value) => (scope = value) });
  await companion.pairClient();
  await companion.restart();
  expect(scope).toBe('onMainsPower');

  await companion.request('desktop.setSettings', { keepAwake: false });
  expect(scope).toBeNull();
  await companion.restart();
  expect(scope).toBeNull();
  expect(await companion.request('desktop.getSettings', {})).toEqual({ keepAwake: false });
});
