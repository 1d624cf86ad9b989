const LATIN_OR_GREEK_LETTER = /[\u00c0-\u024f\u0386-\u03ce\u1e00-\u1eff]/g;

/** Composes characters and collapses whitespace, so that a phrase also matches across lines. */
export function normalizeSearchText(text: string): string {
  return text.normalize().replaceAll(/\s{2,}|[^\S ]/g, ' ');
}

/**
 * Removes the differences that search ignores, without changing any offset: case, diacritics,
 * and the typographic quotes that phone keyboards substitute.
 */
export function foldText(normalizedText: string): string {
  return normalizedText
    .replaceAll(LATIN_OR_GREEK_LETTER, (letter) => letter.normalize('NFD').charAt(0))
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/[“”„]/g, '"');
}

/** The form in which queries and messages are compared. */
export const toSearchText = (text: string): string => foldText(normalizeSearchText(text));

/** A code span, a link, or emphasis that starts and ends at a word boundary. */
const INLINE_MARKUP =
  /(?<!`)`([^`]{1,500})`(?!`)|\[([^[\]]{1,500})\]\([^()\s]{1,500}\)|(?<![\w*])(\*{1,3}|~~)(?![\s/])([^*~]{1,500})(?<!\s)\3(?![\w*])/g;

/** Returns `text` as the chat shows it: without the delimiters of inline Markdown. */
export function removeInlineMarkup(text: string): string {
  return text.replaceAll(INLINE_MARKUP, (_match, ...groups: (string | undefined)[]) => {
    const [code, linkText, , emphasizedText] = groups;
    return code ?? removeInlineMarkup(linkText ?? emphasizedText ?? '');
  });
}
