import { endsWithTerminator } from './markdown/sentence-boundary.ts';
import { getReadoutSentences } from './markdown/sentence-stream.ts';

/** Returns the first sentences of `markdown`, preferring statements to headings and code blocks. */
export function summarizeMarkdown(markdown: string, maxSentenceCount: number): string[] {
  const sentences = getReadoutSentences(markdown);
  const statements = sentences.filter(endsWithTerminator);
  return (statements.length > 0 ? statements : sentences).slice(0, maxSentenceCount);
}
