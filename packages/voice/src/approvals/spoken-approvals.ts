import type { Approval } from '@voice-coding/protocol';
import type { ConversationContext } from '../conversation/conversation-context.ts';
import {
  findOldestItem,
  findSession,
  isSessionVisible,
  type HostedSession,
} from '../conversation/hosted-session.ts';
import type { ConversationHost } from '../conversation/ports.ts';
import type { Utterance } from '../input/listener-types.ts';
import { hasId } from '../playback/readout-queue.ts';
import { getApprovalAnnouncement, type ApprovalAnnouncement } from './approval-announcement.ts';
import { matchApprovalDecision } from '../intents/approval-decision.ts';
import { evaluateDecision, type ApprovalGate } from './approval-gate.ts';

const READOUT_ID = 'approval';

const EXPIRY_TEXTS: Record<NonNullable<Approval['expiryReason']>, string> = {
  withdrawn: 'The request was withdrawn.',
  agentExited: 'The request expired, because the agent stopped.',
  companionRestarted: 'The request expired, because the desktop app restarted.',
  fileChanged: 'The request expired, because the file has changed since.',
};

interface ShownApproval extends ApprovalAnnouncement {
  host: ConversationHost;
  approval: Approval;
  shownAt: number;
  gate: ApprovalGate;
}

export interface SpokenApprovals {
  /** Returns false if `utterance` is no valid decision, and is to be treated as other speech. */
  handleDecision: (utterance: Utterance) => boolean;
  /** Tells the user that `transcript` went to the agent and decided nothing. */
  sayReminder: (target: HostedSession, transcript: string) => void;
}

export function startSpokenApprovals(context: ConversationContext): SpokenApprovals {
  const { clock, player, screen } = context;
  let shown: ShownApproval | null = null;

  /** A failed announcement is made once more. After a second failure, readouts do not work. */
  function announceApproval(
    item: ShownApproval,
    part: keyof ApprovalAnnouncement,
    isRetry = false,
  ): void {
    const phase = part === 'sentences' && item.remainder.length > 0 ? 'shortened' : 'open';
    player.enqueue({
      id: READOUT_ID,
      priority: 'attention',
      sessionId: item.approval.sessionId,
      parts: item[part],
      expectsAnswer: true,
      onEnd({ hasFailed }) {
        if (hasFailed && !isRetry) announceApproval(item, part, true);
        else item.gate = { phase, announcedAt: clock.now() };
      },
    });
  }

  async function sendDecision(item: ShownApproval, approved: boolean): Promise<void> {
    const { gate, host, approval } = item;
    item.gate = { phase: 'deciding' };
    // Events arrive before the ack, and the confirmation must precede what they cause.
    const releaseHold = player.hold();
    try {
      const { state } = await host.channel.request('approval.decide', {
        id: approval.id,
        approved,
      });
      if (state === 'approved') context.sayFeedback({ soundName: 'approved' }, 'Approved.');
      if (state === 'rejected') context.sayFeedback('Rejected.');
    } catch (error) {
      item.gate = gate;
      context.sayError(error);
    } finally {
      releaseHold();
    }
  }

  context.observe(screen.approvalSheet, ({ shownApproval: sheet }) => {
    if (sheet?.approvalId === shown?.approval.id && sheet?.shownAt === shown?.shownAt) return;
    shown = null;
    player.remove(hasId(READOUT_ID));
    const target = findSession(context, sheet);
    const approval = sheet && target?.host.stores.approvals.getState().get(sheet.approvalId);
    if (!sheet || !target || !approval) return;
    shown = {
      ...getApprovalAnnouncement(approval, target.session.label),
      host: target.host,
      approval,
      shownAt: sheet.shownAt,
      gate: { phase: 'announcing' },
    };
    announceApproval(shown, 'sentences');
  });

  context.observeHosts((host) => [
    host.channel.onEvent((event) => {
      if (event.type !== 'approval.resolved' || !event.expiryReason) return;
      if (!isSessionVisible(context, event.sessionId)) return;
      context.sayFeedback(EXPIRY_TEXTS[event.expiryReason]);
    }),
  ]);

  return {
    handleDecision(utterance) {
      const decision = matchApprovalDecision(utterance.transcript);
      if (!decision || !shown) return false;
      const lastAudibleAt = player.output.getLastAudibleTime();
      const action = evaluateDecision(shown.gate, { ...utterance, decision, lastAudibleAt });
      if (action === 'decide') void sendDecision(shown, decision === 'approve');
      if (action === 'readRemainder') announceApproval(shown, 'remainder');
      return action !== 'refuse';
    },
    sayReminder({ host, session }, transcript) {
      if (!findOldestItem(host.stores.approvals, session.id)) return;
      const isDecisionWord = matchApprovalDecision(transcript) !== null;
      if (!shown && isDecisionWord) {
        screen.openApprovalSheet();
      } else if (!shown || 'announcedAt' in shown.gate) {
        if (isDecisionWord) context.sayFeedback('Please wait a moment before you answer.');
        context.sayFeedback('The approval is still waiting.');
      }
    },
  };
}
