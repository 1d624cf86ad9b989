import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from 'better-sqlite3';

/**
 * Applies the files in `moduleDirectory/migrations` that `database` lacks, in name order.
 * Each module has its own version, stored under `schemaName`.
 */
export function applyMigrations(
  database: Database,
  schemaName: string,
  moduleDirectory: string,
): void {
  database.exec(
    'CREATE TABLE IF NOT EXISTS schema_versions (module TEXT PRIMARY KEY, version INTEGER NOT NULL) STRICT',
  );
  const migrationDirectory = join(moduleDirectory, 'migrations');
  const fileNames = readdirSync(migrationDirectory)
    .filter((fileName) => /^\d+-.+\.sql$/.test(fileName))
    .sort();
  const storedVersion =
    database
      .prepare<[string], number>('SELECT version FROM schema_versions WHERE module = ?')
      .pluck()
      .get(schemaName) ?? 0;

  if (storedVersion === fileNames.length) return;
  if (storedVersion > fileNames.length) {
    throw new Error(
      `${database.name} has ${schemaName} schema version ${storedVersion}, but this release supports up to ${fileNames.length}; update the companion`,
    );
  }
  database.transaction(() => {
    for (const fileName of fileNames.slice(storedVersion)) {
      database.exec(readFileSync(join(migrationDirectory, fileName), 'utf8'));
    }
    database
      .prepare('REPLACE INTO schema_versions VALUES (?, ?)')
      .run(schemaName, fileNames.length);
  })();
}
