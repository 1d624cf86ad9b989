import { existsSync, symlinkSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { createRepositoryDriver } from '../../dev/test-repository/index.ts';
import { ORIGINAL_TEXT, startAgentSession } from './agent-session.ts';
import { callTool } from './setups/agent-setup.ts';
import { claudeSetup } from './setups/claude.ts';
import { codexSetup } from './setups/codex.ts';
import { geminiSetup } from './setups/gemini.ts';
import { opencodeSetup } from './setups/opencode.ts';

const AGENTS = [
  { ...claudeSetup, directoryArgument: null },
  { ...codexSetup, directoryArgument: 'workdir' },
  { ...geminiSetup, directoryArgument: 'dir_path' },
  { ...opencodeSetup, directoryArgument: 'workdir' },
];

describe.each(AGENTS)('$agentId', (setup) => {
  test('works under two grants, asks for a command outside them, and has its turn undone', async () => {
    const { model, companion, session, readNotes } = await startAgentSession(setup);
    const { request, sessionId } = session;
    const { getPath } = createRepositoryDriver(companion.projectDirectory);
    const editLine = (number) =>
      setup.editFile(getPath('notes.txt'), `line ${number};`, `edited ${number};`);
    const commands = ['touch a.txt', "touch 'b.txt' 2>&1 | tail -1", 'touch c.txt && rm a.txt'];
    model.enqueueResponses(...[10, 20, 30].map(editLine), ...commands.map(setup.runCommand));
    await session.sendMessage('do the work');

    await session.decideApproval(true, 'edits');
    const { grantOffers } = await session.decideApproval(true, 'command');
    const { command } = await session.decideApproval(false);

    await session.waitForStatus('finished');
    expect(grantOffers.command).toEqual({
      scope: { kind: 'command', prefixes: [['touch']] },
      letsAgentRunOwnCode: true,
    });
    expect(command).toBe(commands[2]);
    expect(readNotes().match(/edited/g)).toHaveLength(3);
    const listCreatedFiles = () =>
      ['a.txt', 'b.txt', 'c.txt'].filter((name) => existsSync(getPath(name)));
    expect(listCreatedFiles()).toEqual(['a.txt', 'b.txt']);

    const { plan } = await request('checkpoint.plan', { sessionId, target: { type: 'undo' } });
    await request('checkpoint.restore', { sessionId, planId: plan.id });
    await session.runTurn('what now');

    expect(readNotes()).toBe(ORIGINAL_TEXT);
    expect(listCreatedFiles()).toEqual([]);
    expect(model.requestBodies.at(-1)).toContain('The user undid');
  });

  test('runs a command in the directory that its request names', async () => {
    const { model, companion, session } = await startAgentSession(setup);
    const { getPath } = createRepositoryDriver(companion.projectDirectory);
    const { directoryArgument, shellToolName } = setup;
    const input = JSON.parse(setup.runCommand('touch b.txt').toolCalls[0].arguments);
    model.enqueueResponses(
      setup.runCommand('cd src && touch a.txt'),
      callTool(shellToolName, {
        ...input,
        ...(directoryArgument && { [directoryArgument]: 'src' }),
      }),
    );
    await session.sendMessage('create the files');

    await session.decideApproval(true);
    const { workDir } = await session.decideApproval(true);

    await session.waitForStatus('finished');
    expect(workDir).toBe(getPath(directoryArgument ? 'src' : '.'));
    expect(existsSync(`${workDir}/b.txt`)).toBe(true);
  });

  test('cannot leave the project under an edit grant through the parent of a link', async () => {
    const { model, companion, session } = await startAgentSession(setup);
    const { request, sessionId } = session;
    const outside = createRepositoryDriver(companion.rootDirectory);
    outside.writeFiles({ 'notes.txt': ORIGINAL_TEXT, 'target/a.txt': '' });
    const linkPath = `${companion.projectDirectory}/link`;
    symlinkSync(outside.getPath('target'), linkPath);
    await request('grant.request', { sessionId });
    await session.decideApproval(true);
    model.enqueueResponses(setup.editFile(`${linkPath}/../notes.txt`, 'line 20;', 'edited;'));
    void session.decideApproval(false);

    await session.runTurn('edit the notes');

    expect(outside.readFile('notes.txt')).toBe(ORIGINAL_TEXT);
  });

  test('receives a message that was queued before a stop only after the queue is resumed', async () => {
    const { model, session, requestEdit } = await startAgentSession(setup);
    const { request, sessionId } = session;
    await requestEdit();
    await session.waitForApproval();
    await session.sendMessage('then publish it');

    await request('session.cancel', { sessionId });
    await session.waitForStatus('idle');
    await session.runTurn('are you there');

    expect(session.getQueuedTexts()).toEqual(['then publish it']);
    expect(model.requestBodies.join()).not.toContain('then publish it');
    await request('queue.resume', { sessionId });
    await session.waitForStatus('finished');
    expect(model.requestBodies.at(-1)).toContain('then publish it');
  });
});
