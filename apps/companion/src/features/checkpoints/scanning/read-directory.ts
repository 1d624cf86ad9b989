import { readdirSync, type Stats } from 'node:fs';
import { readStats } from '../../../file-system/project-path.ts';

const FIELDS = ['mode', 'ctimeMs', 'mtimeMs', 'size', 'ino'] as const;

export type EntryStats = Pick<Stats, (typeof FIELDS)[number]> & { name: string };

/** Passes between threads many times faster than an array of objects. */
export interface PackedDirectory {
  names: string[];
  /** The `FIELDS` of each name in turn. */
  values: number[];
}

/** Returns `null` unless the directory can be both listed and searched. A missing one is empty. */
export function readDirectory(directory: string): PackedDirectory | null {
  const names: string[] = [];
  const values: number[] = [];
  try {
    for (const name of readdirSync(directory)) {
      const stats = readStats(`${directory}/${name}`);
      if (!stats) continue;
      names.push(name);
      for (const field of FIELDS) values.push(stats[field]);
    }
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (['EACCES', 'EPERM', 'ENAMETOOLONG'].includes(code)) return null;
    if (!['ENOENT', 'ENOTDIR', 'ELOOP'].includes(code)) throw error;
  }
  return { names, values };
}

export function unpackDirectory({ names, values }: PackedDirectory): EntryStats[] {
  let index = 0;
  const takeValue = (): number => values[index++] ?? NaN;
  return names.map((name) => ({
    name,
    mode: takeValue(),
    ctimeMs: takeValue(),
    mtimeMs: takeValue(),
    size: takeValue(),
    ino: takeValue(),
  }));
}
