import { parsePageAddress } from '@voice-coding/client';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../design-system/index.ts';
import { getErrorText } from '../../services/index.ts';

export function AddressBar({
  url,
  onOpen,
}: {
  url: string;
  onOpen: (url: string) => Promise<unknown>;
}): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [previousUrl, setPreviousUrl] = useState(url);
  // An abandoned edit must not hide the address of the pages that follow.
  if (url !== previousUrl) {
    setPreviousUrl(url);
    if (!isFocused) {
      setDraft(null);
      setError(null);
    }
  }

  function submitAddress(): void {
    const address = parsePageAddress(draft ?? url);
    setError('error' in address ? address.error : null);
    if ('error' in address) return;
    onOpen(address.url).then(
      () => setDraft((currentDraft) => (currentDraft === draft ? null : currentDraft)),
      (openError: unknown) => setError(getErrorText(openError)),
    );
  }

  return (
    <TextField
      label="Address"
      isLabelHidden
      placeholder="Address, such as localhost:3000"
      inputMode="url"
      enterKeyHint="go"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      value={draft ?? url}
      error={error}
      onChangeText={setDraft}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onSubmitEditing={submitAddress}
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 100, flexShrink: 1, flexBasis: 240 } });
