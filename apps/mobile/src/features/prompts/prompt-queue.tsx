import type { QueuedPrompt } from '@voice-coding/protocol';
import Image from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Card,
  Icon,
  IconButton,
  spacing,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import { useCommand, useSessionScope } from '../../services/index.ts';
import { useControls } from '../controls/use-controls.ts';
import { PromptEditor } from './prompt-editor.tsx';

/** The messages that wait on the desktop for the running turn to end. */
export function PromptQueue(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const queue = useStore(host.stores.promptQueues, (queues) => queues.get(sessionId));
  // Held here, so that the editor keeps its text when the prompt leaves the queue.
  const [editedPrompt, setEditedPrompt] = useState<QueuedPrompt | null>(null);
  const prompts = queue?.prompts ?? [];
  return (
    <>
      {prompts.length > 0 && (
        <Card style={styles.card}>
          <Text variant="section" color="textMuted" style={styles.title}>
            Queued · {prompts.length}
          </Text>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            nestedScrollEnabled
            style={styles.scroller}
          >
            <View role="list" aria-label="Queued messages">
              {prompts.map((prompt) => (
                <QueueRow key={prompt.id} prompt={prompt} onEdit={() => setEditedPrompt(prompt)} />
              ))}
            </View>
          </ScrollView>
        </Card>
      )}
      {editedPrompt && <PromptEditor prompt={editedPrompt} onClose={() => setEditedPrompt(null)} />}
    </>
  );
}

function QueueRow({ prompt, onEdit }: { prompt: QueuedPrompt; onEdit: () => void }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const supportsSteering = useControls()?.supportsSteering;
  const sendNow = useCommand(host, 'prompt.sendNow');
  const withdraw = useCommand(host, 'prompt.withdraw');
  const promptKey = { sessionId, messageId: prompt.id };
  return (
    <View role="listitem" style={styles.row}>
      <Touchable label={`Edit ${prompt.text}`} onPress={onEdit} style={[styles.row, styles.prompt]}>
        {prompt.imageRef !== null && (
          <Icon icon={Image} label="Annotated snapshot" color="accent" size={16} />
        )}
        <Text variant="label" numberOfLines={2} style={styles.text}>
          {prompt.text}
        </Text>
        <Icon icon={Pencil} color="textMuted" size={14} />
      </Touchable>
      {supportsSteering && (
        <Button
          label="Send now"
          variant="plain"
          isCompact
          disabled={sendNow.isPending}
          onPress={() => sendNow.mutate(promptKey)}
        />
      )}
      <IconButton label="Remove from queue" icon={X} onPress={() => withdraw.mutate(promptKey)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  scroller: { maxHeight: 110 },
  row: { flexDirection: 'row', alignItems: 'center' },
  prompt: { flex: 1, gap: spacing.sm, paddingLeft: spacing.md, outlineOffset: -2 },
  text: { flexShrink: 1 },
});
