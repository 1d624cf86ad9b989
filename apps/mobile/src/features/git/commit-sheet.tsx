import { MAX_COMMIT_MESSAGE_LENGTH, type ChangedFile } from '@voice-coding/protocol';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Button,
  Divider,
  FormSheet,
  Icon,
  showToast,
  spacing,
  Text,
  TextField,
  Touchable,
} from '../../design-system/index.ts';
import { getErrorText, useCommand, useSessionScope } from '../../services/index.ts';
import { formatFileCount } from '../files/file-names.ts';
import { describeFileChange, FileSummary } from './diff/file-summary.tsx';
import { useChangedFiles } from './use-changed-files.ts';

interface CommitSheetProps {
  /** Selected at first. A file that changes later is listed, but not selected. */
  suggestedFiles: ChangedFile[];
  onClose: () => void;
}

function getPaths(files: ChangedFile[]): ReadonlySet<string> {
  return new Set(files.map((file) => file.path));
}

export function CommitSheet({ suggestedFiles, onClose }: CommitSheetProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const changes = useChangedFiles('workingTree');
  const [message, setMessage] = useState('');
  const [selectedPaths, setSelectedPaths] = useState(() => getPaths(suggestedFiles));
  const commit = useCommand(host, 'git.commit', {
    onSuccess({ shortHash }) {
      showToast(`Committed ${shortHash}`, 'success');
      onClose();
    },
    // The form shows the error, since a hook's output is too long for a toast.
    onError: () => undefined,
  });

  const files = changes.data?.files ?? [];
  const selectedFiles = files.filter((file) => selectedPaths.has(file.path));
  const isAllSelected = selectedFiles.length === files.length;
  const hasMessage = message.trim() !== '';
  const error = commit.error ?? changes.error;

  function togglePath(path: string): void {
    const paths = new Set(selectedPaths);
    if (!paths.delete(path)) paths.add(path);
    setSelectedPaths(paths);
  }

  function submitCommit(): void {
    const paths = selectedFiles.flatMap(({ path, oldPath }) => (oldPath ? [oldPath, path] : path));
    commit.mutate({ sessionId, paths, message });
  }

  function renderFile({ item: file }: { item: ChangedFile }): ReactElement {
    const isSelected = selectedPaths.has(file.path);
    return (
      <Touchable
        role="checkbox"
        label={describeFileChange(file)}
        aria-checked={isSelected}
        onPress={() => togglePath(file.path)}
        style={styles.file}
      >
        <Icon
          icon={isSelected ? SquareCheck : Square}
          color={isSelected ? 'accent' : 'textMuted'}
        />
        <FileSummary file={file} />
      </Touchable>
    );
  }

  const header = (
    <>
      <TextField
        label="Commit message"
        multiline
        maxLength={MAX_COMMIT_MESSAGE_LENGTH}
        value={message}
        onChangeText={setMessage}
        error={error && getErrorText(error)}
        containerStyle={styles.message}
      />
      <View style={styles.selection}>
        <Text variant="section" color="textMuted">
          Files
        </Text>
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="plain"
          isCompact
          onPress={() => setSelectedPaths(getPaths(isAllSelected ? [] : files))}
        />
      </View>
      <Divider />
    </>
  );
  const footer = (
    <Button
      label={`Commit ${formatFileCount(selectedFiles.length)}`}
      variant="primary"
      disabled={!hasMessage || selectedFiles.length === 0}
      isLoading={commit.isPending}
      onPress={submitCommit}
    />
  );
  return (
    <FormSheet
      title="Commit"
      hasUnsavedInput={hasMessage}
      isScrollable={false}
      footer={footer}
      onClose={onClose}
    >
      {/* Unlike FlashList, FlatList sizes the sheet to its content. */}
      <FlatList
        data={files}
        renderItem={renderFile}
        keyExtractor={(file) => file.path}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
});
