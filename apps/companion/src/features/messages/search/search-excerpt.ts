import type { MessageSearchResult } from '@voice-coding/protocol';
import { foldText, normalizeSearchText, removeInlineMarkup } from './search-text.ts';

const LEADING_LENGTH = 40;
const EXCERPT_LENGTH = 200;

/** Returns the part of `messageText` around its first match, split at each of `foldedTerms`. */
export function createExcerpt(
  messageText: string,
  foldedTerms: string[],
): MessageSearchResult['excerpt'] {
  const alternatives = foldedTerms
    .toSorted((first, second) => second.length - first.length)
    .map((term) => RegExp.escape(term));
  const pattern = new RegExp(`(${alternatives.join('|')})`, 'u');
  const sourceText = normalizeSearchText(messageText);
  const displayedText = removeInlineMarkup(sourceText);
  // A term can also be in the markup itself, such as a link's address.
  const text = pattern.test(foldText(displayedText)) ? displayedText : sourceText;
  const start = Math.max(0, foldText(text).search(pattern) - LEADING_LENGTH);
  const end = start + EXCERPT_LENGTH;
  const excerpt = [start > 0 ? '…' : '', text.slice(start, end), end < text.length ? '…' : '']
    .join('')
    .replaceAll(/\p{Surrogate}/gu, '');

  let offset = 0;
  return foldText(excerpt)
    .split(pattern)
    .map((part, index) => ({
      text: excerpt.slice(offset, (offset += part.length)),
      isMatch: index % 2 === 1,
    }))
    .filter((part) => part.text !== '');
}
