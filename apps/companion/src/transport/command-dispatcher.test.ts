import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { CommandError } from '@voice-coding/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openStorage } from '../storage/storage.ts';
import { createCommandDispatcher } from './command-dispatcher.ts';
import { createCommandJournal, JOURNAL_LENGTH } from './command-journal.ts';

const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };

/** Passing the `storage` of an earlier dispatcher simulates a restart. */
function createDispatcher(storage = openStorage(':memory:', logger)) {
  onTestFinished(() => void storage.database.close());
  const commands = createCommandDispatcher(createCommandJournal(storage), logger);
  let callCount = 0;
  return {
    storage,
    commands,
    countCall: () => ({ callCount: ++callCount }),
    dispatch: (type, commandId, { input = { sessionId: 's1' }, deviceId = 'phone' } = {}) =>
      commands.dispatchCommand(type, input, {
        commandId,
        role: 'device',
        device: { id: deviceId },
      }),
  };
}

const getSuccess = (callCount) => ({ ok: true, result: { callCount } });
const getFailure = (code) => ({ ok: false, error: expect.objectContaining({ code }) });

test.each([
  ['unknown_command', 'constructor', {}],
  ['forbidden', 'project.remove', { projectId: 'p1' }],
  ['invalid_input', 'session.read', { sessionId: 7 }],
])('refuses with %s before the handler runs', async (code, type, input) => {
  const { commands, dispatch } = createDispatcher();
  const handler = vi.fn();
  commands.registerRequest('project.remove', handler);
  commands.registerRequest('session.read', handler);

  expect(await dispatch(type, 'c1', { input })).toEqual(getFailure(code));
  expect(handler).not.toHaveBeenCalled();
});

test.each(['registerTransaction', 'registerEffect'])(
  '%s returns the first result for a repeated commandId, also after a restart',
  async (register) => {
    const { storage, commands, dispatch, countCall } = createDispatcher();
    commands[register]('session.read', countCall);
    const outcomes = await Promise.all([
      dispatch('session.read', 'c1'),
      dispatch('session.read', 'c1'),
    ]);
    expect(outcomes).toEqual([getSuccess(1), getSuccess(1)]);

    const restarted = createDispatcher(storage);
    restarted.commands[register]('session.read', countCall);
    restarted.commands[register]('session.open', countCall);
    expect(await restarted.dispatch('session.read', 'c1')).toEqual(getSuccess(1));
    expect(await restarted.dispatch('session.open', 'c1')).toEqual(getFailure('conflict'));
  },
);

test.each(['registerTransaction', 'registerEffect'])(
  '%s runs a refused command again',
  async (register) => {
    const { commands, dispatch, countCall } = createDispatcher();
    const handler = vi.fn(countCall).mockImplementationOnce(() => {
      throw new CommandError('unavailable', 'first call fails');
    });
    commands[register]('session.read', handler);

    expect(await dispatch('session.read', 'c1')).toEqual(getFailure('unavailable'));
    expect(await dispatch('session.read', 'c1')).toEqual(getSuccess(1));
  },
);

test.each(['registerTransaction', 'registerEffect'])(
  '%s takes effect at once, and answers only after a sync that began after its commit',
  async (register) => {
    const directory = mkdtempSync(join(tmpdir(), 'dispatcher-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const syncs = [];
    const syncFile = (path) =>
      new Promise((resolve, reject) => syncs.push({ path, resolve, reject }));
    const storage = openStorage(join(directory, 'test.sqlite'), logger, syncFile);
    const { commands, dispatch, countCall } = createDispatcher(storage);
    const handler = vi.fn(countCall);
    commands[register]('session.read', handler);
    const outcomes = [];
    for (const commandId of ['c1', 'c1', 'c2']) {
      void dispatch('session.read', commandId).then((outcome) => outcomes.push(outcome));
      await expect.poll(() => syncs).toHaveLength(1);
    }
    expect(handler).toHaveBeenCalledTimes(2);
    expect(syncs).toMatchObject([{ path: join(directory, 'test.sqlite-wal') }]);
    expect(outcomes).toEqual([]);

    syncs[0].resolve();
    await setImmediate();
    expect(outcomes).toEqual([getSuccess(1), getSuccess(1)]);

    syncs[1].reject(Object.assign(new Error('fdatasync failed'), { code: 'ENOSPC' }));
    await setImmediate();
    expect(outcomes.slice(2)).toEqual([getFailure('storage_full')]);
    expect(syncs).toHaveLength(2);

    const repeatOutcome = dispatch('session.read', 'c2');
    await expect.poll(() => syncs).toHaveLength(3);
    syncs[2].resolve();
    expect(await repeatOutcome).toEqual(getSuccess(2));
  },
);

test('reports an effect that a restart interrupted, without repeating it', async () => {
  const { storage, commands, dispatch } = createDispatcher();
  const handler = vi.fn(() => Promise.withResolvers().promise);
  commands.registerEffect('session.delete', handler);
  void dispatch('session.delete', 'c1');

  const restarted = createDispatcher(storage);
  restarted.commands.registerEffect('session.delete', handler);
  expect(await restarted.dispatch('session.delete', 'c1')).toEqual(getFailure('interrupted'));
  expect(handler).toHaveBeenCalledOnce();
});

test('bounds the journal without evicting the commands of another type or device', async () => {
  const { storage, commands, dispatch, countCall } = createDispatcher();
  commands.registerTransaction('session.open', countCall);
  commands.registerTransaction('session.read', countCall);
  await dispatch('session.open', 'unacknowledged');
  for (let index = 0; index < JOURNAL_LENGTH + 10; index++) {
    await dispatch('session.read', `phone-${index}`);
    await dispatch('session.open', `tablet-${index}`, { deviceId: 'tablet' });
  }

  const rowCount = storage.database.prepare('SELECT count(*) FROM commands').pluck().get();
  expect(rowCount).toBe(2 * JOURNAL_LENGTH + 1);
  expect(await dispatch('session.open', 'unacknowledged')).toEqual(getSuccess(1));
});

test('refuses a command on a full disk, keeps none of it, and accepts it later', async () => {
  const { storage, commands, dispatch } = createDispatcher();
  const { database } = storage;
  const onCommit = vi.fn();
  database.exec('CREATE TABLE blobs (content BLOB)');
  const countRows = () => database.prepare('SELECT count(*) FROM blobs').pluck().get();
  commands.registerTransaction('session.read', () => {
    storage.runAfterCommit(onCommit);
    database.exec('INSERT INTO blobs VALUES (1); INSERT INTO blobs VALUES (zeroblob(100000))');
    return {};
  });

  database.pragma('max_page_count = 1');
  expect(await dispatch('session.read', 'c1')).toEqual(getFailure('storage_full'));
  expect(countRows()).toBe(0);
  expect(onCommit).not.toHaveBeenCalled();

  database.pragma('max_page_count = 1000');
  expect(await dispatch('session.read', 'c1')).toEqual({ ok: true, result: {} });
  expect(countRows()).toBe(2);
  expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
});
