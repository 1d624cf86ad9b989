import { getCommandLine, type ToolCall } from '../../agents/tool-call.ts';

const MAX_FAILED_COMMAND_COUNT = 10;
const MAX_COMMAND_LENGTH = 2000;

/** Returns `failedCommands` after the run that `toolCall` reports. A success removes its command. */
export function applyCommandResult(failedCommands: string[], toolCall: ToolCall): string[] {
  const { status } = toolCall;
  if (status === 'running') return failedCommands;
  const command = getCommandLine(toolCall)?.slice(0, MAX_COMMAND_LENGTH).toWellFormed();
  if (command === undefined) return failedCommands;
  const otherCommands = failedCommands.filter((failedCommand) => failedCommand !== command);
  return status === 'failed'
    ? [...otherCommands, command].slice(-MAX_FAILED_COMMAND_COUNT)
    : otherCommands;
}
