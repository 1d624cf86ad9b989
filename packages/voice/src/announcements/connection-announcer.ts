import type { Dispose } from '@voice-coding/protocol';
import type { ConversationContext } from '../conversation/conversation-context.ts';
import type { ConversationHost } from '../conversation/ports.ts';
import { hasId } from '../playback/readout-queue.ts';

function observeConnection(
  { hosts, player }: ConversationContext,
  host: ConversationHost,
): Dispose {
  const id = `connection:${host.id}`;
  /** A host that has not been reached since the start is not reported as lost. */
  let state: 'unknown' | 'connected' | 'lost' | 'lossAnnounced' =
    host.connection.getState().status === 'connected' ? 'connected' : 'unknown';

  return host.connection.subscribe(({ status }) => {
    const name = hosts.getState().size > 1 ? host.record.getState().name : 'the desktop';
    if (status === 'connected') {
      // A loss that ended before the user heard of it, such as during a sleep, needs no words.
      if (state === 'lost') player.remove(hasId(id));
      if (state === 'lossAnnounced') {
        player.enqueue({ id, priority: 'connection', parts: [`Connected to ${name} again.`] });
      }
      state = 'connected';
    } else if (status !== 'connecting' && state === 'connected') {
      state = 'lost';
      player.enqueue({
        id,
        priority: 'connection',
        parts: [`Lost the connection to ${name}.`],
        onEnd: () => (state = 'lossAnnounced'),
      });
    }
  });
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
    observeConnection(context, host),
    observeDeliveries(context, host),
  ]);
}
