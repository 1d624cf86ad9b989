import { FlashList } from '@shopify/flash-list';
import type { Host } from '@voice-coding/client';
import type { Task } from '@voice-coding/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, Text } from '../../design-system/index.ts';
import { useCommand, type LoadStatus } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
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
    return (
      <TaskRow
        task={item}
        onToggle={() =>
          editTask.mutate({ id: item.id, state: item.state === 'open' ? 'resolved' : 'open' })
        }
        onEdit={() => setSheet({ kind: 'edit', task: item })}
        onSend={() => setSheet({ kind: 'send', task: item })}
      />
    );
  }

  const TaskSheet = sheet?.kind === 'edit' ? EditTaskSheet : SendTaskSheet;
  return (
    <>
      <FlashList
        data={getListItems(tasks)}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(item) => ('title' in item ? 'heading' : 'task')}
        ListFooterComponent={
          query.isSuccess ? undefined : <ScreenState host={host} query={query} isInline />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      {sheet && (
        <TaskSheet
          host={host}
          task={tasks.find((task) => task.id === sheet.task.id) ?? sheet.task}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
