import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { resolveLoginEnvironment } from './environment.ts';

test('keeps the environment when the login shell cannot be run', async () => {
  const environment = { SHELL: join(import.meta.dirname, 'missing-shell'), PATH: '/bin' };

  expect(await resolveLoginEnvironment(environment)).toEqual(environment);
});

test.each([
  ['another shell', 'case $- in *i*) PATH=/tools:$PATH; exec /bin/sh ;; esac'],
  ['a program that needs a terminal', 'PATH=/tools:$PATH; case $- in *i*) exec false ;; esac'],
])('reads PATH from a start-up file that ends in `exec` of %s', async (_name, text) => {
  const HOME = mkdtempSync(join(tmpdir(), 'login-home-'));
  onTestFinished(() => rmSync(HOME, { recursive: true }));
  writeFileSync(join(HOME, '.bash_profile'), text);

  const { PATH } = await resolveLoginEnvironment({ HOME, SHELL: '/bin/bash', PATH: '/bin' });

  expect(PATH.split(delimiter)).toContain('/tools');
});

test('removes what `npm start` added, which would configure npm in the projects of the user', async () => {
  const directories = [
    '/app/node_modules/.bin',
    '/npm/run-script/lib/node-gyp-bin',
    '/own/node_modules/.bin',
    '/bin',
  ];

  const environment = await resolveLoginEnvironment({
    PATH: directories.join(delimiter),
    HOME: '/home/user',
    npm_lifecycle_event: 'start',
    npm_config_save_exact: 'true',
  });

  expect(environment).toEqual({ PATH: directories.slice(2).join(delimiter), HOME: '/home/user' });
});
