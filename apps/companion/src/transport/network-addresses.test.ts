import { isIPv6 } from 'node:net';
import { expect, test } from 'vitest';
import { listReachableAddresses } from './network-addresses.ts';

const port = 7000;

function createInterface(...addresses) {
  return addresses.map((address) => ({
    address,
    family: isIPv6(address) ? 'IPv6' : 'IPv4',
    internal: address === '127.0.0.1',
  }));
}

const interfaces = {
  lo: createInterface('127.0.0.1'),
  docker0: createInterface('172.17.0.1'),
  tailscale0: createInterface('100.101.102.103', 'fd7a:115c:a1e0::1'),
  wlp2s0: createInterface('fe80::1', '192.0.2.10', '2001:db8::1'),
};

test('lists the Wi-Fi and the private network address, and neither loopback nor a bridge', () => {
  expect(listReachableAddresses(interfaces, { address: '::', port })).toEqual([
    { kind: 'lan', label: 'Wi-Fi', host: '192.0.2.10', port },
    { kind: 'tailscale', label: 'Tailscale', host: '100.101.102.103', port },
  ]);
});

test.each([
  ['127.0.0.1', 'This computer'],
  ['::1', 'This computer'],
  ['192.0.2.10', 'Wi-Fi'],
])('lists only %s for a listener that is bound to it', (address, label) => {
  expect(listReachableAddresses(interfaces, { address, port })).toMatchObject([
    { host: address, label },
  ]);
});

test.each([
  ['en0', '192.0.2.10', 'Local network'],
  ['eth0', '2001:db8::1', 'Local network'],
  ['Wi-Fi 2', '192.0.2.10', 'Wi-Fi'],
  ['utun4', '100.64.0.1', 'Tailscale'],
  ['wg0', '10.8.0.2', 'Private network'],
  ['vEthernet (WSL)', '172.20.0.1', 'This computer'],
  ['eth0', '169.254.1.1', 'This computer'],
])('labels the result for a single interface %s with %s as %j', (name, address, label) => {
  const addresses = listReachableAddresses(
    { [name]: createInterface(address) },
    { address: '::', port },
  );
  expect(addresses).toMatchObject([{ label }]);
});
