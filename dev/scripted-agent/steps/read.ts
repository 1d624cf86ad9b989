import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { ScriptedTurn } from '../turn.ts';
import { announceToolCall, finishToolCall } from './tool-call.ts';

export async function readProjectFile(
  turn: ScriptedTurn,
  options: { path: string },
): Promise<string> {
  const path = resolve(turn.conversation.workDir, options.path);
  const toolCall = await announceToolCall(turn, {
    kind: 'read',
    title: `Read ${options.path}`,
    locations: [{ path }],
  });
  const output = await readFile(path, 'utf8');
  await finishToolCall(turn, toolCall, { output });
  return output;
}
