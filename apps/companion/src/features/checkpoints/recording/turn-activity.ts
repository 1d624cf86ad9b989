import { isAbsolute } from 'node:path';
import { isFileEdit, type ToolCall } from '../../../agents/tool-call.ts';
import { findProjectFile } from '../../../file-system/project-path.ts';
import { toSessionPath } from '../../sessions/session-path.ts';
import type { ObservedChange } from '../scanning/directory-index.ts';

const READ_ONLY_TOOL_KINDS = new Set(['read', 'search', 'think', 'fetch', 'switch_mode']);

/** How strongly a turn's tool calls suggest that it made a change. */
const EVIDENCE = { none: 0, command: 1, edit: 2 };

/** What the tool calls of a running turn say about the changes in its directory. */
export interface TurnActivity {
  /** Returns whether a call that can change files has started or ended. */
  recordToolCall: (toolCall: ToolCall) => boolean;
  /** Call before a scan, and its result afterwards: that discards the calls that had ended before. */
  startScan: () => () => void;
  rateEvidence: (path: string) => number;

  /** Whether the file is in the directory, and the turn has so far edited it or run any command. */
  canHaveChanged: (absolutePath: string) => boolean;
  /** Whether only reported edits have changed the file. */
  isExplained: (change: ObservedChange) => boolean;
  /** Of completed edits. A path outside the directory is absolute. */
  listEditedPaths: () => string[];
}

/** A file when its edit was announced. */
interface AnnouncedFile {
  ctimeMs: number | undefined;
  /** Something other than a reported edit had changed it during the turn. */
  wasChanged: boolean;
}

interface ActiveCall {
  /** By path. `null` for a command or another tool that can change any file. */
  files: Map<string, AnnouncedFile> | null;
  isRunning: boolean;
}

export function createTurnActivity(
  workDir: string,
  startedAt: number,
  isAwaitingApproval: () => boolean,
): TurnActivity {
  /** The calls that are running, or have ended since the previous scan. */
  const activeCalls = new Map<string, ActiveCall>();
  const ctimeMsAfterEdit = new Map<string, number | undefined>();
  const pathsChangedBeforeEdit = new Set<string>();
  let hasRunCommand = false;

  /** A turn's only running call does nothing while it waits for approval. */
  function listExecutedCalls(): ActiveCall[] {
    const calls = [...activeCalls.values()];
    const endedCalls = calls.filter(({ isRunning }) => !isRunning);
    return calls.length === endedCalls.length + 1 && isAwaitingApproval() ? endedCalls : calls;
  }

  const isBeingEdited = (path: string): boolean =>
    listExecutedCalls().some(({ files, isRunning }) => isRunning && files?.has(path));

  function recordEdit({ id, paths, status }: ToolCall): ActiveCall['files'] {
    const files = activeCalls.get(id)?.files ?? new Map<string, AnnouncedFile>();
    for (const absolutePath of paths) {
      const file = findProjectFile(workDir, absolutePath);
      const path = file?.relativePath ?? absolutePath;
      const ctimeMs = file?.stats?.ctimeMs;
      const isNewer = (ctimeMs ?? 0) > (ctimeMsAfterEdit.get(path) ?? startedAt);
      const announced = files.get(path) ?? { ctimeMs, wasChanged: isNewer && !isBeingEdited(path) };
      files.set(path, announced);
      if (status !== 'completed') continue;
      ctimeMsAfterEdit.set(path, ctimeMs);
      // With equal times, the change was this edit, which overtook its announcement.
      if (announced.wasChanged && announced.ctimeMs !== ctimeMs) pathsChangedBeforeEdit.add(path);
    }
    return files;
  }

  return {
    recordToolCall(toolCall) {
      const { id, kind, status } = toolCall;
      const isEdit = isFileEdit(toolCall);
      if (!isEdit && READ_ONLY_TOOL_KINDS.has(kind)) return false;
      hasRunCommand ||= !isEdit;
      const isRunning = status === 'running';
      const wasRunning = activeCalls.get(id)?.isRunning;
      if (isEdit && status === 'failed') activeCalls.delete(id);
      else activeCalls.set(id, { files: isEdit ? recordEdit(toolCall) : null, isRunning });
      return isRunning !== wasRunning;
    },
    startScan() {
      const endedIds = [...activeCalls].flatMap(([id, { isRunning }]) => (isRunning ? [] : id));
      return () => endedIds.forEach((id) => activeCalls.delete(id));
    },
    rateEvidence(path) {
      const calls = listExecutedCalls();
      if (calls.some(({ files }) => files?.has(path))) return EVIDENCE.edit;
      return calls.some(({ files }) => files === null) ? EVIDENCE.command : EVIDENCE.none;
    },
    canHaveChanged(absolutePath) {
      const path = toSessionPath(workDir, absolutePath);
      if (isAbsolute(path)) return false;
      return hasRunCommand || ctimeMsAfterEdit.has(path) || isBeingEdited(path);
    },

    isExplained({ path, ctimeMs }) {
      if (pathsChangedBeforeEdit.has(path)) return false;
      const editCtimeMs = ctimeMsAfterEdit.get(path);
      const isAsEdited =
        ctimeMs === undefined || editCtimeMs === undefined
          ? ctimeMsAfterEdit.has(path) && ctimeMs === editCtimeMs
          : ctimeMs <= editCtimeMs;
      return isAsEdited || isBeingEdited(path);
    },
    listEditedPaths: () => [...ctimeMsAfterEdit.keys()],
  };
}
