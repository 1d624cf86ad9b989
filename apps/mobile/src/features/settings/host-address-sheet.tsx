import { HostAddressError, type Host } from '@voice-coding/client';
import { formatHostAddress } from '@voice-coding/protocol';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, FormSheet, TextField } from '../../design-system/index.ts';
import { parseDesktopAddress } from '../pairing/desktop-address.ts';

export function HostAddressSheet({
  host,
  onClose,
}: {
  host: Host;
  onClose: () => void;
}): ReactNode {
  const savedText = useStore(host.record, ({ address }) => formatHostAddress(address));
  const [text, setText] = useState(savedText);
  const [errorText, setErrorText] = useState<string>();

  function submitForm(): void {
    try {
      host.setAddress(parseDesktopAddress(text));
      onClose();
    } catch (error) {
      if (!(error instanceof HostAddressError)) throw error;
      setErrorText(error.message);
    }
  }

  return (
    <FormSheet
      title="Edit address"
      onClose={onClose}
      hasUnsavedInput={text !== savedText}
      footer={<Button label="Save" variant="primary" onPress={submitForm} />}
    >
      <TextField
        label="Desktop address"
        hint="You stay paired, so you won’t need a new PIN."
        value={text}
        error={errorText}
        isCode
        autoFocus
        inputMode="url"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
