import { create } from 'zustand';

/** A longer pause counts as the end of typing. */
const TYPING_TIMEOUT_MS = 5000;

let timer: ReturnType<typeof setTimeout> | undefined;
const useTypingStore = create(() => false);

/** True while the user is in the middle of a text, so that nothing may take the keyboard focus. */
export function useIsTyping(): boolean {
  return useTypingStore();
}

export function setTyping(isTyping: boolean): void {
  clearTimeout(timer);
  if (isTyping) timer = setTimeout(() => setTyping(false), TYPING_TIMEOUT_MS);
  useTypingStore.setState(isTyping);
}
