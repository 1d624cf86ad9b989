import Image from 'lucide-react-native/icons/image';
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

export interface DeliveryStatus {
  label: string;
  color: ColorName;
  detail?: string;
  actions?: { label: string; onPress: () => void }[];
}

interface UserBubbleProps {
  text: string;
  isSpoken: boolean;
  hasImage: boolean;
  status?: DeliveryStatus;
}

/** Shows the text exactly as the agent receives it, without Markdown. */
export function UserBubble({ text, isSpoken, hasImage, status }: UserBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="article" aria-label="You" style={styles.message}>
      <View style={styles.row}>
        {isSpoken && <Icon icon={Mic} label="Spoken" color="textMuted" size={14} />}
        <View style={styles.bubble}>
          {hasImage && (
            <View style={styles.attachment}>
              <Icon icon={Image} color="accent" size={16} />
              <Text variant="label" color="accent" isBold>
                Annotated snapshot
              </Text>
            </View>
          )}
          {text !== '' && <Text selectable>{text}</Text>}
        </View>
      </View>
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
  message: { alignItems: 'flex-end', paddingVertical: spacing.xs, paddingLeft: spacing.xxl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  bubble: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: applyOpacity(colors.accent, 0.14),
  },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: spacing.xl,
  },
}));
