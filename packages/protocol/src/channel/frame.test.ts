import { nodePrimitives } from '@voice-coding/companion';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { systemRandomSource as random } from '../system-runtime.ts';
import { encodePlaintext, openFrame, sealFrame } from './frame.ts';
import { serializePayload } from './payloads.ts';
import { portablePrimitives } from './primitives.ts';

fc.configureGlobal({ seed: 1 });

describe.each([
  ['portable to Node', portablePrimitives, nodePrimitives],
  ['Node to portable', nodePrimitives, portablePrimitives],
])('%s primitives', (_name, senderPrimitives, receiverPrimitives) => {
  const key = random.getBytes(32);
  const receiver = { key, random, primitives: receiverPrimitives };
  const header = { type: 'agent.message', sessionId: 's1', seq: 7 };

  function sealText(text) {
    const payload = serializePayload({ type: header.type, sessionId: header.sessionId, text });
    const sender = { key, random, primitives: senderPrimitives };
    return sealFrame(sender, header, encodePlaintext(senderPrimitives, header.seq, payload));
  }

  test('opens any text unchanged, unpaired surrogates included', async () => {
    const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    await fc.assert(
      fc.property(fc.string({ unit: codeUnit }), (text) => {
        expect(openFrame(receiver, sealText(text)).payload).toEqual({ ...header, text });
      }),
    );
  });

  test('writes the specified envelope, with a new 24-byte nonce', () => {
    const frame = sealText('hello');
    expect(frame).toEqual({ v: 1, ...header, nonce: expect.any(String), box: expect.any(String) });
    expect(Buffer.from(frame.nonce, 'base64')).toHaveLength(24);
    expect(sealText('hello').nonce).not.toBe(frame.nonce);
  });

  test.each([
    { v: 2 },
    { type: 'stats' },
    { type: 'chunk' },
    { sessionId: 's2' },
    { sessionId: undefined },
    { seq: 8 },
  ])('rejects an envelope that was changed to %o', (change) => {
    expect(openFrame(receiver, { ...sealText('hello'), ...change })).toBeNull();
  });

  test('rejects a frame in which any bit of nonce or box is flipped', async () => {
    await fc.assert(
      fc.property(fc.constantFrom('nonce', 'box'), fc.nat(), fc.nat(7), (field, index, bit) => {
        const frame = sealText('hello');
        const bytes = Buffer.from(frame[field], 'base64');
        bytes[index % bytes.length] ^= 1 << bit;
        expect(openFrame(receiver, { ...frame, [field]: bytes.toString('base64') })).toBeNull();
      }),
    );
  });

  test('rejects a frame that was sealed with another key', () => {
    expect(openFrame({ ...receiver, key: random.getBytes(32) }, sealText('hello'))).toBeNull();
  });

  test('rejects arbitrary values without throwing', async () => {
    const fields = fc.record({ nonce: fc.base64String(), box: fc.base64String() });
    const envelope = fields.map((values) => ({ v: 1, ...header, ...values }));
    await fc.assert(
      fc.property(fc.oneof(fc.anything(), envelope), (value) => {
        expect(openFrame(receiver, value)).toBeNull();
      }),
    );
  });
});
