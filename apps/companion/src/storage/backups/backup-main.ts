// The entry of a child process, which makes one backup and exits.
import { createBackup } from './create-backup.ts';

createBackup(...(process.argv.slice(2) as [dataDirectory: string, name: string]));
