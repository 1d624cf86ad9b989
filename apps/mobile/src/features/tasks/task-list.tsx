import { FlashList } from '@shopify/flash-list';
import type { Host } from '@voice-coding/client';
import type { Task } from '@voice-coding/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text } from '../../design-system/index.ts';
import { useCommand, type LoadStatus } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { ListContainer } from '../lists/list-container.tsx';
import { useStableList } from '../lists/use-stable-list.ts';
import { SendTaskSheet } from './send-task-sheet.tsx';
import { TaskRow } from './task-row.tsx';
import { EditTaskSheet } from './task-sheet.tsx';

interface TaskListProps {
  host: Host;
  tasks: Task[];
  query: LoadStatus;
}

type TaskListItem = Task | { id: string; title: string };

function createSection(name: string, tasks: Task[]): TaskListItem[] {
  return tasks.length > 0 ? [{ id: name, title: `${name} · ${tasks.length}` }, ...tasks] : [];
}

/** Open tasks, newest first, and then resolved ones, most recently updated first. */
function getListItems(tasks: Task[]): TaskListItem[] {
  const openTasks = tasks.filter((task) => task.state === 'open').reverse();
  const resolvedTasks = tasks
    .filter((task) => task.state === 'resolved')
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return [...createSection('Open', openTasks), ...createSection('Resolved', resolvedTasks)];
}

export function TaskList({ host, tasks, query }: TaskListProps): ReactNode {
  const [sheet, setSheet] = useState<{ kind: 'edit' | 'send'; task: Task } | null>(null);
  const editTask = useCommand(host, 'task.edit');
  const { items, containerProps, getRowProps, isPressStale } = useStableList(tasks);
  const getLatestTask = (task: Task): Task => tasks.find(({ id }) => id === task.id) ?? task;

  function renderItem({ item }: { item: TaskListItem }): ReactElement {
    if ('title' in item) {
      return (
        <Text
          role="heading"
          aria-level={2}
          variant="section"
          color="textMuted"
          style={styles.heading}
        >
          {item.title}
        </Text>
      );
    }
    // The checkbox changes at once, while the row's position and text are deferred.
    const { id, state } = getLatestTask(item);
    const toggledState = state === 'open' ? 'resolved' : 'open';
    return (
      <View {...getRowProps(id)}>
        <TaskRow
          task={{ ...item, state }}
          onToggle={() => isPressStale() || editTask.mutate({ id, state: toggledState })}
          onEdit={() => isPressStale() || setSheet({ kind: 'edit', task: item })}
          onSend={() => isPressStale() || setSheet({ kind: 'send', task: item })}
        />
      </View>
    );
  }

  const TaskSheet = sheet?.kind === 'edit' ? EditTaskSheet : SendTaskSheet;
  return (
    <>
      <ListContainer {...containerProps} style={styles.container}>
        <FlashList
          data={getListItems(items)}
          renderItem={renderItem}
          keyExtractor={(item) => item.id}
          getItemType={(item) => ('title' in item ? 'heading' : 'task')}
          ListFooterComponent={
            query.isSuccess ? undefined : <ScreenState host={host} query={query} isInline />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      </ListContainer>
      {sheet && (
        <TaskSheet host={host} task={getLatestTask(sheet.task)} onClose={() => setSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
