import type { Dispose, Session } from '@voice-coding/protocol';
import type { ConversationContext } from '../conversation/conversation-context.ts';
import { findOldestItem, isSessionVisible, listSessions } from '../conversation/hosted-session.ts';
import type { ConversationHost, Observable } from '../conversation/ports.ts';
import type { ReadoutPart } from '../playback/readout-queue.ts';
import { describeNeed, describeNeeds, summarizeOutcome } from './session-summary.ts';
import { observeTurnEnds } from './turn-ends.ts';

const ID_PREFIX = 'background:';

type Topic = 'approval' | 'question' | 'outcome';

/** Announces the sessions that are not visible, and on return to the foreground all that wait. */
export function startBackgroundAnnouncer(context: ConversationContext): void {
  const { player, screen, settings } = context;

  function announceSession(session: Session, topic: Topic, sentences: string[]): void {
    if (isSessionVisible(context, session.id) || !screen.isForeground.getState()) return;
    const { chime, summaries } = settings.getState();
    const parts: ReadoutPart[] = summaries ? sentences : [];
    player.enqueue({
      id: `${ID_PREFIX}${session.id}:${topic}`,
      priority: topic === 'outcome' ? 'background' : 'attention',
      parts: chime ? [{ soundName: 'chime' }, ...parts] : parts,
    });
  }

  function cancelAnnouncement(idSuffix: string): void {
    player.remove(({ id }) => id.startsWith(ID_PREFIX + idSuffix));
  }

  function observeRequests(
    host: ConversationHost,
    store: Observable<ReadonlyMap<string, { sessionId: string }>>,
    topic: 'approval' | 'question',
  ): Dispose {
    return store.subscribe((requests, previousRequests) => {
      for (const { sessionId } of previousRequests.values()) {
        if (!findOldestItem(store, sessionId)) cancelAnnouncement(`${sessionId}:${topic}`);
      }
      const waitingIds = new Set([...previousRequests.values()].map(({ sessionId }) => sessionId));
      for (const { sessionId } of requests.values()) {
        const session = host.stores.sessions.getState().get(sessionId);
        if (!session || waitingIds.has(sessionId)) continue;
        waitingIds.add(sessionId);
        announceSession(session, topic, [describeNeed(session, topic)]);
      }
    });
  }

  context.observeHosts((host) => [
    observeTurnEnds(host, (session) =>
      announceSession(session, 'outcome', summarizeOutcome(session)),
    ),
    observeRequests(host, host.stores.approvals, 'approval'),
    observeRequests(host, host.stores.questions, 'question'),
  ]);
  context.observe(screen.visibleSession, (session) => {
    if (session) cancelAnnouncement(`${session.sessionId}:`);
  });
  context.onDispose(
    screen.isForeground.subscribe((isForeground) => {
      cancelAnnouncement('');
      if (!isForeground) return;
      // The visible session's queued readouts say the same in full.
      const sessions = listSessions(context).filter(
        ({ session }) =>
          !isSessionVisible(context, session.id) ||
          !player.getQueue().some(({ sessionId }) => sessionId === session.id),
      );
      player.enqueue({ id: ID_PREFIX, priority: 'background', parts: describeNeeds(sessions) });
    }),
  );
}
