/** Scripts without spaces end a word at their sentence and clause marks. */
const WORD_END_CHARACTERS = String.raw`\s。｡！？，、；។៕။།`;
const WORD_END = new RegExp(`[${WORD_END_CHARACTERS}]`);
const WORD = new RegExp(
  `[^${WORD_END_CHARACTERS}]*[${WORD_END_CHARACTERS}]|[^${WORD_END_CHARACTERS}]+`,
  'g',
);

/** Each word keeps the one character that ends it, so the words concatenate to `text`. */
export function splitAfterWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

export interface WordStream {
  write: (chunk: string) => void;
  /** Adds a final line break if the text has none. */
  end: () => void;
}

/** Calls `onWord` with the same sequence of words for any chunking of a text. */
export function createWordStream(onWord: (word: string) => void): WordStream {
  let partialWord = '';
  let isAtLineStart = true;

  function write(chunk: string): void {
    for (const fragment of splitAfterWords(chunk.replaceAll('\r', ''))) {
      partialWord += fragment;
      isAtLineStart = fragment.endsWith('\n');
      if (WORD_END.test(fragment.slice(-1))) {
        onWord(partialWord);
        partialWord = '';
      }
    }
  }

  return { write, end: () => write(isAtLineStart ? '' : '\n') };
}
