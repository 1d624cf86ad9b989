import type * as Bash from 'unbash';

const BLANKS = /(?:[ \t]|\\\n)*/y;

/** unbash skips a parenthesis after a command name without an error: `a ( b` parses as `a b`. */
function hasSkippedParenthesis({ name }: Bash.Command, source: string): boolean {
  if (!name) return false;
  BLANKS.lastIndex = name.end;
  BLANKS.test(source);
  return source[BLANKS.lastIndex] === '(';
}

/** Checks `node` without its children. Its positions are offsets in `source`. */
export function hasSyntaxError(node: Bash.SyntaxNode, source: string): boolean {
  if (node.type === 'Script') return (node.errors ?? []).length > 0;
  if (node.type === 'Command') return hasSkippedParenthesis(node, source);
  if (node.type === 'HereDoc') return node.closing === undefined;
  return node.type === 'Unknown' || ('script' in node && node.script === undefined);
}
