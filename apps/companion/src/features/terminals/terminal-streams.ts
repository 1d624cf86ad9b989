import type { Clock, TerminalKey } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { OutputSubscriptions } from './output-subscriptions.ts';
import type { TerminalProcess } from './terminal-process.ts';

export interface TerminalStreams {
  terminalProcess: TerminalProcess;
  subscriptions: OutputSubscriptions;
}

const ECHO_TIMEOUT_MS = 20;

function waitForOutput({ onOutput }: TerminalProcess, clock: Clock): Promise<void> {
  return new Promise((resolve) => {
    const disposers = [onOutput(settle), clock.setTimeout(settle, ECHO_TIMEOUT_MS)];
    function settle(): void {
      for (const dispose of disposers) dispose();
      resolve();
    }
  });
}

/** Registers the commands that carry a terminal's input and output. */
export function registerTerminalStreams(
  { commands, clock }: FeatureContext,
  getStreams: (key: TerminalKey) => TerminalStreams,
): void {
  commands.registerRequest('terminal.input', async ({ data, ...key }) => {
    const { terminalProcess } = getStreams(key);
    terminalProcess.writeInput(data);
    // The ack shares the frame of the echo, which a frame of its own would delay.
    await waitForOutput(terminalProcess, clock);
    return {};
  });

  commands.registerRequest('terminal.resize', ({ size, ...key }) => {
    getStreams(key).terminalProcess.resize(size);
    return {};
  });

  commands.registerRequest('terminal.subscribe', ({ includesOlderLines, ...key }, { device }) => {
    if (device) getStreams(key).subscriptions.subscribe(device.connection, includesOlderLines);
    return {};
  });

  commands.registerRequest('terminal.acknowledge', ({ dataLength, ...key }, { device }) => {
    if (device) getStreams(key).subscriptions.acknowledge(device.connection, dataLength);
    return {};
  });

  commands.registerRequest('terminal.unsubscribe', (key, { device }) => {
    if (device) getStreams(key).subscriptions.unsubscribe(device.connection);
    return {};
  });
}
