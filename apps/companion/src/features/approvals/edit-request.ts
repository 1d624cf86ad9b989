import { isAbsolute } from 'node:path';
import type { ApprovalFile, Session } from '@voice-coding/protocol';
import type { AgentProfile } from '../../agents/agent-profile.ts';
import type { ToolCall } from '../../agents/tool-call.ts';
import { toSessionPath } from '../sessions/session-path.ts';
import type { ApprovalRequest } from './approval-request.ts';
import { createEditDiff, type FileEdit } from './edit-diff.ts';
import { listFileOperations, type FileOperation } from './file-operations.ts';
import { readFileSnapshot, type FileSnapshot } from './file-snapshot.ts';

/** A pending approval is part of every snapshot, so a larger diff is reduced to its line counts. */
const MAX_DIFF_LENGTH = 1024 * 1024;

const TITLE_VERBS = { create: 'Create', edit: 'Edit', delete: 'Delete', rename: 'Rename' };

function getWarning(
  workDir: string,
  snapshot: FileSnapshot,
  profiles: AgentProfile[],
): ApprovalFile['warning'] {
  const realPath = toSessionPath(workDir, snapshot.realPath);
  // The default file systems of macOS and Windows ignore case.
  const names = `${realPath}/${toSessionPath(workDir, snapshot.path)}`.toLowerCase().split(/[/\\]/);
  const settingsNames = profiles.flatMap((profile) => profile.settingsNames ?? []);
  if (settingsNames.some((name) => names.includes(name))) return 'agentSettings';
  if (isAbsolute(realPath)) return 'outsideProject';
  return names.includes('.git') ? 'gitDirectory' : null;
}

function formatTitle(files: ApprovalFile[]): string {
  const groups = Map.groupBy(files, ({ operation }) => operation);
  const clauses = [...groups].map(([operation, [file, ...otherFiles]], index) => {
    const verb = index === 0 ? TITLE_VERBS[operation] : operation;
    if (!file || otherFiles.length > 0) return `${verb} ${otherFiles.length + 1} files`;
    return `${verb} ${file.oldPath === null ? '' : `${file.oldPath} to `}${file.path}`;
  });
  return clauses.join(', ');
}

function getTextChanges({ type, source, changes }: FileOperation): FileEdit['changes'] {
  if (type === 'delete') return [{ oldText: '', newText: '' }];
  // A diff against unknown content would present an overwrite as an addition.
  const isContentUnknown = source.exists && source.text === null;
  // Codex reports a rename without an edit as an empty replacement.
  return isContentUnknown || type === 'rename'
    ? changes.filter(({ oldText }) => oldText !== '')
    : changes;
}

/** Describes a tool call that changes files, against their current content. */
export function createEditRequest(
  session: Session,
  toolCall: ToolCall,
  profiles: AgentProfile[],
): ApprovalRequest {
  const { workDir } = session;
  const profile = profiles.find(({ id }) => id === session.agentId);
  const replaceAllArgument = profile?.replaceAllArgument;
  const snapshots = toolCall.paths.map(readFileSnapshot);
  const files: ApprovalFile[] = [];
  let diff = '';
  for (const operation of listFileOperations(toolCall, snapshots, profile)) {
    const { type, source, target } = operation;
    const path = toSessionPath(workDir, type === 'delete' ? target.entryPath : target.realPath);
    const oldPath = type === 'rename' ? toSessionPath(workDir, source.entryPath) : null;
    const { diff: fileDiff, ...lineCounts } = createEditDiff({
      oldPath: type === 'create' ? null : (oldPath ?? path),
      newPath: type === 'delete' ? null : path,
      fileText: source.text ?? '',
      changes: getTextChanges(operation),
      replacesAll: replaceAllArgument !== undefined && toolCall.input[replaceAllArgument] === true,
    });
    files.push({
      path,
      operation: type,
      oldPath,
      isNew: !target.exists,
      ...lineCounts,
      warning: getWarning(workDir, target, profiles) ?? getWarning(workDir, source, profiles),
    });
    diff += fileDiff;
  }
  const isEncodingUnknown = snapshots.some(({ encoding }) => encoding === 'windows-1252');
  const title = formatTitle(files) + (isEncodingUnknown ? ' (not UTF-8)' : '');
  const preview =
    diff.length > MAX_DIFF_LENGTH ? { title: `${title} (too large to show)` } : { title, diff };
  return {
    sessionId: session.id,
    kind: 'edit',
    action: { type: 'files' },
    files,
    snapshots,
    ...preview,
  };
}
