import type { IncomingHttpHeaders } from 'node:http';

/** Any port, so that an SSH tunnel can forward from another one. */
const LOOPBACK_HOST_HEADER = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * Tells who addressed the web listener. The `Host` check excludes DNS rebinding; the `Origin`
 * check excludes other pages, including those on other loopback ports.
 */
export function classifyRequest(
  headers: IncomingHttpHeaders,
  publicOrigin: string | undefined,
): 'local' | 'public' | 'denied' {
  const { host = '', origin } = headers;
  const hasLoopbackHost = LOOPBACK_HOST_HEADER.test(host);
  if (hasLoopbackHost && (origin === undefined || origin === `http://${host}`)) return 'local';

  // A proxy either preserves `Host` or replaces it with the address that it forwards to.
  const hasProxyHost = hasLoopbackHost || `https://${host}` === publicOrigin;
  return hasProxyHost && (origin === undefined || origin === publicOrigin) ? 'public' : 'denied';
}
