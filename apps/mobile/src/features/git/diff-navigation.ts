import type { DiffScope } from '@voice-coding/protocol';
import { createStore } from 'zustand/vanilla';
import type { HunkPosition } from './diff/diff-rows.ts';

export interface DiffFocus extends HunkPosition {
  sessionId: string;
  scope: DiffScope;
}

export const diffFocusStore = createStore<DiffFocus | null>(() => null);

/** Makes the Diff panel show and highlight the hunk that the spoken review is reading. */
export function focusDiffHunk(focus: DiffFocus | null): void {
  diffFocusStore.setState(focus, true);
}
