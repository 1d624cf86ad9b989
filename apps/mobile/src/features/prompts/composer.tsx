import { sendMessage, type OutboxRefusal } from '@voice-coding/client';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Banner, createStyles, IconButton, radius, spacing } from '../../design-system/index.ts';
import { useCommand, useSession, useSessionScope } from '../../services/index.ts';
import { AttachMenu } from '../attachments/attach-menu.tsx';
import { PendingAttachments } from '../attachments/pending-attachments.tsx';
import { useIsPreparingAttachments } from '../attachments/prepare-attachments.ts';
import { ControlPills } from '../controls/control-pills.tsx';
import { ComposerInput } from './composer-input.tsx';
import { describeRefusal } from './describe-refusal.ts';
import { PathSuggestions } from './path-suggestions.tsx';
import { SlashSuggestions } from './slash-suggestions.tsx';
import { usePathCompletion } from './use-path-completion.ts';

interface ComposerProps {
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

export function Composer({ isFocused, onFocusChange }: ComposerProps): ReactNode {
  const styles = useStyles();
  const { host, sessionId } = useSessionScope();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const draft = useStore(host.drafts.texts, (texts) => texts.get(sessionId) ?? '');
  const hasAttachments = useStore(host.attachments.lists, (lists) => lists.has(sessionId));
  const isPreparingAttachments = useIsPreparingAttachments(sessionId);
  const [refusal, setRefusal] = useState<OutboxRefusal | null>(null);
  const pathCompletion = usePathCompletion(draft, applyCompletion);

  function setDraft(text: string): void {
    setRefusal(null);
    host.drafts.setDraft(sessionId, text);
  }

  function sendDraft(): void {
    // The store is read again, because two presses can arrive before the next render.
    const text = host.drafts.texts.getState().get(sessionId)?.trimEnd() ?? '';
    const isEmpty = text === '' && !host.attachments.lists.getState().has(sessionId);
    if (isEmpty || isPreparingAttachments) return;
    const result = sendMessage(host, { sessionId, text });
    if (result.ok) setDraft('');
    else setRefusal(result.reason);
  }

  function applyCompletion(text: string): void {
    setDraft(text);
    inputRef.current?.focus();
  }

  return (
    <>
      {refusal && (
        <Banner
          tone="warning"
          message={describeRefusal(refusal)}
          onDismiss={() => setRefusal(null)}
        />
      )}
      <SlashSuggestions draft={draft} onSelect={applyCompletion} />
      <PathSuggestions completion={pathCompletion} />
      <View style={[styles.card, isFocused && styles.focusedCard]}>
        <PendingAttachments />
        <ComposerInput
          {...pathCompletion.inputProps}
          ref={inputRef}
          interceptKey={pathCompletion.handleKey}
          value={draft}
          placeholder="Type a message"
          onChangeText={setDraft}
          onSend={sendDraft}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
        />
        <View style={styles.toolbar}>
          <AttachMenu />
          <ControlPills />
          <StopButton />
          <IconButton
            label="Send"
            icon={ArrowUp}
            variant="primary"
            disabled={isPreparingAttachments || (!hasAttachments && !/\S/.test(draft))}
            onPress={sendDraft}
          />
        </View>
      </View>
    </>
  );
}

function StopButton(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { status } = useSession();
  const cancel = useCommand(host, 'session.cancel');
  if (status !== 'running' && status !== 'awaitingApproval') return null;
  return (
    <IconButton
      label="Stop the agent"
      icon={Square}
      variant="danger"
      disabled={cancel.isPending}
      onPress={() => cancel.mutate({ sessionId })}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  focusedCard: { borderColor: colors.accent },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
}));
