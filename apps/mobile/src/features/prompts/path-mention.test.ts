import { expect, test } from 'vitest';
import { findPathMention, insertPath } from './path-mention.ts';

/** `|` marks the caret. */
function completeMention(markedText, path) {
  const text = markedText.replace('|', '');
  const mention = findPathMention(text, markedText.indexOf('|'));
  if (!mention) return null;
  const result = insertPath(text, mention, path);
  return `${result.text.slice(0, result.caretIndex)}|${result.text.slice(result.caretIndex)}`;
}

test.for([
  ['@|', 'a.ts', '@a.ts |'],
  ['fix @par| now', 'src/parser.ts', 'fix @src/parser.ts |now'],
  ['fix\n@p|ar\nnow', 'src/parser.ts', 'fix\n@src/parser.ts |\nnow'],
  ['see @sr| now', 'src/', 'see @src/| now'],
  ['@app/@mod|', 'app/@modal/page.tsx', '@app/@modal/page.tsx |'],
  ['(@my|', 'my notes.md', '(@"my notes.md" |'],
  ['mail me@example|', 'a.ts', null],
  ['@a.ts |', 'a.ts', null],
  [`@${'a'.repeat(257)}|`, 'a.ts', null],
])('completes %j with %j', ([markedText, path, expected]) => {
  expect(completeMention(markedText, path)).toBe(expected);
});
