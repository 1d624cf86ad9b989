import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../design-system/index.ts';
import { Markdown, type MarkdownProps } from '../../views/markdown/markdown.tsx';

export function AgentBubble(props: MarkdownProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="article" aria-label="Agent" style={styles.bubble}>
      <Markdown {...props} />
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
