import { spawn } from '@lydell/node-pty';
import {
  createEmitter,
  type Dispose,
  type TerminalOutput,
  type TerminalSize,
} from '@voice-coding/protocol';
import type { Logger } from '../../logging/logger.ts';
import { createFlowControl } from './flow-control.ts';
import { createOutputBatcher } from './output-batcher.ts';
import { createTerminalScreen, type TerminalScreen } from './screen/terminal-screen.ts';

const INITIAL_SIZE: TerminalSize = { columnCount: 80, rowCount: 24 };
/** A shell reports termination by a signal as this value plus the signal number. */
const SIGNAL_EXIT_CODE_BASE = 128;
/** Escape in Windows line editors; Ctrl-E and Ctrl-U elsewhere. */
const ERASE_LINE_INPUT = process.platform === 'win32' ? '\x1b' : '\x05\x15';
/** Enter, newline and Ctrl-C. */
const LINE_TERMINATORS = ['\r', '\n', '\x03'];

export interface TerminalCommand {
  command: string;
  args: string[];
  cwd: string;
  environment: NodeJS.ProcessEnv;
}

/** A PTY and its screen. */
export interface TerminalProcess {
  pid: number;
  /** Resolves with the exit code, after the last output has been emitted. */
  exited: Promise<number>;
  onOutput: (listener: (output: TerminalOutput) => void) => Dispose;
  /** Includes exactly the output that was emitted before the call. */
  readScreen: TerminalScreen['read'];
  disposeScreen: Dispose;
  writeInput: (data: string) => void;
  /** Erases text that was typed at a prompt and not submitted. A full-screen program is left alone. */
  eraseInputLine: () => void;
  resize: (size: TerminalSize) => void;
}

export function spawnTerminalProcess(
  { command, args, cwd, environment }: TerminalCommand,
  logger: Logger,
): TerminalProcess {
  const pty = spawn(command, args, {
    name: 'xterm-256color',
    cols: INITIAL_SIZE.columnCount,
    rows: INITIAL_SIZE.rowCount,
    cwd,
    env: { ...environment, COLORTERM: 'truecolor' },
  });
  const screen = createTerminalScreen(
    { ...createFlowControl(pty), write: writeToPty },
    INITIAL_SIZE,
    logger,
  );
  const output = createEmitter<[TerminalOutput]>();
  let hasUnsubmittedInput = false;
  let isRunning = true;

  function writeToPty(data: string): void {
    if (isRunning) pty.write(data);
  }

  const batcher = createOutputBatcher((data) => {
    screen.write(data);
    output.emit({ kind: 'data', data });
  });
  pty.onData(batcher.write);
  const exited = new Promise<number>((resolve) => {
    pty.onExit(({ exitCode, signal }) => {
      isRunning = false;
      batcher.flush();
      resolve(signal ? SIGNAL_EXIT_CODE_BASE + signal : exitCode);
    });
  });

  return {
    pid: pty.pid,
    exited,
    onOutput: output.subscribe,
    readScreen: screen.read,
    disposeScreen: screen.dispose,
    writeInput(data) {
      hasUnsubmittedInput = !LINE_TERMINATORS.some((terminator) => data.endsWith(terminator));
      writeToPty(data);
    },
    eraseInputLine() {
      if (hasUnsubmittedInput && !screen.isFullScreen()) writeToPty(ERASE_LINE_INPUT);
      hasUnsubmittedInput = false;
    },
    resize(size) {
      batcher.flush();
      screen.resize(size);
      if (isRunning) pty.resize(size.columnCount, size.rowCount);
      output.emit({ kind: 'resize', size });
    },
  };
}
