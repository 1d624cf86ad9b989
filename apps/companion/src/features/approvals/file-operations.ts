import type { ApprovalFile } from '@voice-coding/protocol';
import * as z from 'zod';
import type { AgentProfile } from '../../agents/agent-profile.ts';
import type { ReportedChange, ToolCall } from '../../agents/tool-call.ts';
import { normalizeFileText } from './edit-diff.ts';
import type { FileSnapshot } from './file-snapshot.ts';

export interface FileOperation {
  type: ApprovalFile['operation'];
  /** The file whose content `changes` apply to. It differs from `target` only for a `rename`. */
  source: FileSnapshot;
  target: FileSnapshot;
  changes: ReportedChange[];
}

/** The `files` argument of OpenCode's `apply_patch`. */
const patchFilesSchema = z
  .array(z.object({ filePath: z.string(), type: z.string(), movePath: z.string().optional() }))
  .catch([]);

/**
 * Determines what a tool call does to each file. An ACP diff has no operation, so each agent marks
 * deletions and renames in its own way. `snapshots` are those of `toolCall.paths`, in that order.
 */
export function listFileOperations(
  toolCall: ToolCall,
  snapshots: FileSnapshot[],
  profile: AgentProfile | undefined,
): FileOperation[] {
  const changesByPath = Map.groupBy(toolCall.changes, ({ path }) => path);
  const getChanges = ({ path }: FileSnapshot): ReportedChange[] => changesByPath.get(path) ?? [];
  const patchFiles = new Map(
    patchFilesSchema.parse(toolCall.input.files).map((file) => [file.filePath, file]),
  );

  function findRenameTarget(source: FileSnapshot, index: number): FileSnapshot | undefined {
    const movePath = patchFiles.get(source.path)?.movePath;
    if (movePath !== undefined) return snapshots.find(({ path }) => path === movePath);
    const next = snapshots[index + 1];
    if (toolCall.kind === 'move' && snapshots.length === 2) return next;
    // Codex lists the source without a diff, and then the target with the source's hunks.
    if (!next || !source.exists || changesByPath.has(source.path)) return undefined;
    const sourceText = normalizeFileText(source.text ?? '');
    const isSourceHunk = ({ kind, oldText }: ReportedChange): boolean =>
      kind === 'update' && (!next.exists || sourceText.includes(normalizeFileText(oldText)));
    return changesByPath.get(next.path)?.every(isSourceHunk) ? next : undefined;
  }

  function getOperationType(file: FileSnapshot): FileOperation['type'] {
    const isDeleted =
      toolCall.kind === 'delete' ||
      patchFiles.get(file.path)?.type === 'delete' ||
      (!profile?.marksEmptiedFileAsDeleted &&
        getChanges(file).some(({ kind }) => kind === 'delete'));
    if (isDeleted) return 'delete';
    return file.exists ? 'edit' : 'create';
  }

  const operations = snapshots.map((source, index): FileOperation => {
    const target = findRenameTarget(source, index) ?? source;
    const type = target === source ? getOperationType(source) : 'rename';
    return { type, source, target, changes: getChanges(target) };
  });
  const renameTargets = new Set(
    operations.filter(({ type }) => type === 'rename').map(({ target }) => target),
  );
  return operations.filter(
    ({ type, source }) => type === 'rename' || type === 'delete' || !renameTargets.has(source),
  );
}
