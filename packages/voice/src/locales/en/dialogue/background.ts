import { quoteCommand } from './quote-command.ts';

export const BACKGROUND_PHRASES = {
  openApp: 'Open the app to answer.',
  readoutPaused: `Say ${quoteCommand('keepReading')} to continue.`,
};

export const NOTIFICATION_TEXTS = {
  approval: 'Waiting for your approval',
  question: 'Has a question',
  failure: 'Stopped with an error',
  result: 'Finished',
};
