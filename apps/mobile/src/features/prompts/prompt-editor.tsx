import type { QueuedPrompt } from '@voice-coding/protocol';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow, FormSheet, TextField } from '../../design-system/index.ts';
import { getErrorText, useCommand, useSessionScope } from '../../services/index.ts';

interface PromptEditorProps {
  prompt: QueuedPrompt;
  onClose: () => void;
}

export function PromptEditor({ prompt, onClose }: PromptEditorProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const [text, setText] = useState(prompt.text);
  const [errorText, setErrorText] = useState<string | null>(null);
  const edit = useCommand(host, 'prompt.edit', {
    onSuccess: onClose,
    onError: (error) => setErrorText(getErrorText(error)),
  });
  const footer = (
    <ButtonRow>
      <Button label="Cancel" onPress={onClose} />
      <Button
        label="Save"
        variant="primary"
        isLoading={edit.isPending}
        disabled={text.trim() === ''}
        onPress={() => edit.mutate({ sessionId, messageId: prompt.id, text })}
      />
    </ButtonRow>
  );
  return (
    <FormSheet
      title="Edit queued message"
      hasUnsavedInput={text !== prompt.text}
      onClose={onClose}
      footer={footer}
    >
      <TextField
        label="Queued message"
        isLabelHidden
        multiline
        autoFocus
        value={text}
        error={errorText}
        onChangeText={setText}
      />
    </FormSheet>
  );
}
