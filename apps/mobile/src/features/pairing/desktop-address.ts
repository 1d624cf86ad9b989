import { HostAddressError, parseHostAddress } from '@voice-coding/client';
import { isLoopbackHost, type HostAddress } from '@voice-coding/protocol';
import { getPageUrl } from '../../platform/page-location';

/** Returns the address of the companion that serves this page, as a user would type it. Empty on phones. */
export function getPageAddress(): string {
  const url = getPageUrl();
  if (!url) return '';
  return url.protocol === 'https:' ? url.origin : `${url.hostname}:${url.port || 80}`;
}

/** Like `parseHostAddress`, but also rejects hosts that the page's Content Security Policy blocks. */
export function parseDesktopAddress(text: string): HostAddress {
  const address = parseHostAddress(text);
  const pageHost = getPageUrl()?.hostname ?? address.host;
  if (address.host === pageHost || isLoopbackHost(address.host)) return address;
  throw new HostAddressError(
    `In a browser, use this page’s own address, ${getPageAddress()}. For another desktop, open that desktop’s page.`,
  );
}
