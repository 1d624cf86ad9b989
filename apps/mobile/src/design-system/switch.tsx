import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ROW_STYLE } from './list-row.tsx';
import { Text } from './text.tsx';
import { createStyles, radius } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SwitchProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A labelled row whose whole area toggles the value. */
export function Switch({
  label,
  description,
  value,
  onChange,
  disabled,
  style,
}: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <Text isBold>{label}</Text>
        {description !== undefined && (
          <Text variant="label" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: ROW_STYLE,
  text: { flex: 1, gap: 2 },
  track: {
    width: 46,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.textMuted,
    borderRadius: radius.full,
    backgroundColor: colors.inset,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.textMuted },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
