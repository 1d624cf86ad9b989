import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_UNPARSED_LENGTH } from './screen/terminal-screen.ts';
import { spawnTerminalProcess } from './terminal-process.ts';

function runScript(script, logger = console) {
  const environment = { PATH: process.env.PATH };
  const command = { command: 'sh', args: ['-c', script], cwd: tmpdir(), environment };
  const terminalProcess = spawnTerminalProcess(command, logger);
  onTestFinished(terminalProcess.disposeScreen);
  const readText = async () => (await terminalProcess.readScreen(0)).data;
  return { ...terminalProcess, readText };
}

test('a failure of the worker thread is logged, and the terminal continues', async () => {
  const logger = { error: vi.fn() };
  const workerStarted = once(process, 'worker');
  const { readText, writeInput, exited } = runScript('read line; seq 300000', logger);
  const [worker] = await workerStarted;
  worker.postMessage('invalid options');
  await expect.poll(() => worker.threadId).toBe(-1);
  expect(logger.error).toHaveBeenCalledOnce();

  writeInput('\r');
  await exited;
  expect(await readText()).toContain('300000');
});

test('keeps the last output of a process that exits while its PTY is paused', async () => {
  const slowOutput = String.raw`\033[9999S`.repeat(30);
  const { readText, exited } = runScript(
    `printf '${slowOutput}'; head -c ${MAX_UNPARSED_LENGTH + 6000} /dev/zero; echo last line`,
  );
  await exited;
  expect(await readText()).toContain('last line');
});

test.each([...'bILMSTZ'])('ignores CSI %s with an excessive repeat count', async (final) => {
  const { readText, exited } = runScript(String.raw`printf 'before\033[2147483647${final} after'`);
  await exited;
  expect(await readText()).toBe('before after');
});
