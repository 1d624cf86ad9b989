import { memo, type ReactNode } from 'react';
import { Text as NativeText, ScrollView, View } from 'react-native';
import { createStyles, radius, spacing, Text } from '../../design-system/index.ts';
import { useTokenStyles } from '../code/use-token-styles.ts';
import { useTokenizer } from '../code/use-tokenizer.ts';

/** A block is not virtualized, so its further lines are one plain string. */
const MAX_HIGHLIGHTED_LINE_COUNT = 150;

export function CodeBlock({ text, language = '' }: { text: string; language?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {language !== '' && (
        <Text variant="section" color="textMuted" numberOfLines={1} style={styles.language}>
          {language}
        </Text>
      )}
      <ScrollView horizontal role="group" aria-label="Code" tabIndex={0} style={styles.scroller}>
        <Text selectable variant="code" style={styles.code}>
          {language === '' ? text : <HighlightedCode language={language} text={text} />}
        </Text>
      </ScrollView>
    </View>
  );
}

interface CodeProps {
  language: string;
  text: string;
}

function HighlightedCode({ language, text }: CodeProps): ReactNode {
  const lines = text.split(/^/m, MAX_HIGHLIGHTED_LINE_COUNT);
  return (
    <>
      {lines.map((line, index) => (
        <HighlightedLine key={index} language={language} text={line} />
      ))}
      {text.slice(lines.join('').length)}
    </>
  );
}

const HighlightedLine = memo(function HighlightedLine({ language, text }: CodeProps): ReactNode {
  const tokenStyles = useTokenStyles();
  const tokenizeLine = useTokenizer();
  return tokenizeLine(language, text).map((token, index) =>
    token.kind === 'plain' ? (
      token.text
    ) : (
      <NativeText key={index} style={tokenStyles[token.kind]}>
        {token.text}
      </NativeText>
    ),
  );
});

const useStyles = createStyles(({ colors }) => ({
  container: {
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
