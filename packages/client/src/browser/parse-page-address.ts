import { isWebUrl } from '@voice-coding/protocol';

/** A scheme, as opposed to a host name that is followed by a port. */
const SCHEME_PREFIX = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
/** An explicit port, an IP address or a local name: such servers rarely have a certificate. */
const LOCAL_AUTHORITY = /:(?!443$)\d+$|^[\d.]+$|^[^.]+$|\.(?:localhost|local|test)$/i;

/** Completes what the user typed in the address bar. `error` is text for the user. */
export function parsePageAddress(input: string): { url: string } | { error: string } {
  const address = input.trim().replace(/^:?(\d{2,5})(?=\/|$)/, 'localhost:$1');
  if (isWebUrl(address)) return { url: address };
  if (SCHEME_PREFIX.test(address))
    return { error: 'Only http:// and https:// addresses can be opened.' };

  const authority = address.replace(/[/?#].*/s, '');
  if (!/^\S+$/.test(authority)) return { error: 'Enter a web address, such as localhost:3000.' };
  return { url: `${LOCAL_AUTHORITY.test(authority) ? 'http' : 'https'}://${address}` };
}
