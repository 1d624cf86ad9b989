import BellRing from 'lucide-react-native/icons/bell-ring';
import GitBranch from 'lucide-react-native/icons/git-branch';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  applyOpacity,
  createStyles,
  formatTimestamp,
  Icon,
  spacing,
  StatusIndicator,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import { useIsOffline, useServices } from '../../services/index.ts';
import type { SessionEntry } from './session-entries.ts';
import { markAsLastKnown } from './session-status.ts';
import { summarizeReply } from './summarize-reply.ts';

interface SessionRowProps {
  entry: SessionEntry;
  /** Precedes the branch: the agent's name, or the project's in a list of several projects. */
  origin: string;
  isSelected?: boolean;
  /** A control at the end of the row. */
  menu?: ReactNode;
  onPress: () => void;
}

export function SessionRow({
  entry: { host, session, indicator: lastIndicator, preview, isPreviewPlain },
  origin,
  isSelected = false,
  menu,
  onPress,
}: SessionRowProps): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const indicator = useIsOffline(host) ? markAsLastKnown(lastIndicator) : lastIndicator;
  const { label, unread, lastMessageAt, branch, linesAdded, linesRemoved } = session;
  const time = lastMessageAt === null ? null : formatTimestamp(lastMessageAt, clock.now());
  const previewText = useMemo(
    () => (preview && !isPreviewPlain ? summarizeReply(preview) : preview),
    [preview, isPreviewPlain],
  );
  const lineCounts = linesAdded + linesRemoved > 0 && `+${linesAdded} −${linesRemoved}`;
  const nameParts = [label, indicator.label, time, previewText, origin, branch, lineCounts];
  return (
    <View style={isSelected && styles.selected}>
      <Touchable
        label={[...nameParts, unread && 'unread'].filter(Boolean).join(', ')}
        aria-current={isSelected}
        onPress={onPress}
        style={styles.content}
      >
        <View style={[styles.heading, Boolean(menu) && styles.besideMenu]}>
          <Text isBold numberOfLines={2}>
            {label}
          </Text>
          <View style={[styles.line, styles.wrapping]}>
            <StatusIndicator {...indicator} />
            <View style={styles.line}>
              {time !== null && (
                <Text variant="caption" color="textMuted">
                  {time}
                </Text>
              )}
              {unread && <Icon icon={BellRing} color="warning" size={16} />}
            </View>
          </View>
        </View>
        <View style={styles.description}>
          {Boolean(previewText) && (
            <Text variant="label" color="textSecondary" numberOfLines={2}>
              {previewText}
            </Text>
          )}
          <View style={styles.line}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.origin}>
              {origin}
            </Text>
            {branch !== '' && (
              <View style={styles.branch}>
                <Icon icon={GitBranch} color="textMuted" size={12} />
                <Text
                  variant="caption"
                  color="textMuted"
                  numberOfLines={1}
                  style={styles.shrinking}
                >
                  {branch}
                </Text>
              </View>
            )}
            {lineCounts && (
              <Text variant="caption" isBold numberOfLines={1} style={styles.lineCounts}>
                <Text variant="caption" color="success" isBold>{`+${linesAdded} `}</Text>
                <Text variant="caption" color="danger" isBold>{`−${linesRemoved}`}</Text>
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {Boolean(menu) && <View style={styles.menu}>{menu}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selected: { backgroundColor: applyOpacity(colors.accent, 0.1) },
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -2,
  },
  heading: { gap: 2 },
  besideMenu: { paddingRight: spacing.xl },
  description: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  shrinking: { flexShrink: 1 },
  origin: { flexShrink: 1, maxWidth: '60%' },
  branch: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minWidth: spacing.xxl },
  lineCounts: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  menu: { position: 'absolute', top: 2, right: 0 },
}));
