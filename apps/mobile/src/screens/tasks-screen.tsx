import { useLocalSearchParams, Redirect } from 'expo-router';
import type { Host } from '@voice-coding/client';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, Header, Screen, spacing } from '../design-system/index.ts';
import { ConnectionBanner } from '../features/connection/connection-banner.tsx';
import { ScreenState } from '../features/connection/screen-state.tsx';
import { UnavailableScreen } from '../features/connection/unavailable-screen.tsx';
import { TaskList } from '../features/tasks/task-list.tsx';
import { NewTaskSheet } from '../features/tasks/task-sheet.tsx';
import { goBack } from '../navigation/navigation.ts';
import { useHost, useProjectItems } from '../services/index.ts';

const NO_TASKS = {
  icon: ListChecks,
  title: 'No tasks yet',
  message:
    'Add one here, or say “add to tasks” in a session. Agents can add and resolve tasks too.',
};

function ProjectTasks({ host, projectId }: { host: Host; projectId: string }): ReactNode {
  const projectName = useStore(host.stores.projects, (projects) => projects.get(projectId)?.name);
  const { items: tasks, query } = useProjectItems(host.stores.tasks, projectId);
  const [isCreating, setIsCreating] = useState(false);
  if (projectName === undefined) return <UnavailableScreen host={host} subject="Project" />;

  const newTaskButton = (
    <Button
      label="New task"
      icon={Plus}
      variant="primary"
      isCompact
      onPress={() => setIsCreating(true)}
      style={styles.newTaskButton}
    />
  );
  return (
    <Screen
      layout="column"
      header={
        <Header title="Tasks" subtitle={projectName} onBack={goBack} actions={newTaskButton} />
      }
    >
      {tasks.length > 0 && <ConnectionBanner host={host} style={styles.banner} />}
      {tasks.length > 0 ? (
        <TaskList host={host} tasks={tasks} query={query} />
      ) : (
        <ScreenState host={host} query={query} empty={NO_TASKS} />
      )}
      {isCreating && (
        <NewTaskSheet host={host} projectId={projectId} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}

export function TasksScreen(): ReactNode {
  const { hostId, projectId } = useLocalSearchParams<{ hostId: string; projectId: string }>();
  const host = useHost(hostId);
  return host ? <ProjectTasks host={host} projectId={projectId} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  newTaskButton: { marginRight: spacing.md },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
