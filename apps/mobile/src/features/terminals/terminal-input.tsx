import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, spacing, TextField } from '../../design-system/index.ts';
import { useIsConnected, useSessionScope } from '../../services/index.ts';

interface TerminalInputProps {
  /** The next character goes to `onInput` instead of into the field. */
  isControlLatched: boolean;
  onInput: (data: string) => void;
}

/** Composes a line locally, where input methods and text selection work and typing has no network delay. */
export function TerminalInput({ isControlLatched, onInput }: TerminalInputProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const isConnected = useIsConnected(host);
  const [text, setText] = useState('');

  useEffect(
    () =>
      host.channel.onEvent((event) => {
        if (event.type === 'session.cleared' && event.sessionId === sessionId) setText('');
      }),
    [host, sessionId],
  );

  function changeText(newText: string): void {
    if (isControlLatched && newText.slice(0, -1) === text) onInput(newText.slice(-1));
    else setText(newText);
  }

  function submitLine(): void {
    if (!isConnected) return;
    onInput(`${text}\r`);
    setText('');
  }

  return (
    <View style={styles.row}>
      <TextField
        label="Command"
        isLabelHidden
        isCode
        placeholder="Type a command"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitLine}
        submitBehavior="submit"
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web ignores `submitBehavior`
        blurOnSubmit={false}
        containerStyle={styles.field}
      />
      <IconButton
        label="Run"
        icon={CornerDownLeft}
        variant="secondary"
        disabled={!isConnected}
        onPress={submitLine}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  field: { flex: 1 },
});
