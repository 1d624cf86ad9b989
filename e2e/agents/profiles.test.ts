import { chmodSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openSession } from '../../dev/test-companion/session-driver.ts';
import { createRepositoryDriver } from '../../dev/test-repository/index.ts';
import { startAgentSession } from './agent-session.ts';
import { callTool, writeSettings } from './setups/agent-setup.ts';
import { claudeSetup } from './setups/claude.ts';
import { codexSetup } from './setups/codex.ts';
import { geminiSetup } from './setups/gemini.ts';
import { opencodeSetup } from './setups/opencode.ts';

/** `path` is relative to the agent's home directory. */
const addSettings = (setup, path, text) => ({
  ...setup,
  configureAgent(homeDirectory, modelUrl) {
    writeSettings(join(homeDirectory, path), text);
    return setup.configureAgent(homeDirectory, modelUrl);
  },
});

test.each([claudeSetup, codexSetup, geminiSetup])('$agentId says how to sign in', async (setup) => {
  const { session } = await startAgentSession({ ...setup, configureAgent: () => ({}) });

  await expect(session.runTurn('hello')).rejects.toThrow(
    `Sign in on your desktop with "${setup.agentId}`,
  );
});

test.each([claudeSetup, codexSetup, geminiSetup, opencodeSetup])(
  '$agentId reports a provider error without JSON',
  async (setup) => {
    const { model, session } = await startAgentSession(setup);
    model.enqueueResponses(
      ...Array(50).fill({
        error: { message: 'The model is retired', type: 'invalid_request_error' },
        status: 400,
      }),
    );

    await session.sendMessage('hello');
    await session.waitForStatus('error');

    const texts = (await session.listMessages()).map(({ text }) => text);
    expect(texts.join(' ')).toMatch(/^[^{]*The model is retired[^}]*$/);
  },
);

test.each([
  {
    ...claudeSetup,
    path: '.claude/settings.json',
    settings: { permissions: { allow: ['Bash(touch allowed.txt)'], defaultMode: 'acceptEdits' } },
  },
  {
    ...opencodeSetup,
    path: '.config/opencode/opencode.json',
    settings: { permission: { bash: { 'touch allowed*': 'allow' } } },
  },
])(
  "$agentId applies the user's allow rules and asks for the rest",
  async ({ path, settings, ...setup }) => {
    const { model, companion, session } = await startAgentSession(
      addSettings(setup, path, JSON.stringify(settings)),
    );
    model.enqueueResponses(
      setup.runCommand('touch allowed.txt'),
      setup.runCommand('touch other.txt'),
    );

    await session.sendMessage('create the files');

    expect((await session.waitForApproval()).command).toBe('touch other.txt');
    expect(existsSync(join(companion.projectDirectory, 'allowed.txt'))).toBe(true);
  },
);

test.each([
  {
    ...claudeSetup,
    path: '.claude/settings.json',
    text: '{"permissions":{"deny":["Bash(touch denied.txt)"]}}',
  },
  {
    ...codexSetup,
    path: '.codex/rules/default.rules',
    text: 'prefix_rule(pattern=["touch", "denied.txt"], decision="forbidden")',
  },
  {
    ...geminiSetup,
    path: '.gemini/policies/deny.toml',
    text: '[[rule]]\ntoolName = "run_shell_command"\ncommandPrefix = "touch denied.txt"\ndecision = "deny"\npriority = 100',
  },
  ...['.config/opencode/opencode.json', '.opencode/opencode.jsonc'].map((path) => ({
    ...opencodeSetup,
    path,
    text: '{"permission":{"*":"deny","bash":{"touch other*":"ask"}}}',
  })),
])("$agentId applies the user's deny rule in $path", async ({ path, text, ...setup }) => {
  const { model, companion, session } = await startAgentSession(addSettings(setup, path, text));
  model.enqueueResponses(setup.runCommand('touch denied.txt'), setup.runCommand('touch other.txt'));

  await session.sendMessage('create the files');

  expect((await session.waitForApproval()).command).toBe('touch other.txt');
  expect(existsSync(join(companion.projectDirectory, 'denied.txt'))).toBe(false);
});

test('claude asks a question and receives a free-text answer', async () => {
  const { model, session } = await startAgentSession(claudeSetup);
  const options = ['SQLite', 'PostgreSQL'].map((label) => ({ label, description: label }));
  const questions = [
    { question: 'Which database?', header: 'Database', options, multiSelect: false },
  ];
  model.enqueueResponses(callTool('AskUserQuestion', { questions }));
  await session.sendMessage('add storage');

  const { id, fields } = await session.waitForQuestion();
  await session.request('question.answer', { id, answers: { [fields[0].name]: ['DuckDB'] } });

  await session.waitForStatus('finished');
  expect(fields).toMatchObject([{ text: 'Which database?', options, allowsFreeText: true }]);
  expect(model.requestBodies.at(-1)).toContain('DuckDB');
});

test('claude still asks after its plan is approved', async () => {
  const { model, session, requestEdit } = await startAgentSession(claudeSetup);
  await session.request('controls.setMode', { sessionId: session.sessionId, modeId: 'plan' });
  model.enqueueResponses({ content: 'I will edit the notes.', ...callTool('ExitPlanMode', {}) });
  await requestEdit();

  expect(await session.decideApproval(true)).toMatchObject({ kind: 'tool' });

  expect((await session.waitForApproval()).filePath).toBe('notes.txt');
  expect(session.getControls()).toMatchObject({ modeId: 'default', asksBeforeActing: true });
});

test.each([
  {
    ...claudeSetup,
    modeId: 'acceptEdits',
    planResponse: { content: 'I will edit the notes.', ...callTool('ExitPlanMode', {}) },
  },
  {
    ...codexSetup,
    modeId: 'agent-full-access',
    planResponse: { content: '<proposed_plan>\n1. Edit the notes.\n</proposed_plan>' },
  },
])('$agentId returns to the selected mode $modeId after its plan is approved', async (setup) => {
  const { model, session, requestEdit, readNotes } = await startAgentSession(setup);
  const { sessionId } = session;
  const { modeId } = setup;
  await session.request('controls.setMode', { sessionId, modeId }, { timeoutMs: 60_000 });
  await session.request('controls.selectMode', { sessionId, purpose: 'planning' });
  model.enqueueResponses(setup.planResponse);
  await session.sendMessage('plan the work');

  await session.decideApproval(true);
  await session.waitForStatus('finished');
  await requestEdit();

  await session.waitForStatus('finished');
  expect(readNotes()).toContain('edited;');
  expect(session.getControls()).toMatchObject({ modeId, asksBeforeActing: false });
});

test('gemini asks in a directory that the user has not trusted, and the chat says what it lacks', async () => {
  const { session, requestEdit } = await startAgentSession({
    ...geminiSetup,
    configureAgent: (...args) => ({
      ...geminiSetup.configureAgent(...args),
      GEMINI_CLI_TRUST_WORKSPACE: undefined,
    }),
  });

  await requestEdit();

  await session.waitForStatus('awaitingApproval');
  expect((await session.waitForApproval()).filePath).toBe('notes.txt');
  expect(JSON.stringify(await session.listMessages())).toContain('does not trust this folder');
});

test.each([claudeSetup, codexSetup])(
  '$agentId runs its built-in copy in place of an outdated CLI',
  async (setup) => {
    const { session } = await startAgentSession({
      ...setup,
      configureAgent(homeDirectory, modelUrl) {
        const cliPath = join(homeDirectory, 'bin', setup.agentId);
        writeSettings(cliPath, '#!/bin/sh\n[ "$1" = --version ] && echo 0.9.0');
        chmodSync(cliPath, 0o755);
        return setup.configureAgent(homeDirectory, modelUrl);
      },
    });

    expect(await session.runTurn('hello')).toBe('Done.');
    expect(JSON.stringify(await session.listMessages())).toContain('0.9.0 is older than');
  },
);

test('claude does not bill a key that the user declined in its CLI', async () => {
  const state = JSON.stringify({ customApiKeyResponses: { approved: [], rejected: ['dummy'] } });
  const { model, session } = await startAgentSession(
    addSettings(claudeSetup, '.claude.json', state),
  );

  await expect(session.runTurn('hello')).rejects.toThrow('signed out');

  expect(model.requestBodies).toEqual([]);
});

test('claude asks the user, not its classifier, after it enters plan mode by itself', async () => {
  const { model, session } = await startAgentSession(claudeSetup);
  model.enqueueResponses(
    callTool('EnterPlanMode', {}),
    claudeSetup.runCommand('touch created.txt'),
  );
  await session.sendMessage('plan the work');

  expect(await session.decideApproval(false)).toMatchObject({ command: 'touch created.txt' });

  await session.waitForStatus('finished');
  expect(session.getControls()).toMatchObject({ modeId: 'plan', asksBeforeActing: true });
  // The mock model has no classifier, so an attempt to use one appears as this warning.
  expect(JSON.stringify(await session.listMessages())).not.toContain('Auto mode');
});

test.each([
  { ...claudeSetup, files: { 'AGENTS.md': '' } },
  { ...codexSetup, files: { 'AGENTS.md': '', 'AGENTS.override.md': '# Notes' } },
  { ...geminiSetup, files: { '.gemini/settings.json': '{"context":{"fileName":"NOTES.md"}}' } },
  { ...opencodeSetup, files: { 'CLAUDE.md': '' } },
])('$agentId reads what the memory editor saves in a project with $files', async (setup) => {
  const { model, companion } = await startAgentSession(setup);
  const path = join(companion.rootDirectory, 'notes');
  createRepositoryDriver(path).writeFiles(setup.files);
  const projectId = (await companion.request('project.add', { path })).project.id;
  const session = await openSession(companion, { projectId, agentId: setup.agentId });
  const text = 'the build label is 4821';

  await session.request('memory.append', { projectId, sessionId: session.sessionId, text });
  await session.sendMessage('/clear');
  await session.runTurn('hello');

  expect(model.requestBodies.at(-1).includes(text)).toBe(true);
});

test.each([
  { ...claudeSetup, modeId: 'acceptEdits' },
  { ...codexSetup, modeId: 'agent-full-access' },
])('$agentId asks when it continues a conversation that ran in $modeId', async (setup) => {
  const { model, companion, session } = await startAgentSession(setup);
  const { agentId, modeId } = setup;
  const { sessionId } = session;
  await session.request('controls.setMode', { sessionId, modeId }, { timeoutMs: 60_000 });
  await session.runTurn('hello');
  expect(session.getControls()).toMatchObject({ modeId, asksBeforeActing: false });
  await session.request('session.delete', { sessionId });
  const { conversations } = await companion.request('session.listConversations', {
    projectId: companion.project.id,
    agentId,
  });

  const continued = await openSession(companion, { agentId, conversationId: conversations[0].id });
  model.enqueueResponses(
    setup.editFile(join(companion.projectDirectory, 'notes.txt'), 'line 20;', 'edited;'),
  );
  await continued.sendMessage('edit the notes');

  expect((await continued.waitForApproval()).filePath).toBe('notes.txt');
});
