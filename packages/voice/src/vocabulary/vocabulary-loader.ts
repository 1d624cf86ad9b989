import type { ConversationContext } from '../conversation/conversation-context.ts';
import { getVisibleSession, isSessionVisible } from '../conversation/hosted-session.ts';
import { getNameIndex } from '../input/vocabulary/name-index.ts';

/** Reports the visible session's names when it opens, after a reconnect and after each turn. */
export function startVocabularyLoader(
  context: ConversationContext,
  onVocabulary: (vocabulary: readonly string[]) => void,
): void {
  function loadVocabulary(): void {
    const target = getVisibleSession(context);
    if (!target || !context.settings.getState().microphone) return;
    const sessionId = target.session.id;
    target.host.channel.request('git.vocabulary', { sessionId }).then(
      ({ terms }) => {
        if (!isSessionVisible(context, sessionId)) return;
        // Indexed now, so that the cost is outside a voice turn.
        getNameIndex(terms);
        onVocabulary(terms);
      },
      // Recognition works without the names, and the next connection requests them again.
      () => undefined,
    );
  }

  context.observe(context.screen.visibleSession, () => {
    onVocabulary([]);
    loadVocabulary();
  });
  context.onDispose(
    context.settings.subscribe((settings, previousSettings) => {
      if (settings.microphone !== previousSettings.microphone) loadVocabulary();
    }),
  );
  context.observeHosts((host) => [
    host.connection.subscribe(({ status }) => {
      if (status === 'connected') loadVocabulary();
    }),
    host.channel.onEvent((event) => {
      const isTurnEnd =
        event.type === 'session.status' && event.status === 'finished' && event.unread;
      if (isTurnEnd && isSessionVisible(context, event.sessionId)) loadVocabulary();
    }),
  ]);
}
