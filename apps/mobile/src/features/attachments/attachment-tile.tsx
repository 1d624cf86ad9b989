import type { Attachment, AttachmentSummary } from '@voice-coding/protocol';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import {
  createStyles,
  formatByteCount,
  Icon,
  radius,
  spacing,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import { getAttachmentName } from './attachment-text.ts';
import { ImageSheet } from './image-sheet.tsx';

export const TILE_SIZE = 72;

export const toThumbnailUri = (data: string): string => `data:image/jpeg;base64,${data}`;

function getImageUri(attachment: Attachment): string | undefined {
  if (attachment.kind === 'file') return undefined;
  return `data:${attachment.mimeType};base64,${attachment.data}`;
}

export function getThumbnailUri(attachment: Attachment): string | undefined {
  if (attachment.kind === 'file') return undefined;
  return attachment.thumbnail ? toThumbnailUri(attachment.thumbnail) : getImageUri(attachment);
}

interface AttachmentTileProps {
  summary: AttachmentSummary;
  thumbnailUri: string | undefined;
  /** Only until it is delivered. After that, the tile enlarges the thumbnail. */
  attachment: Attachment | undefined;
}

/** An image's tile has the same size with and without its thumbnail, so that loading moves nothing. */
export function AttachmentTile({
  summary,
  thumbnailUri,
  attachment,
}: AttachmentTileProps): ReactNode {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const name = getAttachmentName(summary);
  if (summary.kind === 'file') {
    return (
      <View style={[styles.tile, styles.file]}>
        <View style={styles.fileSize}>
          <Icon icon={FileText} color="textSecondary" size={16} />
          <Text variant="caption" color="textMuted">
            {formatByteCount(summary.byteCount)}
          </Text>
        </View>
        <Text variant="caption" isBold numberOfLines={2}>
          {name}
        </Text>
      </View>
    );
  }
  const tile = (
    <View accessible role="img" aria-label={name} style={[styles.tile, styles.image]}>
      {thumbnailUri ? (
        <Image source={{ uri: thumbnailUri }} style={styles.thumbnail} />
      ) : (
        <Icon icon={ImageIcon} color="textMuted" />
      )}
    </View>
  );
  if (!thumbnailUri) return tile;
  return (
    <>
      <Touchable
        label={`Enlarge ${name}`}
        onPress={() => setIsEnlarged(true)}
        style={styles.button}
      >
        {tile}
      </Touchable>
      {isEnlarged && (
        <ImageSheet
          name={name}
          uri={(attachment && getImageUri(attachment)) ?? thumbnailUri}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minHeight: TILE_SIZE,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: colors.inset,
  },
  image: { width: TILE_SIZE, height: TILE_SIZE, alignItems: 'center', justifyContent: 'center' },
  button: { borderRadius: radius.panel },
  thumbnail: { width: '100%', height: '100%' },
  file: { width: 2 * TILE_SIZE, justifyContent: 'space-between', padding: spacing.sm },
  fileSize: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
