import {
  answerHello,
  portablePrimitives as primitives,
  systemRandomSource as random,
} from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { createHelloSource } from './hello-source.ts';

const createKeyPair = () => primitives.createKeyPair(random.getBytes(32));

test('a prepared hello is accepted and is used only once', () => {
  const hostKeyPairs = { staticKeyPair: createKeyPair(), ephemeralKeyPair: createKeyPair() };
  const { prepareHello, takeHello } = createHelloSource(
    { primitives, random },
    createKeyPair(),
    hostKeyPairs.staticKeyPair.publicKey,
  );

  prepareHello();
  const hellos = [takeHello(), takeHello(), takeHello()];
  expect(new Set(hellos.map(({ message }) => message.proof)).size).toBe(3);
  for (const { message, readResponse } of hellos) {
    const { response } = answerHello(hostKeyPairs, message, () => 'device');
    expect(readResponse(response).status).toBe('accepted');
  }
});
