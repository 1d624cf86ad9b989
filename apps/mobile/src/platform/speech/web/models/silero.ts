import { createTaskQueue } from '@voice-coding/protocol';
import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { concatenateSamples, FRAME_SAMPLE_COUNT, SAMPLE_RATE } from '../audio-format.ts';
import type { SpeechModels } from '../speech-models.ts';
import { getOutput } from './onnx-runtime.ts';

export type SpeechDetector = SpeechModels['detectSpeech'];

/** The model takes the end of the previous frame too; without it, it detects nothing. */
const CONTEXT_SAMPLE_COUNT = 64;

export async function loadSpeechDetector(model: Uint8Array): Promise<SpeechDetector> {
  const session = await InferenceSession.create(model);
  const sampleRate = new Tensor('int64', [SAMPLE_RATE], []);
  const initialMemory: { state: Tensor; context: Float32Array } = {
    state: new Tensor(new Float32Array(256), [2, 1, 128]),
    context: new Float32Array(CONTEXT_SAMPLE_COUNT),
  };
  let memory = initialMemory;

  const detectSpeech: SpeechDetector = async (samples, isFirstFrame) => {
    const { state, context } = isFirstFrame ? initialMemory : memory;
    const input = concatenateSamples([context, samples]);
    const outputs = await session.run({
      input: new Tensor(input, [1, input.length]),
      state,
      sr: sampleRate,
    });
    memory = { state: getOutput(outputs, 'stateN'), context: input.slice(-CONTEXT_SAMPLE_COUNT) };
    return Number(getOutput(outputs, 'output').data[0]);
  };

  // The first run is many times slower than the rest.
  await detectSpeech(new Float32Array(FRAME_SAMPLE_COUNT), true);
  const { enqueueTask } = createTaskQueue();
  return (samples, isFirstFrame) => enqueueTask(() => detectSpeech(samples, isFirstFrame));
}
