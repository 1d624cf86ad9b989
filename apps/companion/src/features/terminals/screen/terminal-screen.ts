import type { TerminalOutput, TerminalSize } from '@voice-coding/protocol';
import { startEmulator } from './emulator-worker.ts';
import type { EmulatorEvent, EmulatorRequest } from './messages.ts';

/** The PTY is paused above this many unparsed UTF-16 code units, which bounds memory in a flood. */
const MAX_UNPARSED_LENGTH = 1024 * 1024;
/** A PTY yields at most 4 KiB per read, and a message per read would cost as much as parsing it. */
const BATCH_DELAY_MS = 1;

interface PtyControl {
  write: (data: string) => void;
  pause: () => void;
  resume: () => void;
}

/** The screen of a PTY. A worker thread emulates it, so that a flood cannot delay a conversation. */
export interface TerminalScreen {
  write: (data: string) => void;
  resize: (size: TerminalSize) => void;
  /** Reflects exactly the preceding calls. It stays pending if the screen is disposed. */
  read: (scrollbackLineCount: number) => Promise<TerminalOutput>;
  isFullScreen: () => boolean;
  dispose: () => void;
}

export function createTerminalScreen(pty: PtyControl, initialSize: TerminalSize): TerminalScreen {
  const port = startEmulator(initialSize);
  const readResolvers: ((screen: TerminalOutput) => void)[] = [];
  let unpostedData = '';
  let unparsedLength = 0;
  let isFullScreen = false;

  function postData(): void {
    if (unpostedData !== '')
      port.postMessage({ type: 'write', data: unpostedData } satisfies EmulatorRequest);
    unpostedData = '';
  }

  function postRequest(request: EmulatorRequest): void {
    postData();
    port.postMessage(request);
  }

  port.on('message', (event: EmulatorEvent) => {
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
  });

  return {
    write(data) {
      unparsedLength += data.length;
      if (unparsedLength > MAX_UNPARSED_LENGTH) pty.pause();
      if (unpostedData === '') setTimeout(postData, BATCH_DELAY_MS);
      unpostedData += data;
    },
    resize: (size) => postRequest({ type: 'resize', size }),
    read(scrollbackLineCount) {
      postRequest({ type: 'read', scrollbackLineCount });
      return new Promise((resolve) => readResolvers.push(resolve));
    },
    isFullScreen: () => isFullScreen,
    dispose: () => port.close(),
  };
}
