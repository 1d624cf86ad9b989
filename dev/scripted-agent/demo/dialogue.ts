import { editFile, type EditOptions } from '../steps/edit.ts';
import { sendReply } from '../steps/reply.ts';
import type { ScriptedTurn } from '../turn.ts';

export const PARSER_PATH = 'src/parser.ts';
export const SPEC_PATH = 'src/parser.spec.ts';

/** About the output rate of a hosted model. */
const WORD_DELAY_MS = 20;

export function streamReply(turn: ScriptedTurn, text: string): Promise<void> {
  return sendReply(turn, { text, chunkDelayMs: WORD_DELAY_MS });
}

/** Proposes `edit` and reports the result. Returns whether it was applied. */
export async function proposeEdit(
  turn: ScriptedTurn,
  edit: EditOptions,
  successText: string,
): Promise<boolean> {
  const isApplied = await editFile(turn, edit);
  await streamReply(
    turn,
    isApplied ? successText : `Understood. I left \`${edit.path}\` as it was.`,
  );
  return isApplied;
}
