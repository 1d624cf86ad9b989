import { spawn } from '@lydell/node-pty';
import {
  createEmitter,
  MAX_SCROLLBACK_LINES,
  type Dispose,
  type TerminalOutput,
  type TerminalSize,
} from '@voice-coding/protocol';
import serializeModule from '@xterm/addon-serialize';
import headlessModule from '@xterm/headless';
import { trackPrivateModes } from './private-modes.ts';

/** The PTY is paused above this many unparsed UTF-16 code units, which bounds memory in a flood. */
const MAX_UNPARSED_LENGTH = 256 * 1024;
/** A shell reports death by a signal as this value plus the signal number. */
const SIGNAL_EXIT_CODE_BASE = 128;
/** Escape in Windows line editors; Ctrl-E and Ctrl-U elsewhere. */
const ERASE_LINE_INPUT = process.platform === 'win32' ? '\x1b' : '\x05\x15';
/** Enter, newline and Ctrl-C. */
const LINE_TERMINATORS = ['\r', '\n', '\x03'];
// eslint-disable-next-line no-control-regex -- escape sequences consist of control characters
const INCOMPLETE_ESCAPE_SEQUENCE = /\x1b(?:\[[0-?]*[ -/]*|\][^\x07\x1b]*)?$/;

export interface TerminalCommand {
  command: string;
  args: string[];
  cwd: string;
  environment: NodeJS.ProcessEnv;
}

/** A PTY and a headless terminal that holds its screen. */
export interface TerminalProcess {
  pid: number;
  /** Resolves with the exit code, after the last output has been emitted. */
  exited: Promise<number>;
  /** Emits output once the screen includes it, so `readScreen` and later output never overlap. */
  onOutput: (listener: (output: TerminalOutput) => void) => Dispose;
  readScreen: (scrollbackLineCount: number) => TerminalOutput;
  writeInput: (data: string) => void;
  /** Erases text that was typed at a prompt and not submitted. A full-screen program is left alone. */
  eraseInputLine: () => void;
  resize: (size: TerminalSize) => void;
}

export function spawnTerminalProcess({
  command,
  args,
  cwd,
  environment,
}: TerminalCommand): TerminalProcess {
  const screen = new headlessModule.Terminal({
    scrollback: MAX_SCROLLBACK_LINES,
    allowProposedApi: true,
    logLevel: 'off',
  });
  const serializer = new serializeModule.SerializeAddon();
  screen.loadAddon(serializer);
  const serializePrivateModes = trackPrivateModes(screen);
  const pty = spawn(command, args, {
    name: 'xterm-256color',
    cols: screen.cols,
    rows: screen.rows,
    cwd,
    env: { ...environment, COLORTERM: 'truecolor' },
  });
  const output = createEmitter<[TerminalOutput]>();
  let unparsedLength = 0;
  let lastParsedData = '';
  let hasUnsubmittedInput = false;
  let isRunning = true;

  pty.onData((data) => {
    unparsedLength += data.length;
    if (unparsedLength > MAX_UNPARSED_LENGTH) pty.pause();
    screen.write(data, () => {
      unparsedLength -= data.length;
      if (unparsedLength <= MAX_UNPARSED_LENGTH) pty.resume();
      lastParsedData = data;
      output.emit({ kind: 'data', data });
    });
  });
  // Carries the user's input and the screen's replies to queries such as the cursor position.
  screen.onData((data) => {
    if (isRunning) pty.write(data);
  });

  const exited = new Promise<number>((resolve) => {
    pty.onExit(({ exitCode, signal }) => {
      isRunning = false;
      screen.write('', () => resolve(signal ? SIGNAL_EXIT_CODE_BASE + signal : exitCode));
    });
  });

  return {
    pid: pty.pid,
    exited,
    onOutput: output.subscribe,
    readScreen: (scrollbackLineCount) => ({
      kind: 'screen',
      data:
        serializer.serialize({ scrollback: scrollbackLineCount }) +
        serializePrivateModes() +
        (INCOMPLETE_ESCAPE_SEQUENCE.exec(lastParsedData)?.[0] ?? ''),
      size: { columnCount: screen.cols, rowCount: screen.rows },
      hasOlderLines: screen.buffer.normal.baseY > scrollbackLineCount,
    }),
    writeInput(data) {
      hasUnsubmittedInput = !LINE_TERMINATORS.some((terminator) => data.endsWith(terminator));
      // Unlike `pty.write`, this makes the screen parse the echo without waiting for a timer.
      screen.input(data);
    },
    eraseInputLine() {
      if (hasUnsubmittedInput && screen.buffer.active.type === 'normal')
        screen.input(ERASE_LINE_INPUT);
      hasUnsubmittedInput = false;
    },
    resize(size) {
      screen.resize(size.columnCount, size.rowCount);
      if (isRunning) pty.resize(size.columnCount, size.rowCount);
      output.emit({ kind: 'resize', size });
    },
  };
}
