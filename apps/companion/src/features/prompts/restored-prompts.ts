import type { MessageService } from '../messages/index.ts';
import type { Prompt, PromptRepository } from './prompt-repository.ts';

const PROMPT_STATES: Prompt['state'][] = ['delivered', 'interrupted', 'queued', 'note'];

/**
 * Deletes every prompt of a restored backup, because any may have run since. The user's text stays
 * in the history, where neither `queue.resume` nor `prompt.retry` can send it. Call inside a transaction.
 */
export function discardRestoredPrompts(
  repository: PromptRepository,
  messages: MessageService,
): void {
  const prompts = PROMPT_STATES.flatMap((state) =>
    repository.listSessionIds(state).flatMap((id) => repository.listPrompts(id, state)),
  );
  for (const { id, sessionId, author, text } of prompts) {
    repository.deletePrompt(id);
    if (author !== 'user') continue;
    const message = messages.findMessage(id);
    if (message?.detail.kind === 'prompt') {
      messages.saveMessage({ ...message, detail: { ...message.detail, isInterrupted: false } });
    } else {
      const notice = `A backup was restored. This message was waiting then, and may have run since: ${text}`;
      messages.addNotice(sessionId, 'info', notice);
    }
  }
}
