import type { DiffScope } from '@voice-coding/protocol';
import { createStore } from 'zustand/vanilla';
import type { HunkPosition } from '../views/diff/diff-rows.ts';
import { selectTab } from './layout-store.ts';

export interface DiffFocus extends HunkPosition {
  sessionId: string;
  scope: DiffScope;
}

export const diffFocusStore = createStore<DiffFocus | null>(() => null);

/** By `sessionId`. */
export const diffScopeStore = createStore<Partial<Record<string, DiffScope>>>(() => ({}));

export function selectDiffScope(sessionId: string, scope: DiffScope): void {
  diffScopeStore.setState({ [sessionId]: scope });
}

export function showTurnDiff(sessionId: string): void {
  selectDiffScope(sessionId, 'turn');
  selectTab(sessionId, 'diff');
}

/** Makes the Diff panel show and highlight the hunk that the spoken review is reading. */
export function focusDiffHunk(focus: DiffFocus | null): void {
  if (focus) selectDiffScope(focus.sessionId, focus.scope);
  diffFocusStore.setState(focus, true);
}
