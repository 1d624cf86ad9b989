import type { PageInput } from '@voice-coding/protocol';

interface WaitingInput {
  input: PageInput;
  resolve: (isDelivered: boolean | Promise<boolean>) => void;
}

function mergeInputs(previous: PageInput | undefined, next: PageInput): PageInput | undefined {
  if (previous?.kind === 'pointerMove' && next.kind === 'pointerMove') return next;
  if (previous?.kind !== 'scroll' || next.kind !== 'scroll') return undefined;
  return { ...next, deltaX: previous.deltaX + next.deltaX, deltaY: previous.deltaY + next.deltaY };
}

/**
 * Returns a function that sends inputs one at a time, in order, and resolves to whether its input
 * was acknowledged. Moves and scrolls that wait are merged, so a slow link builds no backlog. A
 * failure drops the waiting inputs, which depended on it.
 */
export function createPageInputQueue(
  sendInput: (input: PageInput) => Promise<unknown>,
): (input: PageInput) => Promise<boolean> {
  const waitingInputs: WaitingInput[] = [];
  let isSending = false;

  async function drainQueue(): Promise<void> {
    isSending = true;
    for (let next = waitingInputs.shift(); next; next = waitingInputs.shift()) {
      try {
        await sendInput(next.input);
        next.resolve(true);
      } catch {
        for (const { resolve } of [next, ...waitingInputs.splice(0)]) resolve(false);
      }
    }
    isSending = false;
  }

  return (input) => {
    const mergedInput = mergeInputs(waitingInputs.at(-1)?.input, input);
    const replaced = mergedInput && waitingInputs.pop();
    const delivery = new Promise<boolean>((resolve) => {
      waitingInputs.push({ input: mergedInput ?? input, resolve });
    });
    replaced?.resolve(delivery);
    if (!isSending) void drainQueue();
    return delivery;
  };
}
