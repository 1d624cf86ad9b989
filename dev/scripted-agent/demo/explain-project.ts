import { readProjectFile } from '../steps/read.ts';
import type { ScriptedTurn } from '../turn.ts';
import { PARSER_PATH, SPEC_PATH, streamReply } from './dialogue.ts';

export async function explainProject(turn: ScriptedTurn): Promise<void> {
  const parserSource = await readProjectFile(turn, { path: PARSER_PATH });
  const specSource = await readProjectFile(turn, { path: SPEC_PATH });
  const unitCount = parserSource.match(/^ {2}[a-z]: \d+,$/gm)?.length ?? 0;
  const testCount = specSource.match(/^test\(/gm)?.length ?? 0;
  await streamReply(
    turn,
    `This project converts a written duration to seconds.

- \`${PARSER_PATH}\` has the parser, which knows ${unitCount} units.
- \`${SPEC_PATH}\` has ${testCount} tests.

A good next step is to run the tests.`,
  );
}
