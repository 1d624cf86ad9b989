import { createStore } from 'zustand/vanilla';

export const questionSheetStore = createStore<{ dismissedQuestionId: string | null }>(() => ({
  dismissedQuestionId: null,
}));

/** Shows the visible session's oldest open question again after the user has dismissed it. */
export function openQuestionSheet(): void {
  questionSheetStore.setState({ dismissedQuestionId: null });
}
