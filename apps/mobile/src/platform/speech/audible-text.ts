const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/<!--/g, ' comment '],
  [/-->/g, ' end of comment '],
  [/[=-]>|<-/g, ' arrow '],
  [/<=/g, ' less than or equal to '],
  [/\s>=/g, ' greater than or equal to '],
  [/<\/([\w.:-]*)>/g, ' closing $1 tag '],
  [/(\w)<(\w[^<>]*(?:<[^<>]*>[^<>]*)?)>/g, '$1 of $2 '],
  [/(\w)<(\w[^<>]*)>/g, '$1 of $2 '],
  [/<([a-z][^<>]*?)\/?>/gi, ' $1 tag '],
  [/</g, ' less than '],
  [/>/g, ' greater than '],
  // Apple's voices and eSpeak execute text between double brackets as a command.
  [/\[(?=\[)/g, '[ '],
  [/\s+/g, ' '],
  [/ (?=[.,;:!?]( |$))/g, ''],
];

/** Spells out angle brackets, whose content synthesizers would drop or execute as SSML. */
export function getAudibleText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, words]) => result.replace(pattern, words),
    text,
  ).trim();
}
