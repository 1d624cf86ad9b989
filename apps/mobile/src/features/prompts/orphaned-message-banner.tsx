import type { Host } from '@voice-coding/client';
import { summarizeAttachment } from '@voice-coding/protocol';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner, showToast } from '../../design-system/index.ts';
import { useIsConnected } from '../../services/index.ts';
import { getAttachmentName } from '../attachments/attachment-text.ts';
import { describeOutboxRefusal } from './describe-refusal.ts';

const MAX_EXCERPT_LENGTH = 120;

interface OrphanedMessageBannerProps {
  host: Host;
  /** The visible session, to which the user can send the message instead. */
  sessionId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Offers the oldest undelivered message whose session was deleted, which no chat shows. */
export function OrphanedMessageBanner({
  host,
  sessionId,
  style,
}: OrphanedMessageBannerProps): ReactNode {
  const { outbox, stores } = host;
  const entries = useStore(outbox.entries);
  const entry = useStore(stores.sessions, (sessions) =>
    entries.find((item) => item.state === 'notDelivered' && !sessions.has(item.sessionId)),
  );
  const areSessionsLoaded = useStore(stores.sessions.unloadedProjectIds, (ids) => ids.size === 0);
  const isConnected = useIsConnected(host);
  const isFocused = useIsFocused();
  if (!entry || !areSessionsLoaded || !isConnected || !isFocused) return null;
  const { id, text, attachments, spoken } = entry;

  function resendMessage(targetId: string): void {
    const result = outbox.send({ sessionId: targetId, text, attachments, spoken });
    if (result.ok) outbox.discard(id);
    else showToast(describeOutboxRefusal(result.reason), 'danger');
  }

  const title =
    text || (attachments ?? []).map(summarizeAttachment).map(getAttachmentName).join(', ');
  const excerpt =
    title.length > MAX_EXCERPT_LENGTH ? `${title.slice(0, MAX_EXCERPT_LENGTH)}…` : title;
  return (
    <Banner
      tone="warning"
      message="Not delivered: its session was deleted"
      detail={sessionId ? `“${excerpt}”` : `“${excerpt}” Open a session to send it there.`}
      actions={[
        ...(sessionId ? [{ label: 'Send here', onPress: () => resendMessage(sessionId) }] : []),
        { label: 'Discard', onPress: () => outbox.discard(id) },
      ]}
      style={style}
    />
  );
}
