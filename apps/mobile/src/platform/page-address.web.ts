/** Returns the address of the companion that serves this page, as a user would type it. */
export function getPageAddress(): string {
  const { protocol, origin, hostname, port } = window.location;
  return protocol === 'https:' ? origin : `${hostname}:${port || 80}`;
}
