import type { PageInput } from '@voice-coding/protocol';

function mergeInputs(previous: PageInput | undefined, next: PageInput): PageInput | undefined {
  if (previous?.kind === 'pointerMove' && next.kind === 'pointerMove') return next;
  if (previous?.kind !== 'scroll' || next.kind !== 'scroll') return undefined;
  return { ...next, deltaX: previous.deltaX + next.deltaX, deltaY: previous.deltaY + next.deltaY };
}

/**
 * Returns a function that sends inputs one at a time, in order. Moves and scrolls that wait are
 * merged, so a slow link builds no backlog. A failure drops the waiting inputs, which depended on it.
 */
export function createPageInputQueue(
  sendInput: (input: PageInput) => Promise<unknown>,
): (input: PageInput) => void {
  const waitingInputs: PageInput[] = [];
  let isSending = false;

  async function drainQueue(): Promise<void> {
    isSending = true;
    try {
      for (let input = waitingInputs.shift(); input; input = waitingInputs.shift())
        await sendInput(input);
    } catch {
      waitingInputs.length = 0;
    }
    isSending = false;
  }

  return (input) => {
    const mergedInput = mergeInputs(waitingInputs.at(-1), input);
    if (mergedInput) waitingInputs.pop();
    waitingInputs.push(mergedInput ?? input);
    if (!isSending) void drainQueue();
  };
}
