import { useEffect, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useStore } from 'zustand';
import {
  applyOpacity,
  Card,
  createStyles,
  formatTimestamp,
  spacing,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import { selectTab } from '../../navigation/layout-store.ts';
import { openSession } from '../../navigation/navigation.ts';
import { useServices } from '../../services/index.ts';
import type { HostSearchResult } from './use-message-search.ts';

const AUTHORS = { user: 'You', agent: 'Agent', tool: 'Tool', system: 'Notice' } as const;

export function SearchResultRow({ result }: { result: HostSearchResult }): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const { host, sessionId, position, role, createdAt, excerpt } = result;
  const session = useStore(host.stores.sessions, (sessions) => sessions.get(sessionId));
  const project = useStore(host.stores.projects, (items) => items.get(session?.projectId ?? ''));
  const isMissing = !session;
  useEffect(() => {
    if (isMissing) return host.stores.openSession(sessionId);
  }, [host, isMissing, sessionId]);
  if (isMissing) return null;

  const time = formatTimestamp(createdAt, clock.now());
  const origin = [AUTHORS[role], project?.name, host.record.getState().name].join(' · ');

  function openResult(): void {
    const terms = excerpt.filter(({ isMatch }) => isMatch).map(({ text }) => text);
    void host.stores.messages.getHistory(sessionId).jumpTo(position, terms);
    selectTab(sessionId, 'chat');
    openSession({ hostId: host.id, sessionId });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${session.label}, ${time}: ${excerpt.map(({ text }) => text).join('')}, ${origin}`}
        onPress={openResult}
        style={styles.content}
      >
        <View style={styles.heading}>
          <Text variant="label" isBold numberOfLines={1} style={styles.label}>
            {session.label}
          </Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </View>
        <Text variant="label" color="textSecondary" numberOfLines={4}>
          {excerpt.map(({ text, isMatch }, index) => (
            <NativeText key={index} style={isMatch && styles.match}>
              {text.replace(/\s+/g, ' ')}
            </NativeText>
          ))}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {origin}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { gap: spacing.xs, padding: spacing.md, outlineOffset: -2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  match: {
    backgroundColor: applyOpacity(colors.warning, 0.24),
    color: colors.text,
    fontWeight: '600',
  },
}));
