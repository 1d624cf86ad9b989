import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { expect, test } from 'vitest';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';

test('session.create and session.rename number a label that the project has', async () => {
  const companion = await startTestCompanion();
  const sessions = [];
  for (const label of ['Parser', 'parser', 'Docs'])
    sessions.push(await companion.createSession(label));
  for (const { id } of [sessions[0], sessions[2]])
    await companion.request('session.rename', { sessionId: id, label: 'Parser' });

  const page = await companion.request('session.list', { projectIds: [companion.project.id] });
  expect(page.sessions.map(({ label }) => label)).toEqual(['Parser', 'parser 2', 'Parser 3']);
});

test('the migration numbers stored duplicates within each project', () => {
  const database = new SqliteDatabase(':memory:');
  database.exec(`CREATE TABLE sessions (id, project_id, label);
    INSERT INTO sessions VALUES (1, 'a', 'Fix'), (2, 'a', 'fix'), (3, 'a', 'Fix 2'), (4, 'a', 'Fix'),
      (5, 'b', 'Fix'), (6, 'b', 'Fix it'), (7, 'b', 'Fix')`);
  const [path] = globSync(join(import.meta.dirname, 'migrations/*-number-duplicate-labels.sql'));

  database.exec(readFileSync(path, 'utf8'));

  expect(database.prepare('SELECT label FROM sessions ORDER BY id').pluck().all()).toEqual([
    'Fix',
    'fix 3',
    'Fix 2',
    'Fix 4',
    'Fix',
    'Fix it',
    'Fix 2',
  ]);
});
