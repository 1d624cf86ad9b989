// Writes the speech workers and model files below the web root that the first argument names. Metro
// cannot bundle an audio worklet or the ONNX runtime's ES module, and Expo would copy files in
// `public` into the phone builds too.
import { hash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'rolldown';
import {
  MODEL_MANIFEST_NAME,
  SPEECH_ASSET_PATH,
  type ModelChunk,
} from '../src/platform/speech/web/speech-assets.ts';
import { readModelFiles } from './model-files.ts';

/** The most that an interrupted download loses of each file. */
const CHUNK_BYTE_COUNT = 1024 * 1024;

const webRootDirectory = process.argv[2];
if (!webRootDirectory) throw new Error('usage: build-speech-assets.ts WEB_ROOT_DIRECTORY');
const sourceDirectory = path.join(import.meta.dirname, '../src/platform/speech/web');
const outputDirectory = path.join(webRootDirectory, SPEECH_ASSET_PATH);

function writeChunks(name: string, content: Uint8Array): ModelChunk[] {
  // The web export compresses `.wasm` files.
  const extension = name === 'runtime' ? 'wasm' : 'bin';
  return Array.from({ length: Math.ceil(content.length / CHUNK_BYTE_COUNT) }, (_, index) => {
    const chunk = content.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT);
    const fileName = `chunks/${name}-${hash('sha256', chunk).slice(0, 16)}.${extension}`;
    writeFileSync(path.join(outputDirectory, fileName), chunk);
    return { path: SPEECH_ASSET_PATH + fileName, byteCount: chunk.length };
  });
}

mkdirSync(path.join(outputDirectory, 'chunks'), { recursive: true });
const manifest = Object.fromEntries(
  Object.entries(readModelFiles()).map(([name, content]) => [name, writeChunks(name, content)]),
);
writeFileSync(path.join(outputDirectory, MODEL_MANIFEST_NAME), JSON.stringify(manifest));

await Promise.all(
  ['download-worker', 'detection-worker', 'recognition-worker', 'microphone-worklet'].map((name) =>
    build({
      input: path.join(sourceDirectory, 'workers', `${name}.ts`),
      platform: 'browser',
      output: { file: path.join(outputDirectory, `${name}.js`), minify: true },
    }),
  ),
);
