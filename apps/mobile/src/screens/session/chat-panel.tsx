import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentDropZone } from '../../features/attachments/attachment-drop-zone.tsx';
import { CheckpointFailure } from '../../features/checkpoints/checkpoint-failure.tsx';
import { HandoffBanner } from '../../features/handoff/handoff-banner.tsx';
import { ChatHistory } from '../../features/messages/chat-history.tsx';
import { PromptQueue } from '../../features/prompts/prompt-queue.tsx';
import { VoiceBanners } from '../../features/voice/voice-banners.tsx';
import { ChatBar } from './chat-bar.tsx';
import { useIsKeyboardVisible } from './use-is-keyboard-visible.ts';

export function ChatPanel(): ReactNode {
  // Banners and the on-screen keyboard together would leave no room for the messages.
  const showsBanners = !useIsKeyboardVisible();
  return (
    <AttachmentDropZone style={styles.fill}>
      {showsBanners && <CheckpointFailure />}
      {showsBanners && <HandoffBanner />}
      <View testID="message-area" style={styles.fill}>
        <ChatHistory />
      </View>
      <ChatBar>
        <PromptQueue />
        {showsBanners && <VoiceBanners />}
      </ChatBar>
    </AttachmentDropZone>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
