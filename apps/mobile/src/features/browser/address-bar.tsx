import { parsePageAddress } from '@voice-coding/client';
import { CommandError, type PageState } from '@voice-coding/protocol';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../design-system/index.ts';
import { getErrorText, useHostMutation, useSessionScope } from '../../services/index.ts';

export function AddressBar({
  page,
  onOpen,
}: {
  page: PageState | undefined;
  onOpen: (url: string) => Promise<unknown>;
}): ReactNode {
  const { host } = useSessionScope();
  const url = page?.url ?? '';
  const dialogId = page?.dialog?.id;
  const [draft, setDraft] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [previousUrl, setPreviousUrl] = useState(url);
  // An abandoned edit must not hide the address of the pages that follow.
  if (url !== previousUrl) {
    setPreviousUrl(url);
    if (url && !isFocused) setDraft(null);
  }

  const { error, mutate, reset } = useHostMutation(host, {
    async mutationFn(text: string) {
      const address = parsePageAddress(text);
      if ('error' in address)
        throw new CommandError('invalid_input', `address ${text} is not valid`, address.error);
      await onOpen(address.url);
      setDraft((currentDraft) => (currentDraft === text ? null : currentDraft));
    },
    // Shown below the field.
    onError: () => undefined,
  });
  // An error ends with an edit, with its draft, and with the dialog that blocked the navigation.
  useEffect(reset, [reset, draft, dialogId]);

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
      error={error && getErrorText(error)}
      onChangeText={setDraft}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onSubmitEditing={() => mutate(draft ?? url)}
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 100, flexShrink: 1, flexBasis: 240 } });
