import type { MessageDetail } from '@voice-coding/protocol';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, spacing, StatusIndicator, Touchable } from '../../design-system/index.ts';
import { useServices } from '../../services/index.ts';
import { formatScope } from '../grants/grant-text.ts';
import type { PastApproval } from './past-approval-sheet.tsx';

const INDICATORS = {
  pending: { label: 'Needs you', color: 'warning' },
  approved: { label: 'Approved', color: 'success' },
  rejected: { label: 'Rejected', color: 'danger' },
  expired: { label: 'Expired', color: 'textMuted' },
  stopped: { label: 'Stopped', color: 'textMuted' },
} as const;

type ApprovalBadgeProps = Extract<MessageDetail, { kind: 'approval' }> & {
  title: string;
  onOpen: (approval: PastApproval) => void;
};

/** The state of an approval, at the end of its row. It opens the request. */
export function ApprovalBadge({
  approvalId,
  title,
  state,
  expiryReason,
  decidedByGrant,
  onOpen,
}: ApprovalBadgeProps): ReactNode {
  const { voice } = useServices();
  const indicator = INDICATORS[expiryReason === 'stopped' ? expiryReason : state];
  const stateText = decidedByGrant ? `You allowed ${formatScope(decidedByGrant)}` : indicator.label;

  /** Requests are decided in order, so one behind the current request opens read-only. */
  function openRequest(): void {
    const { request } = voice.status.getState();
    if (state !== 'pending') onOpen({ approvalId, stateText });
    else if (!request || request.id === approvalId) voice.dispatch({ type: 'requestReopened' });
    else onOpen({ approvalId, stateText: 'Waiting for an earlier request' });
  }

  return (
    <View role="article" aria-label="Approval">
      <Touchable
        label={`${stateText}: ${title}`}
        onPress={openRequest}
        style={[styles.badge, state === 'approved' && styles.iconBadge]}
      >
        {state === 'approved' ? (
          <Icon icon={decidedByGrant ? ShieldCheck : UserCheck} color="textMuted" size={16} />
        ) : (
          <StatusIndicator {...indicator} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.inset },
  // The touch target extends into the page's margin, so that the icon ends where the text does.
  iconBadge: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
