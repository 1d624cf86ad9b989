import { matchName } from './name-matching.ts';
import { getSpokenWords } from '../locales/en/spoken-words.ts';

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const NUMBER_HOMOPHONES = new Map(Object.entries({ won: 1, to: 2, too: 2, for: 4, ate: 8 }));
const OPTION_WORD = /^(?:options?|number)$/;
const CONJUNCTION = /\s*(?:,\s*and\b|,|\band\b)\s*/i;

export function describeOptions(labels: readonly string[]): string[] {
  return labels.map((label, index) => `Option ${index + 1}: ${label.replace(/\.$/, '')}.`);
}

/** Agents mark their preference in the label: "SQLite (Recommended)". */
function removeRemark(label: string): string {
  return label.replace(/(?<=\S) \([^()]*\)$/, '');
}

/** Reads "option two", "options 1 and 3", "the second one" and a bare "two". */
function parseOptionNumbers(transcript: string): number[] {
  const words = getSpokenWords(transcript).filter((word) => word !== 'the' && word !== 'and');
  const ordinal = ORDINALS.indexOf(words.join(' ').replace(/ (?:1|option)$/, ''));
  if (ordinal !== -1) return [ordinal + 1];
  const allowsHomophones = OPTION_WORD.test(words[0] ?? '');
  return words
    .filter((word) => !OPTION_WORD.test(word))
    .map((word) => (allowsHomophones ? NUMBER_HOMOPHONES.get(word) : undefined) ?? Number(word));
}

export function isOptionLabel(transcript: string, labels: readonly string[]): boolean {
  const spokenText = getSpokenWords(transcript).join('');
  return labels.some((label) => getSpokenWords(removeRemark(label)).join('') === spokenText);
}

/** Returns the indexes of the options that `transcript` names, or none if any part is unclear. */
export function matchOptions(transcript: string, labels: readonly string[]): number[] {
  const indexes = [...labels.keys()];
  function matchLabel(text: string): number {
    const [index = -1, ...others] = matchName(text, indexes, (item) =>
      removeRemark(labels[item] ?? ''),
    );
    return others.length === 0 ? index : -1;
  }
  const byLabel = [matchLabel(transcript)];
  const byNumber = parseOptionNumbers(transcript).map((number) => number - 1);
  const byLabels = transcript.split(CONJUNCTION).map(matchLabel);
  const readings = isOptionLabel(transcript, labels) ? [byLabel] : [byNumber, byLabel, byLabels];
  const selection = readings.find(
    (items) => items.length > 0 && items.every((index) => index in labels),
  );
  return [...new Set(selection)];
}
