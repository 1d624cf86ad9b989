// Writes the speech workers and model files below the web root that the first argument names. Metro
// cannot bundle an audio worklet or the ONNX runtime's ES module, and Expo would copy files in
// `public` into the phone builds too.
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'rolldown';
import {
  MODEL_FILE_NAMES,
  SPEECH_ASSET_PATH,
  type ModelFiles,
} from '../src/platform/speech/web/speech-assets.ts';
import { MODEL_SOURCE_PATHS } from './model-source-paths.ts';

const webRootDirectory = process.argv[2];
if (!webRootDirectory) throw new Error('usage: build-speech-assets.ts WEB_ROOT_DIRECTORY');
const sourceDirectory = path.join(import.meta.dirname, '../src/platform/speech/web');
const outputDirectory = path.join(webRootDirectory, SPEECH_ASSET_PATH);

await Promise.all([
  ...['detection-worker', 'recognition-worker', 'microphone-worklet'].map((name) =>
    build({
      input: path.join(sourceDirectory, 'workers', `${name}.ts`),
      platform: 'browser',
      output: { file: path.join(outputDirectory, `${name}.js`), minify: true },
    }),
  ),
  ...(Object.keys(MODEL_FILE_NAMES) as (keyof ModelFiles)[]).map((key) =>
    cp(MODEL_SOURCE_PATHS[key], path.join(outputDirectory, MODEL_FILE_NAMES[key])),
  ),
]);
