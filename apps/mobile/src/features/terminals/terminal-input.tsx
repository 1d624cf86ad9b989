import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  IconButton,
  MIN_TOUCH_SIZE,
  spacing,
  TextField,
  useIsLandscapePhone,
} from '../../design-system/index.ts';
import { useIsConnected, useSessionScope } from '../../services/index.ts';
import { TerminalKeys, type TerminalKeysProps } from './terminal-keys.tsx';

/** Composes a line locally, where input methods and text selection work and typing has no network delay. */
export function TerminalInput(props: TerminalKeysProps): ReactNode {
  const { isControlLatched, onInput } = props;
  const { host, sessionId } = useSessionScope();
  const isConnected = useIsConnected(host);
  const isLandscape = useIsLandscapePhone();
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

  /** The field's text goes first, so that Tab completes it and Enter runs it. */
  function sendKey(data: string): void {
    if (!isConnected) return;
    onInput(text.replace(/\r?\n/g, '\r') + data);
    setText('');
  }

  function runOnEnter(key: string): boolean {
    if (key === 'Enter') sendKey('\r');
    return key === 'Enter';
  }

  return (
    <View style={[styles.controls, isLandscape && styles.row]}>
      <TerminalKeys {...props} onInput={sendKey} />
      <View style={[styles.row, isLandscape && styles.field]}>
        <TextField
          label="Command"
          isLabelHidden
          isCode
          placeholder="Type a command"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => sendKey('\r')}
          submitBehavior="submit"
          // A single-line field would join pasted lines into one command.
          multiline
          interceptKey={runOnEnter}
          {...(Platform.OS === 'web' && { rows: text.split('\n').length })}
          style={styles.input}
          containerStyle={styles.field}
        />
        <IconButton
          label="Run"
          icon={CornerDownLeft}
          variant="secondary"
          disabled={!isConnected}
          onPress={() => sendKey('\r')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, padding: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: { flex: 1 },
  input: {
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
  },
});
