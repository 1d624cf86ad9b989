import type { AttachmentSummary } from '@voice-coding/protocol';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  applyOpacity,
  Button,
  createStyles,
  Icon,
  radius,
  spacing,
  StatusIndicator,
  Text,
  type ColorName,
} from '../../design-system/index.ts';
import { MessageAttachments } from '../attachments/message-attachments.tsx';

export interface DeliveryStatus {
  label: string;
  color: ColorName;
  detail?: string;
  actions?: { label: string; onPress: () => void }[];
}

interface UserBubbleProps {
  messageId: string;
  text: string;
  isSpoken: boolean;
  attachments: readonly AttachmentSummary[] | undefined;
  status?: DeliveryStatus;
}

/** Shows the text exactly as the agent receives it, without Markdown. */
export function UserBubble({
  messageId,
  text,
  isSpoken,
  attachments,
  status,
}: UserBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="article" aria-label="You" style={styles.message}>
      {attachments && <MessageAttachments messageId={messageId} summaries={attachments} />}
      {text !== '' && (
        <View style={[styles.row, attachments && styles.belowAttachments]}>
          {isSpoken && <Icon icon={Mic} label="Spoken" color="textMuted" size={14} />}
          <View style={styles.bubble}>
            <Text selectable>{text}</Text>
          </View>
        </View>
      )}
      {status && (
        <View style={styles.status}>
          <StatusIndicator label={status.label} color={status.color} />
          {status.actions?.map((action) => (
            <Button key={action.label} {...action} variant="plain" isCompact />
          ))}
        </View>
      )}
      {status?.detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {status.detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  message: {
    alignItems: 'flex-end',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xxl,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: applyOpacity(colors.accent, 0.14),
  },
  belowAttachments: { marginTop: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: spacing.xl,
  },
}));
