import type { ApprovalDecision } from '../intents/approval-decision.ts';

/**
 * The state of the approval that the sheet shows. A new one starts whenever the sheet closes or
 * shows another approval, so `announcedAt` is never earlier than the time it was shown.
 */
export type ApprovalGate =
  | { phase: 'announcing' }
  /** The user has heard only the start of a long command. */
  | { phase: 'shortened'; announcedAt: number }
  | { phase: 'open'; announcedAt: number }
  | { phase: 'deciding' };

export interface SpokenDecision {
  decision: ApprovalDecision;
  startedAt: number;
  /** "Don't approve" is transcribed as "approve" if its first word falls in the muted period. */
  isStartClipped: boolean;
  /** When the app's own audio was last audible. */
  lastAudibleAt: number;
}

export function evaluateDecision(
  gate: ApprovalGate,
  { decision, startedAt, isStartClipped, lastAudibleAt }: SpokenDecision,
): 'decide' | 'readRemainder' | 'refuse' {
  if (gate.phase === 'announcing' || gate.phase === 'deciding') return 'refuse';
  if (isStartClipped || startedAt < gate.announcedAt || startedAt < lastAudibleAt) return 'refuse';
  return gate.phase === 'shortened' && decision === 'approve' ? 'readRemainder' : 'decide';
}
