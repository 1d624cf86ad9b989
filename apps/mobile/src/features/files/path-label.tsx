import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design-system/index.ts';
import { splitPath } from './file-names.ts';

/** The file name above its directory, so that a long path never hides the name. */
export function PathLabel({ path, note }: { path: string; note?: string }): ReactNode {
  const { directory, fileName } = splitPath(path);
  const caption = [note, directory].filter(Boolean).join(' · ');
  return (
    <View style={styles.label}>
      <Text variant="code" isBold numberOfLines={2}>
        {fileName}
      </Text>
      {caption !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
