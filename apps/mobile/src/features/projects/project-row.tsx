import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow, spacing, StatusIndicator, Text } from '../../design-system/index.ts';
import type { ProjectKey } from '../../navigation/navigation.ts';
import { useIsOffline, useItems, useKnownProjectItems } from '../../services/index.ts';
import { summarizeSessions } from '../sessions/session-status.ts';
import type { HostProject } from './use-all-projects.ts';

interface ProjectRowProps extends HostProject {
  onOpen: (key: ProjectKey) => void;
}

export function ProjectRow({ host, project, onOpen }: ProjectRowProps): ReactNode {
  const { items: sessions, isLoaded } = useKnownProjectItems(host.stores.sessions, project.id);
  const questions = useItems(host.stores.questions);
  const indicators = summarizeSessions(sessions, questions, isLoaded, useIsOffline(host));
  const unreadCount = sessions.filter(({ unread }) => unread).length;
  const descriptions = [...indicators.map(({ label }) => label), project.path];
  if (unreadCount > 0) descriptions.push(`${unreadCount} unread`);

  return (
    <ListRow
      title={project.name}
      accessibilityLabel={[project.name, ...descriptions].join(', ')}
      onPress={() => onOpen({ hostId: host.id, projectId: project.id })}
      subtitle={
        <>
          <View style={styles.indicators}>
            {indicators.map((indicator) => (
              <StatusIndicator key={indicator.label} {...indicator} />
            ))}
          </View>
          <Text variant="code" color="textMuted" numberOfLines={1} ellipsizeMode="head">
            {project.path}
          </Text>
        </>
      }
      accessory={
        <View style={styles.accessory}>
          {unreadCount > 0 && (
            <>
              <Icon icon={BellRing} color="warning" size={18} />
              <Text variant="code" color="warning" isBold>
                {unreadCount}
              </Text>
            </>
          )}
          <Icon icon={ChevronRight} color="textMuted" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicators: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
