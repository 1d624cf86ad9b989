import type { ReactNode } from 'react';
import { ButtonRow } from './button-row.tsx';
import { Button } from './button.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const footer = (
    <ButtonRow>
      <Button label={cancelLabel} onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={footer}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
