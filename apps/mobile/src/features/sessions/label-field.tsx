import { commandDefinitions, MAX_LABEL_LENGTH } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { TextField } from '../../design-system/index.ts';

const labelSchema = commandDefinitions['session.create'].input.shape.label;
const SESSION_GUIDANCE = {
  placeholder: 'Fix the login bug',
  hint: 'Short and easy to say, so you can switch to it by voice.',
};

export function getLabelError(label: string): string | null {
  if (labelSchema.safeParse(label).success) return null;
  return label.trim() ? `Use at most ${MAX_LABEL_LENGTH} characters.` : 'Enter a label.';
}

interface LabelFieldProps {
  subject?: 'session' | 'terminal';
  value: string;
  /** Errors appear only after the first attempt to submit. */
  isValidated: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function LabelField({
  subject = 'session',
  value,
  isValidated,
  onChange,
  onSubmit,
}: LabelFieldProps): ReactNode {
  return (
    <TextField
      label="Label"
      {...(subject === 'session' && SESSION_GUIDANCE)}
      value={value}
      error={isValidated ? getLabelError(value) : null}
      autoFocus
      enterKeyHint="done"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
