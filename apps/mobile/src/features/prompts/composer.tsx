import { sendMessage, type OutboxRefusal } from '@voice-coding/client';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  createStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  scaleWithFontSize,
  spacing,
  useIsLandscapePhone,
  useIsWideWindow,
} from '../../design-system/index.ts';
import {
  useAcceptsInput,
  useCommand,
  useIsConnected,
  useSession,
  useSessionScope,
} from '../../services/index.ts';
import { AttachMenu } from '../attachments/attach-menu.tsx';
import { PendingAttachments } from '../attachments/pending-attachments.tsx';
import { useIsPreparingAttachments } from '../attachments/prepare-attachments.ts';
import { hasRunningTurn } from '../sessions/session-status.ts';
import { ComposerInput } from './composer-input.tsx';
import { describeOutboxRefusal } from './describe-refusal.ts';
import { PathSuggestions } from './path-suggestions.tsx';
import { SlashSuggestions } from './slash-suggestions.tsx';
import { usePathCompletion } from './use-path-completion.ts';

/** Fits the placeholder and two buttons, at the default font size. */
export const MIN_FIELD_WIDTH = 170;
/** On a phone, a longer draft takes the field's whole width, above the buttons. */
const MAX_INLINE_DRAFT_LENGTH = 16;

interface ComposerProps {
  /** Before the caption and the field. */
  leading: ReactNode;
  /** Above the field. */
  caption: ReactNode;
  /** After the field, until a message needs the width. */
  trailing: ReactNode;
}

export function Composer({ leading, caption, trailing }: ComposerProps): ReactNode {
  const styles = useStyles();
  const { host, sessionId } = useSessionScope();
  const session = useSession();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const draft = useStore(host.drafts.texts, (texts) => texts.get(sessionId) ?? '');
  const hasAttachments = useStore(host.attachments.lists, (lists) => lists.has(sessionId));
  const isPreparingAttachments = useIsPreparingAttachments(sessionId);
  const [refusal, setRefusal] = useState<OutboxRefusal | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const pathCompletion = usePathCompletion(draft, applyCompletion);
  const isLandscapePhone = useIsLandscapePhone();
  const isNarrow = !useIsWideWindow() && !isLandscapePhone;
  const hasContent = draft !== '' || hasAttachments || isPreparingAttachments;

  // A delivery or the removal of an attachment can end the cause of a refusal.
  useEffect(() => {
    if (!refusal) return;
    const subscriptions = [
      host.outbox.entries.subscribe((entries, previousEntries) => {
        if (entries.length < previousEntries.length) setRefusal(null);
      }),
      host.attachments.lists.subscribe(() => setRefusal(null)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [host, refusal]);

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
          message={describeOutboxRefusal(refusal)}
          onDismiss={() => setRefusal(null)}
        />
      )}
      <SlashSuggestions draft={draft} onSelect={applyCompletion} />
      <PathSuggestions completion={pathCompletion} />
      <PendingAttachments />
      <View style={styles.bar}>
        <View style={styles.leading}>{leading}</View>
        <View style={styles.column}>
          <View style={styles.caption}>{caption}</View>
          <View style={styles.row}>
            <View style={[styles.field, isFocused && styles.focusedField]}>
              <ComposerInput
                {...pathCompletion.inputProps}
                inputRef={inputRef}
                interceptKey={pathCompletion.handleKey}
                value={draft}
                placeholder="Message"
                isFullWidth={isNarrow && draft.length > MAX_INLINE_DRAFT_LENGTH}
                onChangeText={setDraft}
                onSend={sendDraft}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
              />
              <AttachMenu />
              {hasRunningTurn(session) && <StopButton />}
              {hasContent && (
                <IconButton
                  label="Send"
                  icon={ArrowUp}
                  variant="primary"
                  disabled={isPreparingAttachments || (!hasAttachments && !/\S/.test(draft))}
                  onPress={sendDraft}
                  style={styles.sendButton}
                />
              )}
            </View>
            {!hasContent && <View style={styles.trailing}>{trailing}</View>}
          </View>
        </View>
      </View>
    </>
  );
}

function StopButton(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const acceptsInput = useAcceptsInput();
  const isConnected = useIsConnected(host);
  const cancel = useCommand(host, 'session.cancel');
  return (
    <IconButton
      label="Stop the agent"
      icon={CircleStop}
      color="danger"
      disabled={!acceptsInput || !isConnected || cancel.isPending}
      onPress={() => cancel.mutate({ sessionId })}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: spacing.sm },
  leading: { paddingTop: 6 },
  column: { flex: 1, gap: spacing.xs },
  caption: { paddingLeft: spacing.xs },
  // `trailing` wraps where the field would have no room for its placeholder.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scaleWithFontSize(MIN_FIELD_WIDTH, 2),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: MIN_TOUCH_SIZE / 2,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.border,
    backgroundColor: colors.surface,
  },
  sendButton: { borderWidth: spacing.xs, borderColor: colors.surface },
  focusedField: { outlineColor: colors.accent },
  trailing: { flexDirection: 'row', maxWidth: '100%' },
}));
