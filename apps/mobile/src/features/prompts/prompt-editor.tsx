import { lockPrompt } from '@voice-coding/client';
import type { QueuedPrompt } from '@voice-coding/protocol';
import { useEffect, useState, type ReactNode } from 'react';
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
  const [errorText, setErrorText] = useState<string | null>(null);

  function closeEditor(): void {
    setText(undefined);
    onClose();
  }

  const edit = useCommand(host, 'prompt.edit', {
    onSuccess: closeEditor,
    onError: (error) => setErrorText(getErrorText(error)),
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
        error={isQueued ? errorText : NOT_QUEUED_TEXT}
        onChangeText={setText}
      />
    </FormSheet>
  );
}
