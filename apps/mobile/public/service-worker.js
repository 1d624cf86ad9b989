// Lets the installed web app start while its companion is unreachable.
/* global self, caches, fetch, AbortSignal, Response */

const CACHE_NAME = 'entry';
const PAGE_PATH = '/';
/** The workers and the list of model chunks. The page caches the chunks itself. */
const SPEECH_ASSET_URL = /\/speech\/[^/]+$/;
/** A VPN that is off can leave a connection attempt pending instead of refusing it. */
const NETWORK_TIMEOUT_MS = 3000;

/** Replaces the cache's content with `response` and the scripts that it references. */
async function cacheEntry(response) {
  const cache = await caches.open(CACHE_NAME);
  const html = await response.clone().text();
  if (html === (await (await cache.match(PAGE_PATH))?.text())) return;

  const scriptPaths = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  await cache.addAll(scriptPaths);
  // The request's timeout may have aborted the body of `response` while the scripts loaded.
  await cache.put(PAGE_PATH, new Response(html, response));
  for (const request of await cache.keys()) {
    const isCurrent = [PAGE_PATH, ...scriptPaths].some((path) => request.url.endsWith(path));
    if (!isCurrent) await cache.delete(request);
  }
}

/** Every route has the same page. The network comes first, so a reachable companion always serves its own build. */
async function loadPage(event) {
  const signal = AbortSignal.timeout(NETWORK_TIMEOUT_MS);
  const response = await fetch(PAGE_PATH, { signal }).catch(() => Response.error());
  if (!response.ok) return (await caches.match(PAGE_PATH)) ?? response;
  event.waitUntil(cacheEntry(response.clone()));
  return response;
}

async function loadScript(request) {
  return (await caches.match(request)) ?? fetch(request);
}

/** The page releases its models when the microphone is off, and may need them again while offline. */
async function loadSpeechAsset({ url }) {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(url);
  const signal = cachedResponse && AbortSignal.timeout(NETWORK_TIMEOUT_MS);
  const response = await fetch(url, { signal }).catch(() => Response.error());
  if (!response.ok) return cachedResponse ?? response;
  return cache.put(url, response.clone()).then(
    () => response,
    () => cachedResponse ?? response,
  );
}

self.addEventListener('install', (event) => event.waitUntil(loadPage(event)));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(loadPage(event));
  else if (SPEECH_ASSET_URL.test(request.url)) event.respondWith(loadSpeechAsset(request));
  else if (request.destination === 'script') event.respondWith(loadScript(request));
});
