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
