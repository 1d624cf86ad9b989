import { COMMANDS, type CommandPhrase } from './command-table.ts';

/** How recognizers spell the words of a phrase. */
const SPELLINGS: Partial<Record<string, string>> = {
  add: 'add?',
  changed: 'changed?',
  diff: 'diff?s?|def',
  new: 'k?new',
  pause: 'pause|paws',
  read: 'read|reed|red',
  retry: 're-?try',
  tasks: 'tasks?',
  to: 'too?|two|2',
  whats: "what['’]?s",
};
const GAP = '[\\s,.:;!?…–—-]';
const ARGUMENT = /^[A-Z]+$/;

export interface CommandMatch {
  phrase: CommandPhrase;
  /** The words in place of NAME, TEXT or NUMBER, as they were recognised. */
  argument: string;
}

function compilePhrase(phrase: string): RegExp {
  const words = phrase.split(' ').map((word, index) => {
    // The argument keeps a leading dot or dash: ".env", "--force".
    if (ARGUMENT.test(word)) return `[,.:;!?…]*\\s+(.*[\\p{L}\\p{N}].*?)`;
    return `${GAP}${index === 0 ? '*' : '+'}(?:${SPELLINGS[word] ?? word})`;
  });
  return new RegExp(`^${words.join('')}${GAP}*$`, 'iu');
}

const PATTERNS = COMMANDS.flatMap(({ phrase, aliases = [] }) =>
  [phrase, ...aliases].map((wording) => ({ phrase, pattern: compilePhrase(wording) })),
);

/** A command is a whole utterance, in any case and with any punctuation. */
export function matchCommand(transcript: string): CommandMatch | null {
  for (const { phrase, pattern } of PATTERNS) {
    const match = pattern.exec(transcript);
    if (match) return { phrase, argument: match[1] ?? '' };
  }
  return null;
}

/** True for an utterance that takes itself back: "delete the tests, no, scratch that". */
export function endsWithRetraction(transcript: string): boolean {
  return /[\p{L}\p{N}][^\p{L}\p{N}]+scratch[\s,]+that[\s,.!…]*$/iu.test(transcript);
}
