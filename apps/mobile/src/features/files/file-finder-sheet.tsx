import { keepPreviousData } from '@tanstack/react-query';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider, Icon, Sheet, spacing, TextField, Touchable } from '../../design-system/index.ts';
import { useCommandQuery, useSessionScope } from '../../services/index.ts';
import { describePath, PathLabel } from '../../views/files/path-label.tsx';
import { ScreenState } from '../connection/screen-state.tsx';
import { openFile } from './file-viewer-store.ts';

const NO_MATCHES = {
  icon: FileSearch,
  title: 'No matching files',
  message: 'Try a shorter part of the name.',
};

export function FileFinderSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const [query, setQuery] = useState('');
  const matches = useCommandQuery(
    host,
    'file.find',
    { sessionId, query },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

  function selectFile(path: string | undefined): void {
    if (path === undefined) return;
    onClose();
    openFile({ sessionId, path });
  }

  /** The list on screen can still belong to an earlier keystroke. */
  async function selectBestMatch(): Promise<void> {
    const result = await matches.refetch({ cancelRefetch: false });
    selectFile(result.data?.paths[0]);
  }

  function renderResults(): ReactNode {
    if (!matches.isSuccess || matches.data.paths.length === 0)
      return (
        <ScreenState host={host} query={matches} loadingLabel="Listing files…" empty={NO_MATCHES} />
      );
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {matches.data.paths.map((path) => (
          <Touchable
            key={path}
            label={describePath(path)}
            onPress={() => selectFile(path)}
            style={styles.result}
          >
            <Icon icon={FileText} color="textMuted" />
            <PathLabel path={path} />
          </Touchable>
        ))}
      </ScrollView>
    );
  }

  return (
    <Sheet title="Find a file" isScrollable={false} onClose={onClose}>
      <TextField
        label="File name"
        isLabelHidden
        isCode
        autoFocus
        placeholder="File name or path"
        returnKeyType="go"
        submitBehavior="submit"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => void selectBestMatch()}
        containerStyle={styles.field}
      />
      <Divider />
      <View style={styles.results}>{renderResults()}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { padding: spacing.lg, paddingTop: spacing.xs },
  // A constant height keeps the field still while the results change.
  results: { height: 420, flexShrink: 1 },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
});
