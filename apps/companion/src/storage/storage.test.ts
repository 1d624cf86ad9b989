import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openStorage } from './storage.ts';

function createStorage(syncFile) {
  const directory = mkdtempSync(join(tmpdir(), 'storage-'));
  const logger = { error: vi.fn() };
  const storage = openStorage(join(directory, 'test.sqlite'), logger, syncFile);
  onTestFinished(() => {
    storage.database.close();
    rmSync(directory, { recursive: true });
  });
  mkdirSync(join(directory, 'migrations'));
  const getMigrationPath = (name) => join(directory, 'migrations', `${name}.sql`);
  return { ...storage, directory, logger, getMigrationPath };
}

function throwError() {
  throw new Error('expected failure');
}

test('runs callbacks after the outermost commit, except those of a rolled-back savepoint', () => {
  const { runTransaction, runAfterCommit } = createStorage();
  const calls = [];
  runTransaction(() => {
    runTransaction(() => runAfterCommit(() => calls.push('committed')));
    expect(() =>
      runTransaction(() => {
        runAfterCommit(() => calls.push('rolled back'));
        throwError();
      }),
    ).toThrow();
    expect(calls).toEqual([]);
  });
  expect(calls).toEqual(['committed']);
});

test('keeps commit order when a callback commits or throws', () => {
  const { runTransaction, runAfterCommit, logger } = createStorage();
  const calls = [];
  runTransaction(() => {
    runAfterCommit(() => runTransaction(() => runAfterCommit(() => calls.push('second'))));
    runAfterCommit(throwError);
    runAfterCommit(() => calls.push('first'));
  });
  expect(calls).toEqual(['first', 'second']);
  expect(logger.error).toHaveBeenCalledOnce();
});

function createStorageWithManualSync() {
  const syncs = [];
  const storage = createStorage(() => {
    syncs.push(Promise.withResolvers());
    return syncs.at(-1).promise;
  });
  storage.database.exec('CREATE TABLE items (value)');
  const insertRow = () => storage.database.exec('INSERT INTO items VALUES (1)');
  return { ...storage, syncs, insertRow };
}

test('shares a running sync only while no row has changed, and then the next one', async () => {
  const { syncs, insertRow, syncToDisk } = createStorageWithManualSync();
  const syncedNames = [];
  const requestSync = (name) => syncToDisk().then(() => syncedNames.push(name));
  void requestSync('first');
  void requestSync('unchanged');
  insertRow();
  void requestSync('changed');
  insertRow();
  void requestSync('changed again');

  syncs[0].resolve();
  await setImmediate();
  expect(syncedNames).toEqual(['first', 'unchanged']);
  insertRow();
  syncs[1].resolve();
  await setImmediate();
  expect(syncedNames).toEqual(['first', 'unchanged', 'changed', 'changed again']);
  expect(syncs).toHaveLength(2);
});

test('starts a sync that was requested in a transaction after its commit', async () => {
  const { syncs, insertRow, syncToDisk, runTransaction } = createStorageWithManualSync();
  runTransaction(() => {
    insertRow();
    void syncToDisk();
    expect(syncs).toEqual([]);
  });
  await setImmediate();
  expect(syncs).toHaveLength(1);
});

test('rejects the calls that wait behind a failed sync, and syncs again at the next call', async () => {
  const { syncs, insertRow, syncToDisk } = createStorageWithManualSync();
  const firstCall = syncToDisk();
  insertRow();
  const outcomes = Promise.allSettled([firstCall, syncToDisk()]);
  syncs[0].reject(new Error('EIO'));
  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);

  const laterCall = syncToDisk();
  syncs[1].resolve();
  await expect(laterCall).resolves.toBeUndefined();
});

test('applies each migration once and atomically, and refuses a newer database', () => {
  const { database, applyMigrations, directory, getMigrationPath } = createStorage();
  const selectValues = () => database.prepare('SELECT value FROM items').pluck().all();
  writeFileSync(getMigrationPath('001-create'), 'CREATE TABLE items (value)');
  applyMigrations('notes', directory);

  writeFileSync(getMigrationPath('002-insert'), 'INSERT INTO items VALUES (1); INVALID');
  expect(() => applyMigrations('notes', directory)).toThrow(/syntax error/);
  writeFileSync(getMigrationPath('002-insert'), 'INSERT INTO items VALUES (2)');
  applyMigrations('notes', directory);
  applyMigrations('notes', directory);
  expect(selectValues()).toEqual([2]);

  rmSync(getMigrationPath('002-insert'));
  expect(() => applyMigrations('notes', directory)).toThrow(/update the companion/);
});

test.skipIf(process.platform === 'win32')('gives the database files mode 0600', () => {
  const { database, directory } = createStorage();
  database.exec('CREATE TABLE items (value)');
  const modes = readdirSync(directory)
    .filter((name) => name.startsWith('test.sqlite'))
    .map((name) => statSync(join(directory, name)).mode & 0o777);
  expect(modes).toEqual([0o600, 0o600, 0o600]);
});

test('applies no migration again after its module directory is renamed', () => {
  const { database, applyMigrations, directory, getMigrationPath } = createStorage();
  writeFileSync(getMigrationPath('001-create'), 'CREATE TABLE notes AS SELECT 1 AS value');
  applyMigrations('notes', directory);
  const renamedDirectory = join(directory, 'renamed');
  mkdirSync(renamedDirectory);
  renameSync(join(directory, 'migrations'), join(renamedDirectory, 'migrations'));
  applyMigrations('notes', renamedDirectory);
  expect(database.prepare('SELECT value FROM notes').pluck().all()).toEqual([1]);
});
