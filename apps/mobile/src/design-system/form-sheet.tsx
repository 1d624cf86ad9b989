import { useState, type ComponentProps, type ReactNode } from 'react';
import { ConfirmDialog } from './confirm-dialog.tsx';
import { Sheet } from './sheet.tsx';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  hasUnsavedInput: boolean;
  onClose: () => void;
  /** Runs before `onClose` when the user closes the sheet. */
  onDiscard?: () => void;
}

/** A sheet that asks before it closes with unsaved input. */
export function FormSheet({
  hasUnsavedInput,
  onClose,
  onDiscard,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardInput(): void {
    onDiscard?.();
    onClose();
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={hasUnsavedInput ? () => setIsConfirming(true) : discardInput}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard what you typed?"
          message="It hasn’t been saved or sent."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={discardInput}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
