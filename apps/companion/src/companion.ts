import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Clock, RandomSource } from '@voice-coding/protocol';
import { createEventLog, type EventLog } from './event-log/event-log.ts';
import type { FeatureContext } from './features/feature-context.ts';
import { registerPairing } from './features/pairing/index.ts';
import { registerProjects } from './features/projects/index.ts';
import type { Logger } from './logging/logger.ts';
import { openStorage } from './storage/storage.ts';
import { createCommandDispatcher, type CommandDispatcher } from './transport/command-dispatcher.ts';
import { createCommandJournal } from './transport/command-journal.ts';
import { createTransport, type Transport } from './transport/transport.ts';

export interface CompanionOptions {
  dataDirectory: string;
  clock: Clock;
  random: RandomSource;
  logger: Logger;
}

/** Every feature, without a listener: an entry point attaches those. */
export interface Companion {
  dispatchCommand: CommandDispatcher['dispatchCommand'];
  eventLog: EventLog;
  transport: Transport;
  clock: Clock;
  close: () => Promise<void>;
}

export function createCompanion(options: CompanionOptions): Companion {
  const { dataDirectory, clock, random, logger } = options;
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const resources = new AsyncDisposableStack();
  const storage = openStorage(join(dataDirectory, 'companion.sqlite'), logger);
  resources.defer(() => void storage.database.close());
  const eventLog = createEventLog(storage);
  const commands = createCommandDispatcher(createCommandJournal(storage, clock), logger);
  const context: FeatureContext = {
    storage,
    eventLog,
    commands,
    clock,
    random,
    logger,
    dataDirectory,
    onShutdown: (callback) => resources.defer(callback),
  };

  const transport = createTransport(context, registerPairing(context), commands.dispatchCommand);
  registerProjects(context);
  // Disposed first, so that no command reaches a feature that has shut down.
  resources.defer(transport.close);

  return {
    dispatchCommand: commands.dispatchCommand,
    eventLog,
    transport,
    clock,
    close: () => resources.disposeAsync(),
  };
}
