import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { exceedsUtf8Bytes, getBase64ByteCount } from './byte-length.ts';

fc.configureGlobal({ seed: 1 });

test('exceedsUtf8Bytes agrees with the encoded length', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(40), (text, maxBytes) => {
      expect(exceedsUtf8Bytes(text, maxBytes)).toBe(Buffer.byteLength(text) > maxBytes);
    }),
  );
});

test('getBase64ByteCount agrees with the decoded length', async () => {
  await fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(getBase64ByteCount(Buffer.from(bytes).toString('base64'))).toBe(bytes.length);
    }),
  );
});
