import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ScriptedTurn } from '../turn.ts';
import { addFormatter } from './add-formatter.ts';
import { addTest } from './add-test.ts';
import { addUnit } from './add-unit.ts';
import { PARSER_PATH, streamReply } from './dialogue.ts';
import { documentUsage } from './document-usage.ts';
import { explainProject } from './explain-project.ts';
import { fixBug } from './fix-bug.ts';
import { runTests } from './run-tests.ts';

const INTRODUCTION = `I’m the demo agent. Say **“add a formatter”** to try a task of ten edits.

1. When I ask to edit, say **“allow edits”**, then **“approve”**.
2. Say **“approve”** when I want to run the tests.
3. You hear a short result. **“Undo that”** takes everything back.

Without a microphone, type the task and use the buttons. I can also explain the project, run the tests, fix the bug, add a test or add a unit.`;

const UNDO_HINT =
  'Say “undo that” aloud, or tap **Undo** below my changes. Typed text comes to me.';

/** The first match wins. The patterns include common recognition errors, such as "at a test". */
const INTENTS: [RegExp, (turn: ScriptedTurn) => Promise<void>][] = [
  [/\bundo\b/i, (turn) => streamReply(turn, UNDO_HINT)],
  [/\b(format\w*|for matter)\b/i, addFormatter],
  [/\b(fix\w*|repair|solve|debug)\b/i, fixBug],
  [/\b(add?|at|write|right|create|more|another|new)\b(\s+\w+){0,3}\s+(tests?|texts?)\b/i, addTest],
  [/\b(re-?run|run|ran|tests?|testing)\b/i, runTests],
  [/\b(read ?me|docs?|document\w*|example)\b/i, documentUsage],
  [/\b(bugs?|bag|broken|fail\w*|wrong|errors?|problems?)\b/i, fixBug],
  [/\b(units?|features?|support|days?|weeks?)\b/i, addUnit],
  [/\b(edit|change|improve|refactor|update)\b/i, fixBug],
  [/\b(explain|describe|summar\w+|overview|project|code|parser)\b/i, explainProject],
];

function isSampleRepository(workDir: string): boolean {
  const path = join(workDir, PARSER_PATH);
  return existsSync(path) && readFileSync(path, 'utf8').includes('SECONDS_PER_UNIT');
}

/** Answers a prompt for which no test has registered a script. */
export function runDemo(turn: ScriptedTurn): Promise<void> {
  if (!isSampleRepository(turn.conversation.workDir)) {
    return streamReply(
      turn,
      'I’m the demo agent, and I only know the sample project. Start a session with another agent to work here.',
    );
  }
  const runIntent = INTENTS.find(([pattern]) => pattern.test(turn.promptText))?.[1];
  if (runIntent) return runIntent(turn);
  return streamReply(turn, INTRODUCTION);
}
