import { createStore } from 'zustand/vanilla';

/** Both indexes start at 0. */
export interface ReviewPosition {
  approvalId: string;
  fileIndex: number;
  hunkIndex: number;
}

/** The hunk that a spoken review is reading. */
export const reviewPositionStore = createStore<ReviewPosition | null>(() => null);
