import { expect, test } from 'vitest';
import lockfile from '../package-lock.json' with { type: 'json' };

// better-sqlite3 ships binaries and sets `gypfile: false`, but `npm ci` reads that field from the
// lockfile, where `npm install` omits it. Without it, `npm ci` needs Python, make and Node's headers.
test('keeps npm ci from running node-gyp for better-sqlite3', () => {
  expect(
    lockfile.packages['node_modules/better-sqlite3'].gypfile,
    'add "gypfile": false to "node_modules/better-sqlite3" in package-lock.json',
  ).toBe(false);
});

test('names no registry host', () => {
  const entries = Object.values(lockfile.packages);
  expect(entries.filter(({ resolved }) => resolved?.includes('://'))).toEqual([]);
});
