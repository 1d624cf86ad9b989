import type { Host } from '@voice-coding/client';
import { MAX_TASK_TEXT_LENGTH, type Task } from '@voice-coding/protocol';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  FormSheet,
  Switch,
  TextField,
} from '../../design-system/index.ts';
import { useCommand, useDraft, useFormCommand } from '../../services/index.ts';

const TEXT_FIELD_PROPS = { multiline: true, maxLength: MAX_TASK_TEXT_LENGTH };

const TEXT_FIELD_NAMES = ['description', 'resolution'] as const;

type TaskTexts = Partial<Pick<Task, (typeof TEXT_FIELD_NAMES)[number]>>;

interface TaskDraft {
  /** Only edited fields are sent, so that a concurrent change to another field survives. */
  edits: TaskTexts & Partial<Pick<Task, 'state'>>;
  /** Each edited text as it was before its first edit. */
  base: TaskTexts;
}

const isWithinLimit = (text: string | null): boolean => (text ?? '').length <= MAX_TASK_TEXT_LENGTH;

interface TaskSheetProps {
  host: Host;
  onClose: () => void;
}

export function NewTaskSheet({
  host,
  projectId,
  onClose,
}: TaskSheetProps & { projectId: string }): ReactNode {
  const [description = '', setDescription] = useDraft<string>(host, {
    name: `new-task/${projectId}`,
  });

  function closeSheet(): void {
    setDescription(undefined);
    onClose();
  }

  const createTask = useFormCommand(host, 'task.create', { onSuccess: closeSheet });
  const hasDescription = description.trim() !== '';
  const footer = (
    <Button
      label="Add task"
      variant="primary"
      disabled={!hasDescription || !isWithinLimit(description)}
      isLoading={createTask.isPending}
      onPress={() => createTask.mutate({ projectId, description })}
    />
  );
  return (
    <FormSheet
      title="New task"
      hasUnsavedInput={hasDescription}
      footer={footer}
      onClose={closeSheet}
    >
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
  const [draft, setDraft] = useDraft<TaskDraft>(host, { name: `task/${task.id}` });
  const { edits, base }: TaskDraft = draft ?? { edits: {}, base: {} };
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function closeSheet(): void {
    setDraft(undefined);
    onClose();
  }

  function editText(name: keyof TaskTexts, text: string): void {
    setDraft({ edits: { ...edits, [name]: text }, base: { [name]: task[name], ...base } });
  }

  const editTask = useCommand(host, 'task.edit', { onSuccess: closeSheet });
  const deleteTask = useCommand(host, 'task.delete', { onSuccess: closeSheet });
  const { id, description, resolution, state } = { ...task, ...edits };
  const hasDescription = description.trim() !== '';
  const isValid = hasDescription && isWithinLimit(description) && isWithinLimit(resolution);
  const conflictingNames = TEXT_FIELD_NAMES.filter(
    (name) =>
      name in base && base[name] !== task[name] && edits[name]?.trim() !== (task[name] ?? ''),
  );
  const hasConflict = conflictingNames.length > 0;

  const footer = (
    <ButtonRow>
      <Button label="Delete" variant="danger" onPress={() => setIsConfirmingDelete(true)} />
      <Button
        label={hasConflict ? 'Overwrite' : 'Save'}
        variant="primary"
        disabled={!isValid}
        isLoading={editTask.isPending}
        onPress={() => editTask.mutate({ id, ...edits, base: hasConflict ? task : base })}
      />
    </ButtonRow>
  );
  return (
    <>
      <FormSheet
        title="Edit task"
        hasUnsavedInput={Object.keys(edits).length > 0}
        footer={footer}
        onClose={closeSheet}
      >
        {conflictingNames.map((name) => (
          <Banner
            key={name}
            tone="warning"
            message={`The ${name} changed while you edited it. It is now:`}
            detail={task[name] ?? '(empty)'}
          />
        ))}
        <TextField
          {...TEXT_FIELD_PROPS}
          label="Description"
          value={description}
          onChangeText={(text) => editText('description', text)}
          error={hasDescription ? null : 'Say what needs to be done.'}
        />
        <TextField
          {...TEXT_FIELD_PROPS}
          label="Resolution"
          placeholder="What was done"
          value={resolution ?? ''}
          onChangeText={(text) => editText('resolution', text)}
        />
        <Card>
          <Switch
            label="Resolved"
            value={state === 'resolved'}
            onChange={(isResolved) =>
              setDraft({ edits: { ...edits, state: isResolved ? 'resolved' : 'open' }, base })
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
