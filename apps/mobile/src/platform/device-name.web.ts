/** Android's user agent also contains "Linux", and the iPhone's "Mac", so the order matters. */
const SYSTEM_NAMES = ['iPhone', 'iPad', 'Android', 'Mac', 'Windows', 'Linux'];

export function getDeviceName(): string {
  const systemName = SYSTEM_NAMES.find((name) => navigator.userAgent.includes(name));
  return systemName ? `Browser on ${systemName}` : 'Browser';
}
