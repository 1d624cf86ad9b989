import type { Question, Session, SessionStatus } from '@voice-coding/protocol';
import type { ColorName } from '../../design-system/index.ts';

export interface Indicator {
  label: string;
  color: ColorName;
}

const INDICATORS: Record<SessionStatus | 'awaitingAnswer', Indicator> = {
  idle: { label: 'Idle', color: 'textMuted' },
  running: { label: 'Running', color: 'accent' },
  awaitingApproval: { label: 'Needs approval', color: 'warning' },
  awaitingAnswer: { label: 'Needs an answer', color: 'warning' },
  finished: { label: 'Finished', color: 'success' },
  error: { label: 'Error', color: 'danger' },
};

type DisplayStatus = keyof typeof INDICATORS;

export function hasRunningTurn({ status }: Session): boolean {
  return status === 'running' || status === 'awaitingApproval';
}

/** A session with an open question is `running` on the wire, although it waits for the user. */
function getDisplayStatus(session: Session, questions: Question[]): DisplayStatus {
  const hasQuestion = questions.some(({ sessionId }) => sessionId === session.id);
  return session.status === 'running' && hasQuestion ? 'awaitingAnswer' : session.status;
}

export function getSessionIndicator(session: Session, questions: Question[]): Indicator {
  return INDICATORS[getDisplayStatus(session, questions)];
}

/** Without a connection, the status that `indicator` shows may have changed. */
export function markAsLastKnown({ label }: Indicator): Indicator {
  return { label: `Last known: ${label}`, color: 'textMuted' };
}

/** Counts the sessions that wait, failed or run. Without any, it counts all sessions. */
export function summarizeSessions(
  sessions: Session[],
  questions: Question[],
  isLoaded: boolean,
  isOffline: boolean,
): Indicator[] {
  const statuses = sessions.map((session) => getDisplayStatus(session, questions));
  function countStatuses(text: string, color: ColorName, ...counted: DisplayStatus[]): Indicator[] {
    const count = statuses.filter((status) => counted.includes(status)).length;
    return count > 0 ? [{ label: `${count} ${text}`, color }] : [];
  }
  const indicators = [
    ...countStatuses('waiting for you', 'warning', 'awaitingApproval', 'awaitingAnswer'),
    ...countStatuses('failed', 'danger', 'error'),
    ...countStatuses('running', 'accent', 'running'),
  ];
  if (indicators.length > 0) return isOffline ? indicators.map(markAsLastKnown) : indicators;
  if (!isLoaded && sessions.length === 0) return [{ label: 'Not loaded yet', color: 'textMuted' }];
  const label = sessions.length === 1 ? '1 session' : `${sessions.length || 'No'} sessions`;
  return [{ label, color: 'textMuted' }];
}
