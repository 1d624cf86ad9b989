import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { AnnotatedSnapshot, Attachment } from '@voice-coding/protocol';
import { describeError } from '../../logging/logger.ts';
import { getDataPaths } from '../../storage/data-paths.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { Prompt } from './prompt-repository.ts';

/** In code points. At 4 bytes each, a name stays below the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;
const DIRECTORY_NAME_LENGTH = 16;

/** The content of one attachment. An image that is not a drawing has an empty `pageUrl`. */
export type StoredAttachment =
  ({ type: 'image' } & AnnotatedSnapshot) | { type: 'file'; name: string; path: string };

type PromptAttachments = Pick<Prompt, 'id' | 'sessionId' | 'attachments'>;

/**
 * An image is deleted with its prompt. Thumbnails, and the files that the agent may read in a later
 * turn, are deleted with their session.
 */
export interface AttachmentStore {
  /** Call inside the transaction that has inserted `prompt`. */
  saveAttachments: (prompt: PromptAttachments, attachments: Attachment[]) => void;
  listAttachments: (prompt: PromptAttachments) => StoredAttachment[];
  findThumbnail: (sessionId: string, messageId: string, index: number) => string | undefined;
  /** For a prompt that is removed before it has entered the history. */
  deleteAttachments: (prompt: PromptAttachments) => void;
}

/** Returns one path component that is valid on every platform. It keeps the end of a long `name`. */
function toFileName(name: string): string {
  const characters = Array.from(name.replace(/[\p{Cc}<>:"/\\|?*]/gu, '_'));
  return characters
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/[. ]$/, '_')
    .replace(/^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))/i, '_');
}

/** Call after `createPromptRepository`, which creates the tables. */
export function createAttachmentStore(context: FeatureContext): AttachmentStore {
  const { storage, eventLog, logger, dataDirectory } = context;
  const { attachmentDirectory } = getDataPaths(dataDirectory);
  const { database } = storage;
  const insertImage = database.prepare<[string, number, string, string, string]>(
    'INSERT INTO attachment_images VALUES (?, ?, ?, ?, ?)',
  );
  const selectImage = database.prepare<[string, number], StoredAttachment>(
    `SELECT 'image' AS type, mime_type AS mimeType, page_url AS pageUrl, data
     FROM attachment_images WHERE prompt_id = ? AND attachment_index = ?`,
  );
  const insertThumbnail = database.prepare<[string, string, number, string]>(
    'REPLACE INTO attachment_thumbnails VALUES (?, ?, ?, ?)',
  );
  const selectThumbnail = database
    .prepare<[string, string, number], string>(
      'SELECT data FROM attachment_thumbnails WHERE session_id = ? AND message_id = ? AND attachment_index = ?',
    )
    .pluck();
  const deleteThumbnails = database.prepare<[string, string]>(
    'DELETE FROM attachment_thumbnails WHERE session_id = ? AND message_id = ?',
  );

  /** The id is hashed because the device chooses it. */
  function getPromptDirectory({ id, sessionId }: PromptAttachments): string {
    const hash = createHash('sha256').update(id).digest('hex');
    return join(attachmentDirectory, sessionId, hash.slice(0, DIRECTORY_NAME_LENGTH));
  }

  const getFilePath = (prompt: PromptAttachments, index: number, name: string): string =>
    join(getPromptDirectory(prompt), String(index), toFileName(name));

  function saveAttachment(prompt: PromptAttachments, index: number, attachment: Attachment): void {
    if (attachment.kind === 'file') {
      const path = getFilePath(prompt, index, attachment.name);
      mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
      // The device deletes its copy at the ack.
      writeFileSync(path, attachment.data, { encoding: 'base64', flush: true });
      return;
    }
    const { mimeType, data, thumbnail } = attachment;
    const pageUrl = attachment.kind === 'drawing' ? attachment.pageUrl : '';
    insertImage.run(prompt.id, index, mimeType, pageUrl, data);
    if (thumbnail) insertThumbnail.run(prompt.sessionId, prompt.id, index, thumbnail);
  }

  eventLog.subscribe((event) => {
    if (event.type !== 'session.removed') return;
    const { sessionId } = event;
    rm(join(attachmentDirectory, sessionId), { recursive: true, force: true }).catch(
      (error: unknown) =>
        logger.warn('attachment deletion failed', { sessionId, ...describeError(error) }),
    );
  });

  return {
    saveAttachments: (prompt, attachments) =>
      attachments.forEach((attachment, index) => saveAttachment(prompt, index, attachment)),
    listAttachments: (prompt) =>
      (prompt.attachments ?? []).flatMap((summary, index): StoredAttachment[] =>
        summary.kind === 'file'
          ? [{ type: 'file', name: summary.name, path: getFilePath(prompt, index, summary.name) }]
          : selectImage.all(prompt.id, index),
      ),
    findThumbnail: (sessionId, messageId, index) =>
      selectThumbnail.get(sessionId, messageId, index),
    deleteAttachments(prompt) {
      if (!prompt.attachments) return;
      deleteThumbnails.run(prompt.sessionId, prompt.id);
      storage.runAfterCommit(() =>
        rmSync(getPromptDirectory(prompt), { recursive: true, force: true }),
      );
    },
  };
}
