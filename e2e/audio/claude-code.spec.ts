import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMockModel } from '../agents/mock-model.ts';
import { claudeSetup } from '../agents/setups/claude.ts';
import { expect, openSession } from '../fixtures/index.ts';
import { test as audioTest } from './fixtures.ts';

const test = audioTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async model({}, use) {
    const model = await startMockModel(claudeSetup);
    await use(model);
    await model.stop();
  },
  async companionOptions({ model }, use) {
    const homeDirectory = mkdtempSync(join(tmpdir(), 'agent-home-'));
    await use({ environment: model.createEnvironment(homeDirectory) });
    rmSync(homeDirectory, { recursive: true, force: true });
  },
});

test('Claude Code edits a file after a spoken "approve", and not after a spoken "reject"', async ({
  pairedPage: page,
  companion,
  model,
  audio,
  sayClip,
  getSpokenTexts,
}) => {
  const requestOrigins = new Set();
  page.context().on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  const filePath = join(companion.projectDirectory, 'src/parser.ts');
  const readSource = () => readFileSync(filePath, 'utf8');
  const waitForSentence = (pattern) =>
    expect.poll(() => getSpokenTexts().at(-1) ?? '').toMatch(pattern);
  const originalSource = readSource();
  const expectedSource = originalSource.replace('seconds = Number', 'seconds += Number');
  await openSession(
    page,
    companion,
    await companion.createSession('Parser', { agentId: 'claude' }),
  );

  model.enqueueResponses(
    {
      content: 'I found the cause.',
      ...claudeSetup.editFile(filePath, 'seconds = Number', 'seconds += Number'),
    },
    { content: 'The parser now adds every unit of the duration.' },
  );
  await sayClip('run-the-tests-and-tell-me-what-failed');
  await waitForSentence(/^Approve or reject/);
  expect(model.requestBodies[0]).toMatch(/and tell me what failed/i);
  expect(getSpokenTexts()).toContain('I found the cause.');
  expect(readSource()).toBe(originalSource);

  await sayClip('approve');
  await waitForSentence(/^The parser now adds/);
  using replyMonitor = audio.speaker.startMonitor();
  await expect.poll(() => replyMonitor.audibleDurationMs).toBeGreaterThan(500);
  expect(readSource()).toBe(expectedSource);

  model.enqueueResponses(claudeSetup.editFile(filePath, 'seconds += Number', 'seconds = Number'), {
    content: 'I left the file alone.',
  });
  await sayClip('undo-the-last-change-and-try-again');
  await waitForSentence(/^Approve or reject/);
  await sayClip('reject');
  await waitForSentence(/^I left the file alone/);
  expect(getSpokenTexts()).toContain('Rejected.');
  expect(readSource()).toBe(expectedSource);
  expect([...requestOrigins]).toEqual([companion.webUrl]);
});
