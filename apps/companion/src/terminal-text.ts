import { stripVTControlCharacters } from 'node:util';

/** Keeps what a terminal would show of `output`: no escape sequences, and a progress line's last state. */
export function toPlainText(output: string): string {
  return stripVTControlCharacters(output)
    .split('\n')
    .map((line) => line.split('\r').findLast(Boolean) ?? '')
    .join('\n');
}
