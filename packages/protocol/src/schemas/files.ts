import * as z from 'zod';
import { MAX_FOUND_PATH_COUNT } from '../limits.ts';
import { defineCommand } from './define-command.ts';
import { count, id } from './fields.ts';

const MAX_PATH_LENGTH = 4096;

export const filePath = z
  .string()
  .max(MAX_PATH_LENGTH)
  .regex(/^[^\0]+$/);

/** Only `text` has pages. `oversized` is larger than `MAX_FILE_CONTENT_BYTES`. */
export const contentKind = z.enum(['text', 'binary', 'oversized']);
export type ContentKind = z.infer<typeof contentKind>;

/** `windows-1252` stands for any text that is neither UTF-8 nor has a byte order mark. */
const textEncoding = z.enum(['utf-8', 'utf-16le', 'utf-16be', 'windows-1252']);
export type TextEncoding = z.infer<typeof textEncoding>;

export const textPage = z.object({
  /** Without line endings. A line whose text exceeds `MAX_DISPLAYED_LINE_LENGTH` may be truncated. */
  lines: z.array(z.string()),
  pageCount: count,
});
export type TextPage = z.infer<typeof textPage>;

export const commands = {
  /** `path` is absolute or relative to the session's directory. Outside it, fails with `forbidden`. The first page has `encoding`. */
  'file.read': defineCommand(
    { sessionId: id, path: filePath, pageIndex: count },
    { contentKind, byteCount: count, encoding: textEncoding.optional(), ...textPage.shape },
  ),
  /** Returns the best matches first. */
  'file.find': defineCommand(
    {
      sessionId: id,
      query: z.string().max(MAX_PATH_LENGTH),
      /** A directory's path ends in `/`. */
      includesDirectories: z.boolean().optional(),
      limit: z.int().min(1).max(MAX_FOUND_PATH_COUNT).optional(),
    },
    { paths: z.array(z.string()) },
  ),
};
