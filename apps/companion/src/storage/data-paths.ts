import { join } from 'node:path';

export interface DataPaths {
  database: string;
  checkpointDatabase: string;
  /** Has one subdirectory for each session, with the files that the user attached. */
  attachmentDirectory: string;
  hostKey: string;
  instanceLock: string;
  backupDirectory: string;
  /** The paired devices as of now, which replace those of a restored backup. */
  deviceList: string;
  /** Holds the cause while the latest attempt at a backup has failed. */
  backupFailure: string;
  /** Has one subdirectory for each restore, with the files that it replaced. */
  replacedDirectory: string;
}

export function getDataPaths(dataDirectory: string): DataPaths {
  const backupDirectory = join(dataDirectory, 'backups');
  return {
    database: join(dataDirectory, 'companion.sqlite'),
    checkpointDatabase: join(dataDirectory, 'checkpoints.sqlite'),
    attachmentDirectory: join(dataDirectory, 'attachments'),
    hostKey: join(dataDirectory, 'host.key'),
    instanceLock: join(dataDirectory, 'instance.lock'),
    backupDirectory,
    deviceList: join(backupDirectory, 'devices.json'),
    backupFailure: join(backupDirectory, 'failure.txt'),
    replacedDirectory: join(dataDirectory, 'replaced'),
  };
}
