import { MISHEARD_TERMS, SPLIT_TERMS, type MisheardTerm } from '../../locales/en/lexicon.ts';

interface Correction {
  pattern: RegExp;
  term: string;
}

/** A form is no part of a longer word, a path or a file name. */
const FORM_START = "(?<![\\w'’./-])";
const FORM_END = "(?![\\w'’/-]|\\.\\w)";

function compileMisheardTerm({ term, forms, contexts = [{}] }: MisheardTerm): Correction {
  const form = `(?:${forms.join('|')})`;
  const patterns = contexts.map(
    ({ before = '', after = '' }) => `${form}(?<=${before}${FORM_START}${form})(?=${after})`,
  );
  return { term, pattern: new RegExp(`(?:${patterns.join('|')})${FORM_END}`, 'gi') };
}

function compileSplitTerm(parts: string[]): Correction {
  const term = parts.join('');
  if (parts.length < term.length) return compileMisheardTerm({ term, forms: [parts.join(' ')] });
  // Among other spelled letters, or after a spoken dot, these letters belong to another name.
  const context = { before: '(?<!(?:^| )(?:[b-z]|dot) )', after: '(?! [b-hj-z]\\b)' };
  return compileMisheardTerm({ term, forms: [parts.join(' ')], contexts: [context] });
}

const CORRECTIONS = [
  ...MISHEARD_TERMS.map(compileMisheardTerm),
  ...SPLIT_TERMS.map(compileSplitTerm),
];

/** Replaces what recognizers write for the terms of the developer lexicon: "pie test", "n p m". */
export function correctTerms(transcript: string): string {
  return CORRECTIONS.reduce((text, { pattern, term }) => text.replace(pattern, term), transcript);
}
