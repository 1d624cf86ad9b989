import type { TerminalOutput } from '@voice-coding/protocol';
import { limitRepeatCounts } from '@voice-coding/protocol/repeat-limit';
import serializeModule from '@xterm/addon-serialize';
import headlessModule from '@xterm/headless';
import type { EmulatorEvent, EmulatorOptions, EmulatorRequest } from './messages.ts';
import { trackPrivateModes } from './private-modes.ts';

// eslint-disable-next-line no-control-regex -- escape sequences consist of control characters
const INCOMPLETE_ESCAPE_SEQUENCE = /\x1b(?:\[[0-?]*[ -/]*|\][^\x07\x1b]*)?$/;

/** Runs a headless terminal until `port` closes. */
export function serveEmulator({ port, size, scrollbackLineCount }: EmulatorOptions): void {
  const terminal = new headlessModule.Terminal({
    cols: size.columnCount,
    rows: size.rowCount,
    scrollback: scrollbackLineCount,
    allowProposedApi: true,
    logLevel: 'off',
  });
  const serializer = new serializeModule.SerializeAddon();
  terminal.loadAddon(serializer);
  limitRepeatCounts(terminal.parser);
  const serializePrivateModes = trackPrivateModes(terminal);
  const postEvent = (event: EmulatorEvent): void => port.postMessage(event);
  let lastParsedData = '';

  function readScreen(lineCount: number): TerminalOutput {
    return {
      kind: 'screen',
      data:
        serializer.serialize({ scrollback: lineCount }) +
        serializePrivateModes() +
        (INCOMPLETE_ESCAPE_SEQUENCE.exec(lastParsedData)?.[0] ?? ''),
      size: { columnCount: terminal.cols, rowCount: terminal.rows },
      hasOlderLines: terminal.buffer.normal.baseY > lineCount,
    };
  }

  function completeRequest(request: EmulatorRequest): void {
    switch (request.type) {
      case 'write': {
        lastParsedData = request.data;
        const isFullScreen = terminal.buffer.active.type === 'alternate';
        postEvent({ type: 'parsed', dataLength: request.data.length, isFullScreen });
        break;
      }
      case 'resize':
        terminal.resize(request.size.columnCount, request.size.rowCount);
        break;
      case 'read':
        postEvent({ type: 'screen', screen: readScreen(request.scrollbackLineCount) });
    }
  }

  terminal.onData((data) => postEvent({ type: 'reply', data }));
  // Parsing is asynchronous, so every request passes through the write queue.
  port.on('message', (request: EmulatorRequest) => {
    const bytes = Buffer.from(request.type === 'write' ? request.data : '');
    terminal.write(bytes, () => completeRequest(request));
  });
  port.on('close', () => terminal.write('', () => terminal.dispose()));
}
