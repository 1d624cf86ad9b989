import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Banner,
  BaseTextInput,
  Button,
  ConfirmDialog,
  createStyles,
  IconButton,
  spacing,
  StatusIndicator,
  Text,
  typography,
} from '../../design-system/index.ts';
import { getErrorText, useSessionScope } from '../../services/index.ts';
import { RefreshErrorBanner } from '../connection/refresh-error-banner.tsx';
import { ScreenState } from '../connection/screen-state.tsx';
import { useMemoryEditor, type MemoryEditor } from './use-memory-editor.ts';

function SaveStatus({ editor }: { editor: MemoryEditor }): ReactNode {
  if (editor.hasUnsavedChanges) return <StatusIndicator label="Unsaved changes" color="warning" />;
  if (editor.file?.memoryVersion === 0)
    return <StatusIndicator label="Not created yet" color="textMuted" />;
  return <StatusIndicator label="Saved" color="success" />;
}

function MemoryBanners({ editor }: { editor: MemoryEditor }): ReactNode {
  const styles = useStyles();
  return (
    <>
      {editor.hasConflict && (
        <Banner
          tone="warning"
          message="This file changed on your desktop."
          detail="Load that version and lose your edits, or replace it with yours?"
          actions={[
            { label: 'Reload', onPress: editor.discardChanges },
            { label: 'Overwrite', onPress: () => editor.saveText({ isOverwrite: true }) },
          ]}
          style={styles.banner}
        />
      )}
      {editor.undoDiscard && (
        <Banner
          message="Your edits were discarded."
          actions={[{ label: 'Undo', onPress: editor.undoDiscard }]}
          style={styles.banner}
        />
      )}
      {editor.saveError ? (
        <Banner tone="danger" message={getErrorText(editor.saveError)} style={styles.banner} />
      ) : (
        <RefreshErrorBanner query={editor.query} style={styles.banner} />
      )}
    </>
  );
}

export function MemoryPanel(): ReactNode {
  const styles = useStyles();
  const editor = useMemoryEditor();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { host } = useSessionScope();
  const { file, query, hasUnsavedChanges } = editor;

  if (!file && !hasUnsavedChanges)
    return <ScreenState host={host} query={query} loadingLabel="Reading project memory…" />;
  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.title}>
          <Text variant="code" isBold numberOfLines={1}>
            {file?.fileName ?? 'Project memory'}
          </Text>
          <SaveStatus editor={editor} />
        </View>
        {hasUnsavedChanges && (
          <IconButton
            label="Discard changes"
            icon={Undo2}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
        <Button
          label="Save"
          variant="primary"
          disabled={!hasUnsavedChanges}
          isLoading={editor.isSaving}
          onPress={editor.saveText}
        />
      </View>
      <MemoryBanners editor={editor} />
      <BaseTextInput
        aria-label="Project memory"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        placeholder="Write what the agent should know about this project: commands, conventions, things to avoid."
        value={editor.text}
        onChangeText={editor.setText}
        style={styles.input}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your edits?"
          message="The editor goes back to the version on your desktop."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => {
            editor.discardChanges();
            setIsConfirmingDiscard(false);
          }}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1 },
  banner: { margin: spacing.sm, marginBottom: 0 },
  input: {
    ...typography.code,
    flex: 1,
    padding: spacing.md,
    color: colors.text,
    textAlignVertical: 'top',
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
