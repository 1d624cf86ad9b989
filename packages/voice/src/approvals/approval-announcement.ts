import type { Approval, ApprovalFile } from '@voice-coding/protocol';
import { describeLineCounts, formatCount, formatList } from '../locales/en/format.ts';
import { getFileName } from '../readout/file-names.ts';
import { verbalizeCommand } from '../readout/spoken-code.ts';

const MAX_NAMED_FILE_COUNT = 4;
/** Up to 200 characters, ending at a space where there is one. */
const COMMAND_SEGMENT = /\S.{0,199}(?= |$)|\S{200}/g;
/** Ends in another word, so that an echo of its end is no decision. */
const DECISION_PROMPT = 'Approve or reject this request?';

const WARNINGS: Record<NonNullable<ApprovalFile['warning']>, string> = {
  outsideProject: 'is outside the project',
  gitDirectory: 'is inside the dot git directory',
  agentSettings: "is part of an agent's settings",
};

export interface ApprovalAnnouncement {
  sentences: string[];
  /** The rest of a shortened command, which the first "approve" reads. Otherwise empty. */
  remainder: string[];
}

function describeEdit(files: readonly ApprovalFile[]): string {
  const names = files.slice(0, MAX_NAMED_FILE_COUNT).map(({ path }) => getFileName(path));
  if (files.length > names.length)
    names.push(formatCount(files.length - names.length, 'more file'));
  const size = describeLineCounts({
    linesAdded: files.reduce((sum, file) => sum + file.linesAdded, 0),
    linesRemoved: files.reduce((sum, file) => sum + file.linesRemoved, 0),
  });
  const verb = files.every((file) => file.isNew) ? 'create' : 'edit';
  return `${verb} ${formatList(names, 'and')}: ${size}.`;
}

function describeRequest({ kind, files, title }: Approval, command: string | undefined): string {
  if (kind === 'edit' && files.length > 0) return describeEdit(files);
  if (kind === 'command') return `run: ${command ?? title}.`;
  return command === undefined ? `use ${title}.` : `use ${title}, with: ${command}.`;
}

export function getApprovalAnnouncement(
  approval: Approval,
  sessionLabel: string,
): ApprovalAnnouncement {
  const hasDiff = approval.kind === 'edit' && approval.files.length > 0;
  const command = verbalizeCommand(hasDiff ? '' : (approval.command ?? ''));
  const [firstSegment, ...otherSegments] = command.match(COMMAND_SEGMENT) ?? [];
  const warnings = approval.files.flatMap(({ path, warning }) =>
    warning ? `Caution: ${verbalizeCommand(path)} ${WARNINGS[warning]}.` : [],
  );
  const isShortened = otherSegments.length > 0;
  return {
    sentences: [
      `${sessionLabel} wants to ${describeRequest(approval, firstSegment)}`,
      ...warnings,
      isShortened ? 'The command continues. Say "approve" to hear the rest.' : DECISION_PROMPT,
    ],
    remainder: isShortened
      ? ['The rest of the command is:', ...otherSegments, DECISION_PROMPT]
      : [],
  };
}
