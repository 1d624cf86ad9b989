import { normalizeNumber } from '../../locales/en/spoken-words.ts';

const SPOKEN_SEPARATORS = new Map(
  Object.entries({ dot: '.', slash: '/', underscore: '_', dash: '-', hyphen: '-' }),
);
/** File extensions that recognizers write as the word they sound like. */
const SPOKEN_EXTENSIONS = new Map(
  Object.entries({
    jason: 'json',
    pie: 'py',
    pi: 'py',
    yamel: 'yaml',
    text: 'txt',
    see: 'c',
    speck: 'spec',
  }),
);
/** Spelled letters ("T.S"), a word, a separator inside a written name, or other punctuation. */
const TOKEN = /((?:[A-Z]\.)+[A-Z]\b)|([\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)?|[./-](?=\S)|_)|\S/gu;

interface TranscriptToken {
  /** A lower-case word or a separator. Null for punctuation, which no name spans. */
  part: string | null;
  /** What `part` may stand for: a numeral, a file extension or `src`. */
  alternativePart: string | null;
  start: number;
  end: number;
}

export function tokenizeTranscript(transcript: string): TranscriptToken[] {
  const tokens: TranscriptToken[] = [];
  for (const match of transcript.matchAll(TOKEN)) {
    const text = (match[1]?.replaceAll('.', '') ?? match[2])?.toLowerCase();
    const part = text === undefined ? null : (SPOKEN_SEPARATORS.get(text) ?? text);
    // Recognizers write a comma for a hesitation: "parser, dot spec".
    const followsComma = transcript.endsWith(', ', match.index);
    if (followsComma && SPOKEN_SEPARATORS.has(text ?? '')) tokens.pop();
    const extension = tokens.at(-1)?.part === '.' ? SPOKEN_EXTENSIONS.get(part ?? '') : undefined;
    tokens.push({
      part,
      alternativePart: extension ?? (part === 'source' ? 'src' : part && normalizeNumber(part)),
      start: match.index,
      end: match.index + match[0].length,
    });
  }
  return tokens;
}
