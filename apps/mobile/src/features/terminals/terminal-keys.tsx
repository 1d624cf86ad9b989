import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStyles, Icon, radius, spacing, Text, Touchable } from '../../design-system/index.ts';

const CHARACTER_KEYS = [
  { label: 'Esc', data: '\x1b' },
  { label: 'Tab', data: '\t' },
];
const ARROW_KEYS = [
  { label: 'Left arrow', icon: ArrowLeft, finalByte: 'D' },
  { label: 'Down arrow', icon: ArrowDown, finalByte: 'B' },
  { label: 'Up arrow', icon: ArrowUp, finalByte: 'A' },
  { label: 'Right arrow', icon: ArrowRight, finalByte: 'C' },
];

/** Returns what a keyboard sends for `data` while Ctrl is held. */
export function applyControlKey(data: string): string {
  return /^[ @-_a-z]$/.test(data) ? String.fromCharCode(data.charCodeAt(0) & 0x1f) : data;
}

export interface TerminalKeysProps {
  /** Ctrl applies to the next character. */
  isControlLatched: boolean;
  onControlPress: () => void;
  onInput: (data: string) => void;
  onArrowPress: (finalByte: string) => void;
}

/** The keys that an on-screen keyboard lacks. */
export function TerminalKeys({
  isControlLatched,
  onControlPress,
  onInput,
  onArrowPress,
}: TerminalKeysProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {CHARACTER_KEYS.map(({ label, data }) => (
        <Touchable
          key={label}
          label={label}
          isRepeatable
          onPress={() => onInput(data)}
          style={styles.key}
        >
          <Text variant="code">{label}</Text>
        </Touchable>
      ))}
      <Touchable
        label="Ctrl"
        role="switch"
        aria-checked={isControlLatched}
        onPress={onControlPress}
        style={[styles.key, isControlLatched && styles.latchedKey]}
      >
        <Text variant="code" color={isControlLatched ? 'onAccent' : 'text'}>
          Ctrl
        </Text>
      </Touchable>
      {ARROW_KEYS.map(({ label, icon, finalByte }) => (
        <Touchable
          key={label}
          label={label}
          isRepeatable
          onPress={() => onArrowPress(finalByte)}
          style={styles.key}
        >
          <Icon icon={icon} color="text" size={16} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: 2 },
  key: {
    flexGrow: 1,
    maxWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  latchedKey: { backgroundColor: colors.accent },
}));
