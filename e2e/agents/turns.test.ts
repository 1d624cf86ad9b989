import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { startAgentSession } from './agent-session.ts';
import { claudeSetup } from './setups/claude.ts';
import { codexSetup } from './setups/codex.ts';
import { geminiSetup } from './setups/gemini.ts';
import { opencodeSetup } from './setups/opencode.ts';

/** Prints a line, and exits with 3 unless the file that its argument names exists. */
const CHECK_SOURCE = `console.log('checked');
process.exitCode = require('node:fs').existsSync(process.argv[2]) ? 0 : 3;`;

describe.each([claudeSetup, codexSetup, geminiSetup, opencodeSetup])('$agentId', (setup) => {
  test('reports the commands whose latest run had a non-zero exit code', async () => {
    const { model, companion, session } = await startAgentSession(setup);
    writeFileSync(join(companion.projectDirectory, 'check.cjs'), CHECK_SOURCE);
    const commands = ['node check.cjs a', 'node check.cjs b', 'touch a', 'node check.cjs a'];
    model.enqueueResponses(...[...commands, 'touch rejected'].map(setup.runCommand));
    session.host.channel.onEvent(({ type, approval }) => {
      if (type !== 'approval.request') return;
      const approved = approval.command !== 'touch rejected';
      void session.request('approval.decide', { id: approval.id, approved });
    });

    await session.runTurn('run the checks');

    expect(session.getTurn()).toMatchObject({
      state: 'finished',
      failedCommands: ['node check.cjs b'],
    });
    const { detail } = (await session.listMessages()).find(({ role }) => role === 'tool');
    expect(detail).toMatchObject({ status: 'failed', output: expect.stringMatching(/^checked$/m) });
  });

  test.each([true, false])('receives speech once with approved = %s', async (approved) => {
    const { model, session, requestEdit } = await startAgentSession(setup);
    await requestEdit();
    const { id: pendingApprovalId } = await session.waitForApproval();
    await session.sendMessage('use a map instead', { spoken: true, pendingApprovalId });
    await session.sendMessage('and sort its keys', { spoken: true, pendingApprovalId });

    await session.decideApproval(approved);

    await session.waitForStatus('finished');
    const requestBody = model.requestBodies.at(-1);
    expect(requestBody.match(/use a map instead\\nand sort its keys/g)).toHaveLength(1);
    expect(requestBody).toContain(`They then ${approved ? 'approved' : 'rejected'} that request`);
  });
});
