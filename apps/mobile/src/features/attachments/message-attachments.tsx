import type { AttachmentSummary } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../design-system/index.ts';
import { useCommandQuery, useSessionScope } from '../../services/index.ts';
import { AttachmentTile, toThumbnailUri } from './attachment-tile.tsx';

interface MessageAttachmentsProps {
  /** The id of a message in the history or in the outbox. */
  messageId: string;
  summaries: readonly AttachmentSummary[];
}

export function MessageAttachments({ messageId, summaries }: MessageAttachmentsProps): ReactNode {
  return (
    <View role="group" aria-label="Attachments" style={styles.tiles}>
      {summaries.map((summary, index) => (
        <MessageTile key={index} messageId={messageId} index={index} summary={summary} />
      ))}
    </View>
  );
}

interface MessageTileProps {
  messageId: string;
  index: number;
  summary: AttachmentSummary;
}

function MessageTile({ messageId, index, summary }: MessageTileProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const unsentAttachment = useStore(
    host.outbox.entries,
    (entries) => entries.find(({ id }) => id === messageId)?.attachments?.[index],
  );
  // The sender's own thumbnail fills the cache, so it is not downloaded again.
  const localData = unsentAttachment?.kind === 'file' ? undefined : unsentAttachment?.thumbnail;
  const { data: result } = useCommandQuery(
    host,
    'attachment.getThumbnail',
    { sessionId, messageId, index },
    {
      initialData: localData === undefined ? undefined : { data: localData },
      enabled: summary.kind !== 'file' && !unsentAttachment,
      staleTime: ({ state }) => (state.data ? 'static' : 0),
    },
  );
  const thumbnailUri = result?.data ? toThumbnailUri(result.data) : undefined;
  return (
    <AttachmentTile summary={summary} thumbnailUri={thumbnailUri} attachment={unsentAttachment} />
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    maxWidth: '100%',
  },
});
