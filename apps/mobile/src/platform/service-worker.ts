import { getPageUrl } from './page-location';

/** Only a page behind the user's TLS proxy can be opened while its companion is unreachable. */
export function registerServiceWorker(): void {
  if (getPageUrl()?.protocol !== 'https:' || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch((error: unknown) => {
    console.warn('serviceWorker.register failed:', error);
  });
}
