import { readProjectFile } from '../steps/read.ts';
import type { ScriptedTurn } from '../turn.ts';
import { proposeEdit, streamReply } from './dialogue.ts';

const USAGE_SECTION = "\n## Usage\n\n```ts\nparseDuration('1h30m'); // 5400\n```\n";

export async function documentUsage(turn: ScriptedTurn): Promise<void> {
  const path = 'README.md';
  const text = await readProjectFile(turn, { path });
  if (text.includes(USAGE_SECTION))
    return streamReply(turn, 'The README already has a usage example.');
  await proposeEdit(
    turn,
    { path, newText: text + USAGE_SECTION },
    'The README now has a usage example.',
  );
}
