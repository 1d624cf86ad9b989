import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { hostPayloadSchema, resumeSchema } from '../channel/payloads.ts';
import { pairingRefusalSchema, pairingSteps } from '../pairing/messages.ts';
import { commandDefinitions, eventSchemas } from './registry.ts';

const inputSchemas = Object.entries(commandDefinitions).map(([type, { input }]) => [type, input]);

function findFields(namedSchemas, fieldNames) {
  return namedSchemas.flatMap(([type, { shape }]) =>
    fieldNames.filter((name) => name in shape).map((name) => `${type}.${name}`),
  );
}

test('no command or event has a field that the transport writes', () => {
  expect(findFields(inputSchemas, ['type', 'seq', 'commandId'])).toEqual([]);
  expect(findFields(Object.entries(eventSchemas), ['type', 'seq', 'eventSeq'])).toEqual([]);
});

test('every wire schema accepts or rejects arbitrary field values without throwing', async () => {
  const schemas = [
    ...Object.values(commandDefinitions).flatMap(({ input, result }) => [input, result]),
    ...Object.values(eventSchemas),
    ...Object.values(pairingSteps).flatMap(({ request, response }) => [request, response]),
    ...pairingRefusalSchema.options,
    ...hostPayloadSchema.options,
    resumeSchema,
  ];
  const fieldValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string(), fc.nat());
  for (const schema of schemas) {
    const fields = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, fieldValue]));
    await fc.assert(
      fc.property(fc.oneof(fieldValue, fc.record(fields)), (value) => {
        expect(() => schema.safeParse(value)).not.toThrow();
      }),
      { seed: 1, numRuns: 20 },
    );
  }
});
