import type { ContentBlock } from '@agentclientprotocol/sdk';
import { CommandError, MAX_MESSAGE_TEXT_BYTES, type Approval } from '@voice-coding/protocol';
import { toAttachmentBlocks } from './attachment-content.ts';
import type { StoredAttachment } from './attachment-store.ts';

export type ApprovalSummary = Pick<Approval, 'title' | 'state'>;

/** The parts of one message to the agent. */
interface MessageParts {
  texts: string[];
  attachments: StoredAttachment[];
  /** The approval that was pending while `texts` were spoken. */
  approval: ApprovalSummary | undefined;
  notes: string[];
}

export const isSlashCommand = (text: string): boolean => /^\s*\/[\w:-]+(\s|$)/.test(text);

export function validateText(text: string, hasAttachments: boolean): void {
  const byteCount = Buffer.byteLength(text);
  if (byteCount > MAX_MESSAGE_TEXT_BYTES) {
    throw new CommandError(
      'limit_exceeded',
      `text has ${byteCount} bytes; the limit is ${MAX_MESSAGE_TEXT_BYTES}`,
      `This message is longer than ${MAX_MESSAGE_TEXT_BYTES / 1024} KB. Shorten it and send it again.`,
    );
  }
  if (!hasAttachments && text.trim() === '') {
    throw new CommandError(
      'invalid_input',
      'text is empty and there is no attachment',
      'The message is empty.',
    );
  }
}

function describeSpeechContext({ title, state }: ApprovalSummary): string {
  const decision =
    state === 'approved' || state === 'rejected'
      ? `They then ${state} that request.`
      : 'It did not decide that request.';
  return `(The user said this while the permission request ${JSON.stringify(title)} was pending. ${decision})`;
}

/** The user's text is a block of its own, so that it reaches the agent unchanged. */
export function toContentBlocks({
  texts,
  attachments,
  approval,
  notes,
}: MessageParts): ContentBlock[] {
  const blockTexts = [texts.join('\n'), approval ? describeSpeechContext(approval) : '', ...notes];
  return [
    ...blockTexts
      .filter((text) => text.trim() !== '')
      .map((text): ContentBlock => ({ type: 'text', text })),
    ...attachments.flatMap(toAttachmentBlocks),
  ];
}
