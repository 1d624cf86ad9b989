import type { ChangedFile } from '@voice-coding/protocol';

export type ReviewFile = Pick<
  ChangedFile,
  'path' | 'oldPath' | 'status' | 'linesAdded' | 'linesRemoved'
>;

export interface ReviewLine {
  kind: 'context' | 'added' | 'removed';
  text: string;
  newLineNumber: number;
}

export interface ReviewHunk {
  /** The enclosing declaration that follows `@@`, or empty. */
  heading: string;
  lines: readonly ReviewLine[];
}
