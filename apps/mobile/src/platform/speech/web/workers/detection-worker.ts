import { expose } from 'comlink';
import { configureRuntime } from '../models/onnx-runtime.ts';
import { loadSpeechDetector, type SpeechDetector } from '../models/silero.ts';

let detectSpeech: SpeechDetector;

const detectionWorker = {
  async load(runtime: Uint8Array, model: Uint8Array): Promise<void> {
    configureRuntime(runtime);
    detectSpeech = await loadSpeechDetector(model);
  },
  detectSpeech: (samples: Float32Array, isFirstFrame: boolean): Promise<number> =>
    detectSpeech(samples, isFirstFrame),
};

export type DetectionWorker = typeof detectionWorker;

expose(detectionWorker);
