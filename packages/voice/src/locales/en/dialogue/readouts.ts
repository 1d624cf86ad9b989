import { quoteCommand } from './quote-command.ts';

export const READOUT_PHRASES = {
  sample: 'This is how replies will sound.',
  moreToRead: `Say ${quoteCommand('keepReading')} for more.`,
  gap: `Say ${quoteCommand('readEverything')} for the rest.`,
  nothingMore: 'There is nothing more to read.',
  nothingToRepeat: 'There is nothing to repeat.',
  noReply: 'The agent wrote nothing in that turn.',
  previousTurn: 'The turn before that:',
  rates: {
    faster: { changed: 'Faster.', atLimit: 'This is the fastest rate.' },
    slower: { changed: 'Slower.', atLimit: 'This is the slowest rate.' },
  },
};

export const REVIEW_PHRASES = {
  noChanges: 'Nothing has changed.',
  noRequest: 'No request is waiting.',
  noText: 'There is no text to read.',
  changeNumber: (number: number, count: number): string => `Change ${number} of ${count}.`,
  moreChanges: `Say ${quoteCommand('nextChange')} for more.`,
  lastChange: 'That is the last change.',
  lastFile: 'That was the last file.',
};
