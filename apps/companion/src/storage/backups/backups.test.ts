import { existsSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import SqliteDatabase from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createVirtualClock } from '../../../../../dev/simulation/virtual-clock.ts';
import { runCli } from '../../../../../dev/test-companion/companion-process.ts';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';
import { checkBackups, checkDatabases } from '../../diagnostics/database.ts';
import { getDataPaths } from '../data-paths.ts';
import { listBackups } from './backup-files.ts';
import { createBackup } from './create-backup.ts';
import { FIRST_CHECK_DELAY_MS, startDailyBackups } from './daily-backups.ts';
import { restoreBackup } from './restore-backup.ts';

const DAY_MS = 24 * 60 * 60_000;
const PAGE_BYTES = 4096;

async function createFixture() {
  const companion = await startTestCompanion();
  const { dataDirectory } = companion;
  return {
    companion,
    dataDirectory,
    paths: getDataPaths(dataDirectory),
    listBackupNames: () => listBackups(dataDirectory).map(({ name }) => name),
    listProjects: async () => (await companion.request('project.list', {})).projects,
  };
}

function overwriteRootPage(path, tableName, paddingBytes = 0) {
  const database = new SqliteDatabase(path);
  database.exec(`CREATE TABLE padding AS SELECT zeroblob(${paddingBytes})`);
  const selectPage = database.prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?');
  const endOffset = selectPage.pluck().get(tableName) * PAGE_BYTES;
  database.close();
  writeFileSync(path, readFileSync(path).fill(0xab, endOffset - PAGE_BYTES, endOffset));
}

test('makes one backup a day, and keeps the three newest', async () => {
  const { companion, dataDirectory, listBackupNames } = await createFixture();
  createBackup(dataDirectory, '2020-01-01');
  createBackup(dataDirectory, '2020-01-02');
  const clock = createVirtualClock();
  const logger = { info: vi.fn(), error: vi.fn() };
  const startSchedule = () => startDailyBackups({ ...companion, clock, logger });

  const stopSchedule = startSchedule();
  await clock.advance(FIRST_CHECK_DELAY_MS);
  await expect.poll(() => logger.info.mock.calls).toHaveLength(1);
  await stopSchedule();
  onTestFinished(startSchedule());
  await clock.advance(DAY_MS + FIRST_CHECK_DELAY_MS);
  await expect.poll(() => logger.info.mock.calls).toHaveLength(2);

  const newNames = logger.info.mock.calls.map(([, { name }]) => name).reverse();
  expect(listBackupNames()).toEqual([...newNames, '2020-01-02']);
  expect(statSync(listBackups(dataDirectory)[0].path).mode & 0o777).toBe(0o600);
});

test.each([
  ['an overwritten header', 'damaged', (path) => writeFileSync(path, 'x'.repeat(PAGE_BYTES))],
  ['a truncated file', 'damaged', (path) => truncateSync(path, statSync(path).size / 2)],
  ['an overwritten page', 'damaged', (path) => overwriteRootPage(path, 'tasks')],
  ['a large file with a bad page', 'damaged', (path) => overwriteRootPage(path, 'devices', 3e6)],
  ['a file of 0 bytes', 'empty', (path) => truncateSync(path)],
  ['a deleted file', 'missing', (path) => rmSync(path)],
])('a start names %s, and a restore keeps it', async (_title, state, damageFile) => {
  const { companion, dataDirectory, paths, listProjects } = await createFixture();
  const readContent = (path) => existsSync(path) && readFileSync(path, 'base64');
  createBackup(dataDirectory, '2027-01-01');
  await companion.stop();
  damageFile(paths.database);
  const damagedContent = readContent(paths.database);

  await expect(companion.start()).rejects.toThrow(`${paths.database} is ${state}`);
  const { replacedDirectory } = restoreBackup(dataDirectory, { type: 'automatic' });
  await companion.start();

  expect(await listProjects()).toEqual([companion.project]);
  expect(readContent(join(replacedDirectory, 'companion.sqlite'))).toBe(damagedContent);
});

test('damage in a large database reaches the user and replaces no backup', async () => {
  const { companion, dataDirectory, paths, listBackupNames } = await createFixture();
  const names = ['2027-01-03', '2027-01-02', '2027-01-01'];
  for (const name of names) createBackup(dataDirectory, name);
  await companion.stop();
  overwriteRootPage(paths.database, 'commands', 3e6);
  await companion.start();

  await expect(companion.createSession()).rejects.toThrow(/damaged|malformed/);
  expect(() => createBackup(dataDirectory, '2027-01-04')).toThrow('is damaged');

  expect(listBackupNames()).toEqual(names);
  expect(checkBackups(dataDirectory).status).toBe('warning');
  expect(checkDatabases(dataDirectory).remedy).toContain('backup restore');
  await expect(companion.restart()).rejects.toThrow(`${paths.database} is damaged`);
});

test('a restore skips a damaged backup, and refuses one that is named', async () => {
  const { companion, dataDirectory, paths } = await createFixture();
  createBackup(dataDirectory, '2027-01-01');
  const { name, path } = createBackup(dataDirectory, '2027-01-02');
  overwriteRootPage(path, 'tasks');
  const restoreFrom = (source) => () => restoreBackup(dataDirectory, source);

  expect(restoreFrom({ type: 'empty' })).toThrow('Stop it first');
  await companion.stop();
  expect(restoreFrom({ type: 'automatic' })).toThrow('The database is intact');
  expect(restoreFrom({ type: 'backup', name })).toThrow(`${path} is damaged`);
  expect(restoreFrom({ type: 'backup', name: 'monday' })).toThrow('No backup matches');
  expect(existsSync(paths.replacedDirectory)).toBe(false);

  rmSync(paths.database);
  expect(restoreFrom({ type: 'automatic' })().backup.name).toBe('2027-01-01');
});

test('a damaged checkpoint database is replaced alone', async () => {
  const { companion, dataDirectory, paths, listProjects } = await createFixture();
  await companion.stop();
  overwriteRootPage(paths.checkpointDatabase, 'changes');

  await expect(companion.start()).rejects.toThrow(`${paths.checkpointDatabase} is damaged`);
  expect(restoreBackup(dataDirectory, { type: 'automatic' }).database).toBe('unchanged');
  await companion.start();

  expect(await listProjects()).toEqual([companion.project]);
});

test('the CLI names the restore command at start, and that command restores', async () => {
  const { companion, dataDirectory, paths, listProjects } = await createFixture();
  const readJson = async (...args) =>
    JSON.parse((await runCli(companion, '--json', ...args)).stdout);
  const { backup } = await readJson('backup', 'create');
  expect(await readJson('backup', 'list')).toEqual({ backups: [backup] });
  await companion.stop();
  truncateSync(paths.database);

  const startArgs = ['start', '--host=127.0.0.1', '--port=0', '--web-port=0', '--no-window'];
  const { exitCode, stderr } = await runCli(companion, ...startArgs);
  expect(exitCode).toBe(1);
  expect(stderr).toContain(`The database ${paths.database} is empty.`);
  expect(stderr).toContain(`backup restore --data-directory "${dataDirectory}"\n`);

  expect(await readJson('backup', 'restore')).toMatchObject({ database: 'restored', backup });
  await companion.start();
  expect(await listProjects()).toEqual([companion.project]);
});
