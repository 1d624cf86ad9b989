import { sendCommand } from './effects.ts';
import { isFocused } from './focus.ts';
import type { Action, DialogueState, Reducer } from './state.ts';

function loadVocabulary({ focus, microphone }: DialogueState): Action[] {
  if (!focus.session || microphone.name === 'closed') return [];
  const { hostId, sessionId } = focus.session;
  return [
    sendCommand(
      hostId,
      'git.vocabulary',
      { sessionId },
      ({ terms }) => [{ type: 'vocabularyLoaded', sessionId, terms }],
      // Recognition works without the names, and the next connection requests them again.
      () => [],
    ),
  ];
}

/** Loads the focused session's names when listening starts, after a reconnect and after each turn. */
export const reduceVocabulary: Reducer<readonly string[]> = (terms, event, state) => {
  switch (event.type) {
    case 'focusChanged':
      return [[], ...loadVocabulary(state)];
    case 'listeningStarted':
      return [terms, ...loadVocabulary(state)];
    case 'connectionRestored':
      return event.hostId === state.focus.session?.hostId
        ? [terms, ...loadVocabulary(state)]
        : [terms];
    case 'turnEnded':
      return isFocused(state, event.turn.sessionId) ? [terms, ...loadVocabulary(state)] : [terms];
    case 'vocabularyLoaded':
      return [isFocused(state, event.sessionId) ? event.terms : terms];
    default:
      return [terms];
  }
};
