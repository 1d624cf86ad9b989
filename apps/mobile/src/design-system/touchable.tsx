import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { recordPointerType, registerTap } from './double-tap.ts';
import { createStyles, MIN_TOUCH_SIZE } from './theme.ts';

interface TouchableProps extends Omit<
  PressableProps,
  'role' | 'aria-label' | 'style' | 'onPress' | 'children'
> {
  /** The accessible name. */
  label: string;
  role?: 'button' | 'checkbox' | 'menuitem' | 'radio' | 'switch' | 'tab';
  onPress: () => void;
  /** For keys and steppers. Any other control ignores the second tap of a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: minimum size, pressed, focused and disabled states, and keyboard use. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isRepeatable = false,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();
  // react-native-web activates only the `button` role with the space bar.
  const needsSpaceKeyHandler = Platform.OS === 'web' && role !== 'button';
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPointerDown={recordPointerType}
      onPress={(event) => {
        if (!registerTap(event).isRepeat || isRepeatable) onPress();
      }}
      onKeyDown={(event) => {
        if (!needsSpaceKeyHandler || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        if (!pressableProps.disabled) onPress();
      }}
      {...pressableProps}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, outlineColor: colors.accent },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
