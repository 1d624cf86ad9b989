import { exec } from 'node:child_process';
import type { ScriptedTurn } from '../turn.ts';
import { requestPermission, type PermissionOptions } from './permission.ts';
import { announceToolCall, finishToolCall } from './tool-call.ts';
import { waitForRelease } from './wait.ts';

interface CommandResult {
  output: string;
  isError: boolean;
}

/** Runs `command` in a shell once approved. Returns `false` if it was not. */
export async function runCommand(
  turn: ScriptedTurn,
  options: { command: string } & PermissionOptions,
): Promise<CommandResult | false> {
  const { command } = options;
  const toolCall = await announceToolCall(turn, {
    kind: 'execute',
    title: command,
    rawInput: { command },
  });
  if (!(await requestPermission(turn, toolCall, options))) return false;

  const result = await new Promise<CommandResult>((resolve) => {
    exec(
      command,
      { cwd: turn.conversation.workDir, signal: turn.signal },
      (error, stdout, stderr) => resolve({ output: stdout + stderr, isError: error !== null }),
    );
  });
  await finishToolCall(turn, toolCall, result);
  return result;
}

/** Lets the turn end, and requests `command` when the test releases `gate`. */
export function scheduleCommand(
  turn: ScriptedTurn,
  options: { command: string; gate?: string },
): void {
  void waitForRelease(turn, options).then(() => runCommand(turn, options));
}
