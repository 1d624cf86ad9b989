import type { Session, SessionStatus } from '@voice-coding/protocol';

export type StatusFields = Pick<
  Session,
  'status' | 'statusText' | 'unread' | 'lastMessageAt' | 'updatedAt'
>;

export interface SessionState extends Omit<StatusFields, 'status'> {
  turnStatus: Exclude<SessionStatus, 'awaitingApproval'>;
  pendingApprovalCount: number;
}

export type SessionActivity =
  | { type: 'turnStarted' | 'turnCancelled' | 'approvalRequested' | 'approvalResolved' }
  | { type: 'questionAsked' | 'read' | 'cleared' }
  | { type: 'turnFinished' | 'failed'; statusText: string | null };

export function applyActivity(
  state: SessionState,
  activity: SessionActivity,
  now: number,
): SessionState {
  const activeState = { ...state, lastMessageAt: now, updatedAt: now };
  switch (activity.type) {
    case 'turnStarted':
      return { ...activeState, turnStatus: 'running', statusText: null };
    case 'turnFinished':
      return {
        ...activeState,
        turnStatus: 'finished',
        statusText: activity.statusText,
        unread: true,
      };
    case 'failed':
      return { ...activeState, turnStatus: 'error', statusText: activity.statusText, unread: true };
    case 'turnCancelled':
      return { ...activeState, turnStatus: 'idle', statusText: null };
    case 'cleared':
      // A queued `/clear` follows a turn whose result is still to be reported.
      if (state.turnStatus === 'running') return activeState;
      return { ...activeState, turnStatus: 'idle', statusText: null };
    case 'approvalRequested':
      return { ...activeState, pendingApprovalCount: state.pendingApprovalCount + 1, unread: true };
    case 'approvalResolved':
      return { ...state, pendingApprovalCount: state.pendingApprovalCount - 1, updatedAt: now };
    case 'questionAsked':
      return { ...activeState, unread: true };
    case 'read':
      return { ...state, unread: false };
  }
}

export function getStatus(
  state: Pick<SessionState, 'turnStatus' | 'pendingApprovalCount'>,
): SessionStatus {
  return state.pendingApprovalCount > 0 ? 'awaitingApproval' : state.turnStatus;
}

export function toStatusFields(state: SessionState): StatusFields {
  const { turnStatus, pendingApprovalCount, ...fields } = state;
  return { ...fields, status: getStatus(state) };
}
