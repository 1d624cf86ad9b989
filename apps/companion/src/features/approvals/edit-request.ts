import { isAbsolute } from 'node:path';
import type { ApprovalFile, Session } from '@voice-coding/protocol';
import type { ToolCall } from '../../agents/acp/tool-call.ts';
import type { AgentProfile } from '../../agents/agent-profile.ts';
import { toSessionPath } from '../sessions/session-path.ts';
import type { ApprovalRequest } from './approval-request.ts';
import { createEditDiff } from './edit-diff.ts';
import { readFileSnapshot, type FileSnapshot } from './file-snapshot.ts';

/** A pending approval is part of every snapshot, so a larger diff is reduced to its line counts. */
const MAX_DIFF_LENGTH = 1024 * 1024;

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

function formatTitle([firstFile, ...otherFiles]: ApprovalFile[], toolKind: string): string {
  const editVerb = firstFile?.isNew && otherFiles.length === 0 ? 'Create' : 'Edit';
  const verb = { delete: 'Delete', move: 'Move' }[toolKind] ?? editVerb;
  return `${verb} ${otherFiles.length > 0 ? `${otherFiles.length + 1} files` : (firstFile?.path ?? '')}`;
}

/** Describes a tool call that changes files, against their current content. */
export function describeEdit(
  session: Session,
  toolCall: ToolCall,
  profiles: AgentProfile[],
): ApprovalRequest {
  const { workDir } = session;
  const replaceAllArgument = profiles.find(({ id }) => id === session.agentId)?.replaceAllArgument;
  const snapshots = toolCall.paths.map(readFileSnapshot);
  const files: ApprovalFile[] = [];
  let diff = '';
  for (const snapshot of snapshots) {
    const path = toSessionPath(workDir, snapshot.realPath);
    const { diff: fileDiff, ...lineCounts } = createEditDiff({
      displayPath: path,
      fileText: snapshot.exists ? snapshot.text : null,
      changes: toolCall.changes.filter((change) => change.path === snapshot.path),
      replacesAll: replaceAllArgument !== undefined && toolCall.input[replaceAllArgument] === true,
    });
    files.push({
      path,
      operation: snapshot.exists ? 'edit' : 'create',
      oldPath: null,
      isNew: !snapshot.exists,
      ...lineCounts,
      warning: getWarning(workDir, snapshot, profiles),
    });
    diff += fileDiff;
  }
  const title = formatTitle(files, toolCall.kind);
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
