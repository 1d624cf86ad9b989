import type { PageInput } from '@voice-coding/protocol';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, showToast, spacing, TextField } from '../../design-system/index.ts';

interface PageKeyboardProps {
  /** The text is kept while hidden. It is no draft, because it can be a password. */
  isShown: boolean;
  isDisabled: boolean;
  /** Resolves to whether the page received `input`. */
  onInput: (input: PageInput) => Promise<boolean>;
}

/** Types into the screencast, which cannot raise an on-screen keyboard or an input method itself. */
export function PageKeyboard({ isShown, isDisabled, onInput }: PageKeyboardProps): ReactNode {
  const [text, setText] = useState('');

  function insertText(): void {
    if (!text || isDisabled) return;
    setText('');
    void onInput({ kind: 'text', text }).then((isDelivered) => {
      if (isDelivered) return;
      setText((laterText) => text + laterText);
      showToast(
        'The page didn’t confirm your text. Check it before you insert it again.',
        'danger',
      );
    });
  }

  function pressEnter(): void {
    insertText();
    void onInput({ kind: 'key', key: 'Enter' });
  }

  if (!isShown) return null;
  return (
    <View style={styles.row}>
      <TextField
        label="Text for the page"
        isLabelHidden
        placeholder="Text for the field"
        autoCapitalize="none"
        value={text}
        onChangeText={setText}
        onSubmitEditing={insertText}
        containerStyle={styles.field}
      />
      <IconButton
        label="Insert text"
        icon={ArrowUp}
        disabled={isDisabled || !text}
        onPress={insertText}
      />
      <IconButton
        label="Backspace"
        isRepeatable
        icon={Delete}
        disabled={isDisabled}
        onPress={() => void onInput({ kind: 'key', key: 'Backspace' })}
      />
      <IconButton
        label="Enter"
        isRepeatable
        icon={CornerDownLeft}
        disabled={isDisabled}
        onPress={pressEnter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  field: { flex: 1 },
});
