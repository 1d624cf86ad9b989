import type { ITheme, Terminal } from '@xterm/xterm';
import type { Colors } from '../../design-system/colors.ts';

/** Device attributes, status reports and mode reports. */
const QUERY_SEQUENCES = [
  { final: 'c' },
  { prefix: '>', final: 'c' },
  { final: 'n' },
  { prefix: '?', final: 'n' },
  { intermediates: '$', final: 'p' },
  { prefix: '?', intermediates: '$', final: 'p' },
];
/** Palette, foreground, background and cursor color. */
const COLOR_COMMAND_IDS = [4, 10, 11, 12];

/** The companion's terminal answers a program's queries. A second answer would arrive as typed text. */
export function suppressQueryReplies({ parser }: Terminal): void {
  for (const sequence of QUERY_SEQUENCES) parser.registerCsiHandler(sequence, () => true);
  for (const id of COLOR_COMMAND_IDS) parser.registerOscHandler(id, (data) => data.includes('?'));
  parser.registerDcsHandler({ intermediates: '$', final: 'q' }, () => true);
}

/** Lets Tab move the focus when it follows Escape, so that the terminal is no keyboard trap. */
export function enableFocusEscape(terminal: Terminal): void {
  let previousKey = '';
  terminal.attachCustomKeyEventHandler(({ type, key }) => {
    if (type !== 'keydown' || key === 'Shift') return true;
    const movesFocus = key === 'Tab' && previousKey === 'Escape';
    previousKey = key;
    return !movesFocus;
  });
}

export function createTerminalTheme(colors: Colors): ITheme {
  return {
    background: colors.surface,
    foreground: colors.text,
    cursor: colors.accent,
    cursorAccent: colors.onAccent,
    selectionBackground: colors.border,
    red: colors.danger,
    green: colors.success,
    yellow: colors.warning,
    cyan: colors.accent,
  };
}
