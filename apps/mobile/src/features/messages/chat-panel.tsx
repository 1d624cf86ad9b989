import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COLUMN_WIDTH, spacing } from '../../design-system/index.ts';
import { PlanChecklist } from '../controls/plan-checklist.tsx';
import { Composer } from '../prompts/composer.tsx';
import { PromptQueue } from '../prompts/prompt-queue.tsx';
import { TerminalDock } from '../terminals/terminal-dock.tsx';
import { VoiceBanners } from '../voice/voice-banners.tsx';
import { VoiceIndicator } from '../voice/voice-indicator.tsx';
import { Conversation } from './conversation.tsx';
import { StatusBar } from './status-bar.tsx';

export function ChatPanel(): ReactNode {
  return (
    <>
      <StatusBar />
      <PlanChecklist />
      <View style={styles.conversation}>
        <Conversation />
      </View>
      <View style={styles.controls}>
        <PromptQueue />
        <VoiceBanners />
        <VoiceIndicator />
        <Composer />
        <TerminalDock />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  controls: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    padding: spacing.sm,
    paddingTop: spacing.xs,
  },
});
