import type { Host } from '@voice-coding/client';
import type { Session } from '@voice-coding/protocol';
import { useState, type ReactNode } from 'react';
import { Button, Sheet } from '../../design-system/index.ts';
import { useCommand } from '../../services/index.ts';
import { getLabelError, LabelField } from './label-field.tsx';

export interface SessionDialogProps {
  host: Host;
  session: Session;
  onClose: () => void;
}

export function RenameSessionSheet({ host, session, onClose }: SessionDialogProps): ReactNode {
  const [label, setLabel] = useState(session.label);
  const rename = useCommand(host, 'session.rename', { onSuccess: onClose });

  function submitForm(): void {
    if (getLabelError(label) === null) rename.mutate({ sessionId: session.id, label });
  }

  return (
    <Sheet
      title="Rename session"
      onClose={onClose}
      hasUnsavedInput={label !== session.label}
      footer={
        <Button label="Save" variant="primary" isLoading={rename.isPending} onPress={submitForm} />
      }
    >
      <LabelField value={label} isValidated onChange={setLabel} onSubmit={submitForm} />
    </Sheet>
  );
}
