import { sendMessage, type Host } from '@voice-coding/client';
import type { Task } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import {
  ListRow,
  Section,
  Sheet,
  showToast,
  StatusIndicator,
  Text,
} from '../../design-system/index.ts';
import { openSession } from '../../navigation/navigation.ts';
import { useItems, useProjectItems } from '../../services/index.ts';
import { UnloadedState } from '../connection/unloaded-state.tsx';
import { describeRefusal } from '../prompts/describe-refusal.ts';
import { getSessionIndicator } from '../sessions/session-status.ts';

interface SendTaskSheetProps {
  host: Host;
  task: Task;
  onClose: () => void;
}

function formatTaskPrompt({ id, description }: Task): string {
  return `${description}\n\nWhen this is done, call resolve_task with the id ${id}.`;
}

export function SendTaskSheet({ host, task, onClose }: SendTaskSheetProps): ReactNode {
  const { items: sessions, isLoaded } = useProjectItems(host.stores.sessions, task.projectId);
  const questions = useItems(host.stores.questions);

  function sendTask(sessionId: string): void {
    const result = sendMessage(host, { sessionId, text: formatTaskPrompt(task) });
    if (result.ok) {
      onClose();
      openSession({ hostId: host.id, sessionId });
    } else showToast(describeRefusal(result.reason), 'danger');
  }

  return (
    <Sheet title="Send to a session" onClose={onClose}>
      <Text color="textSecondary" numberOfLines={3}>
        {sessions.length > 0 || !isLoaded
          ? task.description
          : 'This project has no sessions yet. Start one, then send the task to it.'}
      </Text>
      {sessions.length > 0 && (
        <Section title="Sessions">
          {sessions.map((session) => {
            const indicator = getSessionIndicator(session, questions);
            return (
              <ListRow
                key={session.id}
                title={session.label}
                subtitle={<StatusIndicator {...indicator} />}
                accessibilityLabel={`${session.label}, ${indicator.label}`}
                onPress={() => sendTask(session.id)}
              />
            );
          })}
        </Section>
      )}
      {!isLoaded && <UnloadedState host={host} />}
    </Sheet>
  );
}
