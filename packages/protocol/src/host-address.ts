export const DEFAULT_DEVICE_PORT = 7423;

export interface HostAddress {
  /** A lower-case name, an IPv4 address, or an IPv6 address without brackets. */
  host: string;
  port: number;
  /** The companion is behind the user's TLS proxy. */
  isSecure?: boolean;
}

/** Returns the text that `parseHostAddress` reads back as `address`. */
export function formatHostAddress({ host, port, isSecure }: HostAddress): string {
  return `${isSecure ? 'https://' : ''}${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export function isLoopbackHost(host: string): boolean {
  return /^(localhost|::1|(::ffff:)?127(\.\d{1,3}){3})$/.test(host);
}
