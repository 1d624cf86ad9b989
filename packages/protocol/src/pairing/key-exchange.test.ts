import { expect, test } from 'vitest';
import { systemRandomSource as random } from '../system-runtime.ts';
import { startKeyExchange } from './key-exchange.ts';

const sharedOptions = {
  secret: '123456',
  hostId: 'host',
  deviceNonce: random.getBytes(16),
  hostNonce: random.getBytes(16),
  random,
};

function startSide(side, overrides) {
  return startKeyExchange({ ...sharedOptions, side, publicKey: random.getBytes(32), ...overrides });
}

function exchangeShares({ hostOptions, deviceShareChange } = {}) {
  const device = startSide('device');
  const host = startSide('host', hostOptions);
  return {
    device: device.acceptKeyShare(host.keyShare),
    host: host.acceptKeyShare({ ...device.keyShare, ...deviceShareChange }),
  };
}

test('confirms in both directions with the same secret', () => {
  const { device, host } = exchangeShares();
  expect(host.verifyConfirmation(device.createConfirmation('Phone'))).toBe(true);
  expect(device.verifyConfirmation(host.createConfirmation('Desk'))).toBe(true);
});

test.each([
  ['secret', { hostOptions: { secret: '123457' } }],
  ['hostId', { hostOptions: { hostId: 'other' } }],
  ['hostNonce', { hostOptions: { hostNonce: random.getBytes(16) } }],
  ['public key', { deviceShareChange: { publicKey: random.getBytes(32) } }],
])('fails in both directions when the %s differs', (_name, options) => {
  const { device, host } = exchangeShares(options);
  expect(host.verifyConfirmation(device.createConfirmation('Phone'))).toBe(false);
  expect(device.verifyConfirmation(host.createConfirmation('Desk'))).toBe(false);
});

test('rejects a reflected confirmation and a changed name', () => {
  const { device, host } = exchangeShares();
  const confirmation = device.createConfirmation('Phone');
  expect(device.verifyConfirmation(confirmation)).toBe(false);
  expect(host.verifyConfirmation({ ...confirmation, name: 'Tablet' })).toBe(false);
});

test.each([
  ['the identity', new Uint8Array(32)],
  ['an invalid encoding', new Uint8Array(32).fill(0xff)],
])('aborts when the share is %s', (_name, share) => {
  expect(() => exchangeShares({ deviceShareChange: { share } })).toThrow();
});
