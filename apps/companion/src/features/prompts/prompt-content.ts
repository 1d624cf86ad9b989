import type { ContentBlock } from '@agentclientprotocol/sdk';
import {
  CommandError,
  MAX_IMAGE_BYTES,
  MAX_MESSAGE_TEXT_BYTES,
  type ImageAttachment,
} from '@voice-coding/protocol';
import type { Prompt } from './prompt-repository.ts';

const PENDING_APPROVAL_NOTE =
  '(The user said this while your permission request was pending. It did not decide that request.)';

export function isClearCommand({ text }: Prompt): boolean {
  return text.trim().toLowerCase() === '/clear';
}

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

/** The user's text is a block of its own, so that it reaches the agent unchanged. */
export function toContentBlocks(
  prompt: Prompt,
  image: ImageAttachment | undefined,
): ContentBlock[] {
  const texts = [
    prompt.text,
    prompt.pendingApprovalId ? PENDING_APPROVAL_NOTE : '',
    image?.pageUrl
      ? `(The image is a snapshot of ${image.pageUrl} with the user's annotations.)`
      : '',
  ];
  const blocks = texts
    .filter((text) => text.trim() !== '')
    .map((text): ContentBlock => ({ type: 'text', text }));
  return image
    ? [...blocks, { type: 'image', mimeType: image.mimeType, data: image.data }]
    : blocks;
}
