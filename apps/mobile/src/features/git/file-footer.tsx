import type { ChangedFile } from '@voice-coding/protocol';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../design-system/index.ts';
import {
  getErrorText,
  isOfflineError,
  useIsConnected,
  useSessionScope,
} from '../../services/index.ts';
import { ESTIMATED_LINE_HEIGHT_PX } from '../../views/diff/diff-list.tsx';
import { ScreenState } from '../connection/screen-state.tsx';
import type { FileDiffLoader, LoadedDiff } from './file-diff-loader.ts';

const MAX_PLACEHOLDER_LINE_COUNT = 20;

interface FileFooterProps {
  file: ChangedFile;
  diff: LoadedDiff | undefined;
  loadDiff: FileDiffLoader['loadDiff'];
}

/** Loads a file's next page once the list has scrolled near it. */
export function FileFooter({ file, diff, loadDiff }: FileFooterProps): ReactNode {
  const { colors } = useTheme();
  const { host } = useSessionScope();
  const isConnected = useIsConnected(host);
  const error = isOfflineError(diff?.error) ? null : diff?.error;
  const canLoad = isConnected && !error;
  useEffect(() => {
    const controller = new AbortController();
    if (canLoad) void loadDiff(file, controller.signal);
    return () => controller.abort();
  }, [file, diff, canLoad, loadDiff]);

  if (!canLoad) {
    const query = { isSuccess: false, error, refetch: () => loadDiff(file) };
    return <ScreenState host={host} query={query} errorTitle={getErrorText(error)} isInline />;
  }
  // The placeholder's height limits how many files load at once.
  const lineCount = Math.min(file.linesAdded + file.linesRemoved, MAX_PLACEHOLDER_LINE_COUNT);
  return (
    <View style={[styles.footer, { minHeight: lineCount * ESTIMATED_LINE_HEIGHT_PX }]}>
      <ActivityIndicator aria-label={`Loading ${file.path}`} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.md } });
