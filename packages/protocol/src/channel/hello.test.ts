import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { systemRandomSource } from '../system-runtime.ts';
import { answerHello, createHello } from './hello.ts';
import { portablePrimitives } from './primitives.ts';

fc.configureGlobal({ seed: 1, numRuns: 40 });

const createKeyPair = () => portablePrimitives.createKeyPair(systemRandomSource.getBytes(32));
const createKeyPairs = (staticKeyPair) => ({ staticKeyPair, ephemeralKeyPair: createKeyPair() });
const device = createKeyPair();
const host = createKeyPair();
const startHello = () => createHello(createKeyPairs(device), host.publicKey);
const answerAsHost = (message) => answerHello(createKeyPairs(host), message, (key) => key);
const createProofArbitrary = (length) =>
  fc.uint8Array({ minLength: length, maxLength: length }).map(portablePrimitives.encodeBase64);

test('identifies the device and gives each direction its own key', () => {
  const hello = startHello();
  const { response, accepted } = answerAsHost(hello.message);
  const { keys } = hello.readResponse(response);

  expect(accepted.device).toEqual(device.publicKey);
  expect(accepted.keys).toEqual({ sendKey: keys.receiveKey, receiveKey: keys.sendKey });
  expect(keys.sendKey).not.toEqual(keys.receiveKey);
});

test('derives other keys for a replayed hello', () => {
  const { message } = startHello();
  expect(answerAsHost(message).accepted.keys).not.toEqual(answerAsHost(message).accepted.keys);
});

test('authenticates a revocation, which cannot be replayed to a later hello', () => {
  const hello = startHello();
  const { response, accepted } = answerHello(createKeyPairs(host), hello.message, () => undefined);

  expect(accepted).toBeUndefined();
  expect(hello.readResponse(response)).toEqual({ status: 'revoked' });
  expect(startHello().readResponse(response)).toEqual({ status: 'invalid' });
});

test('reports a host with other keys as refused, whatever its version', () => {
  const hello = startHello();
  const otherHost = createKeyPairs(createKeyPair());
  const { response } = answerHello(otherHost, { ...hello.message, v: 1 }, (key) => key);
  expect(hello.readResponse(response)).toEqual({ status: 'refused' });
});

test('names its version to a hello of another version, whatever the proof format', () => {
  const { response } = answerAsHost({ ...startHello().message, v: 1, proof: [] });
  expect(response).toEqual({ error: 'version_mismatch', v: 2 });
  expect(startHello().readResponse(response)).toEqual({ status: 'invalid' });
});

test('refuses an arbitrary hello', async () => {
  const { message } = startHello();
  const forgedHello = fc
    .oneof(fc.anything(), createProofArbitrary(96))
    .map((proof) => ({ ...message, proof }));
  await fc.assert(
    fc.property(fc.oneof(fc.anything(), forgedHello), (value) => {
      expect(answerAsHost(value)).toEqual({ response: { error: 'proof_refused' } });
    }),
  );
});

test('treats an arbitrary response as invalid, and still accepts the real one', async () => {
  const hello = startHello();
  await fc.assert(
    fc.property(
      fc.oneof(fc.anything(), fc.record({ proof: createProofArbitrary(49) })),
      (value) => {
        expect(hello.readResponse(value)).toEqual({ status: 'invalid' });
      },
    ),
  );
  expect(hello.readResponse(answerAsHost(hello.message).response).status).toBe('accepted');
});
