import { DEFAULT_DEVICE_PORT, type HostAddress } from '@voice-coding/protocol';

const HTTPS_PORT = 443;
const MAX_PORT = 65_535;
const MAX_NAME_LENGTH = 253;
const IPV6_GROUP_COUNT = 8;

/** `message` names the cause in words that the host field can display. */
export class HostAddressError extends Error {
  override readonly name = 'HostAddressError';
}

function isIpv4Address(text: string): boolean {
  const octets = text.split('.');
  return (
    octets.length === 4 &&
    octets.every((octet) => /^(0|[1-9]\d{0,2})$/.test(octet) && Number(octet) <= 255)
  );
}

function isIpv6Address(text: string): boolean {
  const halves = text
    .replace(/%[\w.-]+$/, '')
    .replace(/:(\d+\.[\d.]+)$/, (match, suffix: string) => (isIpv4Address(suffix) ? ':0:0' : match))
    .split('::');
  const groups = halves.flatMap((half) => (half ? half.split(':') : []));
  const hasValidLength =
    halves.length === 1
      ? groups.length === IPV6_GROUP_COUNT
      : halves.length === 2 && groups.length < IPV6_GROUP_COUNT;
  return hasValidLength && groups.every((group) => /^[\da-f]{1,4}$/.test(group));
}

function parseHost(text: string): string {
  const host = text.toLowerCase().replace(/\.$/, '');
  if (!host) throw new HostAddressError('The host name or IP address is missing.');
  if (host.length > MAX_NAME_LENGTH) throw new HostAddressError('The host name is too long.');
  if (host.includes(':')) {
    if (isIpv6Address(host)) return host;
    throw new HostAddressError(`"${text}" is neither an IPv6 address nor a host with one port.`);
  }
  if (/^[\d.]+$/.test(host)) {
    if (isIpv4Address(host)) return host;
    throw new HostAddressError(
      `"${text}" is not an IPv4 address: it needs four numbers from 0 to 255, without leading zeros.`,
    );
  }
  if (/\s/.test(host)) throw new HostAddressError('A host name cannot contain a space.');
  if (!host.split('.').every((label) => /^(?!-)[\p{L}\p{N}_-]{1,63}$/u.test(label))) {
    throw new HostAddressError(`"${text}" is not a valid host name.`);
  }
  return host;
}

function parsePort(text: string): number {
  const port = Number(text);
  if (/^\d+$/.test(text) && port >= 1 && port <= MAX_PORT) return port;
  throw new HostAddressError(`The port after the colon must be a number from 1 to ${MAX_PORT}.`);
}

function splitAuthority(authority: string): [host: string, port: string | undefined] {
  if (/[[\]]/.test(authority)) {
    const [, host, port] = /^\[([^[\]]*)\](?:\s*:(.*))?$/.exec(authority) ?? [];
    if (host?.includes(':')) return [host, port];
    throw new HostAddressError('Brackets must enclose an IPv6 address, as in [fd00::1]:7423.');
  }
  const [host = '', port, ...ipv6Groups] = authority.split(':');
  return ipv6Groups.length > 0 ? [authority, undefined] : [host, port];
}

/** Reads a typed or pasted name, IP address or URL. Throws a `HostAddressError`. */
export function parseHostAddress(input: string): HostAddress {
  // Input methods produce full-width forms, and pasted text can carry invisible format characters.
  const text = input
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (!text) throw new HostAddressError('The address is empty. Enter the one your desktop shows.');

  const [, scheme = 'http', authority = ''] = /^(?:([^:/]*):\/\/|\/\/)?([^/?#]*)/.exec(text) ?? [];
  if (!/^(http|ws)s?$/i.test(scheme)) {
    throw new HostAddressError(`The scheme "${scheme}://" is not supported. Use http or https.`);
  }
  if (authority.includes('@')) {
    throw new HostAddressError('An address cannot contain a user name or password.');
  }
  const [hostText, portText] = splitAuthority(authority.trim());
  const isSecure = /^(https|wss)$/i.test(scheme);
  const host = parseHost(hostText.trim());
  const defaultPort = isSecure ? HTTPS_PORT : DEFAULT_DEVICE_PORT;
  const port = portText === undefined ? defaultPort : parsePort(portText.trim());
  return isSecure ? { host, port, isSecure } : { host, port };
}
