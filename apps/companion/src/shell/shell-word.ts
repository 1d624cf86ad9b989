import type { Redirection, ShellWord } from '@voice-coding/protocol';
import type * as Bash from 'unbash';

/**
 * Unquoted text that bash or zsh expands although the parser reports it as literal: a tilde prefix,
 * zsh's `=program`, braces, and a line continuation, which can hide any of them.
 */
const UNREPORTED_EXPANSION = /(?:^|[=:])~|^=[^=]|\{(?!\})|\\(?:\n|$)/;

const REDIRECTION_TYPES: Record<Bash.RedirectOperator, Redirection['type']> = {
  '<': 'read',
  '<&': 'read',
  '>': 'write',
  '>|': 'write',
  '<>': 'write',
  '&>': 'write',
  '>&': 'write',
  '>>': 'append',
  '&>>': 'append',
};

function isLiteralPart(part: Bash.WordPart): boolean {
  if (part.type === 'Literal') return !UNREPORTED_EXPANSION.test(part.text);
  if (part.type === 'DoubleQuoted') return part.parts.every(({ type }) => type === 'Literal');
  return part.type === 'SingleQuoted';
}

function getOnlyItem<Item>(items: readonly Item[] | undefined): Item | undefined {
  return items?.length === 1 ? items[0] : undefined;
}

/** Agents pass text of several lines as `"$(cat <<'EOF' … EOF)"`. */
function findHereDocumentText(word: Bash.Word): string | undefined {
  const quotedPart = getOnlyItem(word.parts);
  const part = quotedPart?.type === 'DoubleQuoted' ? getOnlyItem(quotedPart.parts) : undefined;
  if (part?.type !== 'CommandExpansion') return undefined;
  const command = getOnlyItem(part.script?.commands)?.command;
  if (command?.type !== 'Command' || command.name?.text !== 'cat') return undefined;
  const input = getOnlyItem(command.suffix);
  return input?.type === 'HereDoc' ? input.body.text.trimEnd() : undefined;
}

export function convertWord(word: Bash.CommandArgument | undefined): ShellWord {
  if (word?.type !== 'Word') return { text: word?.text ?? '', isLiteral: false };
  return {
    text: findHereDocumentText(word) ?? word.value,
    isLiteral: word.parts?.every(isLiteralPart) ?? !UNREPORTED_EXPANSION.test(word.text),
  };
}

export function convertRedirection(redirection: Bash.Redirection): Redirection {
  if (redirection.type === 'HereDoc') {
    const { text, parts = [] } = redirection.body;
    const isLiteral = parts.every(({ type }) => type === 'Literal');
    return { type: 'text', target: { text, isLiteral } };
  }
  const target = convertWord(redirection.target);
  if (redirection.type === 'HereString') return { type: 'text', target };
  const isDuplication = redirection.operator.endsWith('&') && /^(?:\d+|-)$/.test(target.text);
  return { type: isDuplication ? 'duplicate' : REDIRECTION_TYPES[redirection.operator], target };
}
