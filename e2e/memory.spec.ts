import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { createRepositoryDriver } from '../dev/test-repository/index.ts';
import { expect, openSession, TABLET_VIEWPORT, test } from './fixtures/index.ts';
import { readStoredText } from './fixtures/stored-text.ts';

async function openMemoryEditor(page) {
  await page.getByRole('tab', { name: 'Memory' }).click();
  return page.getByRole('textbox', { name: 'Project memory' });
}

const clickSave = (page) => page.getByRole('button', { name: 'Save', exact: true }).click();

test('acceptance 12: saving after a change on the desktop offers Reload and Overwrite', async ({
  page,
  session,
}) => {
  const repository = createRepositoryDriver(session.workDir);
  const editor = await openMemoryEditor(page);
  await expect(editor).toHaveValue(repository.readFile('AGENTS.md'));
  await editor.fill('From the phone\n');
  repository.writeFiles({ 'AGENTS.md': 'From the desktop\n' });
  await clickSave(page);

  const banner = page.getByRole('alert').filter({ hasText: 'This file changed on your desktop.' });
  await expect(banner.getByRole('button')).toHaveText(['Reload', 'Overwrite']);
  expect(repository.readFile('AGENTS.md')).toBe('From the desktop\n');

  await banner.getByRole('button', { name: 'Reload' }).click();
  await expect(editor).toHaveValue('From the desktop\n');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(editor).toHaveValue('From the phone\n');

  await banner.getByRole('button', { name: 'Overwrite' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect(banner).toBeHidden();
  expect(repository.readFile('AGENTS.md')).toBe('From the phone\n');
});

test('a save and a desktop edit appear live on two devices', async ({
  page,
  companion,
  session,
  pairDevice,
}) => {
  const repository = createRepositoryDriver(session.workDir);
  const tablet = await pairDevice({ viewport: TABLET_VIEWPORT });
  await openSession(tablet, companion, session);
  const [phoneEditor, tabletEditor] = [
    await openMemoryEditor(page),
    await openMemoryEditor(tablet),
  ];
  await expect(tabletEditor).toHaveValue(/Notes for agents/);

  repository.writeFiles({ 'AGENTS.md': '\uFEFFOne\r\n' });
  await expect(phoneEditor).toHaveValue('One\n');
  await expect(tabletEditor).toHaveValue('One\n');

  await phoneEditor.fill('One\nTwo 测试\n');
  await clickSave(page);
  await expect(tabletEditor).toHaveValue('One\nTwo 测试\n');
  expect(repository.readFile('AGENTS.md')).toBe('\uFEFFOne\r\nTwo 测试\r\n');
});

test('unsaved text survives a reload and a failed save', async ({ page, companion, session }) => {
  const editor = await openMemoryEditor(page);
  await editor.fill('Unsaved\n');
  await expect.poll(() => readStoredText(page)).toContain('Unsaved');
  await companion.stop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await clickSave(page);
  await expect(page.getByText('Your desktop isn’t connected.')).toBeVisible();

  await companion.start();
  await page.reload();
  await expect(editor).toHaveValue('Unsaved\n');
  await expect(page.getByText('AGENTS.md')).toBeVisible();
  await clickSave(page);
  await expect
    .poll(() => createRepositoryDriver(session.workDir).readFile('AGENTS.md'))
    .toBe('Unsaved\n');
});

test('creates the memory file of a project with a non-ASCII path behind a symbolic link', async ({
  pairedPage: page,
  companion,
}) => {
  const directory = join(companion.rootDirectory, '项目 démo', 'app (v2)');
  const files = createRepositoryDriver(directory);
  files.writeFiles({ 'index.ts': '' });
  const linkPath = join(companion.rootDirectory, 'link');
  symlinkSync(directory, linkPath);
  const { project } = await companion.request('project.add', { path: linkPath });
  await openSession(
    page,
    companion,
    await companion.createSession('Notes', { projectId: project.id }),
  );

  const editor = await openMemoryEditor(page);
  await expect(page.getByText('Not created yet')).toBeVisible();
  await editor.fill('Use pnpm\n');
  await clickSave(page);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(files.readFile('AGENTS.md')).toBe('Use pnpm\n');
});
