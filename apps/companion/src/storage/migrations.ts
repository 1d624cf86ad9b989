import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Database } from 'better-sqlite3';

/**
 * Applies the files in `moduleDirectory/migrations` that `database` lacks, in name order.
 * Each module has its own version, stored under the name of its directory.
 */
export function applyMigrations(database: Database, moduleDirectory: string): void {
  database.exec(
    'CREATE TABLE IF NOT EXISTS schema_versions (module TEXT PRIMARY KEY, version INTEGER NOT NULL) STRICT',
  );
  const moduleName = basename(moduleDirectory);
  const migrationDirectory = join(moduleDirectory, 'migrations');
  const fileNames = readdirSync(migrationDirectory)
    .filter((fileName) => /^\d+-.+\.sql$/.test(fileName))
    .sort();
  const storedVersion =
    database
      .prepare<[string], number>('SELECT version FROM schema_versions WHERE module = ?')
      .pluck()
      .get(moduleName) ?? 0;

  if (storedVersion === fileNames.length) return;
  if (storedVersion > fileNames.length) {
    throw new Error(
      `${database.name} has ${moduleName} schema version ${storedVersion}, but this release supports up to ${fileNames.length}; update the companion`,
    );
  }
  database.transaction(() => {
    for (const fileName of fileNames.slice(storedVersion)) {
      database.exec(readFileSync(join(migrationDirectory, fileName), 'utf8'));
    }
    database
      .prepare('REPLACE INTO schema_versions VALUES (?, ?)')
      .run(moduleName, fileNames.length);
  })();
}
