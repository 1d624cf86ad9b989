import { HESITATIONS, INTERJECTION } from '../locales/en/filler-phrases.ts';

/** "tasks.ts", "don't", "-1.5" and "1,000" are one word each. */
const WORD =
  /(?:(?<!\S)[-.](?=\d))?[\p{L}\p{M}\p{N}]+(?:(?:['’._/]|,(?=\d{3}))[\p{L}\p{M}\p{N}]+)*/u;
const TOKEN = new RegExp(`${INTERJECTION.source}|${WORD.source}`, 'gu');
const PAUSE = /[,.:;!?…—–]| - /;

export interface Word {
  /** In lower case and without apostrophes. */
  text: string;
  /** Offsets in the transcript. */
  start: number;
  end: number;
  /** Whether punctuation separates it from the previous word. */
  followsPause: boolean;
}

/** Omits hesitations. */
export function splitWords(transcript: string): Word[] {
  const words: Word[] = [];
  for (const { 0: spelling, index: start } of transcript.matchAll(TOKEN)) {
    const text = spelling.toLowerCase().replace(/['’, ]|\b-/g, '');
    if (HESITATIONS.has(text)) continue;
    const followsPause = PAUSE.test(transcript.slice(words.at(-1)?.end ?? start, start));
    words.push({ text, start, end: start + spelling.length, followsPause });
  }
  return words;
}

export function getTexts(words: readonly Word[]): string[] {
  return words.map(({ text }) => text);
}

/** Splits at each pause, and at each word that `isSeparator` accepts, which is omitted. */
export function splitClauses(
  words: readonly Word[],
  isSeparator: (word: Word) => boolean = () => false,
): Word[][] {
  const clauses: Word[][] = [[]];
  for (const word of words) {
    if (isSeparator(word)) clauses.push([]);
    else if (word.followsPause) clauses.push([word]);
    else clauses.at(-1)?.push(word);
  }
  return clauses.filter((clause) => clause.length > 0);
}

export function endsWithQuestionMark(transcript: string): boolean {
  return transcript.trimEnd().endsWith('?');
}
