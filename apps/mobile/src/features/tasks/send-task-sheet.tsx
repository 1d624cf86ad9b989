import { sendMessage, type Host } from '@voice-coding/client';
import type { Task } from '@voice-coding/protocol';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  ListRow,
  Section,
  Sheet,
  showToast,
  StatusIndicator,
  Text,
} from '../../design-system/index.ts';
import { selectTab } from '../../navigation/layout-store.ts';
import { openSession } from '../../navigation/navigation.ts';
import { useProjectItems } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { ListContainer } from '../lists/list-container.tsx';
import { useStableList } from '../lists/use-stable-list.ts';
import { describeOutboxRefusal } from '../prompts/describe-refusal.ts';
import { useSessionEntries } from '../sessions/use-session-entries.ts';

const NO_SESSIONS = {
  icon: MessagesSquare,
  title: 'This project has no sessions yet',
  message: 'Start one, then send the task to it.',
};

interface SendTaskSheetProps {
  host: Host;
  task: Task;
  onClose: () => void;
}

function formatTaskPrompt({ id, description }: Task): string {
  return `${description}\n\nWhen this is done, call resolve_task with the id ${id}.`;
}

export function SendTaskSheet({ host, task, onClose }: SendTaskSheetProps): ReactNode {
  const { items: sessions, query } = useProjectItems(host.stores.sessions, task.projectId);
  const {
    items: entries,
    containerProps,
    getRowProps,
    isPressStale,
  } = useStableList(useSessionEntries(host, sessions));

  function sendTask(sessionId: string): void {
    if (isPressStale()) return;
    const result = sendMessage(host, { sessionId, text: formatTaskPrompt(task) });
    if (result.ok) {
      onClose();
      selectTab(sessionId, 'chat');
      openSession({ hostId: host.id, sessionId });
    } else showToast(describeOutboxRefusal(result.reason), 'danger');
  }

  return (
    <Sheet title="Send to a session" onClose={onClose}>
      <Text color="textSecondary" numberOfLines={3}>
        {task.description}
      </Text>
      {sessions.length > 0 && (
        <ListContainer {...containerProps}>
          <Section title="Sessions">
            {entries.map(({ session, indicator }) => (
              <View key={session.id} {...getRowProps(session.id)}>
                <ListRow
                  title={session.label}
                  subtitle={<StatusIndicator {...indicator} />}
                  accessibilityLabel={`${session.label}, ${indicator.label}`}
                  onPress={() => sendTask(session.id)}
                />
              </View>
            ))}
          </Section>
        </ListContainer>
      )}
      {(sessions.length === 0 || !query.isSuccess) && (
        <ScreenState host={host} query={query} empty={NO_SESSIONS} isInline={sessions.length > 0} />
      )}
    </Sheet>
  );
}
