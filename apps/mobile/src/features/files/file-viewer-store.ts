import { createStore } from 'zustand/vanilla';

export interface FileLocation {
  sessionId: string;
  /** Absolute, or relative to the session's directory. */
  path: string;
  lineNumber?: number;
}

export const fileViewerStore = createStore<FileLocation | null>(() => null);

export function openFile(location: FileLocation): void {
  fileViewerStore.setState(location, true);
}

export function closeFile(): void {
  fileViewerStore.setState(null, true);
}
