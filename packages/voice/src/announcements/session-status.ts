import type { HostedSession } from '../conversation/hosted-session.ts';
import { describeLineCounts, formatCount } from '../locales/en/format.ts';
import { describeNeed, getSessionNeed, summarizeOutcome } from './session-summary.ts';

function describeState(target: HostedSession, activity: string): string[] {
  const { session } = target;
  const need = getSessionNeed(target);
  if (need === 'approval' || need === 'question') return [describeNeed(session, need)];
  if (session.status === 'finished' || session.status === 'error') return summarizeOutcome(session);
  return [`${session.label} is ${session.status === 'idle' ? 'idle' : `working: ${activity}`}.`];
}

/** The answer to "status". `activity` says what a running agent is doing. */
export function describeStatus(target: HostedSession, activity: string): string[] {
  const { host, session } = target;
  const sentences = describeState(target, activity);
  if (host.connection.getState().status !== 'connected') {
    sentences.unshift('The desktop is unreachable, so this may be out of date.');
  }
  const waitingCount =
    (host.stores.promptQueues.getState().get(session.id)?.prompts.length ?? 0) +
    host.outbox.entries.getState().filter(({ sessionId }) => sessionId === session.id).length;
  if (waitingCount > 0) sentences.push(`${formatCount(waitingCount, 'message')} waiting.`);
  if (session.branch !== '')
    sentences.push(`On branch ${session.branch}: ${describeLineCounts(session)}.`);
  return sentences;
}
