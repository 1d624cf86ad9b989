import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { CONTENT_COLORS, useVariantStyles, type ButtonVariant } from './button.tsx';
import { applyOpacity, type ColorName } from './colors.ts';
import { Icon } from './icon.tsx';
import { createStyles, radius } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Of a `plain` button's icon. */
  color?: ColorName;
  /** Highlights a mode that is on. `label` must convey the state as well. */
  isActive?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  color = 'textSecondary',
  isActive = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const variantStyles = useVariantStyles();
  const inactiveColor = variant === 'plain' ? color : CONTENT_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, variantStyles[variant], isActive && styles.active, style]}
    >
      <Icon icon={icon} color={isActive ? 'accent' : inactiveColor} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  active: { backgroundColor: applyOpacity(colors.accent, 0.14) },
}));
