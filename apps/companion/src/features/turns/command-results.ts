import type { ToolCall } from '../../agents/acp/tool-call.ts';

const MAX_FAILED_COMMAND_COUNT = 10;
const MAX_COMMAND_LENGTH = 2000;

/** Returns `failedCommands` after the run that `toolCall` reports. A success removes its command. */
export function applyCommandResult(failedCommands: string[], toolCall: ToolCall): string[] {
  const { kind, status, input, title } = toolCall;
  if (kind !== 'execute' || status === 'running') return failedCommands;
  const command = (typeof input.command === 'string' ? input.command : title)
    .slice(0, MAX_COMMAND_LENGTH)
    .toWellFormed();
  const otherCommands = failedCommands.filter((failedCommand) => failedCommand !== command);
  return status === 'failed'
    ? [...otherCommands, command].slice(-MAX_FAILED_COMMAND_COUNT)
    : otherCommands;
}
