import { listBackups, readBackupFailure } from '../storage/backups/backup-files.ts';
import { describeRestoreRemedy } from '../storage/backups/restore-remedy.ts';
import { findDamage } from '../storage/database-damage.ts';
import type { Finding } from './finding.ts';

export function checkDatabases(dataDirectory: string): Finding {
  const name = 'Database';
  try {
    const damage = findDamage(dataDirectory);
    if (!damage) return { name, status: 'ok', detail: 'no damage found' };
    const remedy = describeRestoreRemedy(dataDirectory, damage.path);
    return { name, status: 'error', detail: damage.message, remedy };
  } catch (error) {
    const remedy = `Check the permissions and the free space of ${dataDirectory}.`;
    return { name, status: 'error', detail: (error as Error).message, remedy };
  }
}

export function checkBackups(dataDirectory: string): Finding {
  const name = 'Backup';
  const failure = readBackupFailure(dataDirectory);
  if (failure !== null) {
    const remedy = 'Remove the cause, then run "npm run companion -- backup create".';
    return { name, status: 'warning', detail: `the latest one failed. ${failure}`, remedy };
  }
  const [backup] = listBackups(dataDirectory);
  const detail = backup ? new Date(backup.createdAt).toLocaleString() : 'none yet';
  return { name, status: 'ok', detail };
}
