import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../design-system/index.ts';
import { Markdown } from '../markdown/markdown.tsx';

export function AgentBubble({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="article" aria-label="Agent" style={styles.bubble}>
      <Markdown text={text} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.background,
  },
}));
