import type { Dispose } from '@voice-coding/protocol';
import type { ConversationContext } from '../conversation/conversation-context.ts';
import type { ConversationHost } from '../conversation/ports.ts';
import { hasId } from '../playback/readout-queue.ts';

/** A sleeping phone always drops its socket. That is reported only if it lasts this long after a wake. */
const WAKE_GRACE_PERIOD_MS = 3000;

function observeConnection(context: ConversationContext, host: ConversationHost): Dispose[] {
  const { clock, hosts, player, screen } = context;
  /** What the user believes. A host that has not been reached since the start is not "lost". */
  let announcedState: 'unknown' | 'connected' | 'lost' = 'unknown';
  let isAwake = screen.isForeground.getState();
  let cancelTimeout: Dispose | undefined;

  function announceChange(): void {
    const { status } = host.connection.getState();
    const state = status === 'connected' ? 'connected' : 'lost';
    if (announcedState === 'unknown' && state === 'connected') announcedState = state;
    if (!isAwake || status === 'connecting' || [state, 'unknown'].includes(announcedState)) return;
    announcedState = state;
    const name = hosts.getState().size > 1 ? host.record.getState().name : 'the desktop';
    const sentence =
      state === 'lost' ? `Lost the connection to ${name}.` : `Connected to ${name} again.`;
    player.enqueue({ id: `connection:${host.id}`, priority: 'connection', parts: [sentence] });
  }

  announceChange();
  return [
    host.connection.subscribe(announceChange),
    screen.isForeground.subscribe((isForeground) => {
      isAwake = false;
      cancelTimeout?.();
      if (!isForeground) return;
      cancelTimeout = clock.setTimeout(() => {
        isAwake = true;
        announceChange();
      }, WAKE_GRACE_PERIOD_MS);
    }),
    () => cancelTimeout?.(),
  ];
}

function observeDeliveries({ player }: ConversationContext, host: ConversationHost): Dispose {
  const id = `outbox:${host.id}`;
  return host.outbox.entries.subscribe((...versions) => {
    const [hasFailure, hadFailure] = versions.map((entries) =>
      entries.some(({ state }) => state === 'notDelivered'),
    );
    if (hadFailure && !hasFailure) player.remove(hasId(id));
    if (hadFailure || !hasFailure) return;
    player.enqueue({
      id,
      priority: 'connection',
      parts: [
        { soundName: 'failed' },
        'Your message was not delivered. Say "retry sending" to try again.',
      ],
    });
  });
}

/** Speaks a lost connection, its return and an undelivered message, once each. */
export function startConnectionAnnouncer(context: ConversationContext): void {
  context.observeHosts((host) => [
    ...observeConnection(context, host),
    observeDeliveries(context, host),
  ]);
}
