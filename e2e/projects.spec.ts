import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './fixtures/index.ts';

async function addInactiveProject(companion, name) {
  const path = join(companion.rootDirectory, name);
  mkdirSync(path);
  const { project } = await companion.request('project.add', { path });
  await companion.request('project.setActive', { projectId: project.id, active: false });
}

test('acceptance 3: a desktop without projects shows the empty state', async ({
  pairedPage: page,
  companion,
}) => {
  const emptyState = page.getByText('Open a project folder in the desktop app', { exact: true });
  await companion.request('project.remove', { projectId: companion.project.id });
  await expect(emptyState).toBeVisible();

  await companion.request('project.add', { path: companion.projectDirectory });
  await expect(page.getByRole('button', { name: companion.project.name })).toBeVisible();
  await expect(emptyState).toBeHidden();
});

test('inactive projects are in the header menu instead of the list', async ({
  pairedPage: page,
  companion,
}) => {
  await addInactiveProject(companion, 'archive');
  const projectRow = page.getByRole('button', { name: 'archive, No sessions' });
  await page.getByRole('button', { name: 'Inactive projects' }).click();
  await expect(projectRow).toBeHidden();
  await page.getByRole('menuitem', { name: 'archive' }).click();

  await page.getByRole('button', { name: 'Switch project, archive' }).click();
  await page.getByRole('menuitem', { name: 'Mark as active' }).click();
  await page.getByRole('button', { name: 'Projects', exact: true }).click();

  await expect(projectRow).toBeVisible();
});

test('the project header menu leads from a session to an inactive project', async ({
  page,
  companion,
  session,
}) => {
  await addInactiveProject(companion, 'archive');
  await page.getByRole('button', { name: 'Sessions' }).click();
  await page.getByRole('button', { name: 'Switch project' }).click();
  await page.getByRole('menuitem', { name: 'archive' }).click();

  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect(page.getByRole('heading', { name: session.label })).toBeHidden();
});
