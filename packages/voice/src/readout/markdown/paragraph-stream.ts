import { getInlineSentences, hasUnclosedMarkup } from './inline-text.ts';
import { parseInlineMarkdown } from './markdown-parser.ts';
import { getBoundaryAfter, startsWithCapital } from './sentence-boundary.ts';

/**
 * Longer text is cut at the next word. This bounds both the cost of parsing it again while markup
 * is unclosed and the time for which one sentence mutes the microphone.
 */
const MAX_PENDING_LENGTH = 500;

export interface ParagraphStream {
  writeWord: (word: string) => void;
  /** Emits the rest of the paragraph. The next word starts a new one. */
  end: () => void;
}

/** Emits each sentence of inline Markdown as soon as later words cannot change it. */
export function createParagraphStream(onSentence: (sentence: string) => void): ParagraphStream {
  let pendingText = '';
  let endsBeforeCapital = false;

  function emitSentences({ isFinal }: { isFinal: boolean }): void {
    if (pendingText === '') return;
    const tokens = parseInlineMarkdown(pendingText);
    if (!isFinal && hasUnclosedMarkup(tokens)) return;
    pendingText = '';
    for (const sentence of getInlineSentences(tokens)) onSentence(sentence);
  }

  return {
    writeWord(word) {
      if (word.trim() === '') return;
      if (endsBeforeCapital && startsWithCapital(word)) emitSentences({ isFinal: false });
      const boundary = getBoundaryAfter(word, pendingText);
      pendingText += word;
      endsBeforeCapital = boundary === 'beforeCapital';
      const isFinal = pendingText.length > MAX_PENDING_LENGTH;
      if (isFinal || boundary === 'certain') emitSentences({ isFinal });
    },
    end: () => emitSentences({ isFinal: true }),
  };
}
