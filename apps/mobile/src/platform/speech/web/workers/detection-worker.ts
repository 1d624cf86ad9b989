import { expose } from 'comlink';
import { configureRuntime } from '../models/onnx-runtime.ts';
import { loadSpeechDetector, type SpeechDetector } from '../models/silero.ts';
import { freeBytes, type ModelFiles } from '../speech-assets.ts';

let detectSpeech: SpeechDetector;

const detectionWorker = {
  async load({ runtime, silero }: Pick<ModelFiles, 'runtime' | 'silero'>): Promise<void> {
    configureRuntime(runtime);
    detectSpeech = await loadSpeechDetector(silero);
    freeBytes(runtime);
  },
  detectSpeech: (samples: Float32Array, isFirstFrame: boolean): Promise<number> =>
    detectSpeech(samples, isFirstFrame),
};

export type DetectionWorker = typeof detectionWorker;

expose(detectionWorker);
