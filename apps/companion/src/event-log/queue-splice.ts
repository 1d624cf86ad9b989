import { isDeepStrictEqual } from 'node:util';
import type { PromptQueue, QueuedPrompt, ServerEvent } from '@voice-coding/protocol';

function countCommonPrefix(first: QueuedPrompt[], second: QueuedPrompt[]): number {
  const index = first.findIndex((prompt, index) => !isDeepStrictEqual(prompt, second[index]));
  return index === -1 ? first.length : index;
}

/** The smallest splice that turns `previousPrompts` into `prompts`. */
export function computeQueueSplice(
  previousPrompts: QueuedPrompt[],
  { sessionId, prompts }: PromptQueue,
): ServerEvent<'prompt.splice'> {
  const index = countCommonPrefix(previousPrompts, prompts);
  const suffixLength = countCommonPrefix(
    previousPrompts.slice(index).reverse(),
    prompts.slice(index).reverse(),
  );
  return {
    type: 'prompt.splice',
    sessionId,
    index,
    deleteCount: previousPrompts.length - suffixLength - index,
    prompts: prompts.slice(index, prompts.length - suffixLength),
  };
}
