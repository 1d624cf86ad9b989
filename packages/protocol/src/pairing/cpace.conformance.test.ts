import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { hexToBytes } from '@noble/hashes/utils.js';
import { expect, test } from 'vitest';
import { calculateGenerator, deriveSessionKey, multiplyPoint } from './cpace.ts';

const { G_Coffee25519: vector, G_Coffee25519_points: points } = JSON.parse(
  readFileSync(join(process.env.VECTOR_DIRECTORY, 'cpace-ristretto255.json'), 'utf8'),
  (_key, value) => (typeof value === 'string' ? hexToBytes(value) : value),
);

test('calculates the generator', () => {
  const inputs = { password: vector.PRS, channelId: vector.CI, sessionId: vector.sid };
  expect(calculateGenerator(inputs)).toEqual(vector.g);
});

test('calculates both shares, and the same shared point on both sides', () => {
  expect(multiplyPoint(vector.ya, vector.g)).toEqual(vector.Ya);
  expect(multiplyPoint(vector.yb, vector.g)).toEqual(vector.Yb);
  expect(multiplyPoint(vector.ya, vector.Yb)).toEqual(vector.K);
  expect(multiplyPoint(vector.yb, vector.Ya)).toEqual(vector.K);
});

test('derives the initiator-responder session key', () => {
  const initiator = { share: vector.Ya, associatedData: vector.ADa };
  const responder = { share: vector.Yb, associatedData: vector.ADb };
  expect(deriveSessionKey(vector.sid, vector.K, initiator, responder)).toEqual(vector.ISK_IR);
});

test('multiplies a valid point', () => {
  const { s, X, 'G.scalar_mult_vfy(s,X)': expected } = points.Valid;
  expect(multiplyPoint(s, X)).toEqual(expected);
});

test.each(['Invalid Y1', 'Invalid Y2'])('rejects the point %s', (name) => {
  expect(points[name]).toHaveLength(32);
  expect(() => multiplyPoint(points.Valid.s, points[name])).toThrow();
});
