/** `languageTag` is a BCP 47 tag. */
export function isEnglish(languageTag: string): boolean {
  return /^en\b/.test(languageTag);
}
