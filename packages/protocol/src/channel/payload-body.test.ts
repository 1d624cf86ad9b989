import { randomBytes } from 'node:crypto';
import { nodePrimitives } from '@voice-coding/companion';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_INFLATED_BYTES } from '../limits.ts';
import { bodyEncodingSchema, compressBody, decodeBody } from './payload-body.ts';
import { portablePrimitives } from './primitives.ts';

describe.each([
  ['portable to Node', portablePrimitives, nodePrimitives],
  ['Node to portable', nodePrimitives, portablePrimitives],
])('%s primitives', (_name, sender, receiver) => {
  test('restores any JSON, whether or not its data field is canonical Base64', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'Az9+/= "\n测😀\ufeff') });
    const data = fc.tuple(fc.base64String({ size: 'large' }), text).map((parts) => parts.join(''));
    await fc.assert(
      fc.property(text, data, text, (before, data, after) => {
        const json = JSON.stringify({ before, data, second: { data: after }, third: { data } });
        expect(decodeBody(receiver, compressBody(sender, json))).toBe(json);
      }),
      { seed: 1, examples: [['', `${'A'.repeat(100)}\ufeff`, '']] },
    );
  });

  test('carries each attachment as its bytes', () => {
    const attachments = [10_000, 0, 20_000].map((byteCount) => ({
      data: randomBytes(byteCount).toString('base64'),
    }));
    const json = JSON.stringify({ attachments });
    const body = compressBody(sender, json);
    expect(body.bytes.length).toBeLessThan(30_100);
    expect(decodeBody(receiver, body)).toBe(json);
  });

  test('yields no payload from a body that inflates past its declared byteCount', () => {
    const { bytes } = compressBody(sender, JSON.stringify({ text: 'a'.repeat(100_000) }));
    const encoding = { name: 'deflate', byteCount: 1000 };
    expect(() => JSON.parse(decodeBody(receiver, { bytes, encoding }))).toThrow();
  });
});

test('neither deflates nor accepts a byteCount above MAX_INFLATED_BYTES', () => {
  const byteCount = MAX_INFLATED_BYTES + 1;
  expect(compressBody(nodePrimitives, ' '.repeat(byteCount)).encoding).toBeUndefined();
  expect(bodyEncodingSchema.safeParse({ name: 'deflate', byteCount }).success).toBe(false);
});
