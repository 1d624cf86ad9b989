import type { AnnotatedSnapshot } from '@voice-coding/protocol';

export interface ImageEncoding {
  mimeType: AnnotatedSnapshot['mimeType'];
  /** In pixels. A smaller image keeps its size. */
  maxEdgeLength: number;
  /** From 0 to 1. It has no effect on PNG. */
  quality: number;
}

/** A file that the user has chosen, pasted or dropped. Nothing has been read yet. */
export interface PickedFile {
  name: string;
  /** Empty if unknown. */
  mimeType: string;
  /** Absent if unknown. */
  byteCount?: number;
  readBase64: () => Promise<string>;
  /** Returns Base64 of the upright image without its metadata. Rejects if it cannot be decoded. */
  encodeImage: (encoding: ImageEncoding) => Promise<string>;
  /** Deletes the copy that a phone's picker has made in the app's cache. */
  deleteCopy?: () => void;
}

export type FileSource = 'photos' | 'camera' | 'clipboard' | 'files';

/** Resolves to no files if the user cancels. */
export type FilePicker = () => Promise<PickedFile[] | 'cameraDenied' | 'clipboardEmpty'>;
