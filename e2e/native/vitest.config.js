import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['e2e/native/*.test.ts'], hookTimeout: 20 * 60_000 },
});
