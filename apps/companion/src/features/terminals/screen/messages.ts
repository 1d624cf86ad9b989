import type { MessagePort } from 'node:worker_threads';
import type { TerminalOutput, TerminalSize } from '@voice-coding/protocol';

export interface EmulatorOptions {
  port: MessagePort;
  size: TerminalSize;
  scrollbackLineCount: number;
}

/** From the main thread to one emulator, which applies them in order. */
export type EmulatorRequest =
  | { type: 'write'; data: string }
  | { type: 'resize'; size: TerminalSize }
  | { type: 'read'; scrollbackLineCount: number };

export type EmulatorEvent =
  | { type: 'parsed'; dataLength: number; isFullScreen: boolean }
  | { type: 'screen'; screen: TerminalOutput }
  /** The answer to a program's query, such as that for the cursor position. */
  | { type: 'reply'; data: string };
