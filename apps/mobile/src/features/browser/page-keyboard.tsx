import type { PageInput } from '@voice-coding/protocol';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, spacing, TextField } from '../../design-system/index.ts';

/** Types into the screencast, which cannot raise an on-screen keyboard or an input method itself. */
export function PageKeyboard({ onInput }: { onInput: (input: PageInput) => void }): ReactNode {
  const [text, setText] = useState('');

  function insertText(): void {
    if (text) onInput({ kind: 'text', text });
    setText('');
  }

  function pressEnter(): void {
    insertText();
    onInput({ kind: 'key', key: 'Enter' });
  }

  return (
    <View style={styles.row}>
      <TextField
        label="Text for the page"
        isLabelHidden
        placeholder="Text for the selected field"
        autoCapitalize="none"
        value={text}
        onChangeText={setText}
        onSubmitEditing={insertText}
        containerStyle={styles.field}
      />
      <IconButton label="Insert text" icon={ArrowUp} disabled={!text} onPress={insertText} />
      <IconButton
        label="Backspace"
        isRepeatable
        icon={Delete}
        onPress={() => onInput({ kind: 'key', key: 'Backspace' })}
      />
      <IconButton label="Enter" isRepeatable icon={CornerDownLeft} onPress={pressEnter} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  field: { flex: 1 },
});
