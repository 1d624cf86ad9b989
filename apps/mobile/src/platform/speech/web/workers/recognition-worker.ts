import type { RecognitionResult } from '@voice-coding/voice';
import { expose } from 'comlink';
import { configureRuntime } from '../models/onnx-runtime.ts';
import { loadTranscriber, type Transcriber } from '../models/transcriber.ts';
import { freeBytes, type ModelFiles } from '../speech-assets.ts';
import type { TranscriptionRequest } from '../speech-models.ts';

/** Threads busy-wait during a job, so two cores stay free for speech detection and the page. */
const THREAD_COUNT = crossOriginIsolated && navigator.hardwareConcurrency >= 4 ? 2 : 1;

const activeJobIds = new Set<number>();
const { port1, port2 } = new MessageChannel();
let transcribe: Transcriber;

/** Inference only awaits microtasks; a task lets `cancel` messages in, without a timer's 4 ms. */
function waitForNextTask(): Promise<unknown> {
  return new Promise((resolve) => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

const recognitionWorker = {
  async load(files: Omit<ModelFiles, 'silero'>): Promise<void> {
    configureRuntime(files.runtime, THREAD_COUNT);
    transcribe = await loadTranscriber(files);
    freeBytes(files.runtime);
  },
  transcribe(jobId: number, request: TranscriptionRequest): Promise<RecognitionResult> {
    activeJobIds.add(jobId);
    const shouldContinue = (): Promise<boolean> =>
      waitForNextTask().then(() => activeJobIds.has(jobId));
    return transcribe(request, shouldContinue).finally(() => activeJobIds.delete(jobId));
  },
  cancel(jobId: number): void {
    activeJobIds.delete(jobId);
  },
};

export type RecognitionWorker = typeof recognitionWorker;

expose(recognitionWorker);
