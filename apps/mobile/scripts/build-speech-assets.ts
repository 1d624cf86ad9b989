// Writes the web build's speech workers and model files to `public/speech`, which Expo serves and
// exports unchanged. Metro cannot bundle an audio worklet or the ONNX runtime's ES module.
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'rolldown';
import {
  MODEL_FILE_NAMES,
  SPEECH_ASSET_PATH,
  type ModelFiles,
} from '../src/platform/speech/web/speech-assets.ts';
import { MODEL_SOURCE_PATHS } from './model-source-paths.ts';

const appDirectory = path.join(import.meta.dirname, '..');
const sourceDirectory = path.join(appDirectory, 'src/platform/speech/web');
const outputDirectory = path.join(appDirectory, 'public', SPEECH_ASSET_PATH);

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
