import type { SourceLine } from '../../views/code/code-line.tsx';

const MAX_QUOTE_LENGTH = 200;

/** The quote lets the agent find the line after the file has changed. */
export function getLineQuote(line: SourceLine): string {
  return line.text.trim().slice(0, MAX_QUOTE_LENGTH);
}

export function formatLineComment(line: SourceLine, comment: string): string {
  const { path, lineNumber, kind } = line;
  const location =
    kind === 'removed'
      ? `the line removed from ${path} (was line ${lineNumber})`
      : `${path}:${lineNumber}`;
  return `Comment on ${location}\n> ${getLineQuote(line)}\n\n${comment.trim()}`;
}
