import { formatList } from '../format.ts';
import { quoteCommand } from './quote-command.ts';

export const LISTENING_PHRASES = {
  paused: `Paused. Say ${quoteCommand('resumeListening')} to continue.`,
  resumed: 'Listening.',
  deferred: 'Okay.',
  /** By the status of the recognizer. */
  lossCauses: new Map([
    ['noMicrophone', 'The microphone is gone, so I cannot listen.'],
    ['permissionDenied', 'Microphone access was turned off, so I cannot listen.'],
  ]),
  noSession: 'That was not sent, because its session is gone.',
  savedInDraft: 'What you were saying is in the draft.',
  dictationStarted: `Dictating. Say ${quoteCommand('send')} when you are done.`,
  dictationCancelled: 'Dictation cancelled. Nothing was sent.',
  dictationLeft: 'Dictation ended. Your words are in the draft.',
  notDictating: 'You are not dictating.',
};

export const APP_PHRASES = {
  tabShown: (tab: string): string => `Showing the ${tab}.`,
  helpGroup: (group: { title: string; commands: readonly { phrase: string }[] }): string =>
    `${group.title}: ${formatList(
      group.commands.map(({ phrase }) => phrase.toLowerCase()),
      'or',
    )}.`,
};
