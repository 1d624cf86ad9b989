import { readProjectFile } from '../steps/read.ts';
import type { ScriptedTurn } from '../turn.ts';
import { proposeEdit, SPEC_PATH, streamReply } from './dialogue.ts';

const TEST_CASES = [
  { title: 'returns zero for empty text', input: '', expected: 0 },
  { title: 'parses seconds', input: '45s', expected: 45 },
  { title: 'ignores surrounding spaces', input: ' 2h ', expected: 7200 },
];

export async function addTest(turn: ScriptedTurn): Promise<void> {
  const source = await readProjectFile(turn, { path: SPEC_PATH });
  const testCase = TEST_CASES.find(({ title }) => !source.includes(title));
  if (!testCase) return streamReply(turn, 'The tests already cover every case that I know.');

  const { title, input, expected } = testCase;
  const newText = `${source}
test('${title}', () => {
  assert.equal(parseDuration('${input}'), ${expected});
});
`;
  await streamReply(turn, `Nothing checks that the parser ${title}. I’ll add a test for that.`);
  await proposeEdit(turn, { path: SPEC_PATH, newText }, `Added 1 test to \`${SPEC_PATH}\`.`);
}
