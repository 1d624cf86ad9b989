import { runCommand } from '../steps/command.ts';
import type { ScriptedTurn } from '../turn.ts';
import { streamReply } from './dialogue.ts';

export const TEST_COMMAND = { command: 'npm test' };

export async function runTests(turn: ScriptedTurn): Promise<void> {
  const result = await runCommand(turn, TEST_COMMAND);
  await streamReply(
    turn,
    result ? summarizeTestRun(result.output) : 'Understood. I did not run them.',
  );
}

export function summarizeTestRun(output: string): string {
  const [, passCount, failCount] = /pass (\d+)\s+\S+ fail (\d+)/.exec(output) ?? [];
  if (!passCount || !failCount) return 'The tests did not start. The command’s output shows why.';
  if (failCount === '0') return `All ${passCount} tests pass.`;
  const failedTitle = /^✖ (.+) \(/m.exec(output)?.[1] ?? 'unnamed';
  return `${passCount} passed and ${failCount} failed. The first failure is “${failedTitle}”. Ask me to fix the bug.`;
}
