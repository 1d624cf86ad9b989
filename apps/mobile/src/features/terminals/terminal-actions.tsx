import type { Terminal } from '@voice-coding/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog, Menu } from '../../design-system/index.ts';
import { useCommand, useSessionScope } from '../../services/index.ts';
import { RenameSheet } from '../sessions/rename-sheet.tsx';

export function TerminalActions({ terminal }: { terminal: Terminal }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const key = { sessionId, terminalId: terminal.id };
  const [dialog, setDialog] = useState<'rename' | 'close' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const rename = useCommand(host, 'terminal.rename', { onSuccess: closeDialog });
  const close = useCommand(host, 'terminal.close');

  return (
    <>
      <Menu
        label={`Actions for ${terminal.label}`}
        items={[
          { label: 'Rename', icon: Pencil, onSelect: () => setDialog('rename') },
          {
            label: 'Close',
            icon: X,
            isDestructive: true,
            onSelect: () => (terminal.state === 'running' ? setDialog('close') : close.mutate(key)),
          },
        ]}
      />
      {dialog === 'rename' && (
        <RenameSheet
          subject="terminal"
          initialLabel={terminal.label}
          isSaving={rename.isPending}
          onSave={(label) => rename.mutate({ ...key, label })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'close' && (
        <ConfirmDialog
          title={`Close “${terminal.label}”?`}
          message="Whatever is running in it will be stopped."
          confirmLabel="Close terminal"
          isDestructive
          onConfirm={() => close.mutate(key)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
