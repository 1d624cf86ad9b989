import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const APP_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'dist/bundle-test');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

function readOutputFiles(pattern) {
  return globSync(pattern, { cwd: OUTPUT_DIRECTORY }).map((path) =>
    readFileSync(join(OUTPUT_DIRECTORY, path)),
  );
}

/** Returns the repository-relative path of every module in the platform's bundles. */
function listModules(platform) {
  return readOutputFiles(`_expo/static/js/${platform}/*.map`)
    .map((json) => JSON.parse(json))
    .flatMap((sourceMap) => sourceMap.sections?.map(({ map }) => map) ?? sourceMap)
    .flatMap(({ sources }) => sources);
}

beforeAll(async () => {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(
    process.execPath,
    [expoCli, 'export', '--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    const bundles = readOutputFiles(`_expo/static/js/${platform}/*.hbc`);
    expect(bundles.map((bundle) => bundle.toString('hex', 0, 8))).toEqual([HERMES_MAGIC_NUMBER]);
  });

  test('has the system recognizer and keystore instead of the web implementations', () => {
    const modules = listModules(platform);
    expect(modules).toContainEqual(expect.stringContaining('/expo-speech-recognition/'));
    expect(modules).toContainEqual(expect.stringContaining('/expo-secure-store/'));
    expect(modules.filter((path) => /onnxruntime-web|idb-keyval/.test(path))).toEqual([]);
  });
});

test('the web bundle lacks expo-speech-recognition, which would call a cloud recognizer', () => {
  expect(listModules('web').filter((path) => path.includes('expo-speech-recognition'))).toEqual([]);
});

test.each(['ios', 'android', 'web'])('the %s bundle contains no development module', (platform) => {
  const modules = listModules(platform);
  expect(modules).toContain('/apps/mobile/src/root-component.tsx');
  expect(modules.filter((path) => /^\/(dev|e2e|benchmarks)\/|\.test\.tsx?$/.test(path))).toEqual(
    [],
  );
});

test('the export has no web speech model, which the phone builds would also receive', () => {
  expect(globSync('**/*.{onnx,wasm}', { cwd: OUTPUT_DIRECTORY })).toEqual([]);
});
