import { useQueryClient } from '@tanstack/react-query';
import { getFormDraft } from '@voice-coding/client';
import { CommandError, type MemoryFile } from '@voice-coding/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useCommand,
  useCommandQuery,
  useDraft,
  useSession,
  useSessionScope,
  type LoadStatus,
} from '../../services/index.ts';
import { getMemoryFormKey, type MemoryDraft } from './memory-drafts.ts';

export interface MemoryEditor {
  /** The desktop's copy, once it has loaded. */
  file: MemoryFile | undefined;
  text: string;
  hasUnsavedChanges: boolean;
  hasConflict: boolean;
  isSaving: boolean;
  query: LoadStatus;
  saveError: Error | null;
  setText: (text: string) => void;
  /** Fails in a conflict, unless `isOverwrite`. */
  saveText: (options?: { isOverwrite: boolean }) => void;
  discardChanges: () => void;
  /** Defined from `discardChanges` until the next edit. */
  undoDiscard: (() => void) | undefined;
}

export function useMemoryEditor(): MemoryEditor {
  const { host, projectId, sessionId } = useSessionScope();
  const { workDir, agentId } = useSession();
  const queryClient = useQueryClient();
  const target = { projectId, sessionId };
  const query = useCommandQuery(host, 'memory.read', target);
  const { data: file, refetch } = query;
  useEffect(
    () =>
      host.channel.onEvent((event) => {
        const isChange = event.type === 'memory.changed' || event.type === 'memory.conflict';
        if (isChange && event.projectId === projectId) void refetch();
      }),
    [host, projectId, refetch],
  );

  const formKey = getMemoryFormKey(`${agentId}:${workDir}`);
  const [draft, setDraft] = useDraft<MemoryDraft>(host, formKey);
  const [discardedDraft, setDiscardedDraft] = useState<MemoryDraft>();

  const save = useCommand(host, 'memory.save', {
    onSuccess({ memoryVersion }, { text }) {
      queryClient.setQueryData([host.id, 'memory.read', target], {
        ...file,
        memoryText: text,
        memoryVersion,
      });
      // What was typed during the save is still unsaved.
      const latestText =
        (getFormDraft(host.drafts, formKey) as MemoryDraft | undefined)?.text ?? text;
      setDraft({ text: latestText, baseVersion: memoryVersion });
    },
    onError: () => undefined,
  });

  const isDraftSaved = draft !== undefined && draft.text === file?.memoryText && !save.isPending;
  const removeDraft = useEffectEvent(() => setDraft(undefined));
  useEffect(() => {
    if (isDraftSaved) removeDraft();
  }, [isDraftSaved]);

  function replaceDraft(newDraft: MemoryDraft | undefined): void {
    setDiscardedDraft(newDraft ? undefined : draft);
    setDraft(newDraft);
    if (save.isError) save.reset();
  }

  const text = draft?.text ?? file?.memoryText ?? '';
  const currentVersion = file?.memoryVersion ?? draft?.baseVersion ?? 0;
  const baseVersion = draft?.baseVersion ?? currentVersion;
  const hasUnsavedChanges = draft !== undefined && !isDraftSaved;
  const isConflictError = save.error instanceof CommandError && save.error.code === 'conflict';
  return {
    file,
    text,
    hasUnsavedChanges,
    // The desktop can report this device's own save before it acknowledges it.
    hasConflict: hasUnsavedChanges && baseVersion !== currentVersion && !save.isPending,
    isSaving: save.isPending,
    query,
    saveError: isConflictError ? null : save.error,
    setText: (newText) => replaceDraft({ text: newText, baseVersion }),
    saveText: (options) =>
      save.mutate({
        ...target,
        text,
        baseVersion: options?.isOverwrite ? currentVersion : baseVersion,
      }),
    discardChanges: () => replaceDraft(undefined),
    undoDiscard: discardedDraft && (() => replaceDraft(discardedDraft)),
  };
}
