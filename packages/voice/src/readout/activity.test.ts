import { expect, test } from 'vitest';
import { describeActivity } from './activity.ts';

test.each([
  [undefined, 'thinking'],
  [{ toolKind: 'read', filePath: 'src/parser.ts' }, 'reading parser.ts'],
  [{ toolKind: 'execute', text: 'Run `pytest tests/unit/test_a.py`' }, 'running pytest test_a.py'],
  [{ toolKind: 'fetch', text: 'Fetch https://example.com/a' }, 'Fetch a link to example.com'],
])('describes the tool call %j', (fields, expected) => {
  const message = fields && { text: fields.text, detail: { kind: 'toolCall', ...fields } };
  expect(describeActivity(message)).toBe(expected);
});
