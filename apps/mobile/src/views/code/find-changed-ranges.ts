import { diffWordsWithSpace } from 'diff/lib/diff/word.js';
import type { TextRange } from './code-spans.ts';

/** Bounds the cost per line. Lines that differ in more words read better without highlights. */
const MAX_EDIT_LENGTH = 40;
const MIN_UNCHANGED_RATIO = 0.3;

/** Returns the words of `text` that its counterpart lacks, or nothing if the lines are unrelated. */
export function findChangedRanges(
  kind: 'added' | 'removed',
  text: string,
  counterpartText: string,
): TextRange[] {
  const [oldText, newText] = kind === 'added' ? [counterpartText, text] : [text, counterpartText];
  const changes = diffWordsWithSpace(oldText, newText, { maxEditLength: MAX_EDIT_LENGTH }) ?? [];
  const ranges: TextRange[] = [];
  let unchangedLength = 0;
  let offset = 0;
  for (const change of changes) {
    if (change[kind]) {
      // Changed words with only spaces between them form one range.
      const previousRange = ranges.at(-1);
      const end = offset + change.value.length;
      if (previousRange && text.slice(previousRange.end, offset).trim() === '')
        previousRange.end = end;
      else ranges.push({ start: offset, end });
    } else if (change.added || change.removed) continue;
    else unchangedLength += change.value.trim().length;
    offset += change.value.length;
  }
  const meanLength = (oldText.trim().length + newText.trim().length) / 2;
  return unchangedLength >= meanLength * MIN_UNCHANGED_RATIO ? ranges : [];
}
