import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  snapshotSchema,
  systemClock,
  systemRandomSource,
  type CommandResult,
  type CommandType,
} from '@voice-coding/protocol';
import { createEventLog } from '../../apps/companion/src/event-log/event-log.ts';
import type { FeatureContext } from '../../apps/companion/src/features/feature-context.ts';
import { registerPairing } from '../../apps/companion/src/features/pairing/index.ts';
import { openStorage } from '../../apps/companion/src/storage/storage.ts';
import { createCommandDispatcher } from '../../apps/companion/src/transport/command-dispatcher.ts';
import { createCommandJournal } from '../../apps/companion/src/transport/command-journal.ts';
import { createTransport } from '../../apps/companion/src/transport/transport.ts';
import { startWebListener, type WebApp } from '../../apps/companion/src/web/web-listener.ts';
import type { FrameScript } from './frame-script.ts';

export interface ScriptedCompanion {
  /** Serves `app` and Socket.IO, on loopback. */
  webUrl: string;
  createPin: () => Promise<string>;
  close: () => Promise<void>;
}

/** Starts a Socket.IO server with real pairing and encryption whose only feature is replaying `script`. */
export async function startScriptedCompanion(
  script: FrameScript,
  app: WebApp,
): Promise<ScriptedCompanion> {
  const resources = new AsyncDisposableStack();
  const dataDirectory = mkdtempSync(join(tmpdir(), 'scripted-companion-'));
  resources.defer(() => rmSync(dataDirectory, { recursive: true }));
  const storage = openStorage(':memory:', console);
  const eventLog = createEventLog(storage);
  const commands = createCommandDispatcher(createCommandJournal(storage), console);
  const context: FeatureContext = {
    storage,
    restoreState: { isFirstStart: false, restoredAt: null },
    eventLog,
    commands,
    clock: systemClock,
    random: systemRandomSource,
    logger: console,
    dataDirectory,
    environment: {},
    onShutdown: (callback) => resources.defer(callback),
  };

  for (const key of snapshotSchema.keyof().options) {
    eventLog.registerSnapshot(key, () => script.snapshot[key] ?? []);
  }
  for (const [type, getResponse] of Object.entries(script.responses)) {
    commands.registerTransaction(type as CommandType, (input, { commandId }) => {
      const { frames = [], result } = getResponse(input as never, commandId);
      frames.forEach(eventLog.publish);
      return result;
    });
  }

  const transport = createTransport(context, registerPairing(context), commands.dispatchCommand);
  resources.defer(transport.close);
  const listener = await startWebListener({ transport, clock: systemClock }, { port: 0, app });
  resources.defer(listener.close);

  return {
    webUrl: listener.url,
    async createPin() {
      const outcome = await commands.dispatchCommand(
        'pairing.open',
        {},
        { role: 'control', commandId: crypto.randomUUID() },
      );
      if (!outcome.ok) throw new Error(outcome.error.message);
      return (outcome.result as CommandResult<'pairing.open'>).pin;
    },
    close: () => resources.disposeAsync(),
  };
}
