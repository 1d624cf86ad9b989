/** An `@` at the start of a word, with the characters between it and the caret. */
export interface PathMention {
  startIndex: number;
  /** The end of the word, which can lie after the caret. */
  endIndex: number;
  query: string;
}

const MAX_QUERY_LENGTH = 256;

export function findPathMention(text: string, caretIndex: number): PathMention | null {
  // Includes the `@` and the character before it.
  const head = text.slice(Math.max(0, caretIndex - MAX_QUERY_LENGTH - 2), caretIndex);
  const query = /(?:^|[\s(])@(\S*)$/.exec(head)?.[1];
  if (query === undefined || query.length > MAX_QUERY_LENGTH) return null;
  return {
    startIndex: caretIndex - query.length - 1,
    endIndex: caretIndex + text.slice(caretIndex).search(/\s|$/),
    query,
  };
}

/** A directory gets no final space, so that completion continues inside it. */
export function insertPath(
  text: string,
  { startIndex, endIndex }: PathMention,
  path: string,
): { text: string; caretIndex: number } {
  const mention = /\s/.test(path) ? `@"${path}"` : `@${path}`;
  const separator = mention.endsWith('/') ? '' : ' ';
  const head = text.slice(0, startIndex) + mention + separator;
  const tailIndex = text.startsWith(separator, endIndex) ? endIndex + separator.length : endIndex;
  return { text: head + text.slice(tailIndex), caretIndex: head.length };
}
