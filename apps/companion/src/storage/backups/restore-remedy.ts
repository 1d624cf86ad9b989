import { getDataPaths } from '../data-paths.ts';
import { listBackups } from './backup-files.ts';

/** Tells the user how to replace the database at `damagedPath`. */
export function describeRestoreRemedy(dataDirectory: string, damagedPath: string): string {
  const command = `npm run companion -- backup restore --data-directory "${dataDirectory}"`;
  if (damagedPath !== getDataPaths(dataDirectory).database)
    return `It holds only the undo history. To set it aside, run: ${command}`;
  const [backup] = listBackups(dataDirectory);
  if (!backup)
    return `There is no backup. To start without your sessions and tasks, run: ${command} --empty`;
  const time = new Date(backup.createdAt).toLocaleString();
  return `To go back to the backup of ${time}, which deletes no file, run: ${command}`;
}
