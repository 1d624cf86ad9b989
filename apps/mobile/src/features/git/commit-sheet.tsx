import { MAX_COMMIT_MESSAGE_LENGTH, type ChangedFile } from '@voice-coding/protocol';
import FileCheck from 'lucide-react-native/icons/file-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Divider,
  Icon,
  Sheet,
  spacing,
  Text,
  TextField,
  Touchable,
} from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';
import { describeFileChange, FileSummary } from '../../views/diff/file-summary.tsx';
import { formatFileCount } from '../../views/files/file-names.ts';
import { RefreshErrorBanner } from '../connection/refresh-error-banner.tsx';
import { ScreenState } from '../connection/screen-state.tsx';
import { OperationBanner } from './operation-banner.tsx';
import { useChangedFiles } from './use-changed-files.ts';
import { useCommitDraft } from './use-commit-draft.ts';
import { useOperationCommand } from './use-operation-command.ts';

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
  const { message, setMessage, markSubmitted } = useCommitDraft();
  const [selectedPaths, setSelectedPaths] = useState(() => getPaths(suggestedFiles));
  const commit = useOperationCommand('git.commit');
  const hasSucceeded = commit.operation?.state === 'succeeded';
  useEffect(() => {
    if (hasSucceeded) onClose();
  }, [hasSucceeded, onClose]);

  const files = changes.data?.files.filter(({ note }) => note !== 'nestedRepository') ?? [];
  const selectedFiles = files.filter((file) => selectedPaths.has(file.path));
  const isAllSelected = selectedFiles.length === files.length;
  const isMessageValid = message.trim() !== '' && message.length <= MAX_COMMIT_MESSAGE_LENGTH;

  function togglePath(path: string): void {
    const paths = new Set(selectedPaths);
    if (!paths.delete(path)) paths.add(path);
    setSelectedPaths(paths);
  }

  function submitCommit(): void {
    const paths = selectedFiles.flatMap(({ path, oldPath }) => (oldPath ? [oldPath, path] : path));
    markSubmitted(commit.submit({ sessionId, paths, message }));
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
        placeholder="What changed, and why"
        multiline
        maxLength={MAX_COMMIT_MESSAGE_LENGTH}
        value={message}
        onChangeText={setMessage}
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
    <>
      {commit.operation && <OperationBanner operation={commit.operation} />}
      {commit.errorText !== undefined && <Banner tone="danger" message={commit.errorText} />}
      {files.length > 0 && <RefreshErrorBanner query={changes} />}
      <Button
        label={`Commit ${formatFileCount(selectedFiles.length)}`}
        variant="primary"
        disabled={!commit.canSubmit || !isMessageValid || selectedFiles.length === 0}
        isLoading={commit.isPending}
        onPress={submitCommit}
      />
    </>
  );
  return (
    <Sheet title="Commit" isScrollable={false} footer={footer} onClose={onClose}>
      {/* Unlike FlashList, FlatList sizes the sheet to its content. */}
      <FlatList
        data={files}
        renderItem={renderFile}
        keyExtractor={(file) => file.path}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <ScreenState
            host={host}
            query={changes}
            loadingLabel="Reading changes…"
            empty={{ icon: FileCheck, title: 'Nothing to commit' }}
          />
        }
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
      />
    </Sheet>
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
