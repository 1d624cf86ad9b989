import { useState, type ReactNode } from 'react';
import { Button, FormSheet } from '../../design-system/index.ts';
import { getLabelError, LabelField } from './label-field.tsx';

interface RenameSheetProps {
  subject: 'session' | 'terminal';
  initialLabel: string;
  isSaving: boolean;
  onSave: (label: string) => void;
  onClose: () => void;
}

export function RenameSheet({
  subject,
  initialLabel,
  isSaving,
  onSave,
  onClose,
}: RenameSheetProps): ReactNode {
  const [label, setLabel] = useState(initialLabel);

  function submitForm(): void {
    if (getLabelError(label) === null) onSave(label);
  }

  return (
    <FormSheet
      title={`Rename ${subject}`}
      onClose={onClose}
      hasUnsavedInput={label !== initialLabel}
      footer={<Button label="Save" variant="primary" isLoading={isSaving} onPress={submitForm} />}
    >
      <LabelField
        subject={subject}
        value={label}
        isValidated
        onChange={setLabel}
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
