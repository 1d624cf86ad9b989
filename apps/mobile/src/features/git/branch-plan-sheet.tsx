import {
  CommandError,
  MAX_COMMIT_MESSAGE_LENGTH,
  type BranchAction,
  type BranchPlan,
} from '@voice-coding/protocol';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, ButtonRow, Sheet, Text, TextField } from '../../design-system/index.ts';
import { isOfflineError, useCommandQuery, useSessionScope } from '../../services/index.ts';
import { formatFileCount } from '../../views/files/file-names.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { ACTION_LABELS, formatBranchPlan } from './branch-text.ts';
import { useCommitDraft } from './use-commit-draft.ts';
import { useOperationCommand } from './use-operation-command.ts';

interface BranchPlanSheetProps {
  action: BranchAction;
  onClose: () => void;
}

/** Closes once the operation has started. The session's banner then follows it. */
export function BranchPlanSheet({ action, onClose }: BranchPlanSheetProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const query = useCommandQuery(host, 'branch.plan', { sessionId, action }, { gcTime: 0 });
  const { data, error, refetch } = query;
  const draft = useCommitDraft();
  const start = useOperationCommand('branch.start', () => void refetch());
  // The plan stays without a connection, because its footer says what became of the command.
  const plan = error && !isOfflineError(error) ? undefined : data?.plan;
  // The host explains why an action does not apply, such as a branch with nothing to merge.
  const refusalText = error instanceof CommandError ? error.userMessage : undefined;
  const hasStarted = start.operation !== undefined;
  useEffect(() => {
    if (hasStarted) onClose();
  }, [hasStarted, onClose]);

  function confirmPlan({ revision, uncommittedFileCount }: BranchPlan): void {
    const hasCommit = action !== 'push' && uncommittedFileCount > 0;
    const commitMessage = (hasCommit && draft.message.trim()) || undefined;
    const operationId = start.submit({ sessionId, action, revision, commitMessage });
    if (commitMessage) draft.markSubmitted(operationId);
  }

  function renderUncommittedFiles({
    uncommittedFileCount: fileCount,
    uncommittedPaths,
    commitMessage,
  }: BranchPlan): ReactNode {
    if (fileCount === 0) return null;
    if (action === 'push')
      return (
        <Banner
          tone="warning"
          message={`This leaves out the uncommitted changes to ${formatFileCount(fileCount)}.`}
        />
      );
    return (
      <>
        <View>
          <Text variant="section" color="textMuted">
            Commits {formatFileCount(fileCount)} first
          </Text>
          <Text variant="code" color="textSecondary">
            {[...uncommittedPaths, ...(fileCount > uncommittedPaths.length ? ['…'] : [])].join(
              '\n',
            )}
          </Text>
        </View>
        <TextField
          label="Commit message"
          multiline
          maxLength={MAX_COMMIT_MESSAGE_LENGTH}
          placeholder={commitMessage}
          hint={`If you leave it empty, it is “${commitMessage}”.`}
          value={draft.message}
          onChangeText={draft.setMessage}
        />
      </>
    );
  }

  const footer = plan && (
    <>
      {start.errorText !== undefined && <Banner tone="danger" message={start.errorText} />}
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button
          label={ACTION_LABELS[action]}
          variant="primary"
          disabled={!start.canSubmit || draft.message.length > MAX_COMMIT_MESSAGE_LENGTH}
          isLoading={start.isPending}
          onPress={() => confirmPlan(plan)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={ACTION_LABELS[action]} footer={footer} onClose={onClose}>
      {refusalText !== undefined && (
        <Banner
          message={refusalText}
          actions={[{ label: 'Check again', onPress: () => void refetch() }]}
        />
      )}
      {!plan && refusalText === undefined && (
        <ScreenState host={host} query={query} loadingLabel="Reading the branch…" />
      )}
      {plan && <Text>{formatBranchPlan(plan)}</Text>}
      {plan && renderUncommittedFiles(plan)}
    </Sheet>
  );
}
