import type { RequestHandler } from 'sirv';
import type { WebApp } from './web-listener.ts';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // The speech models run on WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web and xterm.js insert style elements.
  "style-src 'self' 'unsafe-inline'",
  // A page can also pair with another companion on this machine, or one behind an SSH tunnel.
  "connect-src 'self' ws://127.0.0.1:* ws://localhost:*",
  "img-src 'self' data: blob:",
  // The app generates the inaudible track of its media session.
  'media-src data:',
  "object-src 'none'",
  "frame-src 'none'",
  "frame-ancestors 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const SECURITY_HEADERS = new Map([
  ['Content-Security-Policy', CONTENT_SECURITY_POLICY],
  // With the opener policy, this isolates the page, which the speech recognizer's threads require.
  ['Cross-Origin-Embedder-Policy', 'require-corp'],
  ['Cross-Origin-Opener-Policy', 'same-origin'],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Permissions-Policy', 'microphone=(self), camera=(), geolocation=()'],
  ['Referrer-Policy', 'no-referrer'],
  ['X-Content-Type-Options', 'nosniff'],
]);

/** The bundler puts a content hash in these files' names. */
const IMMUTABLE_PATH = /^\/(_expo\/static|assets)\/.+\.\w+$/;

async function createFileHandler(directory: string): Promise<RequestHandler> {
  const { default: sirv } = await import('sirv');
  return sirv(directory, {
    // Looks files up per request, so a rebuild needs no restart.
    dev: true,
    single: true,
    etag: true,
    gzip: true,
    setHeaders(response, pathname) {
      if (IMMUTABLE_PATH.test(pathname)) {
        response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
      }
    },
  });
}

/** Serves a web build. Requests wait until `buildDirectory` resolves. */
export function createStaticApp(buildDirectory: Promise<string>): WebApp {
  let fileHandler: Promise<RequestHandler> | undefined;
  return {
    async handleRequest(request, response) {
      fileHandler ??= buildDirectory.then(createFileHandler);
      const serveFile = await fileHandler;
      serveFile(request, response.setHeaders(SECURITY_HEADERS));
    },
  };
}
