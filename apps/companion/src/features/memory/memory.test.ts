import {
  chmodSync,
  readdirSync,
  readFileSync,
  readlinkSync,
  renameSync,
  statSync,
  symlinkSync,
  utimesSync,
} from 'node:fs';
import { MAX_MEMORY_FILE_BYTES } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { createRepositoryDriver } from '../../../../../dev/test-repository/index.ts';
import { startRepositoryTest } from '../../../../../dev/test-repository/vitest.ts';

async function startMemoryTest(fileName = 'AGENTS.md') {
  const { companion, repository } = await startRepositoryTest();
  const { channel } = (await companion.pairClient()).host;
  const eventTypes = [];
  channel.onEvent((event) => eventTypes.push(event.type));
  const target = { projectId: companion.project.id, fileName };
  const readMemory = () => channel.request('memory.read', target);
  return {
    companion,
    repository,
    eventTypes,
    readMemory,
    saveMemory: async (text, baseVersion) =>
      channel.request('memory.save', {
        ...target,
        text,
        baseVersion: baseVersion ?? (await readMemory()).memoryVersion,
      }),
    appendMemory: (text) => channel.request('memory.append', { ...target, text }),
    removeItem: (text) => channel.request('memory.removeItem', { ...target, text }),
  };
}

test('removes only the last item that is exactly the appended text', async () => {
  const { readMemory, saveMemory, appendMemory, removeItem } = await startMemoryTest();
  const originalText = '- Use tabs\n- Use tabs in Makefiles\n  - Lint\n';
  await saveMemory(originalText);
  await appendMemory('Use tabs');

  expect(await removeItem('Use tabs')).toEqual({ wasRemoved: true });
  for (const text of ['Use tabs in', 'Lint'])
    expect(await removeItem(text)).toEqual({ wasRemoved: false });
  expect((await readMemory()).memoryText).toBe(originalText);

  await saveMemory('- First\n- Last');
  for (const text of ['First', 'Last']) await removeItem(text);
  expect((await readMemory()).memoryText).toBe('');
});

test.each([
  ['LF', '# Notes\n\nold\n'],
  ['CRLF and a byte order mark', '\uFEFF# Notes\r\n\r\nold\r\n'],
  ['CR', '# Notes\r\rold\r'],
  ['mixed line endings', '# Notes\n\nold\r\n'],
  ['trailing spaces and no final newline', '# Notes  \n\told'],
  ['other scripts and decomposed accents', '项目 עברית cafe\u0301 👩‍💻\u00A0\u2028\nold\n'],
])('an edit keeps every other byte of a file with %s', async (_name, fileText) => {
  const { repository, readMemory, saveMemory } = await startMemoryTest();
  repository.writeFiles({ 'AGENTS.md': fileText });
  const { memoryText } = await readMemory();
  expect(memoryText).not.toMatch(/[\r\uFEFF]/);
  const { memoryVersion } = await saveMemory(memoryText.replace('old', 'new'));
  expect(repository.readFile('AGENTS.md')).toBe(fileText.replace('old', 'new'));
  expect(await readMemory()).toMatchObject({ memoryVersion });
});

test('detects a conflict from the content, although size and time are unchanged', async () => {
  const { repository, eventTypes, readMemory, saveMemory } = await startMemoryTest();
  function writeOnDesktop(text) {
    repository.writeFiles({ 'AGENTS.md': text });
    utimesSync(repository.getPath('AGENTS.md'), 1, 1);
  }
  writeOnDesktop('one');
  const { memoryVersion } = await readMemory();
  writeOnDesktop('two');
  await expect(saveMemory('phone', memoryVersion)).rejects.toMatchObject({ code: 'conflict' });
  expect(eventTypes).toContain('memory.conflict');
  expect(repository.readFile('AGENTS.md')).toBe('two');
});

test('accepts one of two concurrent saves, and every concurrent append', async () => {
  const { repository, readMemory, saveMemory, appendMemory } = await startMemoryTest();
  const { memoryVersion } = await readMemory();
  const results = await Promise.allSettled([
    saveMemory('first', memoryVersion),
    saveMemory('second', memoryVersion),
    appendMemory('use pnpm'),
    appendMemory('no semicolons'),
  ]);
  expect(results[1]).toMatchObject({ reason: { code: 'conflict' } });
  expect(repository.readFile('AGENTS.md')).toBe('first\n- use pnpm\n- no semicolons\n');
});

test('creates a missing file', async () => {
  const { repository, readMemory, saveMemory } = await startMemoryTest('CLAUDE.md');
  expect(await readMemory()).toEqual({ fileName: 'CLAUDE.md', memoryText: '', memoryVersion: 0 });
  await saveMemory('new\n', 0);
  expect(repository.readFile('CLAUDE.md')).toBe('new\n');
});

test('keeps a link inside the project and the mode of its target, and reports edits of the target', async () => {
  const { repository, eventTypes, readMemory, saveMemory } = await startMemoryTest('CLAUDE.md');
  repository.writeFiles({ 'docs/agents.md': 'old', 'replacement.md': 'desktop' });
  symlinkSync('docs/agents.md', repository.getPath('CLAUDE.md'));
  await readMemory();
  renameSync(repository.getPath('replacement.md'), repository.getPath('docs/agents.md'));
  await expect.poll(() => eventTypes).toContain('memory.changed');

  chmodSync(repository.getPath('docs/agents.md'), 0o660);
  await saveMemory('phone');
  expect(readlinkSync(repository.getPath('CLAUDE.md'))).toBe('docs/agents.md');
  expect(repository.readFile('docs/agents.md')).toBe('phone');
  expect(statSync(repository.getPath('docs/agents.md')).mode & 0o777).toBe(0o660);
  expect(readdirSync(repository.getPath('docs'))).toEqual(['agents.md']);
});

test('refuses a link that leaves the project', async () => {
  const { repository, readMemory, appendMemory } = await startMemoryTest('CLAUDE.md');
  repository.writeFiles({ '../profile': 'private' });
  symlinkSync('../profile', repository.getPath('CLAUDE.md'));
  await expect(readMemory()).rejects.toMatchObject({ code: 'forbidden' });
  await expect(appendMemory('text')).rejects.toMatchObject({ code: 'forbidden' });
});

test.each(['README.md', '../AGENTS.md'])('refuses the fileName %s', async (fileName) => {
  const { saveMemory } = await startMemoryTest(fileName);
  await expect(saveMemory('text', 0)).rejects.toMatchObject({ code: 'invalid_input' });
});

test.each([
  ['Latin-1', Buffer.from('café', 'latin1'), 'not UTF-8'],
  ['UTF-16 without a byte order mark', Buffer.from('notes', 'utf16le'), 'not UTF-8'],
  ['over the limit', Buffer.alloc(MAX_MEMORY_FILE_BYTES + 1, 'x'), 'at most 1 MB'],
])('refuses a file that is %s and leaves it untouched', async (_name, bytes, cause) => {
  const { repository, readMemory, saveMemory } = await startMemoryTest();
  repository.writeFiles({ 'AGENTS.md': bytes });
  const expectedError = { userMessage: expect.stringContaining(cause) };
  await expect(readMemory()).rejects.toMatchObject(expectedError);
  await expect(saveMemory('text', 0)).rejects.toMatchObject(expectedError);
  expect(readFileSync(repository.getPath('AGENTS.md')).equals(bytes)).toBe(true);
});

test('accepts text up to the limit, counted in bytes', async () => {
  const { saveMemory } = await startMemoryTest();
  const text = 'é'.repeat(MAX_MEMORY_FILE_BYTES / 2);
  await expect(saveMemory(`${text}x`)).rejects.toMatchObject({ code: 'limit_exceeded' });
  await expect(saveMemory(text)).resolves.toBeDefined();
});

test('edits the file in the worktree of a session that has one', async () => {
  const { companion, repository } = await startMemoryTest();
  const { id, projectId, workDir } = await companion.createSession('Spike', { useWorktree: true });
  await companion.request('memory.append', { projectId, sessionId: id, text: 'use pnpm' });
  expect(createRepositoryDriver(workDir).readFile('AGENTS.md')).toContain('- use pnpm\n');
  expect(repository.readFile('AGENTS.md')).not.toContain('pnpm');
});

test.each([
  ['claude', {}, 'CLAUDE.md'],
  ['claude', { '.claude/CLAUDE.md': '', 'AGENTS.md': '' }, '.claude/CLAUDE.md'],
  ['codex', { 'CLAUDE.md': '' }, 'AGENTS.md'],
  ['codex', { 'AGENTS.override.md': '', 'AGENTS.md': '' }, 'AGENTS.override.md'],
  ['opencode', { 'CLAUDE.md': '' }, 'CLAUDE.md'],
  ['gemini', { '.gemini/settings.json': '{"context":{"fileName":"AGENTS.md"}}' }, 'AGENTS.md'],
  ['gemini', { '.gemini/settings.json': '{"context":{"fileName":".env"}}' }, 'GEMINI.md'],
])('selects the file that %s reads in a project with %j', async (agentId, files, fileName) => {
  const companion = await startTestCompanion({
    launchAgent: () => Promise.reject(new Error('this test starts no agent')),
  });
  const repository = createRepositoryDriver(companion.projectDirectory);
  repository.runGit('rm', 'AGENTS.md');
  repository.writeFiles(files);
  const { id: sessionId, projectId } = await companion.createSession('Notes', { agentId });
  const file = await companion.request('memory.read', { projectId, sessionId });
  expect(file.fileName).toBe(fileName);
});
