import { COMMANDS, type CommandPhrase } from '../locales/en/command-table.ts';

/** What recognizers write for the words of a phrase. */
const MISHEARD_WORDS = new Map(
  Object.entries({
    2: 'to',
    two: 'to',
    and: 'add',
    boys: 'voice',
    def: 'diff',
    diffs: 'diff',
    knew: 'new',
    paws: 'pause',
    red: 'read',
    reed: 'read',
    resumed: 'resume',
    task: 'tasks',
  }),
);
const WORD = /[\p{L}\p{N}]+(?:['’]\p{L}+)?/gu;
const ARGUMENT = / [A-Z]+$/;
const MAX_PHRASE_WORD_COUNT = 4;

/** The commands without an argument. */
export const FIXED_COMMAND_PHRASES = COMMANDS.map(({ phrase }) => phrase).filter(
  (phrase) => !ARGUMENT.test(phrase),
);

export interface CommandMatch {
  phrase: CommandPhrase;
  /** The words in place of NAME, TEXT or NUMBER, as they were recognised. */
  argument: string;
}

/**
 * Ignores where one word ends and the next begins, which speech does not mark: "speaks lower",
 * "showed if", "switched to". Unlike name matching it keeps the vowels, so "step" is not "stop".
 */
function getPhraseKey(text: string): string {
  return (text.toLowerCase().match(WORD) ?? [])
    .map((word) =>
      (MISHEARD_WORDS.get(word) ?? word).replace(/(?<![td])ed$/, 'd').replace(/ce$/, 's'),
    )
    .join('')
    .replace(/['’]|d(?=t)/g, '')
    .replace('lessening', 'listening')
    .replaceAll('y', 'i')
    .replace(/(.)\1+/g, '$1');
}

const PHRASES_BY_KEY = new Map(
  COMMANDS.flatMap(({ phrase, aliases = [] }) =>
    [phrase, ...aliases].map(
      (wording) => [getPhraseKey(wording.replace(ARGUMENT, '')), phrase] as const,
    ),
  ),
);

/** A command is a whole utterance, in any case and with any punctuation. */
export function matchCommand(transcript: string): CommandMatch | null {
  const words = [...transcript.matchAll(WORD)];
  // People say "stop, stop, stop", and recognizers repeat an isolated word.
  const isOneWord = new Set(words.map(([word]) => word.toLowerCase())).size === 1;
  const wordEnds = (isOneWord ? words.slice(0, 1) : words).map(
    (word) => word.index + word[0].length,
  );
  for (const end of wordEnds.slice(0, MAX_PHRASE_WORD_COUNT)) {
    const phrase = PHRASES_BY_KEY.get(getPhraseKey(transcript.slice(0, end)));
    const hasMoreWords = end !== wordEnds.at(-1);
    if (!phrase || ARGUMENT.test(phrase) !== hasMoreWords) continue;
    // The argument keeps a leading dot or dash: ".env", "--force".
    const argument = transcript.slice(end).replace(/^[,.:;!?…]*\s*|[\s,.:;!?…]+$/g, '');
    return { phrase, argument: hasMoreWords ? argument : '' };
  }
  return null;
}

/** True for an utterance that takes itself back: "delete the tests, no, scratch that". */
export function endsWithRetraction(transcript: string): boolean {
  return /[\p{L}\p{N}][^\p{L}\p{N}]+scratch(?:ed)?[\s,]+that[\s,.!…]*$/iu.test(transcript);
}
