import type { Clock, RandomSource } from '@voice-coding/protocol';
import type { EventLog } from '../event-log/event-log.ts';
import type { Logger } from '../logging/logger.ts';
import type { Environment } from '../processes/environment.ts';
import type { RestoreState } from '../storage/backups/restore-state.ts';
import type { Storage } from '../storage/storage.ts';
import type { CommandRegistry } from '../transport/command-registry.ts';

/** What every feature receives. Services of other features are separate parameters. */
export interface FeatureContext {
  storage: Storage;
  restoreState: RestoreState;
  eventLog: EventLog;
  commands: CommandRegistry;
  clock: Clock;
  random: RandomSource;
  logger: Logger;
  dataDirectory: string;
  /** The environment that the companion was started with, without the login shell's additions. */
  environment: Environment;
  /** Callbacks run at shutdown in reverse order of registration, before the database closes. */
  onShutdown: (callback: () => void | Promise<void>) => void;
}
