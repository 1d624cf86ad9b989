import { lockPrompt } from '@voice-coding/client';
import type { QueuedPrompt } from '@voice-coding/protocol';
import { useEffect, type ReactNode } from 'react';
import { Button, ButtonRow, FormSheet, TextField } from '../../design-system/index.ts';
import { getErrorText, useCommand, useDraft, useSessionScope } from '../../services/index.ts';

export const NOT_QUEUED_TEXT = 'This message was already sent or removed.';

interface PromptEditorProps {
  prompt: QueuedPrompt;
  isQueued: boolean;
  onClose: () => void;
}

export function PromptEditor({ prompt, isQueued, onClose }: PromptEditorProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const messageId = prompt.id;
  const [text = prompt.text, setText] = useDraft<string>(host, {
    sessionId,
    name: `prompt/${messageId}`,
  });

  function closeEditor(): void {
    setText(undefined);
    onClose();
  }

  const edit = useCommand(host, 'prompt.edit', {
    onSuccess: closeEditor,
    // The field shows the error.
    onError: () => undefined,
  });
  useEffect(() => lockPrompt(host.channel, { sessionId, messageId }), [host, sessionId, messageId]);
  const footer = (
    <ButtonRow>
      <Button label="Cancel" onPress={closeEditor} />
      <Button
        label="Save"
        variant="primary"
        isLoading={edit.isPending}
        disabled={!isQueued || (text.trim() === '' && !prompt.attachments)}
        onPress={() => edit.mutate({ sessionId, messageId, text })}
      />
    </ButtonRow>
  );
  return (
    <FormSheet
      title="Edit queued message"
      hasUnsavedInput={text !== prompt.text}
      onClose={closeEditor}
      footer={footer}
    >
      <TextField
        label="Queued message"
        isLabelHidden
        multiline
        autoFocus
        value={text}
        error={isQueued ? edit.error && getErrorText(edit.error) : NOT_QUEUED_TEXT}
        onChangeText={setText}
      />
    </FormSheet>
  );
}
