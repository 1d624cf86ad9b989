import { hash } from 'node:crypto';
import { globSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { expect, test } from 'vitest';

const MIGRATION_PATHS = globSync(
  join(import.meta.dirname, '../../apps/companion/src/**/migrations/*.sql'),
);
const HASHES_BY_FILE_NAME = new Map(
  globSync(join(import.meta.dirname, 'version-*/migrations.json')).flatMap((path) =>
    Object.entries(JSON.parse(readFileSync(path, 'utf8'))),
  ),
);

test.for([...HASHES_BY_FILE_NAME])(
  'the released migration %s keeps its content and index',
  ([fileName, expectedHash]) => {
    const path = MIGRATION_PATHS.find((candidate) => basename(candidate) === fileName);
    expect(path, `${fileName} was renamed or deleted`).toBeDefined();
    const sql = readFileSync(path, 'utf8').replaceAll('\r\n', '\n');
    expect(hash('sha256', sql), `${fileName} was edited; add the next number`).toBe(expectedHash);

    const unreleasedPredecessors = readdirSync(dirname(path)).filter(
      (name) => name.endsWith('.sql') && name < fileName && !HASHES_BY_FILE_NAME.has(name),
    );
    expect(unreleasedPredecessors, `a new migration sorts before ${fileName}`).toEqual([]);
  },
);
