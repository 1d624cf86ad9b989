import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radius, spacing, Text } from '../../design-system/index.ts';

export function CodeBlock({ text, language = '' }: { text: string; language?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.well}>
      {language !== '' && (
        <Text variant="section" color="textMuted" numberOfLines={1} style={styles.language}>
          {language}
        </Text>
      )}
      <ScrollView horizontal role="group" aria-label="Code" tabIndex={0} style={styles.scroller}>
        <Text selectable variant="code" style={styles.code}>
          {text}
        </Text>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  well: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  language: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  scroller: { flexGrow: 0, outlineColor: colors.accent, outlineOffset: -2 },
  code: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
