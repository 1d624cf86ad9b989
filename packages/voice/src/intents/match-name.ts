import { NAME_CATEGORIES, NAME_DETERMINERS, NAME_PRONOUNS } from '../locales/en/name-words.ts';
import { findSimilarNames, parseName } from './name-comparison.ts';
import { createPhraseSet } from './phrase-set.ts';
import { getTexts, splitWords } from './transcript-words.ts';

export interface NameMatch<Item> {
  items: Item[];
  isCertain: boolean;
}

const determiners = createPhraseSet(NAME_DETERMINERS);
const categories = createPhraseSet(NAME_CATEGORIES);
const pronouns = createPhraseSet(NAME_PRONOUNS);

/**
 * Finds the sessions or projects that `spokenName` can mean. One item is certain if its whole name
 * was said, or a part with the category ("the login session"). Without the category, "switch to
 * Postgres" may be a request although a session is named "Postgres upgrade".
 */
export function matchName<Item>(
  spokenName: string,
  items: readonly Item[],
  getName: (item: Item) => string,
): NameMatch<Item> {
  const words = splitWords(spokenName);
  const nounPhrase = determiners.removePrefix(words) ?? words;
  const bareName =
    categories.removePrefix(nounPhrase) ??
    categories.removeSuffix(nounPhrase) ??
    (nounPhrase === words ? null : pronouns.removeSuffix(nounPhrase));
  const readings = [...new Set([words, nounPhrase, bareName ?? words])].map((reading) =>
    parseName(getTexts(reading).join(' ')),
  );
  const match = findSimilarNames(
    readings,
    items.map((item) => parseName(getName(item))),
  );
  if (!match) return { items: [], isCertain: false };

  const { similarity, reading } = match;
  const indexes = new Set(match.indexes);
  const isExplicit = bareName
    ? similarity !== 'sound'
    : similarity === 'exact' && reading === readings[0];
  return {
    items: items.filter((_, index) => indexes.has(index)),
    isCertain: isExplicit && indexes.size === 1,
  };
}
