import type { Host } from '@voice-coding/client';
import { createUuid, MAX_TASK_TEXT_LENGTH, type Task } from '@voice-coding/protocol';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  FormSheet,
  Switch,
  TextField,
} from '../../design-system/index.ts';
import { useCommand, useServices } from '../../services/index.ts';

const TEXT_FIELD_PROPS = { multiline: true, maxLength: MAX_TASK_TEXT_LENGTH };

interface TaskSheetProps {
  host: Host;
  onClose: () => void;
}

export function NewTaskSheet({
  host,
  projectId,
  onClose,
}: TaskSheetProps & { projectId: string }): ReactNode {
  const { random } = useServices();
  const [description, setDescription] = useState('');
  // One id per sheet, so that a double tap or a retry adds one task.
  const [commandId] = useState(() => createUuid(random));
  const createTask = useCommand(host, 'task.create', { commandId, onSuccess: onClose });
  const hasDescription = description.trim() !== '';
  const footer = (
    <Button
      label="Add task"
      variant="primary"
      disabled={!hasDescription}
      isLoading={createTask.isPending}
      onPress={() => createTask.mutate({ projectId, description })}
    />
  );
  return (
    <FormSheet title="New task" hasUnsavedInput={hasDescription} footer={footer} onClose={onClose}>
      <TextField
        {...TEXT_FIELD_PROPS}
        label="Description"
        autoFocus
        value={description}
        onChangeText={setDescription}
      />
    </FormSheet>
  );
}

export function EditTaskSheet({ host, task, onClose }: TaskSheetProps & { task: Task }): ReactNode {
  // Only edited fields are sent, so that a concurrent change to another field survives.
  const [edits, setEdits] = useState<Partial<Pick<Task, 'description' | 'resolution' | 'state'>>>(
    {},
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const editTask = useCommand(host, 'task.edit', { onSuccess: onClose });
  const deleteTask = useCommand(host, 'task.delete', { onSuccess: onClose });
  const { id, description, resolution, state } = { ...task, ...edits };
  const hasDescription = description.trim() !== '';

  const footer = (
    <ButtonRow>
      <Button label="Delete" variant="danger" onPress={() => setIsConfirmingDelete(true)} />
      <Button
        label="Save"
        variant="primary"
        disabled={!hasDescription}
        isLoading={editTask.isPending}
        onPress={() => editTask.mutate({ id, ...edits })}
      />
    </ButtonRow>
  );
  return (
    <>
      <FormSheet
        title="Edit task"
        hasUnsavedInput={Object.keys(edits).length > 0}
        footer={footer}
        onClose={onClose}
      >
        <TextField
          {...TEXT_FIELD_PROPS}
          label="Description"
          value={description}
          onChangeText={(text) => setEdits({ ...edits, description: text })}
          error={hasDescription ? null : 'Say what needs to be done.'}
        />
        <TextField
          {...TEXT_FIELD_PROPS}
          label="Resolution"
          placeholder="What was done"
          value={resolution ?? ''}
          onChangeText={(text) => setEdits({ ...edits, resolution: text })}
        />
        <Card>
          <Switch
            label="Resolved"
            value={state === 'resolved'}
            onChange={(isResolved) =>
              setEdits({ ...edits, state: isResolved ? 'resolved' : 'open' })
            }
          />
        </Card>
      </FormSheet>
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this task?"
          message="It will be removed from every device."
          confirmLabel="Delete task"
          isDestructive
          isLoading={deleteTask.isPending}
          onConfirm={() => deleteTask.mutate({ id })}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
