import { symlinkSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openSession } from '../../../../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { createRepositoryDriver } from '../../../../../dev/test-repository/index.ts';
import { REFUSAL_TEXTS } from './refusals.ts';

const EDIT_SCOPE = { kind: 'edits' };
const createCommandScope = (...prefixes) => ({
  kind: 'command',
  prefixes: prefixes.map((prefix) => prefix.split(' ')),
});
const createEditStep = (path) => ({ type: 'edit', path, newText: 'text\n' });
const createCommandStep = (command) => ({ type: 'command', command });

async function startGrantTest() {
  const companion = await startTestCompanion();
  const session = await openSession(companion);
  return {
    companion,
    session,
    repository: createRepositoryDriver(companion.projectDirectory),
    startSteps(steps, targetSession = session) {
      companion.agent.setScript('work', steps);
      return targetSession.sendMessage('work');
    },
  };
}

async function grantEdits({ request, sessionId, decideApproval }) {
  await request('grant.request', { sessionId });
  await decideApproval(true);
}

const listGrants = ({ host }) => [...host.stores.grants.getState().values()];

async function listApprovalDetails(session) {
  const details = (await session.listMessages()).map(({ detail }) => detail);
  return details.filter(({ kind }) => kind === 'approval');
}

test('an edit grant approves later edits without publishing a request, and the history names it', async () => {
  const { session, repository, startSteps } = await startGrantTest();
  const eventTypes = [];
  session.host.channel.onEvent(({ type }) => eventTypes.push(type));
  await startSteps(['a.ts', 'new/b.ts', 'README.md'].map(createEditStep));

  const { grantOffers } = await session.decideApproval(true, 'edits');

  await session.waitForStatus('finished');
  const offer = { scope: EDIT_SCOPE, letsAgentRunOwnCode: false };
  expect(grantOffers).toEqual({ edits: offer, command: offer });
  expect(repository.readFile('README.md')).toBe('text\n');
  expect(eventTypes.filter((type) => type === 'approval.request')).toHaveLength(1);
  const details = await listApprovalDetails(session);
  expect(details.map(({ decidedByGrant }) => decidedByGrant)).toEqual([
    undefined,
    EDIT_SCOPE,
    EDIT_SCOPE,
  ]);
  expect(await session.request('approval.get', { id: details[2].approvalId })).toMatchObject({
    approval: { state: 'approved', filePath: 'README.md', decidedByGrant: EDIT_SCOPE },
  });
});

test('an edit grant covers no protected, ignored or outside file', async () => {
  const { companion, session, repository, startSteps } = await startGrantTest();
  repository.commitFiles({ '.gitignore': '.env\n', 'tools/hooks/pre-push': '', 'lint.sh': '' });
  repository.runGit('config', 'core.hooksPath', 'tools/hooks');
  repository.runGit('config', 'core.excludesFile', 'tools/excludes');
  repository.runGit('config', 'include.path', '../tools/settings');
  symlinkSync('../../lint.sh', repository.getPath('tools/hooks/pre-commit'));
  symlinkSync(companion.rootDirectory, repository.getPath('link'));
  symlinkSync('.gitignore', repository.getPath('ignore-link'));
  const pathsByReason = {
    outsideProject: ['../a.txt', 'link/a.txt'],
    unrestorable: ['.env'],
    protectedPath: [
      ...['.git/hooks/pre-commit', '.husky/pre-commit', 'tools/hooks/post-merge', 'lint.sh'],
      ...['src/.gitignore', '.GitAttributes', '.worktreeinclude', 'ignore-link'],
      ...['tools/excludes', 'tools/settings', '.claude/settings.json'],
    ],
  };
  const allPaths = Object.values(pathsByReason).flat();
  await grantEdits(session);

  await startSteps(
    allPaths
      .map((path) => createEditStep(path))
      .reduceRight((onRejected, step) => [{ ...step, onRejected }], []),
  );

  for (const [reason, paths] of Object.entries(pathsByReason)) {
    for (const path of paths) {
      const { grantOffers } = await session.decideApproval(false);
      expect(grantOffers.edits, path).toEqual({ refusal: REFUSAL_TEXTS[reason] });
    }
  }
});

test.each([
  [
    'planning',
    ({ session: { request, sessionId } }) =>
      request('controls.selectMode', { sessionId, purpose: 'planning' }),
  ],
  ['noCheckpoint', ({ repository }) => repository.writeFiles({ '.git/index': 'corrupt' })],
])('a granted edit asks again with the reason %s', async (reason, prepareSession) => {
  const fixture = await startGrantTest();
  const { session, startSteps } = fixture;
  await grantEdits(session);
  await prepareSession(fixture);

  await startSteps([createEditStep('a.ts')]);

  expect((await session.waitForApproval()).grantOffers.edits).toEqual({
    refusal: REFUSAL_TEXTS[reason],
  });
});

test('a command line asks until each of its parts is granted, and a refused grant leaves it open', async () => {
  const { session, startSteps } = await startGrantTest();
  const commands = [
    'node --version',
    'node --version && git status',
    'git status -s; node --version',
    'node --version && rm -rf src',
  ];
  await startSteps(commands.map(createCommandStep));

  await expect(session.decideApproval(true, 'edits')).rejects.toMatchObject({
    userMessage: REFUSAL_TEXTS.notAnEdit,
  });
  await session.decideApproval(true, 'command');
  const { grantOffers } = await session.decideApproval(true, 'command');
  await expect(session.decideApproval(true, 'command')).rejects.toMatchObject({
    code: 'invalid_input',
    userMessage: REFUSAL_TEXTS.deletion,
  });

  expect(grantOffers.command.scope).toEqual(createCommandScope('git status'));
  expect(listGrants(session)).toHaveLength(2);
  expect((await listApprovalDetails(session)).slice(2)).toMatchObject([
    { state: 'approved', decidedByGrant: createCommandScope('git status', 'node --version') },
    { state: 'pending' },
  ]);
});

test('a rejection creates no grant', async () => {
  const { session, startSteps } = await startGrantTest();
  await session.request('grant.request', { sessionId: session.sessionId });
  await session.decideApproval(false);
  await startSteps([createEditStep('a.ts')]);
  await session.decideApproval(false, 'edits');

  expect(listGrants(session)).toEqual([]);
});

test('a new grant approves the pending requests that it covers', async () => {
  const { session, repository, startSteps } = await startGrantTest();
  const { request, sessionId, host } = session;
  await request('grant.request', { sessionId });
  expect(await request('grant.request', { sessionId })).toEqual({ isGranted: false });
  await startSteps([createEditStep('a.ts')]);
  await expect
    .poll(() => [...host.stores.approvals.getState().values()].map(({ action }) => action.type))
    .toEqual(['grant', 'files']);

  await session.decideApproval(true);

  await session.waitForStatus('finished');
  expect(repository.readFile('a.ts')).toBe('text\n');
  expect((await listApprovalDetails(session))[1].decidedByGrant).toEqual(EDIT_SCOPE);
  expect(await request('grant.request', { sessionId })).toEqual({ isGranted: true });
});

test('the offer of a pending request warns about own code once the other kind is granted', async () => {
  const { session, startSteps } = await startGrantTest();
  await startSteps([createCommandStep('node --version')]);
  await session.waitForApproval();
  await session.request('grant.request', { sessionId: session.sessionId });

  const { grantOffers } = await session.decideApproval(true, 'command');

  expect(grantOffers.command.letsAgentRunOwnCode).toBe(false);
  expect((await session.waitForApproval()).grantOffers.edits.letsAgentRunOwnCode).toBe(true);
});

test('a grant survives a restart, applies only to its session and is deleted with it', async () => {
  const { companion, session, repository, startSteps } = await startGrantTest();
  await grantEdits(session);
  await companion.restart().then(session.reconnect);
  const otherSession = await openSession(companion, { label: 'Other' });

  await startSteps([createEditStep('a.ts')]);
  await session.waitForStatus('finished');
  await startSteps([createEditStep('b.ts')], otherSession);

  expect(repository.readFile('a.ts')).toBe('text\n');
  expect((await otherSession.waitForApproval()).filePath).toBe('b.ts');
  await session.request('session.delete', { sessionId: session.sessionId });
  expect(listGrants(session)).toEqual([]);
  expect(listGrants(await companion.pairClient())).toEqual([]);
});

test.each([
  ['/clear', (session) => session.sendMessage('/clear'), 0],
  ['grant.revoke', ({ request, sessionId }) => request('grant.revoke', { sessionId }), 0],
  [
    'grant.revoke with its grantId',
    (session) =>
      session.request('grant.revoke', {
        sessionId: session.sessionId,
        grantId: listGrants(session)[0].id,
      }),
    1,
  ],
])('%s ends an edit grant', async (_title, endGrant, remainingCount) => {
  const { session, startSteps } = await startGrantTest();
  await grantEdits(session);
  await startSteps([createCommandStep('node --version')]);
  await session.decideApproval(true, 'command');
  await session.waitForStatus('finished');

  await endGrant(session);
  await startSteps([createEditStep('a.ts')]);

  expect((await session.waitForApproval()).filePath).toBe('a.ts');
  expect(listGrants(session)).toHaveLength(remainingCount);
});

test('a grant approves nothing that the agent requests after its turn has failed', async () => {
  const { companion, session, startSteps } = await startGrantTest();
  const command = 'node --version';
  await startSteps([
    createCommandStep(command),
    { type: 'backgroundCommand', command, gate: 'background' },
    { type: 'fail', message: 'Usage limit reached' },
  ]);
  await session.decideApproval(true, 'command');
  await session.waitForStatus('error');

  companion.agent.releaseGate('background');

  const { grantOffers } = await session.waitForApproval();
  expect(grantOffers.command).toEqual({ refusal: REFUSAL_TEXTS.noTurn });
});
