import type { ReactNode } from 'react';
import { ConfirmDialog, showToast } from '../../design-system/index.ts';
import { useCommand } from '../../services/index.ts';
import type { SessionDialogProps } from './rename-session-sheet.tsx';

export function DeleteSessionDialog({ host, session, onClose }: SessionDialogProps): ReactNode {
  const deletion = useCommand(host, 'session.delete', {
    onSuccess({ retainedWorktreePath }) {
      onClose();
      if (retainedWorktreePath)
        showToast(
          `The worktree may hold uncommitted work, so it is kept in ${retainedWorktreePath}`,
        );
    },
  });
  const filesText = session.hasWorktree
    ? 'Its branch and any uncommitted work are kept.'
    : 'Your files stay as they are.';
  return (
    <ConfirmDialog
      title={`Delete “${session.label}”?`}
      message={`This stops its agent and terminals and removes its messages from all your devices. ${filesText}`}
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate({ sessionId: session.id })}
      onCancel={onClose}
    />
  );
}
