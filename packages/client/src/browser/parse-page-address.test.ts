import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePageAddress } from './parse-page-address.ts';

test.each([
  [' https://shop.example/a?b#c ', 'https://shop.example/a?b#c'],
  ['HTTP://Shop.example', 'HTTP://Shop.example'],
  ['shop.example/cart', 'https://shop.example/cart'],
  ['shop.example:443', 'https://shop.example:443'],
  ['localhost', 'http://localhost'],
  ['localhost:3000/login?next=a:b', 'http://localhost:3000/login?next=a:b'],
  ['app.localhost', 'http://app.localhost'],
  ['[::1]:5173', 'http://[::1]:5173'],
  ['192.0.2.10', 'http://192.0.2.10'],
  ['3000', 'http://localhost:3000'],
  [':8080/docs', 'http://localhost:8080/docs'],
])('completes %j to %s', (input, url) => {
  expect(parsePageAddress(input)).toEqual({ url });
});

test.each([
  ['file:///tmp/index.html', 'Only http'],
  ['javascript:alert(1)', 'Only http'],
  ['', 'Enter a web address'],
  ['two words', 'Enter a web address'],
])('refuses %j', (input, expectedText) => {
  expect(parsePageAddress(input)).toEqual({ error: expect.stringContaining(expectedText) });
});

test('turns arbitrary text into an http or https URL, or an error', () => {
  const prefix = fc.constantFrom('', ':', '80', 'http:', 'https://', 'data:', ' file://');
  fc.assert(
    fc.property(prefix, fc.string({ unit: 'binary' }), (...parts) => {
      expect(parsePageAddress(parts.join(''))).toBeOneOf([
        { url: expect.stringMatching(/^https?:\/\//i) },
        { error: expect.any(String) },
      ]);
    }),
    { seed: 1 },
  );
});
