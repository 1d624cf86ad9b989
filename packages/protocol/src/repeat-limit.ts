// This module has its own entry and no imports, because a worker thread and a web view load it.

/** Repeat a character, tab forwards and backwards, insert and delete lines, scroll up and down. */
const REPEATING_FINAL_BYTES = ['b', 'I', 'Z', 'L', 'M', 'S', 'T'];
const MAX_REPEAT_COUNT = 10_000;

interface XtermParser {
  registerCsiHandler: (
    id: { final: string },
    handler: (parameters: (number | number[])[]) => boolean,
  ) => unknown;
}

/** Ignores sequences above `MAX_REPEAT_COUNT`. xterm.js would loop for hours on a count of 2³¹. */
export function limitRepeatCounts(parser: XtermParser): void {
  for (const final of REPEATING_FINAL_BYTES) {
    parser.registerCsiHandler({ final }, ([repeatCount]) => Number(repeatCount) > MAX_REPEAT_COUNT);
  }
}
