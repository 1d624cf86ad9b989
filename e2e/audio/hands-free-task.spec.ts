import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '../fixtures/index.ts';
import { test } from './fixtures.ts';

const EDIT = { type: 'edit', path: 'src/parser.ts', oldText: 'seconds = Number' };

test('a whole task is finished by voice, with no pointer or key event', async ({
  page,
  companion,
  session,
  sayClip,
  sayCommand,
  waitUntilAudible,
  getSpokenTexts,
}) => {
  const readSource = () => readFileSync(join(companion.projectDirectory, EDIT.path), 'utf8');
  const originalSource = readSource();
  await companion.request('session.rename', { sessionId: session.id, label: 'Backend' });
  companion.agent.setScript('service', [
    { type: 'question', text: 'Which fix?', options: ['Rewrite it', 'Change one line'] },
    {
      ...EDIT,
      newText: 'seconds -= Number',
      onRejected: [
        { ...EDIT, newText: 'seconds += Number' },
        { type: 'wait' },
        { type: 'reply', text: 'The parser is fixed. All tests pass. Nothing else changed.' },
      ],
    },
  ]);
  const inputEvents = await page.evaluateHandle(() => {
    const types = [];
    for (const type of ['pointerdown', 'keydown'])
      addEventListener(type, () => types.push(type), true);
    return types;
  });

  async function sayAndExpect(clipName, pattern) {
    await sayCommand(clipName, pattern);
    await waitUntilAudible();
  }

  /** Runs `action`, and expects the app's audible response to match `pattern`. */
  async function expectResponse(action, pattern) {
    const previousCount = getSpokenTexts().length;
    await action();
    await expect.poll(() => getSpokenTexts().slice(previousCount).join(' ')).toMatch(pattern);
    await waitUntilAudible();
  }

  await expectResponse(
    () => sayClip('fix-the-type-error-in-the-user-service'),
    /Which fix\?.*Change one line\.$/,
  );
  await sayAndExpect('option-two', /^You chose Change one line\. Edit parser.*reject this\?$/);
  await sayAndExpect(
    'read-the-diff',
    /In parseDuration, seconds equals becomes minus equals.*last change\.$/,
  );
  await sayAndExpect('reject', /Rejected\. Edit parser.*reject this\?$/);
  expect(readSource()).toBe(originalSource);
  await sayAndExpect('approve', /Approved\.$/);
  await expect.poll(readSource).toContain('seconds += Number');

  await sayAndExpect('new-session-called-search', /^Started the session search\.$/i);
  await expect(page.getByRole('heading', { name: 'search' })).toBeVisible();
  await expectResponse(
    () => companion.agent.releaseGate(),
    /^Backend finished: The parser is fixed\. All tests pass\.$/,
  );
  await sayAndExpect('what-needs-me', /^Backend has an unread result\.$/);
  await sayAndExpect(
    'switch-to-backend',
    /^Switched to Backend\..*Nothing else changed\. 1 file changed\.$/,
  );
  await sayAndExpect('add-to-tasks-update-the-documentation', /^Added the task/);

  const { host } = await companion.pairClient();
  expect([...host.stores.tasks.getState().values()]).toMatchObject([
    { description: expect.stringMatching(/documentation/i) },
  ]);
  expect(companion.agent.getOutcomes()).toMatchObject([
    { answer: 'Change one line' },
    { decision: 'rejected' },
    { decision: 'approved' },
  ]);
  expect(companion.agent.getPromptTexts()).toHaveLength(1);
  expect(await inputEvents.jsonValue()).toEqual([]);
});
