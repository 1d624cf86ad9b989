import type { Host } from '@voice-coding/client';
import type { Session } from '@voice-coding/protocol';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { spacing, Switch } from '../../design-system/index.ts';
import { useProjectItems } from '../../services/index.ts';
import { settingsStore, updateSettings } from '../../services/settings-store.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { DeleteSessionDialog } from './delete-session-dialog.tsx';
import { RenameSessionSheet } from './rename-session-sheet.tsx';
import { SessionRow } from './session-row.tsx';

const NO_SESSIONS = {
  icon: MessagesSquare,
  title: 'No sessions yet',
  message: 'Start one, then just say what you need.',
};
const NO_ACTIVE_SESSIONS = {
  icon: MessagesSquare,
  title: 'No active sessions',
  message: 'Turn off the filter to see the finished ones.',
};

interface SessionListProps {
  host: Host;
  projectId: string;
  selectedSessionId: string | undefined;
  onOpen: (session: Session) => void;
}

function compareByRecency(left: Session, right: Session): number {
  return (right.lastMessageAt ?? right.updatedAt) - (left.lastMessageAt ?? left.updatedAt);
}

export function SessionList({
  host,
  projectId,
  selectedSessionId,
  onOpen,
}: SessionListProps): ReactNode {
  const activeOnly = useStore(settingsStore, (settings) => settings.activeOnly);
  const { items: sessions, query } = useProjectItems(host.stores.sessions, projectId);
  const [sessionToRename, setSessionToRename] = useState<Session | null>(null);
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  const listedSessions = sessions
    .filter(({ status }) => !activeOnly || status !== 'finished')
    .sort(compareByRecency);

  return (
    <>
      {sessions.length > 0 && (
        <Switch
          label="Active only"
          value={activeOnly}
          onChange={(value) => updateSettings({ activeOnly: value })}
          style={styles.filter}
        />
      )}
      {listedSessions.length === 0 ? (
        <ScreenState
          host={host}
          query={query}
          empty={sessions.length > 0 ? NO_ACTIVE_SESSIONS : NO_SESSIONS}
        />
      ) : (
        <FlatList
          data={listedSessions}
          contentContainerStyle={styles.list}
          ListFooterComponent={
            query.isSuccess ? undefined : <ScreenState host={host} query={query} isInline />
          }
          renderItem={({ item }) => (
            <SessionRow
              host={host}
              session={item}
              isSelected={item.id === selectedSessionId}
              onOpen={onOpen}
              onRename={setSessionToRename}
              onDelete={setSessionToDelete}
            />
          )}
        />
      )}
      {sessionToRename && (
        <RenameSessionSheet
          host={host}
          session={sessionToRename}
          onClose={() => setSessionToRename(null)}
        />
      )}
      {sessionToDelete && (
        <DeleteSessionDialog
          host={host}
          session={sessionToDelete}
          onClose={() => setSessionToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: spacing.sm, paddingVertical: spacing.xs, paddingRight: spacing.sm },
  list: { gap: spacing.sm, padding: spacing.sm },
});
