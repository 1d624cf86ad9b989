import {
  getBase64ByteCount,
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_NAME_LENGTH,
  type AnnotatedSnapshot,
  type Attachment,
} from '@voice-coding/protocol';
import { useStore } from 'zustand';
import { showToast } from '../../design-system/index.ts';
import { openPng } from '../../platform/attachments/file-pickers';
import type { ImageEncoding, PickedFile } from '../../platform/attachments/picked-file.ts';
import { useSessionScope, type SessionScope } from '../../services/session-scope.ts';
import { ATTACHMENT_LIMIT_TEXTS } from './attachment-text.ts';

/** Models scale a larger image down to about this size themselves. */
const JPEG: ImageEncoding = { mimeType: 'image/jpeg', maxEdgeLength: 1568, quality: 0.8 };
const PNG: ImageEncoding = { ...JPEG, mimeType: 'image/png' };
const THUMBNAIL: ImageEncoding = { ...JPEG, maxEdgeLength: 384, quality: 0.6 };
/** PNG keeps the text of a screenshot sharp. Above this size, that is not worth the upload time. */
const MAX_PNG_BYTES = 256 * 1024;
const RASTER_IMAGE_TYPE = /^image\/(png|jpeg|gif|webp|avif|hei[cf]|bmp)$/;

type ScaledImage = Omit<AnnotatedSnapshot, 'pageUrl'> & { thumbnail: string };

export function useIsPreparingAttachments(sessionId: string): boolean {
  const { host } = useSessionScope();
  return useStore(host.attachments.preparingSessionIds, (ids) => ids.includes(sessionId));
}

async function scaleImage({
  mimeType,
  encodeImage,
}: Pick<PickedFile, 'mimeType' | 'encodeImage'>): Promise<ScaledImage> {
  const thumbnail = await encodeImage(THUMBNAIL);
  if (mimeType === PNG.mimeType) {
    const data = await encodeImage(PNG);
    if (getBase64ByteCount(data) <= MAX_PNG_BYTES) return { mimeType, data, thumbnail };
  }
  return { mimeType: JPEG.mimeType, data: await encodeImage(JPEG), thumbnail };
}

/** Returns the reason in the user's words if `file` is not attached. */
async function attachFile(
  { host, sessionId }: SessionScope,
  file: PickedFile,
): Promise<string | null> {
  const name = file.name.slice(-MAX_ATTACHMENT_NAME_LENGTH) || 'Attachment';
  const isImage = RASTER_IMAGE_TYPE.test(file.mimeType);
  if (!isImage && (file.byteCount ?? 0) > MAX_ATTACHMENT_BYTES) {
    return ATTACHMENT_LIMIT_TEXTS.attachmentsTooLarge;
  }
  let attachment: Attachment;
  try {
    attachment = isImage
      ? { kind: 'image', name, ...(await scaleImage(file)) }
      : { kind: 'file', name, data: await file.readBase64() };
  } catch {
    return isImage
      ? 'This device can’t open the image. Save it as JPEG or PNG.'
      : 'It couldn’t be read. If it’s a folder, zip it first.';
  }
  const refusal = host.attachments.addAttachment(sessionId, attachment);
  return refusal && ATTACHMENT_LIMIT_TEXTS[refusal];
}

/** Returns a text for each file that it leaves out. */
async function attachInOrder(scope: SessionScope, files: PickedFile[]): Promise<string[]> {
  const problems: string[] = [];
  for (const [index, file] of files.entries()) {
    const reason = await attachFile(scope, file);
    if (reason === null) continue;
    const skippedCount =
      reason === ATTACHMENT_LIMIT_TEXTS.tooManyAttachments ? files.length - index - 1 : 0;
    const subject = skippedCount > 0 ? `${file.name} and ${skippedCount} more` : file.name;
    problems.push(`Not attached: ${subject}. ${reason}`);
    if (skippedCount > 0) break;
  }
  return problems;
}

/** Adds `files` to the session's next message in order, and names those that it leaves out. */
export async function attachFiles(scope: SessionScope, files: PickedFile[]): Promise<void> {
  const problems = await scope.host.attachments
    .trackPreparation(scope.sessionId, attachInOrder(scope, files))
    .finally(() => files.forEach((file) => file.deleteCopy?.()));
  if (problems.length > 0) showToast(problems.join('\n'), 'danger');
}

/** `pngData` is Base64. Returns whether the drawing was attached. */
export async function attachDrawing(
  { host, sessionId }: SessionScope,
  pngData: string,
  pageUrl: string,
): Promise<boolean> {
  const preparation = scaleImage(openPng(pngData)).then((image) =>
    host.attachments.addAttachment(sessionId, { kind: 'drawing', pageUrl, ...image }),
  );
  const refusal = await host.attachments.trackPreparation(sessionId, preparation);
  if (refusal) showToast(`${ATTACHMENT_LIMIT_TEXTS[refusal]} Send or remove one first.`, 'danger');
  return refusal === null;
}
