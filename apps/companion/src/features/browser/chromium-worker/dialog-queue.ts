import { randomUUID } from 'node:crypto';
import type { DialogAnswer, PageDialog, PageState } from '@voice-coding/protocol';
import type { Dialog } from 'playwright-core';

/** The open dialogs of a view's windows. The oldest is reported. */
export interface DialogQueue {
  addDialog: (dialog: Dialog) => void;
  removeDialog: (dialog: Dialog) => void;
  answerDialog: (answer: DialogAnswer) => Promise<void>;
}

export function createDialogQueue(onChange: (fields: Partial<PageState>) => void): DialogQueue {
  let entries: { dialog: Dialog; description: PageDialog; onClose: () => void }[] = [];

  function setEntries(nextEntries: typeof entries): void {
    entries = nextEntries;
    onChange({ dialog: entries[0]?.description ?? null });
  }

  function removeDialog(dialog: Dialog): void {
    const removedEntry = entries.find((entry) => entry.dialog === dialog);
    if (removedEntry) dialog.page()?.off('close', removedEntry.onClose);
    setEntries(entries.filter((entry) => entry !== removedEntry));
  }

  return {
    addDialog(dialog) {
      const description = {
        id: randomUUID(),
        kind: dialog.type() as PageDialog['kind'],
        message: dialog.message(),
        defaultText: dialog.defaultValue(),
      };
      const onClose = (): void => removeDialog(dialog);
      setEntries([...entries, { dialog, description, onClose }]);
      dialog.page()?.once('close', onClose);
    },
    removeDialog,
    async answerDialog({ dialogId, accept, text }) {
      const dialog = entries.find(({ description }) => description.id === dialogId)?.dialog;
      if (!dialog) throw new Error(`dialogId ${dialogId} is not open`);
      removeDialog(dialog);
      // Chromium reports no end of a navigation that it has not started.
      if (dialog.type() === 'beforeunload') onChange({ isLoading: accept });
      await (accept ? dialog.accept(text ?? dialog.defaultValue()) : dialog.dismiss());
    },
  };
}
