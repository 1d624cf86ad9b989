import type { Dispose, SessionStatus } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import type { SchedulerDependencies } from './prompt-scheduler.ts';
import { recordOutcome } from './turn-outcome.ts';

const REPLY_IDLE_TIMEOUT_MS = 2000;

/**
 * Completes and announces what an agent says outside a turn, as when its background command has
 * ended. ACP does not mark the end of such a reply, so a pause in the output ends it.
 */
export function trackUnpromptedReplies(
  context: FeatureContext,
  { sessions, agentPool, messages }: SchedulerDependencies,
  isRunning: (sessionId: string) => boolean,
): void {
  const { clock, eventLog } = context;
  const writeWithRetry = createRetryingWriter(context);
  const timers = new Map<string, Dispose>();
  /** With this, a chunk of an ordinary turn needs no query and no timer. */
  const statuses = new Map<string, SessionStatus>();

  function cancelTimer(sessionId: string): void {
    timers.get(sessionId)?.();
    timers.delete(sessionId);
  }

  function completeReply(sessionId: string): void {
    if (isRunning(sessionId)) return;
    const outcome = { type: 'finished', stopReason: 'end_turn' } as const;
    const activity = recordOutcome(messages, sessionId, outcome);
    // The last output of a cancelled or failed turn leaves its status unchanged.
    if (statuses.get(sessionId) !== 'finished') return;
    // Devices announce a change of status.
    sessions.recordActivity(sessionId, { type: 'turnStarted' });
    sessions.recordActivity(sessionId, activity);
  }

  agentPool.onUpdates(({ id: sessionId }, updates) => {
    if (statuses.get(sessionId) === 'running') return;
    const lastUpdate = updates.findLast(
      (update) =>
        (update.type === 'text' && update.role === 'agent') ||
        (update.type === 'toolCall' && update.startsMessage),
    );
    if (lastUpdate) cancelTimer(sessionId);
    if (lastUpdate?.type !== 'text') return;
    const handleTimeout = (): void => writeWithRetry(() => completeReply(sessionId));
    timers.set(sessionId, clock.setTimeout(handleTimeout, REPLY_IDLE_TIMEOUT_MS));
  });
  eventLog.subscribe((event) => {
    if (event.type === 'session.status') {
      statuses.set(event.sessionId, event.status);
      if (event.status === 'running') cancelTimer(event.sessionId);
    } else if (event.type === 'session.removed') {
      statuses.delete(event.sessionId);
      cancelTimer(event.sessionId);
    }
  });
  context.onShutdown(() => [...timers.keys()].forEach(cancelTimer));
}
