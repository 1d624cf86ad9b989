import { seedYearOfUse } from '../dev/test-companion/year-of-use.ts';
import { expect, test } from './fixtures/index.ts';
import { openSession } from './fixtures/navigation.ts';

test('a session that the snapshot omits opens by its URL, with its controls', async ({
  pairedPage: page,
  companion,
}) => {
  await companion.stop();
  seedYearOfUse(companion, 'uninstalled');
  await companion.start();
  const { sessions } = companion.getCompanion().eventLog.readSnapshot();
  const [oldestSession] = sessions.toSorted((first, second) => first.updatedAt - second.updatedAt);

  await openSession(page, companion, oldestSession);

  await expect(page.getByRole('button', { name: 'Mode: Choice 0' })).toBeVisible();
});
