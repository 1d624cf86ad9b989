import { proxy, transfer, wrap } from 'comlink';
import { SPEECH_ASSET_PATH, type ModelFiles } from './speech-assets.ts';
import type { SpeechModels } from './speech-models.ts';
import type { DetectionWorker } from './workers/detection-worker.ts';
import type { DownloadWorker } from './workers/download-worker.ts';
import type { RecognitionWorker } from './workers/recognition-worker.ts';

/** The remainder of the progress bar stands for compiling the models. */
const DOWNLOAD_PROGRESS_SHARE = 0.9;
const LOAD_TIMEOUT_MS = 120_000;
const CALL_TIMEOUT_MS = 25_000;

/** Runs each model in its own worker, so that detection continues during recognition. */
export async function startModelWorkers(
  onProgress: (progress: number) => void,
): Promise<SpeechModels> {
  const workers = [
    startWorker('detection-worker.js'),
    startWorker('recognition-worker.js'),
  ] as const;
  const detection = wrap<DetectionWorker>(workers[0]);
  const recognition = wrap<RecognitionWorker>(workers[1]);
  const release = (): void => workers.forEach((worker) => worker.terminate());
  let jobCount = 0;

  try {
    const { silero, ...files } = await downloadInWorker((progress) =>
      onProgress(progress * DOWNLOAD_PROGRESS_SHARE),
    );
    const buffers = Object.values(files).map(({ buffer }) => buffer);
    const loads = [
      detection.load({ runtime: files.runtime, silero }),
      recognition.load(transfer(files, buffers)),
    ];
    await applyTimeout(Promise.all(loads), LOAD_TIMEOUT_MS);
  } catch (error) {
    release();
    throw error;
  }

  return {
    release,
    detectSpeech: (samples, isFirstFrame) =>
      applyTimeout(detection.detectSpeech(samples, isFirstFrame), CALL_TIMEOUT_MS),
    transcribe(request, signal) {
      const jobId = ++jobCount;
      // The listener's hints also hold functions, which a message cannot.
      const { vocabulary, expectsDecision, expectsConfirmation, expectedPhrases, prefersSpeed } =
        request.hints;
      const hints = {
        vocabulary,
        expectsDecision,
        expectsConfirmation,
        expectedPhrases,
        prefersSpeed,
      };
      signal.addEventListener('abort', () => void recognition.cancel(jobId));
      return applyTimeout(recognition.transcribe(jobId, { ...request, hints }), CALL_TIMEOUT_MS);
    },
  };
}

/** The responses hold about 100 MiB until a full garbage collection, or the end of their worker. */
async function downloadInWorker(onProgress: (progress: number) => void): Promise<ModelFiles> {
  const worker = startWorker('download-worker.js');
  let isRunning = true;
  try {
    return await new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error('download-worker.js did not start'));
      // Progress has its own message port, so a late report could follow the outcome.
      const reportProgress = proxy((progress: number) => {
        if (isRunning) onProgress(progress);
      });
      wrap<DownloadWorker>(worker).download(reportProgress).then(resolve, reject);
    });
  } finally {
    isRunning = false;
    worker.terminate();
  }
}

function startWorker(fileName: string): Worker {
  return new globalThis.Worker(SPEECH_ASSET_PATH + fileName, { type: 'module' });
}

/** A worker that has crashed or hangs never answers. */
function applyTimeout<Result>(call: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Speech worker did not answer within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
