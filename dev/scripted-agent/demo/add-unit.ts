import { askQuestion } from '../steps/question.ts';
import { readProjectFile } from '../steps/read.ts';
import type { ScriptedTurn } from '../turn.ts';
import { PARSER_PATH, proposeEdit, streamReply } from './dialogue.ts';

const UNITS = [
  { name: 'Days', pattern: /\bda(ys?|ze)\b/i, tableEntry: '  d: 86400,\n' },
  { name: 'Weeks', pattern: /\bwe[ea]ks?\b/i, tableEntry: '  w: 604800,\n' },
];

export async function addUnit(turn: ScriptedTurn): Promise<void> {
  const source = await readProjectFile(turn, { path: PARSER_PATH });
  const missingUnits = UNITS.filter(({ tableEntry }) => !source.includes(tableEntry));
  if (missingUnits.length === 0)
    return streamReply(turn, 'The parser already supports days and weeks.');

  const request = missingUnits.some(({ pattern }) => pattern.test(turn.promptText))
    ? turn.promptText
    : await askQuestion(turn, {
        text: 'Which unit should I add?',
        options: missingUnits.map(({ name }) => name),
      });
  const unit = missingUnits.find(({ pattern }) => pattern.test(request ?? ''));
  if (!unit) return streamReply(turn, 'Understood. I added no unit.');

  await proposeEdit(
    turn,
    { path: PARSER_PATH, oldText: '};', newText: `${unit.tableEntry}};` },
    `The parser now supports ${unit.name.toLowerCase()}.`,
  );
}
