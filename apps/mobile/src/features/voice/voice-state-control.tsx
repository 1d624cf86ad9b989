import { useState, type ReactNode } from 'react';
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

/** In a state with an action, a button covers `children`, which stay readable to a screen reader. */
export function VoiceStateControl({ style, children }: VoiceStateControlProps): ReactNode {
  const { voice } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const { action } = useVoiceState();
  return (
    <View style={[style, action && isPressed && styles.pressed]}>
      {children}
      {action && (
        <Touchable
          label={action.label}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          onPress={() => {
            setIsPressed(false);
            action.run(voice);
          }}
          style={[StyleSheet.absoluteFill, styles.button]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  button: { borderRadius: radius.panel },
  pressed: { opacity: 0.6 },
});
