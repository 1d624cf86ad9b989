import type { TerminalOutput } from '@voice-coding/protocol';
import type { Terminal } from '@xterm/xterm';

const FULL_RESET_SEQUENCE = '\x1bc';

/** Writes are parsed later, so every other step takes its turn in the same queue. */
export function writeOutput(
  terminal: Terminal,
  output: TerminalOutput,
  onRender: (dataLength: number) => void,
): void {
  if (output.kind === 'data') {
    terminal.write(output.data, () => onRender(output.data.length));
    return;
  }
  const applySize = (): void => terminal.resize(output.size.columnCount, output.size.rowCount);
  if (output.kind === 'resize') {
    terminal.write('', applySize);
    return;
  }

  // A new screen keeps the scroll position, counted from the last line.
  let scrolledLineCount = 0;
  terminal.write('', () => {
    scrolledLineCount = terminal.buffer.active.baseY - terminal.buffer.active.viewportY;
  });
  terminal.write(FULL_RESET_SEQUENCE, applySize);
  terminal.write(output.data, () => {
    // The scrollbar adopts the new length in the next animation frame.
    if (scrolledLineCount > 0)
      requestAnimationFrame(() => terminal.scrollLines(-scrolledLineCount));
    onRender(output.data.length);
  });
}
