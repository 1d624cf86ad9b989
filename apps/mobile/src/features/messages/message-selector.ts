import type { Message } from '@voice-coding/protocol';

const isStreaming = ({ detail }: Message): boolean => detail.kind === 'reply' && !detail.isComplete;

function hasSameRow(first: Message, second: Message | undefined): boolean {
  if (first === second) return true;
  return (
    first.id === second?.id && isStreaming(first) && isStreaming(second) && /\S/.test(first.text)
  );
}

/** The selector keeps its previous result while only the text of a streaming reply changes. */
export function createMessageSelector(): (state: {
  messages: readonly Message[];
}) => readonly Message[] {
  let selected: readonly Message[] = [];
  return ({ messages }) => {
    const isUnchanged =
      selected.length === messages.length &&
      selected.every((message, index) => hasSameRow(message, messages[index]));
    if (!isUnchanged) selected = messages;
    return selected;
  };
}
