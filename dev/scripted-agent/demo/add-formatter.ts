import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runCommand } from '../steps/command.ts';
import { editFile, type EditOptions } from '../steps/edit.ts';
import { readProjectFile } from '../steps/read.ts';
import type { ScriptedTurn } from '../turn.ts';
import { PARSER_PATH, SPEC_PATH, streamReply } from './dialogue.ts';
import { PARSER_FIX } from './fix-bug.ts';
import { CLI_EDITS, FORMATTER_EDITS } from './formatter-edits.ts';
import { summarizeTestRun, TEST_COMMAND } from './run-tests.ts';

const DETAILS = `- \`src/formatter.ts\` writes the largest unit first, and gives \`0s\` for zero.
- It shares the parser’s table of units, so a new unit works in both directions.
- The parser adds up every unit, so it reads back whatever the formatter writes.
- \`npm start 90m\` prints \`1h30m\`, and the README and a new changelog describe it.
- Fractions of a second are dropped, and a negative number gives \`0s\`.`;

function isApplied(turn: ScriptedTurn, { path, newText }: EditOptions): boolean {
  const absolutePath = join(turn.conversation.workDir, path);
  return existsSync(absolutePath) && readFileSync(absolutePath, 'utf8').includes(newText);
}

/** Skips the edits of an earlier turn. Returns false at the first rejection. */
async function applyEdits(turn: ScriptedTurn, edits: EditOptions[]): Promise<boolean> {
  for (const edit of edits) {
    if (!isApplied(turn, edit) && !(await editFile(turn, edit))) return false;
  }
  return true;
}

/** Returns the final reply, or null if the user rejected a request. */
async function implementFormatter(turn: ScriptedTurn): Promise<string | null> {
  for (const path of [PARSER_PATH, SPEC_PATH, 'src/index.ts', 'package.json']) {
    await readProjectFile(turn, { path });
  }
  await streamReply(turn, 'I’ll add a formatter that shares the parser’s units.');
  if (!(await applyEdits(turn, FORMATTER_EDITS))) return null;

  if (!isApplied(turn, PARSER_FIX)) {
    if (!(await runCommand(turn, TEST_COMMAND))) return null;
    await streamReply(turn, 'The round trip fails, because the parser counts only the last unit.');
  }
  if (!(await applyEdits(turn, [PARSER_FIX, ...CLI_EDITS]))) return null;

  const result = await runCommand(turn, TEST_COMMAND);
  if (!result) return null;
  const summary = summarizeTestRun(result.output);
  return `\`formatDuration\` now turns seconds back into text. ${summary}\n\n${DETAILS}`;
}

/** A turn of ten edits, in which grants, the brief readout and undo can be tried. */
export async function addFormatter(turn: ScriptedTurn): Promise<void> {
  if (CLI_EDITS.every((edit) => isApplied(turn, edit))) {
    return streamReply(turn, 'The project already has a formatter.');
  }
  const reply = await implementFormatter(turn);
  await streamReply(turn, reply ?? 'Understood. I stopped there.');
}
