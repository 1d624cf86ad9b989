import { resolve } from 'node:path';
import type { Approval, ApprovalAction, Session } from '@voice-coding/protocol';
import { getCommandLine, type ToolCall } from '../../agents/tool-call.ts';
import { parseCommand } from '../../shell/parse-command.ts';
import { readFileSnapshot, type FileSnapshot } from './file-snapshot.ts';

/** Gemini CLI sends only the path of its plan, in the title. */
const PLAN_FILE_TITLE_PATTERN = /^Requesting plan approval for: (.+\.md)$/;

export interface ApprovalRequest
  extends
    Pick<Approval, 'sessionId' | 'kind' | 'action' | 'title'>,
    Partial<Pick<Approval, 'toolCallId' | 'command' | 'workDir' | 'files' | 'diff'>> {
  /** Approving fails if one of these files has changed. */
  snapshots?: FileSnapshot[];
}

const findString = (...values: unknown[]): string | undefined =>
  values.find((value) => typeof value === 'string');

/** Returns the Markdown of a request to leave plan mode. */
function findPlan({ kind, title, input, output }: ToolCall): string | undefined {
  if (kind === 'switch_mode') return findString(input.plan, output);
  const path = kind === 'other' && output === '' && PLAN_FILE_TITLE_PATTERN.exec(title)?.[1];
  return path ? findString(readFileSnapshot(path).text) : undefined;
}

/** Describes a tool call that is not a file edit. Its arguments are preferred to its title, which agents shorten. */
export function createToolRequest(session: Session, toolCall: ToolCall): ApprovalRequest {
  const { title, input, output } = toolCall;
  const request = { sessionId: session.id, title };
  const command = getCommandLine(toolCall);
  if (command !== undefined) {
    const workDir = resolve(
      session.workDir,
      findString(input.cwd, input.workdir, input.dir_path) ?? '.',
    );
    const action: ApprovalAction = {
      type: 'command',
      parsedCommand: parseCommand(command),
      ...(workDir !== session.workDir && { sessionDirectory: session.workDir }),
    };
    return { ...request, kind: 'command', action, command, workDir };
  }
  const markdown = findPlan(toolCall);
  if (markdown)
    return { ...request, kind: 'tool', action: { type: 'plan', markdown }, command: markdown };
  const text = Object.keys(input).length > 0 ? JSON.stringify(input, null, 2) : output;
  return { ...request, kind: 'tool', action: { type: 'tool' }, command: text || null };
}
