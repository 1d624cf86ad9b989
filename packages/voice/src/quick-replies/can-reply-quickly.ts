import type { ConversationContext } from '../conversation/conversation-context.ts';
import { getVisibleSession, hasActiveTurn } from '../conversation/hosted-session.ts';

/**
 * Whether a request may be sent before its silence is over. Only an idle agent answers sooner for
 * it, and a waiting readout would mute a user who continues.
 */
export function canReplyQuickly(context: ConversationContext): boolean {
  const { player, screen, settings } = context;
  const { quickReplies, language } = settings.getState();
  const target = getVisibleSession(context);
  return (
    quickReplies &&
    /^en\b/.test(language) &&
    target?.host.connection.getState().status === 'connected' &&
    !hasActiveTurn(target.session) &&
    screen.approvalSheet.getState().shownApproval === null &&
    !player.hasPlayableReadout()
  );
}
