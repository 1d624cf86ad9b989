import type { Host } from '@voice-coding/client';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_COLUMN_WIDTH, spacing, Text, useIsLandscapePhone } from '../../design-system/index.ts';
import { useHost, useVoiceStatus } from '../../services/index.ts';
import { ConnectionIndicator } from '../connection/connection-indicator.tsx';
import { LevelMeter } from './level-meter.tsx';
import { SessionSummary } from './session-summary.tsx';
import { useCaption, useVoiceState } from './use-voice-state.ts';
import { VoiceButton } from './voice-button.tsx';

const MAX_CAPTION_LENGTH = 70;
const CAPTION_LINE_COUNT = 3;
/** In a lower window the button is smaller, and precedes the summary, which could push it off screen. */
const MIN_TALL_WINDOW_HEIGHT = 700;

function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}

function VoiceState({ hasSession }: { hasSession: boolean }): ReactNode {
  const { label, color, hint, hasLevel } = useVoiceState();
  const caption = useCaption(MAX_CAPTION_LENGTH);
  const isQuestion = useVoiceStatus(({ followUpQuestion }) => followUpQuestion === caption);
  const isTall = useIsTallWindow();
  return (
    <View role="group" aria-label="Voice" style={styles.voice}>
      <View style={[styles.state, !isTall && styles.row]}>
        <VoiceButton size={isTall ? 128 : 72} />
        <View style={styles.label}>
          <Text variant="title" color={color}>
            {label}
          </Text>
          <View style={!hasLevel && styles.invisible}>
            <LevelMeter segmentCount={isTall ? 24 : 16} height={20} />
          </View>
        </View>
      </View>
      <Text
        variant={caption ? 'heading' : 'body'}
        color={caption ? 'text' : 'textMuted'}
        isCentered
        numberOfLines={isQuestion ? undefined : CAPTION_LINE_COUNT}
        style={styles.caption}
      >
        {caption || (hasSession ? hint : 'No session is open.')}
      </Text>
    </View>
  );
}

function SessionState({ host, sessionId }: { host: Host; sessionId: string }): ReactNode {
  const session = useStore(host.stores.sessions, (sessions) => sessions.get(sessionId));
  const isLandscape = useIsLandscapePhone();
  if (!session) return null;
  return (
    <View style={[styles.session, isLandscape && styles.column]}>
      <View style={styles.heading}>
        <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {session.label}
        </Text>
        <ConnectionIndicator host={host} />
      </View>
      <SessionSummary host={host} session={session} />
    </View>
  );
}

/** The focused session, its connection and the voice state, for reading from a distance. */
export function VoiceDisplay({ children }: { children?: ReactNode }): ReactNode {
  const session = useVoiceStatus(({ focus }) => focus.session);
  const host = useHost(session?.hostId ?? '');
  const isLandscape = useIsLandscapePhone();
  const isTall = useIsTallWindow();
  const sessionState = host && session && (
    <SessionState host={host} sessionId={session.sessionId} />
  );
  const voiceState = <VoiceState hasSession={session !== null} />;
  if (isLandscape) {
    return (
      <ScrollView contentContainerStyle={[styles.display, styles.row]}>
        {sessionState}
        <View style={styles.column}>
          {voiceState}
          {children}
        </View>
      </ScrollView>
    );
  }
  return (
    <>
      <ScrollView contentContainerStyle={styles.display}>
        {isTall && sessionState}
        {voiceState}
        {!isTall && sessionState}
      </ScrollView>
      <View style={styles.footer}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  session: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
  voice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  state: { alignItems: 'center', gap: spacing.lg },
  label: { alignItems: 'center', gap: spacing.sm },
  invisible: { opacity: 0 },
  // The minimum height keeps the button still while the caption changes its length.
  caption: { minHeight: 26 * CAPTION_LINE_COUNT, maxWidth: '100%' },
});
