import type { Host } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import {
  MAX_COLUMN_WIDTH,
  radius,
  spacing,
  StatusIndicator,
  Text,
} from '../../design-system/index.ts';
import { useHost, useItems, useVoiceStatus } from '../../services/index.ts';
import { getSessionIndicator } from '../sessions/session-status.ts';
import { LevelMeter } from './level-meter.tsx';
import { useCaption, useVoiceState } from './use-voice-state.ts';
import { VoiceStateControl, VoiceStateIcon } from './voice-state-control.tsx';

const MAX_CAPTION_LENGTH = 100;
/** A phone in a landscape car mount is lower than this. */
const MIN_PORTRAIT_HEIGHT = 560;

function SessionHeading({ host, sessionId }: { host: Host; sessionId: string }): ReactNode {
  const session = useStore(host.stores.sessions, (sessions) => sessions.get(sessionId));
  const questions = useItems(host.stores.questions);
  if (!session) return null;
  return (
    <View style={styles.session}>
      <Text role="heading" variant="title" isCentered numberOfLines={2}>
        {session.label}
      </Text>
      <StatusIndicator {...getSessionIndicator(session, questions)} />
    </View>
  );
}

/** The focused session's name and status, the voice state and the live caption, for reading from a distance. */
export function VoiceDisplay(): ReactNode {
  const session = useVoiceStatus(({ focus }) => focus.session);
  const host = useHost(session?.hostId ?? '');
  const { label, color, hint } = useVoiceState();
  const caption = useCaption(MAX_CAPTION_LENGTH);
  const isLandscape = useWindowDimensions().height < MIN_PORTRAIT_HEIGHT;
  return (
    <ScrollView contentContainerStyle={styles.display}>
      {host && session && <SessionHeading host={host} sessionId={session.sessionId} />}
      <View role="group" aria-label="Voice" style={[styles.voice, isLandscape && styles.row]}>
        <VoiceStateControl style={styles.state}>
          <VoiceStateIcon size={isLandscape ? 64 : 128} />
          <Text variant="title" color={color}>
            {label}
          </Text>
          <View style={styles.meter}>
            <LevelMeter height={24} />
          </View>
        </VoiceStateControl>
        <Text
          variant={caption ? 'heading' : 'body'}
          color={caption ? 'text' : 'textMuted'}
          isCentered
          numberOfLines={5}
          style={isLandscape ? styles.sideCaption : styles.caption}
        >
          {caption || (session ? hint : 'No session is open.')}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: spacing.xl,
  },
  session: { alignItems: 'center', gap: spacing.xs },
  voice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  row: { flexDirection: 'row' },
  state: { alignItems: 'center', gap: spacing.sm, borderRadius: radius.panel },
  meter: { width: 220 },
  caption: { minHeight: 130, maxWidth: '100%' },
  sideCaption: { flex: 1 },
});
