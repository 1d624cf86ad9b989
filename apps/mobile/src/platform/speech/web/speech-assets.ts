/** Written by `scripts/build-speech-assets.ts` and served with the web app. */
export const SPEECH_ASSET_PATH = '/speech/';

export const MODEL_FILE_NAMES = {
  runtime: 'onnxruntime.wasm',
  silero: 'silero.onnx',
  encoder: 'moonshine-encoder.onnx',
  decoder: 'moonshine-decoder.onnx',
  maleCarrier: 'male-carrier.pcm',
  femaleCarrier: 'female-carrier.pcm',
} as const;

export type ModelFiles = Record<keyof typeof MODEL_FILE_NAMES, Uint8Array<ArrayBuffer>>;

/** `onProgress` receives the downloaded fraction in whole percents. */
export async function downloadModelFiles(
  onProgress: (progress: number) => void,
): Promise<ModelFiles> {
  const downloads = await Promise.all(
    Object.entries(MODEL_FILE_NAMES).map(async ([key, fileName]) => {
      const response = await fetch(SPEECH_ASSET_PATH + fileName, { priority: 'low' });
      if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
      return { key, response, byteCount: Number(response.headers.get('Content-Length')) };
    }),
  );
  const totalByteCount = downloads.reduce((sum, { byteCount }) => sum + byteCount, 0);
  let receivedByteCount = 0;
  let reportedPercent = 0;

  function countChunk(chunk: Uint8Array, controller: TransformStreamDefaultController): void {
    controller.enqueue(chunk);
    receivedByteCount += chunk.length;
    const percent = Math.min(100, Math.floor((100 * receivedByteCount) / totalByteCount));
    if (percent > reportedPercent) onProgress(percent / 100);
    reportedPercent = percent;
  }

  const entries = downloads.map(async ({ key, response }) => {
    const body = response.body?.pipeThrough(new TransformStream({ transform: countChunk }));
    return [key, new Uint8Array(await new Response(body).arrayBuffer())] as const;
  });
  return Object.fromEntries(await Promise.all(entries)) as ModelFiles;
}
