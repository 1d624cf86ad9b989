import { systemRandomSource } from '@voice-coding/protocol';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toolCallUpdateSchema } from '../tool-call.ts';
import { CONTROLS_UPDATE_SCHEMAS } from './agent-controls.ts';
import { createUpdateDecoder } from './update-decoder.ts';

test('decodes a valid chunk after arbitrary notifications', () => {
  const kinds = [
    'agent_message_chunk',
    'tool_call',
    'config_option_update',
    ...CONTROLS_UPDATE_SCHEMAS.keys(),
  ];
  const fieldNames = [...Object.keys(toolCallUpdateSchema.shape), 'entries', 'configOptions'];
  const value = fc.oneof(fc.string(), fc.jsonValue({ maxDepth: 2 }));
  const malformedNotification = fc
    .tuple(fc.constantFrom(...kinds), fc.dictionary(fc.constantFrom(...fieldNames), value))
    .map(([sessionUpdate, fields]) => ({ update: { sessionUpdate, ...fields } }));
  const chunk = { sessionUpdate: 'agent_message_chunk', content: { text: 'Done.' } };

  fc.assert(
    fc.property(fc.array(fc.oneof(value, malformedNotification)), (notifications) => {
      const decoder = createUpdateDecoder({}, '/project', systemRandomSource);
      const updates = decoder.decodeUpdates([...notifications, { update: chunk }]);
      expect(updates.at(-1)).toMatchObject({ type: 'text', role: 'agent', text: 'Done.' });
    }),
    { seed: 1 },
  );
});
