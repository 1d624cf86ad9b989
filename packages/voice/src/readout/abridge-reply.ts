const EXCERPT_WORD_COUNT = 60;
/** Saying that there is more takes about as long as a remainder of this length. */
const MIN_REMAINDER_WORD_COUNT = 10;
/** Chinese and Japanese have no spaces, and about two characters per word. */
const WORD = /[\u3040-\u9fff]{1,2}|[^\s\u3040-\u9fff]+/g;
const QUESTION_END = /[?？؟]["'”)]?$/;

function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

/** Splits a reply into whole sentences of about 60 words, with any closing question, and the rest. */
export function abridgeReply(sentences: readonly string[]): {
  excerpt: readonly string[];
  remainder: readonly string[];
} {
  let wordCount = 0;
  const cutIndex = sentences.findIndex((sentence, index) => {
    wordCount += countWords(sentence);
    return index > 0 && wordCount > EXCERPT_WORD_COUNT;
  });
  const remainder = cutIndex === -1 ? [] : sentences.slice(cutIndex);
  const questionIndex = remainder.findLastIndex((sentence) => !QUESTION_END.test(sentence)) + 1;
  if (countWords(remainder.slice(0, questionIndex).join(' ')) < MIN_REMAINDER_WORD_COUNT) {
    return { excerpt: sentences, remainder: [] };
  }
  return {
    excerpt: [...sentences.slice(0, cutIndex), ...remainder.slice(questionIndex)],
    remainder,
  };
}
