import type { Session } from '@voice-coding/protocol';
import { findOldestItem, type HostedSession } from '../conversation/hosted-session.ts';
import { getReadoutSentences } from '../readout/markdown/sentence-stream.ts';

const MAX_SUMMARY_SENTENCE_COUNT = 2;

/** In order of urgency. */
const NEEDS = ['approval', 'question', 'error', 'result'] as const;
export type SessionNeed = (typeof NEEDS)[number];

/** Names the session within the first of at most two sentences from its final message or error. */
export function summarizeOutcome({ label, status, statusText }: Session): string[] {
  const sentences = getReadoutSentences(statusText ?? '');
  // A heading such as "Summary" and the description of a code block have no terminator.
  const statements = sentences.filter((sentence) => /[.!?。！？]["'”)]?$/.test(sentence));
  const [first, ...others] = (statements.length > 0 ? statements : sentences).slice(
    0,
    MAX_SUMMARY_SENTENCE_COUNT,
  );
  const outcome = `${label} ${status === 'error' ? 'failed' : 'finished'}`;
  return first === undefined ? [`${outcome}.`] : [`${outcome}: ${first}`, ...others];
}

export function getSessionNeed({ host, session }: HostedSession): SessionNeed | null {
  if (findOldestItem(host.stores.approvals, session.id)) return 'approval';
  if (findOldestItem(host.stores.questions, session.id)) return 'question';
  if (session.status === 'error') return 'error';
  return session.status === 'finished' && session.unread ? 'result' : null;
}

export function describeNeed({ label }: Session, need: SessionNeed): string {
  switch (need) {
    case 'approval':
      return `${label} is waiting for an approval.`;
    case 'question':
      return `${label} has a question.`;
    case 'error':
      return `${label} stopped with an error.`;
    case 'result':
      return `${label} has an unread result.`;
  }
}

/** One sentence for each session that needs the user, the most urgent first. */
export function describeNeeds(sessions: readonly HostedSession[]): string[] {
  return NEEDS.flatMap((need) =>
    sessions
      .filter((target) => getSessionNeed(target) === need)
      .map(({ session }) => describeNeed(session, need)),
  );
}
