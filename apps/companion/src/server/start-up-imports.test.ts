import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

/** Prints the specifier of every import that the companion's own modules make at start-up. */
const TRACE_SOURCE = `
  import { registerHooks } from 'node:module';
  registerHooks({
    resolve(specifier, context, resolveNext) {
      if (context.parentURL?.includes('/apps/companion/src/')) console.log(specifier);
      return resolveNext(specifier, context);
    },
  });
  await import('./start-server.ts');
  await import('../cli/start.ts');`;

test('start-up loads no package that a feature could load on first use', () => {
  const specifiers = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', TRACE_SOURCE],
    {
      cwd: import.meta.dirname,
      encoding: 'utf8',
    },
  )
    .trim()
    .split('\n');

  const packageNames = new Set(
    specifiers.filter((specifier) => !/^(\.|node:)|package\.json$/.test(specifier)),
  );
  expect([...packageNames].sort()).toEqual([
    '@voice-coding/protocol',
    'better-sqlite3',
    'commander',
    'socket.io',
    'sodium-native',
    'zod',
  ]);
  expect(specifiers).not.toContain('node:http');
});
