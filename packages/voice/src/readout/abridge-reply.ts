import { REPORTED_CONSEQUENCE } from '../locales/en/readout/consequences.ts';

const EXCERPT_WORD_COUNT = 60;
/** Saying that there is more takes about as long as a remainder of this length. */
const MIN_REMAINDER_WORD_COUNT = 10;
/** Chinese and Japanese have no spaces, and about two characters per word. */
const WORD = /[\u3040-\u9fff]{1,2}|[^\s\u3040-\u9fff]+/g;
/** A heading, or a line that introduces a list. */
const INTRODUCTION = /:$|^(?:\S+ ){0,2}\S*\w$/;
const QUESTION_END = /[?？؟]["'”)]?$/;

function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

function findCutIndex(sentences: readonly string[]): number {
  let wordCount = 0;
  const limitIndex = sentences.findIndex((sentence, index) => {
    wordCount += countWords(sentence);
    return index > 0 && wordCount > EXCERPT_WORD_COUNT;
  });
  if (limitIndex === -1) return sentences.length;
  const lastIndex = sentences
    .slice(0, limitIndex)
    .findLastIndex((sentence) => !INTRODUCTION.test(sentence));
  return lastIndex === -1 ? limitIndex + 1 : lastIndex + 1;
}

/**
 * Splits a reply into an excerpt and the rest. The excerpt has whole sentences of about 60 words,
 * each later sentence that reports a failure or an irreversible action, and any closing question.
 */
export function abridgeReply(sentences: readonly string[]): {
  excerpt: readonly string[];
  remainder: readonly string[];
} {
  const cutIndex = findCutIndex(sentences);
  const remainder = sentences.slice(cutIndex);
  const questionIndex = remainder.findLastIndex((sentence) => !QUESTION_END.test(sentence)) + 1;
  const isRetained = (sentence: string, index: number): boolean =>
    index >= questionIndex || REPORTED_CONSEQUENCE.test(sentence);
  const omittedSentences = remainder.filter((sentence, index) => !isRetained(sentence, index));
  if (countWords(omittedSentences.join(' ')) < MIN_REMAINDER_WORD_COUNT) {
    return { excerpt: sentences, remainder: [] };
  }
  return {
    excerpt: [...sentences.slice(0, cutIndex), ...remainder.filter(isRetained)],
    remainder,
  };
}
