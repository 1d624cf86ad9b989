import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../design-system/index.ts';
import { VoiceIndicator } from '../../features/voice/voice-indicator.tsx';
import { useSessionLayout } from '../../navigation/layout-store.ts';
import { getVisiblePanels } from '../../navigation/session-layout.ts';
import { useServices, useSessionScope } from '../../services/index.ts';

/** Keeps the voice state on screen while no panel shows Chat, which has its own indicator. */
export function VoiceBar(): ReactNode {
  const layout = useSessionLayout(useSessionScope().sessionId);
  const isChatVisible = getVisiblePanels(layout).some((index) => layout.tabs[index] === 'chat');
  const isVoiceOn = useStore(
    useServices().voice.settings,
    (settings) => settings.microphone || settings.readouts,
  );
  return isVoiceOn && !isChatVisible && <VoiceIndicator style={styles.bar} />;
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.sm, marginVertical: spacing.xs },
});
