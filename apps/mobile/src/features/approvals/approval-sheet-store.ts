import { createStore } from 'zustand/vanilla';

export interface ShownApproval {
  hostId: string;
  sessionId: string;
  approvalId: string;
  /** When the sheet began to show this approval without interruption, in epoch milliseconds. */
  shownAt: number;
}

/** The hunk that a spoken review is reading. Both indexes start at 0. */
export interface ReviewPosition {
  approvalId: string;
  fileIndex: number;
  hunkIndex: number;
}

interface ApprovalSheetState {
  /** Written by the sheet only. `null` while it is closed. */
  shownApproval: ShownApproval | null;
  reviewPosition: ReviewPosition | null;
  /** The user closed the sheet without deciding this approval. */
  dismissedApprovalId: string | null;
}

export const approvalSheetStore = createStore<ApprovalSheetState>(() => ({
  shownApproval: null,
  reviewPosition: null,
  dismissedApprovalId: null,
}));

/** Shows the visible session's oldest pending approval again after the user has dismissed it. */
export function openApprovalSheet(): void {
  approvalSheetStore.setState({ dismissedApprovalId: null });
}

export function setReviewPosition(reviewPosition: ReviewPosition | null): void {
  approvalSheetStore.setState({ reviewPosition });
}
