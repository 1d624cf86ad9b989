import { delimiter } from 'node:path';
import { expect, test } from 'vitest';
import { getUserEnvironment } from './user-environment.ts';

test('removes the variables and PATH entries of an npm script', () => {
  const environment = {
    HOME: '/home/user',
    PATH: ['/repository/node_modules/.bin', '/npm/lib/node-gyp-bin', '/usr/bin'].join(delimiter),
    INIT_CWD: '/repository',
    npm_lifecycle_event: 'start',
    npm_config_save_exact: 'true',
  };
  expect(getUserEnvironment(environment)).toEqual({ HOME: '/home/user', PATH: '/usr/bin' });
});

test('keeps the user’s own npm settings outside an npm script', () => {
  expect(getUserEnvironment({ npm_config_fund: 'false' })).toEqual({ npm_config_fund: 'false' });
});
