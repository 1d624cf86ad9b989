import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMockModel } from '../agents/mock-model.ts';
import { callTool } from '../agents/setups/agent-setup.ts';
import { claudeSetup } from '../agents/setups/claude.ts';
import { expect, openSession } from '../fixtures/index.ts';
import { test as audioTest } from './fixtures.ts';

const DECISION_PROMPT = 'Approve or reject this?';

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
  sayClip,
  sayCommand,
  waitUntilAudible,
  getSpokenTexts,
}) => {
  const requestOrigins = new Set();
  page.context().on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  const filePath = join(companion.projectDirectory, 'src/parser.ts');
  const readSource = () => readFileSync(filePath, 'utf8');
  const originalSource = readSource();
  const expectedSource = originalSource.replace('seconds = Number', 'seconds += Number');
  const waitForRequest = () => expect.poll(() => getSpokenTexts().at(-1)).toBe(DECISION_PROMPT);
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
  await sayClip('fix-the-type-error-in-the-user-service');
  await waitForRequest();
  expect(model.requestBodies[0]).toMatch(/fix the type error in the user service/i);
  expect(getSpokenTexts()).toContain('I found the cause.');
  expect(readSource()).toBe(originalSource);

  await sayCommand('approve', /^Approved\..*The parser now adds.*1 file changed\.$/);
  await waitUntilAudible();
  expect(readSource()).toBe(expectedSource);

  model.enqueueResponses(claudeSetup.editFile(filePath, 'seconds += Number', 'seconds = Number'), {
    content: 'I left the file alone.',
  });
  await sayClip('undo-the-last-change-and-try-again');
  await waitForRequest();
  await sayCommand('reject', /^Rejected\..*I left the file alone/);
  expect(readSource()).toBe(expectedSource);
  expect([...requestOrigins]).toEqual([companion.webUrl]);
});

test('Claude Code makes ten edits and three test runs with two decisions, and "undo that" restores the tree', async ({
  pairedPage: page,
  companion,
  model,
  sayClip,
  sayCommand,
  getSpokenTexts,
}) => {
  const filePath = join(companion.projectDirectory, 'src/parser.ts');
  const readGitStatus = () =>
    execFileSync('git', ['status', '--porcelain'], {
      cwd: companion.projectDirectory,
      encoding: 'utf8',
    });
  const runTests = claudeSetup.runCommand('node --test src/parser.spec.ts');
  const createFile = (name) =>
    callTool('Write', {
      file_path: join(companion.projectDirectory, 'src', name),
      content: 'export {};\n',
    });
  await openSession(
    page,
    companion,
    await companion.createSession('Parser', { agentId: 'claude' }),
  );
  model.enqueueResponses(
    ...Object.entries({ d: 86_400, w: 604_800, f: 1_209_600, q: 7_776_000, y: 31_536_000 }).map(
      ([unit, seconds]) =>
        claudeSetup.editFile(filePath, '  s: 1,', `  s: 1,\n  ${unit}: ${seconds},`),
    ),
    runTests,
    claudeSetup.editFile(filePath, 'seconds = Number', 'seconds += Number'),
    runTests,
    ...['units.ts', 'format.ts', 'round.ts', 'compare.ts'].map(createFile),
    runTests,
    { content: 'The parser has five more units.' },
  );

  await sayClip('run-the-tests-and-tell-me-what-failed');
  for (const [requestPattern, clipName] of [
    [/edit parser\.ts.*Approve or reject/i, 'allow-edits'],
    [/node.*Approve or reject/, 'always-allow-this'],
  ]) {
    await expect.poll(() => getSpokenTexts().slice(-2).join(' ')).toMatch(requestPattern);
    await sayCommand(clipName, /in this session.*Approve or reject/);
    await sayCommand('approve', /^Approved\./);
  }
  await expect.poll(getSpokenTexts).toContain('5 files changed.');
  expect(getSpokenTexts().filter((text) => text === 'Approved.')).toHaveLength(2);
  expect(readGitStatus().trim().split('\n')).toHaveLength(5);

  await sayCommand('undo-that', /restores parser\.ts.*Yes or no\?$/);
  await sayCommand('yes', /Undid the changes to 5 files\.$/);
  expect(readGitStatus()).toBe('');
});
