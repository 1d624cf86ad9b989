// Runs the published CPace and Noise test vectors: npm run test:conformance -- DIRECTORY
import { resolve } from 'node:path';
import { defaultExclude } from 'vitest/config';
import { startVitest } from 'vitest/node';

const [vectorDirectory] = process.argv.slice(2);
if (!vectorDirectory) {
  console.error('Pass the directory that holds cpace-ristretto255.json and noise-ik.json.');
  process.exit(2);
}

await startVitest([], {
  watch: false,
  config: false,
  include: ['packages/**/*.conformance.test.ts'],
  exclude: defaultExclude,
  env: { VECTOR_DIRECTORY: resolve(process.env.INIT_CWD ?? '.', vectorDirectory) },
});
