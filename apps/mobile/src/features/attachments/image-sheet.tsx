import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Sheet, spacing } from '../../design-system/index.ts';

const WINDOW_HEIGHT_FRACTION = 0.75;

interface ImageSheetProps {
  name: string;
  uri: string;
  onClose: () => void;
}

export function ImageSheet({ name, uri, onClose }: ImageSheetProps): ReactNode {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <Sheet title={name} isLarge isScrollable={false} onClose={onClose}>
      <View accessible role="img" aria-label={name} style={[styles.frame, { height }]}>
        <Image source={{ uri }} resizeMode="contain" style={styles.image} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, padding: spacing.lg, paddingTop: 0 },
  image: { flex: 1 },
});
