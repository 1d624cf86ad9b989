import type { Command } from 'commander';
import { getBackupName, listBackups, type Backup } from '../storage/backups/backup-files.ts';
import type { BackupRestoreResult, RestoreSource } from '../storage/backups/restore-backup.ts';
import type { CliContext } from './context.ts';
import { formatTable } from './format.ts';

const formatTime = ({ createdAt }: Backup): string => new Date(createdAt).toLocaleString();

function toRestoreSource(name: string | undefined, isEmpty: boolean): RestoreSource {
  if (name === undefined) return { type: isEmpty ? 'empty' : 'automatic' };
  if (isEmpty) throw new Error('Give either a backup or --empty, not both.');
  return { type: 'backup', name };
}

function describeDatabase({ database, backup }: BackupRestoreResult): string {
  if (backup) {
    return `Restored the backup of ${formatTime(backup)}. Grants, modes and waiting messages are reset.`;
  }
  return database === 'empty'
    ? 'The companion will start without projects, sessions and tasks.'
    : 'Only the undo history was damaged. Sessions and tasks are unchanged.';
}

export function registerBackupCommand(program: Command, context: CliContext): void {
  const command = program.command('backup').description('list, create or restore database backups');

  command
    .command('list')
    .description('list the backups, newest first')
    .action(() => {
      const backups = listBackups(context.dataDirectory);
      const rows = backups.map((backup) => [
        backup.name,
        formatTime(backup),
        `${(backup.byteCount / 1e6).toFixed(1)} MB`,
      ]);
      const text = formatTable(rows) || 'No backups. Make one with "backup create".';
      context.printResult({ backups }, text);
    });

  command
    .command('create')
    .description("make a backup now, in place of today's")
    .action(async () => {
      const { createBackup } = await import('../storage/backups/create-backup.ts');
      const backup = createBackup(context.dataDirectory, getBackupName(Date.now()));
      context.printResult({ backup }, `Created ${backup.path}.`);
    });

  command
    .command('restore')
    .description('replace a damaged database, and keep the replaced files')
    .argument('[backup]', 'its name (default: the newest intact one)')
    .option('--empty', 'start with an empty database instead of a backup')
    .action(async (name: string | undefined, { empty = false }: { empty?: boolean }) => {
      const { restoreBackup } = await import('../storage/backups/restore-backup.ts');
      const result = restoreBackup(context.dataDirectory, toRestoreSource(name, empty));
      const lines = [
        describeDatabase(result),
        'Earlier turns can no longer be undone. Your project files are unchanged.',
        `The replaced files are in ${result.replacedDirectory}.`,
        'You can start the companion now.',
      ];
      context.printResult(result, lines.join('\n'));
    });
}
