import { MAX_TOOL_OUTPUT_LENGTH } from './limits.ts';
import type { Message } from './schemas/messages.ts';

/** Keeps the end of `output`, where a command reports its result. */
export function truncateToolOutput(output: string): string {
  return output.length > MAX_TOOL_OUTPUT_LENGTH
    ? `…${output.slice(1 - MAX_TOOL_OUTPUT_LENGTH)}`
    : output;
}

/** Returns `message` itself unless it is a tool call with output. */
export function omitToolOutput(message: Message): Message {
  const { detail } = message;
  return detail.kind === 'toolCall' && detail.output !== ''
    ? { ...message, detail: { ...detail, output: '' } }
    : message;
}
