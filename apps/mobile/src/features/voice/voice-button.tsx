import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, Icon, radius, Touchable, useTheme } from '../../design-system/index.ts';
import { useAcceptsInput, useServices } from '../../services/index.ts';
import { useVoiceState, type VoiceAction } from './use-voice-state.ts';

interface ActionButtonProps {
  action: VoiceAction;
  children: ReactNode;
}

function ActionButton({ action, children }: ActionButtonProps): ReactNode {
  const { voice } = useServices();
  const acceptsInput = useAcceptsInput() || !action.hasInputDelay;
  return (
    <Touchable
      label={action.label}
      onPress={() => {
        if (acceptsInput) action.run(voice);
      }}
      style={styles.button}
    >
      {children}
    </Touchable>
  );
}

/** The voice state's icon and action. It is filled while the app listens or speaks, to be readable at arm's length. */
export function VoiceButton({ size }: { size: number }): ReactNode {
  const { icon, color, action } = useVoiceState();
  const tint = useTheme().colors[color];
  const isFilled = color === 'accent' || color === 'text';
  const backgroundColor = isFilled ? tint : applyOpacity(tint, 0.14);
  return (
    <ActionButton key={action.label} action={action}>
      <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
        <Icon icon={icon} color={isFilled ? 'onAccent' : color} size={size * 0.45} />
      </View>
    </ActionButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full, outlineOffset: 2 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
