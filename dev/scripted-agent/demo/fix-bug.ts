import { sendPlan } from '../steps/plan.ts';
import { readProjectFile } from '../steps/read.ts';
import type { ScriptedTurn } from '../turn.ts';
import { PARSER_PATH, proposeEdit, streamReply } from './dialogue.ts';

const PLAN_ENTRIES = ['Read the parser', 'Find the cause', 'Fix it'];
export const PARSER_FIX = {
  path: PARSER_PATH,
  oldText: 'seconds = Number',
  newText: 'seconds += Number',
};

export async function fixBug(turn: ScriptedTurn): Promise<void> {
  const source = await readProjectFile(turn, { path: PARSER_PATH });
  if (!source.includes(PARSER_FIX.oldText)) {
    return streamReply(
      turn,
      'The parser already adds up every unit. Ask me to run the tests to confirm it.',
    );
  }
  await sendPlan(turn, { entries: PLAN_ENTRIES, completedCount: 1 });
  await streamReply(
    turn,
    'I found the bug. The loop in `parseDuration` **overwrites** the total, so only the last unit counts.',
  );
  await sendPlan(turn, { entries: PLAN_ENTRIES, completedCount: 2 });
  const isApplied = await proposeEdit(
    turn,
    PARSER_FIX,
    'Fixed. The parser now adds up every unit. Ask me to run the tests to confirm it.',
  );
  await sendPlan(turn, { entries: isApplied ? PLAN_ENTRIES : [], completedCount: 3 });
}
