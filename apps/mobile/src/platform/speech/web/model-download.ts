import {
  MODEL_MANIFEST_NAME,
  SPEECH_ASSET_PATH,
  type ModelChunk,
  type ModelFiles,
  type ModelManifest,
} from './speech-assets.ts';

const CACHE_NAME = 'speech-models';
/** A mobile link can stall a response without ending it. */
const REQUEST_TIMEOUT_MS = 120_000;

/**
 * Each chunk is cached as it arrives, so a download resumes after a failure or a reload, and a new
 * build fetches only what has changed. `onProgress` receives the fraction of bytes that are present.
 */
export async function downloadModelFiles(
  onProgress: (progress: number) => void,
): Promise<ModelFiles> {
  const controller = new AbortController();
  const { signal } = controller;
  const response = await fetchAsset(SPEECH_ASSET_PATH + MODEL_MANIFEST_NAME, signal);
  const manifest = (await response.json()) as ModelManifest;
  const allChunks = Object.values(manifest).flat();
  // Without storage, as in some private windows, speech works but each load downloads again.
  const cache = await openCache(allChunks).catch(() => null);
  let loadedByteCount = 0;

  async function loadFile(chunks: ModelChunk[]): Promise<Uint8Array> {
    const file = new Uint8Array(countBytes(chunks));
    let offset = 0;
    for (const chunk of chunks) {
      file.set(await loadChunk(chunk, cache, signal), offset);
      signal.throwIfAborted();
      offset += chunk.byteCount;
      loadedByteCount += chunk.byteCount;
      onProgress(loadedByteCount / countBytes(allChunks));
    }
    return file;
  }

  const entries = Object.entries(manifest).map(
    async ([name, chunks]) => [name, await loadFile(chunks)] as const,
  );
  try {
    return Object.fromEntries(await Promise.all(entries)) as ModelFiles;
  } finally {
    controller.abort();
  }
}

/** Deletes the entries that are not in `chunks`. */
async function openCache(chunks: ModelChunk[]): Promise<Cache> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    if (!chunks.some(({ path }) => request.url.endsWith(path))) await cache.delete(request);
  }
  return cache;
}

async function loadChunk(
  { path, byteCount }: ModelChunk,
  cache: Cache | null,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const cachedContent = await cache
    ?.match(path)
    .then((response) => response?.arrayBuffer())
    .catch(() => undefined);
  if (cachedContent?.byteLength === byteCount) return new Uint8Array(cachedContent);

  const content = await (await fetchAsset(path, signal)).arrayBuffer();
  if (content.byteLength !== byteCount) {
    throw new Error(`GET ${path} returned ${content.byteLength} bytes; expected ${byteCount}`);
  }
  // A full storage quota only costs another download.
  await cache?.put(path, new Response(content)).catch(() => undefined);
  return new Uint8Array(content);
}

async function fetchAsset(path: string, signal: AbortSignal): Promise<Response> {
  const response = await fetch(path, {
    cache: 'no-store',
    priority: 'low',
    signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
  });
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return response;
}

function countBytes(chunks: ModelChunk[]): number {
  return chunks.reduce((sum, { byteCount }) => sum + byteCount, 0);
}
