import { resolve } from 'node:path';
import type { Approval, Session } from '@voice-coding/protocol';
import type { ToolCall } from '../../agents/acp/tool-call.ts';
import { parseCommand } from '../../shell/parse-command.ts';
import type { FileSnapshot } from './file-snapshot.ts';

/** A system shell with one literal script, which alone says what will run. */
const SHELL_WRAPPER_PATTERN = /^(?:\/usr)?\/bin\/(?:ba|z)?sh -l?c '([^']*)'$/;

export interface ApprovalRequest
  extends
    Pick<Approval, 'sessionId' | 'kind' | 'action' | 'title'>,
    Partial<Pick<Approval, 'command' | 'workDir' | 'files' | 'diff'>> {
  /** Approving fails if one of these files has changed. */
  snapshots?: FileSnapshot[];
}

function quoteArgument(argument: unknown): string {
  const text = String(argument);
  return /^[\w@%+=:,./-]+$/.test(text) ? text : `'${text.replaceAll("'", String.raw`'\''`)}'`;
}

const findString = (...values: unknown[]): string | undefined =>
  values.find((value) => typeof value === 'string');

/** Describes a tool call that is not a file edit. Its arguments are preferred to its title, which agents shorten. */
export function describeToolCall(
  session: Session,
  { kind, title, input, output }: ToolCall,
): ApprovalRequest {
  const hasArguments = Object.keys(input).length > 0;
  const commandLine = Array.isArray(input.command)
    ? input.command.map(quoteArgument).join(' ')
    : findString(input.command, input.cmd);
  if (kind === 'execute' && (commandLine !== undefined || !hasArguments)) {
    const workDir = resolve(
      session.workDir,
      findString(input.cwd, input.workdir, input.dir_path) ?? '.',
    );
    const command = (commandLine ?? title).replace(SHELL_WRAPPER_PATTERN, '$1');
    const action = { type: 'command', parsedCommand: parseCommand(command) } as const;
    return { sessionId: session.id, kind: 'command', action, title, command, workDir };
  }
  // The content of a request to leave plan mode is the plan.
  const command = hasArguments && kind !== 'switch_mode' ? JSON.stringify(input, null, 2) : output;
  const action: Approval['action'] =
    kind === 'switch_mode' && command !== ''
      ? { type: 'plan', markdown: command }
      : { type: 'tool' };
  return { sessionId: session.id, kind: 'tool', action, title, command: command || null };
}
