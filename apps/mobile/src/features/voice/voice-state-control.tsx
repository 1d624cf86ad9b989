import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, Icon, radius, Touchable, useTheme } from '../../design-system/index.ts';
import { useServices } from '../../services/index.ts';
import { useVoiceState } from './use-voice-state.ts';

/** Filled while the app listens or speaks, so that the state is readable at arm's length. */
export function VoiceStateIcon({ size }: { size: number }): ReactNode {
  const { icon, color } = useVoiceState();
  const tint = useTheme().colors[color];
  const isFilled = color === 'accent' || color === 'text';
  const backgroundColor = isFilled ? tint : applyOpacity(tint, 0.14);
  return (
    <View style={[styles.icon, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={isFilled ? 'onAccent' : color} size={size * 0.45} />
    </View>
  );
}

interface VoiceStateControlProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button in the states that have an action, and plain content in the others. */
export function VoiceStateControl({ style, children }: VoiceStateControlProps): ReactNode {
  const { voice } = useServices();
  const { label, action } = useVoiceState();
  if (!action) return <View style={style}>{children}</View>;
  return (
    <Touchable label={`${label}. ${action.label}`} onPress={() => action.run(voice)} style={style}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
