import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, spacing } from '../../design-system/index.ts';
import { splitPath } from '../../views/files/file-names.ts';
import { useCheckpoints } from './use-checkpoints.ts';

interface DiscardBannerProps {
  restoreId: string;
  onRedo: () => void;
  onDismiss: () => void;
}

/** Offers to reverse the discard `restoreId` for as long as that is possible. */
export function DiscardBanner({ restoreId, onRedo, onDismiss }: DiscardBannerProps): ReactNode {
  const discard = useCheckpoints().discards.find((item) => item.restoreId === restoreId);
  if (!discard) return null;
  return (
    <Banner
      message={`Changes to ${splitPath(discard.path).fileName} discarded`}
      actions={[{ label: 'Bring back', onPress: onRedo }]}
      onDismiss={onDismiss}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: spacing.sm } });
