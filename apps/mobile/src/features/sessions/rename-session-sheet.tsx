import type { Host } from '@voice-coding/client';
import type { Session } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { useCommand } from '../../services/index.ts';
import { RenameSheet } from './rename-sheet.tsx';

export interface SessionDialogProps {
  host: Host;
  session: Session;
  onClose: () => void;
}

export function RenameSessionSheet({ host, session, onClose }: SessionDialogProps): ReactNode {
  const rename = useCommand(host, 'session.rename', { onSuccess: onClose });
  return (
    <RenameSheet
      subject="session"
      initialLabel={session.label}
      isSaving={rename.isPending}
      onSave={(label) => rename.mutate({ sessionId: session.id, label })}
      onClose={onClose}
    />
  );
}
