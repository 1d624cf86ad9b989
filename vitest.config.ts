import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps,dev}/**/*.test.ts'],
    exclude: [...defaultExclude, '**/*.native.test.ts', '**/*.conformance.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
