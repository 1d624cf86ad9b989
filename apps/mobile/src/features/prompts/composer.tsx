import { sendMessage, type OutboxRefusal } from '@voice-coding/client';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Image from 'lucide-react-native/icons/image';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  createStyles,
  IconButton,
  Pill,
  radius,
  spacing,
} from '../../design-system/index.ts';
import { useCommand, useSession, useSessionScope } from '../../services/index.ts';
import { ControlPills } from '../controls/control-pills.tsx';
import { ComposerInput } from './composer-input.tsx';
import { describeRefusal } from './describe-refusal.ts';
import { SlashSuggestions } from './slash-suggestions.tsx';

interface ComposerProps {
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

export function Composer({ isFocused, onFocusChange }: ComposerProps): ReactNode {
  const styles = useStyles();
  const { host, sessionId } = useSessionScope();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const draft = useStore(host.drafts.texts, (texts) => texts.get(sessionId) ?? '');
  const hasImage = useStore(host.attachments.images, (images) => images.has(sessionId));
  const [refusal, setRefusal] = useState<OutboxRefusal | null>(null);

  function setDraft(text: string): void {
    setRefusal(null);
    host.drafts.setDraft(sessionId, text);
  }

  function sendDraft(): void {
    // The store is read again, because two presses can arrive before the next render.
    const text = host.drafts.texts.getState().get(sessionId)?.trimEnd() ?? '';
    if (text === '' && !host.attachments.images.getState().has(sessionId)) return;
    const result = sendMessage(host, { sessionId, text });
    if (result.ok) setDraft('');
    else setRefusal(result.reason);
  }

  function completeCommand(text: string): void {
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
      <SlashSuggestions draft={draft} onSelect={completeCommand} />
      <View style={[styles.card, isFocused && styles.focusedCard]}>
        {hasImage && (
          <View style={styles.attachment}>
            <Pill
              label="Annotated snapshot"
              accessibilityLabel="Remove annotated snapshot"
              icon={Image}
              trailingIcon={X}
              color="accent"
              onPress={() => host.attachments.setImage(sessionId, null)}
            />
          </View>
        )}
        <ComposerInput
          ref={inputRef}
          value={draft}
          placeholder="Type a message"
          onChangeText={setDraft}
          onSend={sendDraft}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
        />
        <View style={styles.toolbar}>
          <ControlPills />
          <StopButton />
          <IconButton
            label="Send"
            icon={ArrowUp}
            variant="primary"
            disabled={!hasImage && !/\S/.test(draft)}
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
  attachment: {
    flexDirection: 'row',
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.md,
  },
}));
