import { mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { beforeEach, describe, expect, test } from 'vitest';
import { geminiProfile } from '../../agents/profiles/gemini.ts';
import { createToolCall, mergeToolCall, toolCallUpdateSchema } from '../../agents/tool-call.ts';
import { createToolRequest } from './approval-request.ts';
import { createEditRequest } from './edit-request.ts';

let workDir;

beforeEach(() => {
  workDir = realpathSync(mkdtempSync(join(tmpdir(), 'approval-request-')));
  writeFileSync(join(workDir, 'a.ts'), 'one\ntwo\n');
  writeFileSync(join(workDir, 'b.ts'), 'other\n');
  return () => rmSync(workDir, { recursive: true });
});

function decodeToolCall(fields) {
  const update = toolCallUpdateSchema.parse({ toolCallId: 'call', ...fields });
  return mergeToolCall(createToolCall('call'), update, workDir);
}

function createDiff(path, oldText, newText, kind) {
  return { type: 'diff', path, oldText, newText, _meta: kind && { kind } };
}

function requestEdit(paths, fields, agentId = 'codex') {
  const locations = paths.map((path) => ({ path }));
  const toolCall = decodeToolCall({ kind: 'edit', locations, ...fields });
  return createEditRequest({ id: 'session', agentId, workDir }, toolCall, [geminiProfile]);
}

describe('createEditRequest', () => {
  test.each([
    ['the ACP kind', () => ({ kind: 'delete' })],
    ['Codex', () => ({ content: [createDiff('a.ts', 'one\ntwo\n', '', 'delete')] })],
    [
      'OpenCode',
      () => ({ rawInput: { files: [{ filePath: join(workDir, 'a.ts'), type: 'delete' }] } }),
    ],
  ])('recognizes a deletion by %s', (_title, createFields) => {
    expect(requestEdit(['a.ts'], createFields())).toMatchObject({
      title: 'Delete a.ts',
      files: [{ operation: 'delete', path: 'a.ts', linesRemoved: 2 }],
      diff: '--- a/a.ts\n+++ /dev/null\n@@ -1,2 +0,0 @@\n-one\n-two\n',
    });
  });

  test.each([
    ['the ACP kind', () => ({ kind: 'move' })],
    ['Codex', () => ({ content: [createDiff('c.ts', '', '', 'update')] })],
    [
      'OpenCode',
      () => ({
        rawInput: {
          files: [
            { filePath: join(workDir, 'a.ts'), type: 'move', movePath: join(workDir, 'c.ts') },
          ],
        },
      }),
    ],
  ])('recognizes a rename by %s', (_title, createFields) => {
    expect(requestEdit(['a.ts', 'c.ts'], createFields())).toMatchObject({
      title: 'Rename a.ts to c.ts',
      files: [{ operation: 'rename', oldPath: 'a.ts', path: 'c.ts', isNew: true, linesRemoved: 0 }],
      diff: '',
    });
  });

  test('presents a file that Gemini CLI empties as an edit', () => {
    const content = [createDiff('a.ts', 'one\ntwo\n', '', 'delete')];
    expect(requestEdit(['a.ts'], { content }, 'gemini').files).toMatchObject([
      { operation: 'edit', linesRemoved: 2 },
    ]);
  });

  test('diffs a rename against its source, and reports an overwritten target', () => {
    const content = [createDiff('b.ts', 'two\n', 'three\n', 'update')];
    expect(requestEdit(['a.ts', 'b.ts'], { content })).toMatchObject({
      files: [{ operation: 'rename', isNew: false }],
      diff: '--- a/a.ts\n+++ b/b.ts\n@@ -1,2 +1,2 @@\n one\n-two\n+three\n',
    });
  });

  test('does not take a file without a diff for the source of the next edit', () => {
    const content = [createDiff('b.ts', 'other\n', 'edited\n', 'update')];
    expect(requestEdit(['a.ts', 'b.ts'], { content }).files).toMatchObject([
      { operation: 'edit', path: 'a.ts', linesAdded: 0, linesRemoved: 0 },
      { operation: 'edit', path: 'b.ts', linesAdded: 1, linesRemoved: 1 },
    ]);
  });

  test('warns about the source of a rename', () => {
    mkdirSync(join(workDir, '.git'));
    writeFileSync(join(workDir, '.git/config'), '');
    const { files } = requestEdit(['.git/config', 'c.ts'], { kind: 'move' });
    expect(files).toMatchObject([{ warning: 'gitDirectory' }]);
  });

  test('names a deleted symbolic link, not its target', () => {
    symlinkSync('a.ts', join(workDir, 'link.ts'));
    expect(requestEdit(['link.ts'], { kind: 'delete' }).title).toBe('Delete link.ts');
  });

  test('does not present the overwrite of an oversized file as an addition', () => {
    writeFileSync(join(workDir, 'a.ts'), Buffer.alloc(MAX_FILE_CONTENT_BYTES + 1));
    expect(requestEdit(['a.ts'], { content: [createDiff('a.ts', null, 'new\n')] })).toMatchObject({
      files: [{ operation: 'edit', linesAdded: 0, linesRemoved: 0 }],
      diff: '',
    });
  });
});

describe('createToolRequest', () => {
  const markdown = '# Plan\n1. Test';
  const getAction = (fields) =>
    createToolRequest({ id: 'session', workDir }, decodeToolCall(fields)).action;

  test('finds the plan in the arguments, the content or a file', () => {
    const path = join(workDir, 'plan.md');
    writeFileSync(path, markdown);
    for (const fields of [
      { kind: 'switch_mode', rawInput: { plan: markdown } },
      { kind: 'switch_mode', content: [{ type: 'content', content: { text: markdown } }] },
      { kind: 'other', title: `Requesting plan approval for: ${path}` },
    ])
      expect(getAction(fields)).toEqual({ type: 'plan', markdown });
    expect(getAction({ kind: 'switch_mode', title: 'EnterPlanMode' })).toEqual({ type: 'tool' });
  });

  test("adds the session's directory to a command that runs in another one", () => {
    const getDirectory = (cwd) =>
      getAction({ kind: 'execute', rawInput: { command: 'ls', cwd } }).sessionDirectory;
    expect(['.', '..'].map(getDirectory)).toEqual([undefined, workDir]);
  });
});
