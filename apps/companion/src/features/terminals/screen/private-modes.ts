import type { Terminal } from '@xterm/headless';

/** Cursor visibility and SGR mouse encoding, which the serialize addon omits. */
const TRACKED_MODES = [25, 1006];

/** Returns a function that gives the escape sequences which restore the tracked modes. */
export function trackPrivateModes({ parser }: Terminal): () => string {
  const sequencesByMode = new Map<number, string>();
  // A handler that returns `false` passes the sequence on to the terminal.
  for (const final of ['h', 'l']) {
    parser.registerCsiHandler({ prefix: '?', final }, (parameters) => {
      for (const mode of TRACKED_MODES) {
        if (parameters.includes(mode)) sequencesByMode.set(mode, `\x1b[?${mode}${final}`);
      }
      return false;
    });
  }
  parser.registerEscHandler({ final: 'c' }, () => {
    sequencesByMode.clear();
    return false;
  });
  return () => [...sequencesByMode.values()].join('');
}
