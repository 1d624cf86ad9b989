import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const RUN_COUNT = 25;

/** Uses its own process, because the virtual clock cannot wait for Vitest's module loader. */
function runSimulation(seed, runCount, nodeArgs = []) {
  const entryPath = join(import.meta.dirname, 'main.ts');
  const args = [...nodeArgs, entryPath, `--seed=${seed}`, `--run-count=${runCount}`];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

/** Replaces the module `fileName` by `source`. */
function runWithStub(fileName, source) {
  const hook = `
    process.getBuiltinModule('node:module').registerHooks({
      load: (url, context, loadNext) =>
        url.endsWith('/${fileName}')
          ? { format: 'module', source: ${JSON.stringify(source)}, shortCircuit: true }
          : loadNext(url, context),
    });`;
  return runSimulation(1, RUN_COUNT, [`--import=data:text/javascript,${encodeURIComponent(hook)}`]);
}

test('keeps every invariant under faults, and repeats a run exactly from its seed', () => {
  const { status, stdout, stderr } = runSimulation(1, RUN_COUNT);
  expect(status, stderr).toBe(0);
  expect(stdout).toMatch(/[1-9]\d* prompts, [1-9]\d* edits, [1-9]\d* held/);
  expect(runSimulation(RUN_COUNT, 1).stdout).toContain(/checksum \d+\n/.exec(stdout)[0]);
});

test('fails when commands are not deduplicated', () => {
  const { status, stderr } = runWithStub(
    'command-journal.ts',
    `export const createCommandJournal = (storage) => ({
       runEffect: (command, operation) => operation(),
       async runTransaction(command, operation) {
         const result = storage.runTransaction(operation);
         await storage.syncToDisk();
         return result;
       },
     });`,
  );
  // A repeat of a message that is still queued violates a unique constraint.
  expect(stderr).toMatch(
    /reached the agent twice|(removed|held) message .* was delivered|SQLITE_CONSTRAINT/,
  );
  expect(status).toBe(1);
});

test('fails when resume skips the missed events', () => {
  const { status, stderr } = runWithStub(
    'replay-buffer.ts',
    'export const createReplayBuffer = () => ({ append() {}, getLastSeq: () => 0, readAfter: () => [] });',
  );
  expect(stderr).toMatch(/did not converge|no recovery|preceded message/);
  expect(status).toBe(1);
});

test('fails when an ack does not wait for the disk', () => {
  const { status, stderr } = runWithStub(
    'disk-sync.ts',
    `export const createDiskSync = (database) => ({
       syncToDisk: async () => {},
       closeDatabase: () => database.close(),
     });`,
  );
  expect(stderr).toMatch(/is lost from the history|reached the agent twice/);
  expect(status).toBe(1);
});
