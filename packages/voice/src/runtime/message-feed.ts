import type { Dispose, Message } from '@voice-coding/protocol';
import type { MessageFeed } from '../dialogue/replies.ts';
import {
  createSentenceStream,
  getReadoutSentences,
  type SentenceStream,
} from '../readout/markdown/sentence-stream.ts';
import type { DialogueHost, Dispatch } from './ports.ts';

interface ParsedReply {
  messageId: string;
  stream: SentenceStream;
  parsedLength: number;
  sentences: readonly string[];
}

/** The result depends only on the message. It is memoized, so a streaming reply is parsed once. */
function createSentenceCache(): (reply: Message) => readonly string[] {
  let parsed: ParsedReply | undefined;
  return ({ id, text, detail }) => {
    if (detail.kind !== 'reply' || detail.isComplete) return getReadoutSentences(text);
    if (parsed?.messageId !== id) {
      parsed = { messageId: id, stream: createSentenceStream(), parsedLength: 0, sentences: [] };
    }
    const newSentences = parsed.stream.write(text.slice(parsed.parsedLength));
    parsed.parsedLength = text.length;
    if (newSentences.length > 0) parsed.sentences = parsed.sentences.concat(newSentences);
    return parsed.sentences;
  };
}

export function followMessages(host: DialogueHost, sessionId: string, dispatch: Dispatch): Dispose {
  const getSentences = createSentenceCache();
  return host.stores.messages.followLatest(sessionId, ({ messages, isSynchronized, error }) => {
    const feed: MessageFeed = isSynchronized
      ? { name: 'loaded', messages, getSentences }
      : { name: error ? 'unavailable' : 'loading' };
    dispatch({ type: 'messagesChanged', sessionId, feed });
  });
}
