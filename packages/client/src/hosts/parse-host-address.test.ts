import { DEFAULT_DEVICE_PORT, formatHostAddress } from '@voice-coding/protocol';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { HostAddressError, parseHostAddress } from './parse-host-address.ts';

fc.configureGlobal({ seed: 1, numRuns: 500 });

test.each([
  ['192.0.2.10:7000', '192.0.2.10', 7000],
  ['  192.0.2.10:7000 \n', '192.0.2.10', 7000],
  ['192.0.2.10 : 7000', '192.0.2.10', 7000],
  ['http://192.0.2.10:7000/', '192.0.2.10', 7000],
  ['Http://192.0.2.10:7000/pair?a=b#c', '192.0.2.10', 7000],
  ['ws://192.0.2.10', '192.0.2.10', DEFAULT_DEVICE_PORT],
  ['\u200b１９２。0。2。10：7000\u00a0', '192.0.2.10', 7000],
  ['Desk.example:7000', 'desk.example', 7000],
  ['desk.example./', 'desk.example', DEFAULT_DEVICE_PORT],
  ['my_desk-2', 'my_desk-2', DEFAULT_DEVICE_PORT],
  ['[2001:DB8::1]:7000', '2001:db8::1', 7000],
  ['http://[2001:db8::1]/', '2001:db8::1', DEFAULT_DEVICE_PORT],
  ['2001:db8::1', '2001:db8::1', DEFAULT_DEVICE_PORT],
  ['::ffff:192.0.2.10', '::ffff:192.0.2.10', DEFAULT_DEVICE_PORT],
])('parses %j', (input, host, port) => {
  expect(parseHostAddress(input)).toStrictEqual({ host, port });
});

test('uses TLS and port 443 for https', () => {
  expect(parseHostAddress('https://desk.example/')).toEqual({
    host: 'desk.example',
    port: 443,
    isSecure: true,
  });
});

test.each([
  ['', /empty/],
  ['  ', /empty/],
  [':7000', /host name or IP address is missing/],
  ['http://', /host name or IP address is missing/],
  ['desk.example:70000', /port/],
  ['desk.example:0', /port/],
  ['desk.example:', /port/],
  ['desk.example:7e3', /port/],
  ['192.0.2.256', /IPv4/],
  ['192.0.2', /IPv4/],
  ['192.0.2.010', /leading zeros/],
  ['123456', /IPv4/],
  ['2001:db8::1::2', /IPv6/],
  ['desk.example:70:00', /one port/],
  ['[2001:db8::1:7000', /Brackets/],
  ['my desk', /space/],
  ['desk..example', /not a valid host name/],
  ['ftp://desk.example', /scheme/],
  ['user@desk.example', /user name/],
])('rejects %j and names the cause', (input, cause) => {
  expect(() => parseHostAddress(input)).toThrow(cause);
});

test('reads back any formatted address', async () => {
  const address = fc.record(
    {
      host: fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()),
      port: fc.integer({ min: 1, max: 65_535 }),
      isSecure: fc.constant(true),
    },
    { requiredKeys: ['host', 'port'] },
  );
  await fc.assert(
    fc.property(address, (expected) => {
      expect(parseHostAddress(formatHostAddress(expected))).toEqual(expected);
    }),
  );
});

test('returns a stable address or throws a HostAddressError for any text', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(...':./[]%@ ', '::', 'https://', '1', '70', 'a'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  await fc.assert(
    fc.property(fc.string({ unit: fragment }), (input) => {
      let address;
      try {
        address = parseHostAddress(input);
      } catch (error) {
        expect(error).toBeInstanceOf(HostAddressError);
        return;
      }
      expect(parseHostAddress(formatHostAddress(address))).toEqual(address);
    }),
  );
});
