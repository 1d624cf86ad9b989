/** Whether a message with `text` resets its session instead of reaching the agent. */
export function isClearCommand(text: string): boolean {
  return text.trim().toLowerCase() === '/clear';
}
