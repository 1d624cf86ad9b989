import type { Host } from '@voice-coding/client';
import type { Session } from '@voice-coding/protocol';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { useStore } from 'zustand';
import {
  createStyles,
  Menu,
  radius,
  spacing,
  SwipeToDelete,
  Switch,
  Text,
} from '../../design-system/index.ts';
import { useCommandQuery, useItems, useProjectItems } from '../../services/index.ts';
import { settingsStore, updateSettings } from '../../services/settings-store.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { ListContainer } from '../lists/list-container.tsx';
import { useStableList } from '../lists/use-stable-list.ts';
import { DeleteSessionDialog } from './delete-session-dialog.tsx';
import { RenameSessionSheet } from './rename-session-sheet.tsx';
import { GROUP_TITLES, type SessionEntry } from './session-entries.ts';
import { SessionRow } from './session-row.tsx';
import { useSessionEntries } from './use-session-entries.ts';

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

export function SessionList({
  host,
  projectId,
  selectedSessionId,
  onOpen,
}: SessionListProps): ReactNode {
  const styles = useStyles();
  const activeOnly = useStore(settingsStore, (settings) => settings.activeOnly);
  const { items: sessions, query } = useProjectItems(host.stores.sessions, projectId);
  const agentList = useCommandQuery(host, 'agent.list', {}, { staleTime: Infinity });
  const cachedAgents = useItems(host.stores.customAgents);
  const agents = agentList.data?.agents ?? cachedAgents;
  const [dialog, setDialog] = useState<{ kind: 'rename' | 'delete'; session: Session }>();
  const list = useStableList(useSessionEntries(host, sessions));
  const entries = list.items.filter(({ session }) => !activeOnly || session.status !== 'finished');

  function renderEntry({ item: entry, index }: ListRenderItemInfo<SessionEntry>): ReactElement {
    const { session, group } = entry;
    const isFirst = entries[index - 1]?.group !== group;
    const isLast = entries[index + 1]?.group !== group;
    const confirmDeletion = (): void => setDialog({ kind: 'delete', session });
    const menuItems = [
      { label: 'Rename', icon: Pencil, onSelect: () => setDialog({ kind: 'rename', session }) },
      { label: 'Delete', icon: Trash, isDestructive: true, onSelect: confirmDeletion },
    ];
    return (
      <>
        {isFirst && (
          <Text
            role="heading"
            aria-level={2}
            variant="section"
            color={group === 'blocked' ? 'warning' : 'textMuted'}
            style={[styles.heading, index > 0 && styles.laterHeading]}
          >
            {GROUP_TITLES[group]}
          </Text>
        )}
        <View
          {...list.getRowProps(session.id)}
          style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
        >
          <SwipeToDelete onDelete={() => list.isPressStale() || confirmDeletion()}>
            <SessionRow
              entry={entry}
              origin={agents.find(({ id }) => id === session.agentId)?.name ?? session.agentId}
              isSelected={session.id === selectedSessionId}
              menu={<Menu label={`Actions for ${session.label}`} items={menuItems} />}
              onPress={() => list.isPressStale() || onOpen(session)}
            />
          </SwipeToDelete>
        </View>
      </>
    );
  }

  const filter = (
    <Switch
      label="Active only"
      value={activeOnly}
      onChange={(value) => updateSettings({ activeOnly: value })}
      style={styles.filter}
    />
  );
  const SessionDialog = dialog?.kind === 'rename' ? RenameSessionSheet : DeleteSessionDialog;
  return (
    <>
      <ListContainer {...list.containerProps} style={styles.container}>
        <FlatList
          data={entries}
          keyExtractor={({ session }) => session.id}
          renderItem={renderEntry}
          windowSize={5}
          contentContainerStyle={styles.list}
          ListHeaderComponent={list.items.length > 0 ? filter : undefined}
          ListEmptyComponent={
            <ScreenState
              host={host}
              query={query}
              empty={list.items.length > 0 ? NO_ACTIVE_SESSIONS : NO_SESSIONS}
            />
          }
          ListFooterComponent={
            query.isSuccess || entries.length === 0 ? undefined : (
              <ScreenState host={host} query={query} isInline />
            )
          }
        />
      </ListContainer>
      {dialog && (
        <SessionDialog host={host} session={dialog.session} onClose={() => setDialog(undefined)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  filter: { marginBottom: spacing.xs, paddingVertical: 0, paddingHorizontal: spacing.sm },
  container: { flex: 1 },
  list: { flexGrow: 1, padding: spacing.sm, paddingTop: 0 },
  heading: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.lg },
  row: { overflow: 'hidden', borderWidth: 1, borderBottomWidth: 0, borderColor: colors.border },
  firstRow: { borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
}));
