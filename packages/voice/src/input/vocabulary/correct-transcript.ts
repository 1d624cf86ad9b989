import { correctTerms } from './correct-terms.ts';
import {
  appendPart,
  getNameIndex,
  getSpelling,
  isSeparator,
  type NameIndex,
  type Spelling,
} from './name-index.ts';
import { tokenizeTranscript } from './transcript-tokens.ts';

const MAX_NAME_TOKEN_COUNT = 24;
const MIN_UNAMBIGUOUS_WORD_COUNT = 4;
const ARTICLE = /^(?:a|an|the)$/;
/** A long name that has one of these is often a phrase too: "should not be null". */
const FUNCTION_WORD =
  /^(?:is|are|be|has|can|should|not|no|it|of|to|in|on|for|with|and|or|if|when)$/;
const SYMBOL_KIND = /^(?:function|method|class|variable|constant|component|hook|interface|branch)$/;
const NAMING_WORD = /^(?:called|named|rename)$/;
/** In prose, no verb follows one of `NOUN_POSITION`: "in parse header" names a symbol. */
const NOUN_POSITION = /^(?:in|inside|at|from|calls?|fix|change|refactor|update|explain|test|does)$/;
const SYMBOL_VERB = /^(?:get|parse|handle|create|validate|fetch|calculate|compute|resolve)$/;

interface NameMatch {
  name: string;
  endIndex: number;
}

/** Each spoken separator is in `name`, and each dot and slash of `name` was spoken. */
function hasMatchingSeparators(spoken: Spelling, name: string): boolean {
  const { separators } = getSpelling(name);
  return (
    [...spoken.separators].every(([offset, text]) => separators.get(offset)?.includes(text)) &&
    [...separators].every(([offset, text]) => !/[./]/.test(text) || spoken.separators.has(offset))
  );
}

/** Plain words such as "user service" are prose, unless their context marks them as a name. */
function isUsedAsName(parts: string[], previousPart: string, nextPart: string): boolean {
  const continuesSpelling = parts.at(-1)?.length === 1 && /^[b-hj-z]$/.test(nextPart);
  if (isSeparator(previousPart) || isSeparator(nextPart) || continuesSpelling) return false;
  if (parts.some(isSeparator)) return true;
  if (parts.length === 1 || parts.some((part) => ARTICLE.test(part))) return false;
  const startsWithVerb = SYMBOL_VERB.test(parts[0] ?? '');
  const isPhrase = !startsWithVerb && parts.some((part) => FUNCTION_WORD.test(part));
  return (
    (parts.length >= MIN_UNAMBIGUOUS_WORD_COUNT && !isPhrase) ||
    [previousPart, nextPart].some((part) => SYMBOL_KIND.test(part)) ||
    NAMING_WORD.test(previousPart) ||
    (NOUN_POSITION.test(previousPart) && startsWithVerb)
  );
}

function findLongestName(
  parts: readonly (string | null)[],
  startIndex: number,
  nameIndex: NameIndex,
): NameMatch | null {
  const spoken: Spelling = { key: '', separators: new Map() };
  const spokenParts: string[] = [];
  let match: NameMatch | null = null;
  for (const part of parts.slice(startIndex, startIndex + MAX_NAME_TOKEN_COUNT)) {
    if (part === null) break;
    appendPart(spoken, part);
    const endIndex = startIndex + spokenParts.push(part);
    const [name, ...otherNames] =
      nameIndex.get(spoken.key)?.filter((name) => hasMatchingSeparators(spoken, name)) ?? [];
    if (name === undefined || otherNames.length > 0) continue;
    if (isUsedAsName(spokenParts, parts[startIndex - 1] ?? '', parts[endIndex] ?? '')) {
      match = { name, endIndex };
    }
  }
  return match;
}

/**
 * Replaces spoken forms of the names in `vocabulary`, then those of the developer lexicon. An
 * ambiguous form stays as it is.
 */
export function correctTranscript(transcript: string, vocabulary: readonly string[]): string {
  return correctTerms(correctNames(transcript, vocabulary));
}

function correctNames(transcript: string, vocabulary: readonly string[]): string {
  const nameIndex = getNameIndex(vocabulary);
  const tokens = tokenizeTranscript(transcript);
  const parts = tokens.map((token) => token.part);
  const alternativeParts = tokens.map((token) => token.alternativePart);
  let correctedText = '';
  let offset = 0;
  tokens.forEach((token, index) => {
    if (token.start < offset) return;
    const match =
      findLongestName(parts, index, nameIndex) ??
      findLongestName(alternativeParts, index, nameIndex);
    const end = match && tokens[match.endIndex - 1]?.end;
    // A hyphenated word as written ("Built-in") is prose, and keeps its case.
    if (!end || /^[\p{L}-]+$/u.test(transcript.slice(token.start, end))) return;
    correctedText += transcript.slice(offset, token.start) + match.name;
    offset = end;
  });
  return correctedText + transcript.slice(offset);
}
