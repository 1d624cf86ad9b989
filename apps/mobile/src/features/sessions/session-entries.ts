import type { Host } from '@voice-coding/client';
import type { Approval, PromptQueue, Question, Session } from '@voice-coding/protocol';
import { getSessionIndicator, type Indicator } from './session-status.ts';
import { summarizeApproval, summarizeQuestion } from './summarize-request.ts';

/** In display order. */
export const GROUP_TITLES = {
  blocked: 'Needs you',
  unread: 'Ready to review',
  running: 'Working',
  other: 'Recent',
} as const;
export type SessionGroup = keyof typeof GROUP_TITLES;

const GROUP_ORDER = Object.keys(GROUP_TITLES);

/** What a list shows of one session. */
export interface SessionEntry {
  host: Host;
  session: Session;
  group: SessionGroup;
  indicator: Indicator;
  /** Markdown: the start of the agent's final reply. Plain text if `isPreviewPlain`. */
  preview: string | null;
  isPreviewPlain: boolean;
}

/** A host's pending items, which its snapshot has in full. */
export interface PendingItems {
  approvals: Approval[];
  questions: Question[];
  promptQueues: PromptQueue[];
}

/** Says what the session waits for, if it waits for the user. */
function describeBlocker({ id }: Session, pending: PendingItems): string | undefined {
  const isOwn = ({ sessionId }: { sessionId: string }): boolean => sessionId === id;
  const approval = pending.approvals.find(isOwn);
  if (approval) return summarizeApproval(approval);
  const question = pending.questions.find(isOwn);
  if (question) return summarizeQuestion(question);
  const heldCount = pending.promptQueues.find(isOwn)?.prompts.filter((item) => item.isHeld).length;
  if (!heldCount) return undefined;
  return heldCount === 1 ? '1 message is on hold' : `${heldCount} messages are on hold`;
}

function getGroup({ status, unread }: Session, hasBlocker: boolean): SessionGroup {
  if (hasBlocker || status === 'awaitingApproval' || (status === 'error' && unread))
    return 'blocked';
  if (status === 'running') return 'running';
  return status === 'finished' && unread ? 'unread' : 'other';
}

export function createSessionEntry(
  host: Host,
  session: Session,
  pending: PendingItems,
): SessionEntry {
  const blocker = describeBlocker(session, pending);
  const isFailure = session.status === 'error';
  return {
    host,
    session,
    group: getGroup(session, blocker !== undefined),
    indicator: getSessionIndicator(session, pending.questions),
    preview: isFailure ? session.statusText : (blocker ?? session.statusText),
    isPreviewPlain: isFailure || blocker !== undefined,
  };
}

const getActivityTime = ({ session }: SessionEntry): number =>
  session.lastMessageAt ?? session.updatedAt;

/** By group, and then the most recent first. */
export function compareEntries(left: SessionEntry, right: SessionEntry): number {
  return (
    GROUP_ORDER.indexOf(left.group) - GROUP_ORDER.indexOf(right.group) ||
    getActivityTime(right) - getActivityTime(left)
  );
}
