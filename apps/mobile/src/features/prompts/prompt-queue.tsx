import type { QueuedPrompt } from '@voice-coding/protocol';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pause from 'lucide-react-native/icons/pause';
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
  showToast,
  spacing,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import { useCommand, useSessionScope } from '../../services/index.ts';
import { getAttachmentName } from '../attachments/attachment-text.ts';
import { useControls } from '../controls/use-controls.ts';
import { HeldQueueHeader } from './held-queue-header.tsx';
import { NOT_QUEUED_TEXT, PromptEditor } from './prompt-editor.tsx';

const ALREADY_RUNNING_TEXT =
  'Not removed: the agent already has this message. Stop the agent to cancel it.';

/** The messages that wait on the desktop for the running turn to end, or for the user to resume them. */
export function PromptQueue(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const queue = useStore(host.stores.promptQueues, (queues) => queues.get(sessionId));
  // Stored here, so that the editor keeps its text when the prompt leaves the queue.
  const [editedPrompt, setEditedPrompt] = useState<QueuedPrompt | null>(null);
  const prompts = queue?.prompts ?? [];
  const heldCount = prompts.filter(({ isHeld }) => isHeld).length;
  return (
    <>
      {prompts.length > 0 && (
        <Card style={styles.card}>
          {heldCount > 0 ? (
            <HeldQueueHeader heldCount={heldCount} queuedCount={prompts.length} />
          ) : (
            <Text variant="section" color="textMuted" style={styles.title}>
              Queued · {prompts.length}
            </Text>
          )}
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
      {editedPrompt && (
        <PromptEditor
          prompt={editedPrompt}
          isQueued={prompts.some(({ id }) => id === editedPrompt.id)}
          onClose={() => setEditedPrompt(null)}
        />
      )}
    </>
  );
}

function QueueRow({ prompt, onEdit }: { prompt: QueuedPrompt; onEdit: () => void }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const supportsSteering = useControls()?.supportsSteering;
  const isRunning = useStore(
    host.stores.turns,
    (turns) => turns.get(sessionId)?.state === 'running',
  );
  const sendNow = useCommand(host, 'prompt.sendNow');
  const withdraw = useCommand(host, 'prompt.withdraw', {
    onSuccess({ wasQueued, runningTurnId }) {
      if (!wasQueued) showToast(runningTurnId ? ALREADY_RUNNING_TEXT : NOT_QUEUED_TEXT, 'danger');
    },
  });
  const attachmentNames = prompt.attachments?.map(getAttachmentName).join(', ');
  const title = prompt.text || attachmentNames;
  const promptKey = { sessionId, messageId: prompt.id };
  return (
    <View role="listitem" style={styles.row}>
      <Touchable label={`Edit ${title}`} onPress={onEdit} style={[styles.row, styles.prompt]}>
        {prompt.isHeld && <Icon icon={Pause} label="On hold" color="warning" size={16} />}
        {attachmentNames && (
          <Icon icon={Paperclip} label={attachmentNames} color="accent" size={16} />
        )}
        <Text variant="label" numberOfLines={2} style={styles.text}>
          {title}
        </Text>
        <Icon icon={Pencil} color="textMuted" size={14} />
      </Touchable>
      {(!isRunning || supportsSteering) && (
        <Button
          label="Send now"
          variant="plain"
          isCompact
          disabled={sendNow.isPending}
          onPress={() => sendNow.mutate(promptKey)}
        />
      )}
      <IconButton
        label="Remove from queue"
        icon={X}
        disabled={withdraw.isPending}
        onPress={() => withdraw.mutate(promptKey)}
      />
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
