import { isFileEdit, type ToolCall } from '../../../agents/acp/tool-call.ts';
import { findProjectFile } from '../../files/project-path.ts';
import type { ObservedChange } from '../scanning/directory-index.ts';

const READ_ONLY_TOOL_KINDS = new Set(['read', 'search', 'think', 'fetch', 'switch_mode']);

/** How strongly a turn's tool calls suggest that it made a change. */
const EVIDENCE = { none: 0, command: 1, edit: 2 };

/** What the tool calls of a running turn say about the changes in its directory. */
export interface TurnActivity {
  /** Returns whether a call that can change files has started or ended. */
  recordToolCall: (toolCall: ToolCall) => boolean;
  /** Call before a scan, and its result afterwards: that forgets the calls that had ended before. */
  startScan: () => () => void;
  rateEvidence: (path: string) => number;
  /** Whether the file is as a reported edit left it. */
  isExplained: (change: ObservedChange) => boolean;
  /** Of completed edits. A path outside the directory is absolute. */
  listEditedPaths: () => string[];
}

interface ActiveCall {
  /** `null` for a command or another tool that can change any file. */
  paths: string[] | null;
  isRunning: boolean;
}

export function createTurnActivity(
  workDir: string,
  isAwaitingApproval: () => boolean,
): TurnActivity {
  /** The calls that are running, or have ended since the previous scan. */
  const activeCalls = new Map<string, ActiveCall>();
  const ctimeMsAfterEdit = new Map<string, number | undefined>();

  /** A turn's only running call does nothing while it waits for approval. */
  function listExecutedCalls(): ActiveCall[] {
    const calls = [...activeCalls.values()];
    const endedCalls = calls.filter(({ isRunning }) => !isRunning);
    return calls.length === endedCalls.length + 1 && isAwaitingApproval() ? endedCalls : calls;
  }

  function recordEditedPath(absolutePath: string, isCompleted: boolean): string {
    const file = findProjectFile(workDir, absolutePath);
    const path = file?.relativePath ?? absolutePath;
    if (isCompleted) ctimeMsAfterEdit.set(path, file?.stats?.ctimeMs);
    return path;
  }

  return {
    recordToolCall(toolCall) {
      const { id, kind, status } = toolCall;
      const isEdit = isFileEdit(toolCall);
      if (!isEdit && READ_ONLY_TOOL_KINDS.has(kind)) return false;
      const isRunning = status === 'running';
      const wasRunning = activeCalls.get(id)?.isRunning;
      const paths = isEdit
        ? toolCall.paths.map((path) => recordEditedPath(path, status === 'completed'))
        : null;
      if (isEdit && status === 'failed') activeCalls.delete(id);
      else activeCalls.set(id, { paths, isRunning });
      return isRunning !== wasRunning;
    },
    startScan() {
      const endedIds = [...activeCalls].flatMap(([id, { isRunning }]) => (isRunning ? [] : id));
      return () => endedIds.forEach((id) => activeCalls.delete(id));
    },
    rateEvidence(path) {
      const calls = listExecutedCalls();
      if (calls.some(({ paths }) => paths?.includes(path))) return EVIDENCE.edit;
      return calls.some(({ paths }) => paths === null) ? EVIDENCE.command : EVIDENCE.none;
    },
    isExplained: ({ path, ctimeMs }) =>
      (ctimeMsAfterEdit.has(path) &&
        (ctimeMs ?? Infinity) <= (ctimeMsAfterEdit.get(path) ?? Infinity)) ||
      listExecutedCalls().some(({ paths, isRunning }) => isRunning && paths?.includes(path)),
    listEditedPaths: () => [...ctimeMsAfterEdit.keys()],
  };
}
