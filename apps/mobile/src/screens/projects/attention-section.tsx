import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Section } from '../../design-system/index.ts';
import type { RowTracker } from '../../features/lists/row-tracker.ts';
import { GROUP_TITLES, type SessionEntry } from '../../features/sessions/session-entries.ts';
import { SessionRow } from '../../features/sessions/session-row.tsx';
import { useHosts } from '../../services/index.ts';

/** More would push the projects off a phone's screen. */
const INITIAL_ROW_COUNT = 3;
const ROWS_PER_EXPANSION = 10;

interface AttentionSectionProps {
  group: 'blocked' | 'unread';
  entries: SessionEntry[];
  getRowProps: RowTracker['getRowProps'];
  onOpen: (entry: SessionEntry) => void;
}

function AttentionRow({ entry, onPress }: { entry: SessionEntry; onPress: () => void }): ReactNode {
  const { host, session } = entry;
  const project = useStore(host.stores.projects, (projects) => projects.get(session.projectId));
  const hostName = useHosts().length > 1 && host.record.getState().name;
  const origin = [project?.name, hostName].filter(Boolean).join(' · ');
  return <SessionRow entry={entry} origin={origin} onPress={onPress} />;
}

/** The sessions of one group, from every project of every host. */
export function AttentionSection({
  group,
  entries,
  getRowProps,
  onOpen,
}: AttentionSectionProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const groupEntries = entries.filter((entry) => entry.group === group);
  if (groupEntries.length === 0) return null;

  const hiddenCount = groupEntries.length - rowCount;
  return (
    <Section title={GROUP_TITLES[group]}>
      {groupEntries.slice(0, rowCount).map((entry) => (
        <View key={entry.session.id} {...getRowProps(entry.session.id)}>
          <AttentionRow entry={entry} onPress={() => onOpen(entry)} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${hiddenCount})`}
          variant="plain"
          isCompact
          onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
        />
      )}
    </Section>
  );
}
