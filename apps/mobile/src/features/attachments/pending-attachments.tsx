import { summarizeAttachment } from '@voice-coding/protocol';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import {
  createStyles,
  Icon,
  radius,
  spacing,
  Touchable,
  useTheme,
} from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';
import { getAttachmentName } from './attachment-text.ts';
import { AttachmentTile, getThumbnailUri, TILE_SIZE } from './attachment-tile.tsx';
import { useIsPreparingAttachments } from './prepare-attachments.ts';

/** What the session's next message will carry. */
export function PendingAttachments(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { host, sessionId } = useSessionScope();
  const attachments = useStore(host.attachments.lists, (lists) => lists.get(sessionId));
  const isPreparing = useIsPreparingAttachments(sessionId);
  if (!attachments && !isPreparing) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Attachments"
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {attachments?.map((attachment, index) => {
        const summary = summarizeAttachment(attachment);
        return (
          <View key={index}>
            <AttachmentTile
              summary={summary}
              thumbnailUri={getThumbnailUri(attachment)}
              attachment={attachment}
            />
            <Touchable
              label={`Remove ${getAttachmentName(summary)}`}
              onPress={() => host.attachments.removeAttachments(sessionId, [attachment])}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon icon={X} color="surface" size={14} />
              </View>
            </Touchable>
          </View>
        );
      })}
      {isPreparing && (
        <ActivityIndicator
          aria-label="Preparing attachments"
          color={colors.accent}
          style={styles.spinner}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radius.panel,
    outlineOffset: -2,
  },
  removeBadge: {
    padding: 2,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
  spinner: { width: TILE_SIZE, height: TILE_SIZE },
}));
