import type { Approval, Question } from '@voice-coding/protocol';
import { splitPath } from '../../views/files/file-names.ts';

const OPERATION_VERBS = { create: 'Create', edit: 'Edit', delete: 'Delete', rename: 'Rename to' };

/** One line. An agent's own title has the whole path, of which only the directories would fit. */
export function summarizeApproval({ action, command, files, title }: Approval): string {
  if (action.type === 'command') return `Run ${command ?? title}`;
  if (action.type !== 'files' || files.length === 0) return title;
  return files
    .map(({ operation, path }) => `${OPERATION_VERBS[operation]} ${splitPath(path).fileName}`)
    .join(', ');
}

export function summarizeQuestion({ fields }: Question): string {
  return fields[0]?.text ?? 'The agent has a question';
}
