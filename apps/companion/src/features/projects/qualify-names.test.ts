import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { qualifyNames } from './qualify-names.ts';

test.each([
  [
    ['/a/api', '/a/web'],
    ['api', 'web'],
  ],
  [
    ['/home/work/api', '/home/oss/API'],
    ['api (work)', 'API (oss)'],
  ],
  [
    ['/a/src/api', '/b/src/api', '/c/api'],
    [`api (${join('a/src')})`, `api (${join('b/src')})`, 'api (c)'],
  ],
])('%j are named %j', (paths, expectedNames) => {
  const projects = paths.map((path) => ({ path: join(path), name: basename(path) }));
  expect(qualifyNames(projects).map(({ name }) => name)).toEqual(expectedNames);
});
