export type TokenKind = 'plain' | 'comment' | 'keyword' | 'literal' | 'name';

export interface Token {
  text: string;
  kind: TokenKind;
}

/** Offsets in UTF-16 code units. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface CodeSpan extends Token {
  isChanged: boolean;
}

/**
 * Cuts `changedRanges`, which are ordered and disjoint, out of `tokens`. A changed span is plain,
 * because syntax colors lack contrast on its tint.
 */
export function getCodeSpans(tokens: Token[], changedRanges: readonly TextRange[]): CodeSpan[] {
  const spans: CodeSpan[] = [];
  let rangeIndex = 0;
  let offset = 0;
  for (const token of tokens) {
    for (let remainder = token.text; remainder !== '';) {
      const { start = Infinity, end = Infinity } = changedRanges[rangeIndex] ?? {};
      const isChanged = offset >= start;
      const text = remainder.slice(0, (isChanged ? end : start) - offset);
      const kind = isChanged ? 'plain' : token.kind;
      const previousSpan = spans.at(-1);
      if (previousSpan?.kind === kind && previousSpan.isChanged === isChanged)
        previousSpan.text += text;
      else spans.push({ text, kind, isChanged });
      remainder = remainder.slice(text.length);
      offset += text.length;
      if (offset === end) rangeIndex++;
    }
  }
  return spans;
}
