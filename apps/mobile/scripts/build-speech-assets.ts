// Writes the web build's speech workers and model files to `public/speech`, which Expo serves and
// exports unchanged. Metro cannot bundle an audio worklet or the ONNX runtime's ES module.
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'rolldown';
import { MODEL_FILE_NAMES, SPEECH_ASSET_PATH } from '../src/platform/speech/web/speech-assets.ts';

const appDirectory = path.join(import.meta.dirname, '..');
const sourceDirectory = path.join(appDirectory, 'src/platform/speech/web');
const packagesDirectory = path.join(appDirectory, '../../node_modules');
const moonshineDirectory = path.join(
  packagesDirectory,
  '@moonshine-ai/moonshine-js/dist/model/tiny/quantized',
);
const outputDirectory = path.join(appDirectory, 'public', SPEECH_ASSET_PATH);

const sourcePathByFileName = {
  [MODEL_FILE_NAMES.runtime]: path.join(
    packagesDirectory,
    'onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
  ),
  [MODEL_FILE_NAMES.silero]: path.join(
    packagesDirectory,
    '@ricky0123/vad-web/dist/silero_vad_v6.onnx',
  ),
  [MODEL_FILE_NAMES.encoder]: path.join(moonshineDirectory, 'encoder_model.onnx'),
  [MODEL_FILE_NAMES.decoder]: path.join(moonshineDirectory, 'decoder_model_merged.onnx'),
  [MODEL_FILE_NAMES.carrier]: path.join(sourceDirectory, 'models/decision-carrier.pcm'),
};

await Promise.all([
  ...['detection-worker', 'recognition-worker', 'microphone-worklet'].map((name) =>
    build({
      input: path.join(sourceDirectory, 'workers', `${name}.ts`),
      platform: 'browser',
      output: { file: path.join(outputDirectory, `${name}.js`), minify: true },
    }),
  ),
  ...Object.entries(sourcePathByFileName).map(([fileName, sourcePath]) =>
    cp(sourcePath, path.join(outputDirectory, fileName), { preserveTimestamps: true }),
  ),
]);
