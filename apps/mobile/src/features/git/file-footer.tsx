import type { ChangedFile } from '@voice-coding/protocol';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, createStyles, spacing, Text, useTheme } from '../../design-system/index.ts';
import { getErrorText } from '../../services/index.ts';
import { ESTIMATED_LINE_HEIGHT_PX } from '../../views/diff/diff-list.tsx';
import type { FileDiffLoader, LoadedDiff } from './file-diff-loader.ts';

const MAX_PLACEHOLDER_LINE_COUNT = 20;

interface FileFooterProps {
  file: ChangedFile;
  diff: LoadedDiff | undefined;
  loadDiff: FileDiffLoader['loadDiff'];
}

/** Loads a file's next page once the list has scrolled near it. */
export function FileFooter({ file, diff, loadDiff }: FileFooterProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  useEffect(() => {
    const controller = new AbortController();
    if (!diff?.error) void loadDiff(file, controller.signal);
    return () => controller.abort();
  }, [file, diff, loadDiff]);

  if (diff?.error) {
    return (
      <View style={[styles.footer, styles.notice]}>
        <Text variant="label" color="textMuted" style={styles.text}>
          {getErrorText(diff.error)}
        </Text>
        <Button label="Try again" variant="plain" isCompact onPress={() => void loadDiff(file)} />
      </View>
    );
  }
  // The placeholder's height limits how many files load at once.
  const lineCount = Math.min(file.linesAdded + file.linesRemoved, MAX_PLACEHOLDER_LINE_COUNT);
  return (
    <View style={[styles.footer, { minHeight: lineCount * ESTIMATED_LINE_HEIGHT_PX }]}>
      <ActivityIndicator aria-label={`Loading ${file.path}`} color={colors.accent} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  footer: { padding: spacing.md },
  notice: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
}));
