import type { MessageSearchResult } from '@voice-coding/protocol';

const LEADING_LENGTH = 40;
const EXCERPT_LENGTH = 200;

/** Removes the diacritics of Latin letters, as the index does, without changing any offset. */
function removeDiacritics(text: string): string {
  return text.replaceAll(/[\u00c0-\u024f\u1e00-\u1eff]/g, (letter) =>
    letter.normalize('NFD').charAt(0),
  );
}

/** Returns the part of `text` around its first match, split at the occurrences of `terms`. */
export function createExcerpt(text: string, terms: string[]): MessageSearchResult['excerpt'] {
  const alternatives = terms
    .toSorted((first, second) => second.length - first.length)
    .map((term) => RegExp.escape(removeDiacritics(term)));
  const pattern = new RegExp(`(${alternatives.join('|')})`, 'iu');
  const start = Math.max(0, removeDiacritics(text).search(pattern) - LEADING_LENGTH);
  const end = start + EXCERPT_LENGTH;
  const excerpt = [start > 0 ? '…' : '', text.slice(start, end), end < text.length ? '…' : '']
    .join('')
    .replaceAll(/\p{Surrogate}/gu, '')
    .replaceAll(/\s+/g, ' ');

  let offset = 0;
  return removeDiacritics(excerpt)
    .split(pattern)
    .map((part, index) => ({
      text: excerpt.slice(offset, (offset += part.length)),
      isMatch: index % 2 === 1,
    }))
    .filter((part) => part.text !== '');
}
