import { setStringAsync } from 'expo-clipboard';

/** Resolves with `false` if the system or the browser refuses. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
