import type { ContentBlock } from '@agentclientprotocol/sdk';
import {
  CommandError,
  MAX_IMAGE_BYTES,
  MAX_MESSAGE_TEXT_BYTES,
  type Approval,
  type ImageAttachment,
} from '@voice-coding/protocol';

export type ApprovalSummary = Pick<Approval, 'title' | 'state'>;

/** The parts of one message to the agent. */
interface MessageParts {
  texts: string[];
  images: ImageAttachment[];
  /** The approval that was pending while `texts` were spoken. */
  approval: ApprovalSummary | undefined;
  notes: string[];
}

export const isSlashCommand = (text: string): boolean => /^\s*\/[\w:-]+(\s|$)/.test(text);

export function validateText(text: string, hasImage: boolean): void {
  const byteCount = Buffer.byteLength(text);
  if (byteCount > MAX_MESSAGE_TEXT_BYTES) {
    throw new CommandError(
      'limit_exceeded',
      `text has ${byteCount} bytes; the limit is ${MAX_MESSAGE_TEXT_BYTES}`,
      `This message is longer than ${MAX_MESSAGE_TEXT_BYTES / 1024} KB. Shorten it and send it again.`,
    );
  }
  if (!hasImage && text.trim() === '') {
    throw new CommandError(
      'invalid_input',
      'text is empty and there is no image',
      'The message is empty.',
    );
  }
}

export function validateImage({ data }: ImageAttachment): void {
  const byteCount = Buffer.byteLength(data, 'base64');
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new CommandError(
      'limit_exceeded',
      `image has ${byteCount} bytes; the limit is ${MAX_IMAGE_BYTES}`,
      `This image is larger than ${MAX_IMAGE_BYTES / 1024 ** 2} MB. Send a smaller one.`,
    );
  }
  if (data === '' || /[^A-Za-z\d+/=]/.test(data)) {
    throw new CommandError(
      'invalid_input',
      'image.data is not Base64',
      'This image could not be read.',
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
export function toContentBlocks({ texts, images, approval, notes }: MessageParts): ContentBlock[] {
  const blockTexts = [
    texts.join('\n'),
    approval ? describeSpeechContext(approval) : '',
    ...images.map(
      ({ pageUrl }) =>
        pageUrl && `(The image is a snapshot of ${pageUrl} with the user's annotations.)`,
    ),
    ...notes,
  ];
  return [
    ...blockTexts
      .filter((text) => text.trim() !== '')
      .map((text): ContentBlock => ({ type: 'text', text })),
    ...images.map(({ mimeType, data }): ContentBlock => ({ type: 'image', mimeType, data })),
  ];
}
