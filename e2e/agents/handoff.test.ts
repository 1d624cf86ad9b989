import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { startAgentSession } from './agent-session.ts';
import { claudeSetup } from './setups/claude.ts';
import { codexSetup } from './setups/codex.ts';
import { geminiSetup } from './setups/gemini.ts';
import { opencodeSetup } from './setups/opencode.ts';

const resolvePath = (specifier) => fileURLToPath(import.meta.resolve(specifier));

/** `shellFunction` makes the resume command run one prompt, `$PROMPT`, in place of the interactive CLI. */
const CLAUDE = {
  ...claudeSetup,
  shellFunction: `claude() { '${resolvePath(`@anthropic-ai/claude-agent-sdk-linux-${process.arch}/claude`)}' "$@" --print "$PROMPT"; }`,
};
const CODEX = {
  ...codexSetup,
  shellFunction: `codex() { node '${resolvePath('@openai/codex/bin/codex.js')}' exec "$@" "$PROMPT"; }`,
};
const GEMINI = {
  ...geminiSetup,
  shellFunction: 'gemini() { command gemini "$@" --yolo --prompt "$PROMPT"; }',
};
const OPENCODE = {
  ...opencodeSetup,
  shellFunction: 'opencode() { echo "$PROMPT" | command opencode run "$@"; }',
};

async function startRoundTrip(setup) {
  const fixture = await startAgentSession(setup);
  const { model, session, environment } = fixture;
  const sendCommand = (type) =>
    session.request(type, { sessionId: session.sessionId }, { timeoutMs: 60_000 });
  return {
    ...fixture,
    sendCommand,
    runPhoneTurn(name) {
      model.enqueueResponses({ content: `${name} reply` });
      return session.runTurn(`${name} prompt`);
    },
    runDeskTurn({ resumeCommand }, name, response = { content: `${name} reply` }) {
      model.enqueueResponses(response);
      const env = { ...environment, PROMPT: `${name} prompt` };
      const result = promisify(execFile)(
        'bash',
        ['-c', `${setup.shellFunction}; ${resumeCommand}`],
        { env },
      );
      result.child.stdin.end();
      return result;
    },
    listTexts: async () =>
      (await session.listMessages())
        .filter(({ role }) => role !== 'tool')
        .map(({ text }) => text.trim()),
    /** The turns in the agent's context at its latest model call. */
    listContext: () => [
      ...new Set(model.requestBodies.at(-1).match(/(phone|desk)\d (prompt|reply)/g)),
    ],
  };
}

const listTurnTexts = (...names) => names.flatMap((name) => [`${name} prompt`, `${name} reply`]);
const NOTICE = 'Continued at the desk.';

test.each([CLAUDE, CODEX, GEMINI, OPENCODE])(
  '$agentId keeps every turn from phone to CLI to phone',
  async (setup) => {
    const { model, session, sendCommand, runPhoneTurn, runDeskTurn, listTexts, listContext } =
      await startRoundTrip(setup);
    model.enqueueResponses(setup.runCommand('touch created.txt'));
    void session.decideApproval(true);
    await runPhoneTurn('phone1');
    const phoneTexts = await listTexts();

    const { handoff, hasStoppedProcesses } = await sendCommand('handoff.start');
    await runDeskTurn(handoff, 'desk1');
    await sendCommand('session.open');
    await expect.poll(listTexts).toEqual([...phoneTexts, NOTICE, ...listTurnTexts('desk1')]);
    await runDeskTurn(handoff, 'desk2');
    await runPhoneTurn('phone2');

    expect(hasStoppedProcesses).toBe(false);
    expect(await listTexts()).toEqual([
      ...phoneTexts,
      NOTICE,
      ...listTurnTexts('desk1', 'desk2', 'phone2'),
    ]);
    expect(listContext()).toEqual([...listTurnTexts('phone1', 'desk1', 'desk2'), 'phone2 prompt']);
  },
  240_000,
);

test.each([CLAUDE, OPENCODE])(
  '$agentId keeps the turn of a CLI that resumed beside the running agent',
  async (setup) => {
    const { sendCommand, runPhoneTurn, runDeskTurn, listTexts, listContext } =
      await startRoundTrip(setup);
    await runPhoneTurn('phone1');
    const { handoff } = await sendCommand('handoff.start');
    await runPhoneTurn('phone2');

    // A write within half a second of the agent's own output counts as the agent's.
    await runDeskTurn(handoff, 'desk1', sleep(1000, { content: 'desk1 reply' }));
    await runPhoneTurn('phone3');

    expect(await listTexts()).toEqual([
      ...listTurnTexts('phone1', 'phone2'),
      NOTICE,
      ...listTurnTexts('desk1', 'phone3'),
    ]);
    expect(listContext()).toEqual([...listTurnTexts('phone1', 'phone2', 'desk1'), 'phone3 prompt']);
  },
  240_000,
);

test('codex keeps a conversation that its CLI has open', async () => {
  const { model, session, sendCommand, runPhoneTurn, runDeskTurn, listContext } =
    await startRoundTrip(CODEX);
  await runPhoneTurn('phone1');
  const { handoff } = await sendCommand('handoff.start');
  const deskResponse = Promise.withResolvers();
  const deskTurn = runDeskTurn(handoff, 'desk1', deskResponse.promise);
  await expect.poll(() => model.requestBodies).toHaveLength(2);

  await expect(session.runTurn('too early')).rejects.toThrow('still open in Codex');

  deskResponse.resolve({ content: 'desk1 reply' });
  await deskTurn;
  await runPhoneTurn('phone2');
  expect(listContext()).toEqual([...listTurnTexts('phone1', 'desk1'), 'phone2 prompt']);
});

test.each([CLAUDE, CODEX, GEMINI, OPENCODE])(
  '$agentId imports nothing after a stopped turn',
  async (setup) => {
    const { session, sendCommand, requestEdit, runPhoneTurn, listTexts } =
      await startRoundTrip(setup);
    await runPhoneTurn('phone1');
    await requestEdit();
    await session.waitForApproval();
    await sendCommand('session.cancel');
    await session.waitForStatus('idle');
    const texts = await listTexts();

    await sendCommand('handoff.start');
    await sendCommand('handoff.end');

    expect(await listTexts()).toEqual(texts);
  },
);
