import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLinkTarget } from './link-target.ts';

test('reads arbitrary text as a web URL, a file path without a scheme, or no link', () => {
  const prefix = fc.constantFrom('', 'src/', '%', 'https://', 'javascript:', 'file:///');
  const suffix = fc.constantFrom('', '.ts', '.ts:12');
  fc.assert(
    fc.property(fc.tuple(prefix, fc.string({ unit: 'binary' }), suffix), (parts) => {
      const target = parseLinkTarget(parts.join(''));
      expect(target).toBeOneOf([
        null,
        { kind: 'url', url: expect.stringMatching(/^https?:\/\//i) },
        expect.objectContaining({ kind: 'file', path: expect.not.stringContaining(':') }),
      ]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
