import type { ApprovalState, GrantScope } from '@voice-coding/protocol';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  ErrorState,
  Icon,
  LoadingState,
  Sheet,
  spacing,
  StatusIndicator,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import {
  getErrorText,
  useCommandQuery,
  useServices,
  useSessionScope,
} from '../../services/index.ts';
import { formatScope } from '../grants/grant-text.ts';
import { ApprovalDetails } from './approval-details.tsx';

const STATE_INDICATORS = {
  pending: { label: 'Waiting for you', color: 'warning' },
  approved: { label: 'Approved', color: 'success' },
  rejected: { label: 'Rejected', color: 'danger' },
  expired: { label: 'Expired', color: 'textMuted' },
} as const;

interface ApprovalBubbleProps {
  approvalId: string;
  title: string;
  state: ApprovalState;
  decidedByGrant?: GrantScope;
}

export function ApprovalBubble({
  approvalId,
  title,
  state,
  decidedByGrant,
}: ApprovalBubbleProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { voice } = useServices();
  const indicator = STATE_INDICATORS[state];
  const grantText = decidedByGrant && `You allowed ${formatScope(decidedByGrant)}`;
  return (
    <>
      <Card role="article" aria-label="Approval" style={styles.card}>
        <Touchable
          label={`${grantText ?? indicator.label}: ${title}`}
          onPress={() =>
            state === 'pending' ? voice.dispatch({ type: 'requestReopened' }) : setIsOpen(true)
          }
          style={styles.content}
        >
          <View>
            <StatusIndicator {...indicator} />
          </View>
          <View style={styles.title}>
            <Text variant="label" numberOfLines={1}>
              {title}
            </Text>
            {grantText !== undefined && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {grantText}
              </Text>
            )}
          </View>
          <Icon icon={ChevronRight} color="textMuted" size={16} />
        </Touchable>
      </Card>
      {isOpen && (
        <Sheet
          title={indicator.label}
          isLarge
          isScrollable={false}
          onClose={() => setIsOpen(false)}
        >
          <PastApproval approvalId={approvalId} />
        </Sheet>
      )}
    </>
  );
}

function PastApproval({ approvalId }: { approvalId: string }): ReactNode {
  const { host } = useSessionScope();
  const { data, error, refetch } = useCommandQuery(host, 'approval.get', { id: approvalId });
  if (data) return <ApprovalDetails approval={data.approval} />;
  if (error) return <ErrorState message={getErrorText(error)} onRetry={() => void refetch()} />;
  return <LoadingState label="Loading…" />;
}

const styles = StyleSheet.create({
  card: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: spacing.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  title: { flexShrink: 1 },
});
