import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { ScriptedTurn } from '../turn.ts';
import { requestPermission, type PermissionOptions } from './permission.ts';
import { announceToolCall, finishToolCall } from './tool-call.ts';

export interface EditOptions extends PermissionOptions {
  /** Relative to the working directory, or absolute. A missing file is created. */
  path: string;
  /** The fragment to replace. Without it, `newText` is the whole file. */
  oldText?: string;
  newText: string;
}

/** Returns whether the file was written. */
export async function editFile(turn: ScriptedTurn, options: EditOptions): Promise<boolean> {
  const path = resolve(turn.conversation.workDir, options.path);
  const oldText = existsSync(path) ? await readFile(path, 'utf8') : null;
  const newText = getEditedText(oldText, options);
  const toolCall = await announceToolCall(turn, {
    kind: 'edit',
    title: `${oldText === null ? 'Create' : 'Edit'} ${options.path}`,
    locations: [{ path }],
    content: [{ type: 'diff', path, oldText, newText }],
  });
  const isAllowed =
    turn.conversation.modeId === 'acceptEdits' ||
    (await requestPermission(turn, toolCall, options));
  if (!isAllowed) return false;

  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, newText);
  await finishToolCall(turn, toolCall);
  return true;
}

function getEditedText(fileText: string | null, { path, oldText, newText }: EditOptions): string {
  if (oldText === undefined) return newText;
  if (!fileText?.includes(oldText)) throw new Error(`${path} does not contain oldText ${oldText}`);
  return fileText.replace(oldText, () => newText);
}
