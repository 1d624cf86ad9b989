import { refractor, type Syntax } from 'refractor/core';
import bash from 'refractor/bash';
import cpp from 'refractor/cpp';
import csharp from 'refractor/csharp';
import css from 'refractor/css';
import dart from 'refractor/dart';
import docker from 'refractor/docker';
import go from 'refractor/go';
import java from 'refractor/java';
import json from 'refractor/json';
import kotlin from 'refractor/kotlin';
import markdown from 'refractor/markdown';
import markup from 'refractor/markup';
import python from 'refractor/python';
import ruby from 'refractor/ruby';
import rust from 'refractor/rust';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';
import typescript from 'refractor/typescript';
import yaml from 'refractor/yaml';
import { splitPath } from '../files/file-names.ts';
import type { Token, TokenKind } from './code-spans.ts';

/** Grammars backtrack, so minified code would block the main thread. */
const MAX_TOKENIZED_LENGTH = 300;

const GRAMMAR_EXTENSIONS: [Syntax, string[]][] = [
  [bash, ['sh', 'bash', 'zsh']],
  [cpp, ['c', 'h', 'cc', 'cpp', 'hpp']],
  [csharp, ['cs']],
  [css, ['css', 'scss', 'less']],
  [dart, ['dart']],
  [docker, ['dockerfile']],
  [go, ['go']],
  [java, ['java']],
  [json, ['json', 'jsonc']],
  [kotlin, ['kt', 'kts']],
  [markdown, ['md', 'mdx']],
  [markup, ['html', 'svg', 'svelte', 'vue', 'xml']],
  [python, ['py', 'pyi']],
  [ruby, ['rb']],
  [rust, ['rs']],
  [sql, ['sql']],
  [swift, ['swift']],
  [toml, ['toml']],
  [tsx, ['js', 'jsx', 'cjs', 'mjs', 'tsx']],
  [typescript, ['ts', 'cts', 'mts']],
  [yaml, ['yaml', 'yml']],
];

const KIND_PATTERNS: [TokenKind, RegExp][] = [
  ['comment', /^(comment|doctype)$/],
  ['keyword', /^(keyword|atrule|important|title)$/],
  ['literal', /^(string|char|number|boolean|regex|attr-value|code-snippet)$/],
  ['name', /^(function|class-name|builtin|property|key|selector|tag|attr-name)$/],
  ['plain', /^(punctuation|operator|script|interpolation)$/],
];

/** Lines are tokenized one at a time, so the inside of a block comment is recognized by its star. */
const BLOCK_COMMENT_LINE = /^\s+\*( |\/|$)/;

type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

function flattenNode(node: SyntaxNode, parentKind: TokenKind): Token[] {
  if (node.type === 'text') return [{ text: node.value, kind: parentKind }];
  if (node.type !== 'element') return [];
  const [, tokenType = ''] = node.properties.className ?? [];
  const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(tokenType))?.[0] ?? parentKind;
  return node.children.flatMap((child) => flattenNode(child, kind));
}

/** `path` may also be a language name. The texts of the returned tokens concatenate to `text`. */
export function tokenizeLine(path: string, text: string): Token[] {
  const extension = splitPath(path).fileName.toLowerCase().split('.').at(-1) ?? '';
  const grammar = GRAMMAR_EXTENSIONS.find(
    ([{ displayName }, extensions]) => displayName === extension || extensions.includes(extension),
  )?.[0];
  if (!grammar || text.length > MAX_TOKENIZED_LENGTH) return [{ text, kind: 'plain' }];
  if (grammar !== markdown && BLOCK_COMMENT_LINE.test(text)) return [{ text, kind: 'comment' }];
  refractor.register(grammar);
  const { children } = refractor.highlight(text, grammar.displayName);
  return children.flatMap((node) => flattenNode(node, 'plain'));
}
