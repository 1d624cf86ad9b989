import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFontScale, MAX_COLUMN_WIDTH, spacing } from '../../design-system/index.ts';
import { AttachmentDropZone } from '../../features/attachments/attachment-drop-zone.tsx';
import { CheckpointFailure } from '../../features/checkpoints/checkpoint-failure.tsx';
import { PlanChecklist } from '../../features/controls/plan-checklist.tsx';
import { HandoffBanner } from '../../features/handoff/handoff-banner.tsx';
import { Conversation } from '../../features/messages/conversation.tsx';
import { Composer } from '../../features/prompts/composer.tsx';
import { PromptQueue } from '../../features/prompts/prompt-queue.tsx';
import { TerminalDock } from '../../features/terminals/terminal-dock.tsx';
import { VoiceBanners } from '../../features/voice/voice-banners.tsx';
import { VoiceIndicator } from '../../features/voice/voice-indicator.tsx';
import { StatusBar } from './status-bar.tsx';
import { useIsKeyboardVisible } from './use-is-keyboard-visible.ts';

/** At the default font size. A shorter panel gives the caption's second line to the messages. */
const MIN_FULL_CAPTION_HEIGHT = 400;

export function ChatPanel(): ReactNode {
  const [isComposerFocused, setIsComposerFocused] = useState(false);
  const [isShort, setIsShort] = useState(false);
  // The on-screen keyboard would otherwise leave no room for the messages.
  const isCompact = useIsKeyboardVisible() && isComposerFocused;
  return (
    <AttachmentDropZone
      onLayout={({ nativeEvent: { layout } }) =>
        setIsShort(layout.height < MIN_FULL_CAPTION_HEIGHT * getFontScale())
      }
      style={styles.fill}
    >
      <StatusBar />
      {!isCompact && <PlanChecklist />}
      {!isCompact && <CheckpointFailure />}
      {!isCompact && <HandoffBanner />}
      <View style={styles.fill}>
        <Conversation />
      </View>
      <View style={styles.controls}>
        <PromptQueue />
        {!isCompact && <VoiceBanners />}
        <VoiceIndicator isCompact={isCompact || isShort} />
        <Composer isFocused={isComposerFocused} onFocusChange={setIsComposerFocused} />
        {!isCompact && (
          <View style={styles.dock}>
            <TerminalDock />
          </View>
        )}
      </View>
    </AttachmentDropZone>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The dock's touch targets already extend beyond its pills.
  dock: { marginVertical: -spacing.sm },
  controls: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    padding: spacing.sm,
    paddingTop: spacing.xs,
  },
});
