import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design-system/index.ts';
import { splitPath } from './file-names.ts';

function getLabelLines(path: string, note?: string): [fileName: string, caption: string] {
  const { directory, fileName } = splitPath(path);
  return [fileName, [directory && `${directory}/`, note].filter(Boolean).join(' · ')];
}

/** The text of a `PathLabel`, for the accessible name of the control around it. */
export function describePath(path: string, note?: string): string {
  return getLabelLines(path, note).filter(Boolean).join(', ');
}

/** The file name above its directory, so that a long path never hides the name. */
export function PathLabel({ path, note }: { path: string; note?: string }): ReactNode {
  const [fileName, caption] = getLabelLines(path, note);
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
