import type { MessagePort } from 'node:worker_threads';
import type { TerminalOutput, TerminalSize } from '@voice-coding/protocol';
import type { Logger } from '../../../logging/logger.ts';
import type { FlowControl } from '../flow-control.ts';
import { startEmulator } from './emulator-worker.ts';
import type { EmulatorEvent, EmulatorRequest } from './messages.ts';

/** The PTY is paused above this many unparsed UTF-16 code units, which bounds memory in a flood. */
export const MAX_UNPARSED_LENGTH = 1024 * 1024;

interface PtyControl extends FlowControl {
  write: (data: string) => void;
}

/** The screen of a PTY. A worker thread emulates it, so that a flood cannot delay a conversation. */
export interface TerminalScreen {
  write: (data: string) => void;
  resize: (size: TerminalSize) => void;
  /** Reflects exactly the preceding calls. It may stay pending if the screen is disposed. */
  read: (scrollbackLineCount: number) => Promise<TerminalOutput>;
  isFullScreen: () => boolean;
  dispose: () => void;
}

export function createTerminalScreen(
  pty: PtyControl,
  initialSize: TerminalSize,
  logger: Logger,
): TerminalScreen {
  const readResolvers: ((screen: TerminalOutput) => void)[] = [];
  let size = initialSize;
  let port: MessagePort | undefined = connectEmulator();
  let unparsedLength = 0;
  let isFullScreen = false;
  let isDisposed = false;

  function connectEmulator(): MessagePort {
    return startEmulator(size, logger).on('message', handleEvent).on('close', handleClose);
  }

  function handleEvent(event: EmulatorEvent): void {
    switch (event.type) {
      case 'parsed':
        ({ isFullScreen } = event);
        unparsedLength -= event.dataLength;
        if (unparsedLength <= MAX_UNPARSED_LENGTH) pty.resume();
        break;
      case 'screen':
        readResolvers.shift()?.(event.screen);
        break;
      case 'reply':
        pty.write(event.data);
    }
  }

  /** After a failure of the worker thread, the next request starts with an empty screen. */
  function handleClose(): void {
    port = undefined;
    unparsedLength = 0;
    pty.resume();
    for (const resolve of readResolvers.splice(0))
      resolve({ kind: 'screen', data: '', size, hasOlderLines: false });
  }

  function postRequest(request: EmulatorRequest): void {
    if (!isDisposed) (port ??= connectEmulator()).postMessage(request);
  }

  return {
    write(data) {
      unparsedLength += data.length;
      if (unparsedLength > MAX_UNPARSED_LENGTH) pty.pause();
      postRequest({ type: 'write', data });
    },
    resize(newSize) {
      size = newSize;
      postRequest({ type: 'resize', size });
    },
    read(scrollbackLineCount) {
      postRequest({ type: 'read', scrollbackLineCount });
      return new Promise((resolve) => readResolvers.push(resolve));
    },
    isFullScreen: () => isFullScreen,
    dispose() {
      isDisposed = true;
      port?.close();
    },
  };
}
