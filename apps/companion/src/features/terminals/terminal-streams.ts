import type { TerminalKey } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import type { OutputSubscriptions } from './output-subscriptions.ts';
import type { TerminalProcess } from './terminal-process.ts';

export interface TerminalStreams {
  terminalProcess: TerminalProcess;
  subscriptions: OutputSubscriptions;
}

/** Registers the commands that carry a terminal's input and output. */
export function registerTerminalStreams(
  { commands }: FeatureContext,
  getStreams: (key: TerminalKey) => TerminalStreams,
): void {
  commands.registerRequest('terminal.input', ({ data, ...key }) => {
    getStreams(key).terminalProcess.writeInput(data);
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
