import type { ChangedFile } from '@voice-coding/protocol';
import { useCallback, useState } from 'react';

/** A larger change opens as a list of files. */
const MAX_EXPANDED_FILE_COUNT = 6;
const MAX_EXPANDED_LINE_COUNT = 100;

export interface FileExpansion {
  isExpanded: (path: string) => boolean;
  setExpanded: (path: string, isExpanded: boolean) => void;
  setAllExpanded: (isExpanded: boolean) => void;
}

function isSmallChange(files: ChangedFile[]): boolean {
  const lineCount = files.reduce((sum, file) => sum + file.linesAdded + file.linesRemoved, 0);
  return (
    files.length === 1 ||
    (files.length <= MAX_EXPANDED_FILE_COUNT && lineCount <= MAX_EXPANDED_LINE_COUNT)
  );
}

/** The first `files` decide the default, so that later edits collapse nothing that is being read. */
export function useFileExpansion(
  files: ChangedFile[],
  focusedPath: string | undefined,
): FileExpansion {
  const [isDefaultExpanded, setIsDefaultExpanded] = useState(() => isSmallChange(files));
  const [overrides, setOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [lastFocusedPath, setLastFocusedPath] = useState<string>();

  function setExpanded(path: string, isExpanded: boolean): void {
    setOverrides(new Map(overrides).set(path, isExpanded));
  }

  if (focusedPath !== lastFocusedPath) {
    setLastFocusedPath(focusedPath);
    if (focusedPath !== undefined) setExpanded(focusedPath, true);
  }

  return {
    isExpanded: useCallback(
      (path) => overrides.get(path) ?? isDefaultExpanded,
      [overrides, isDefaultExpanded],
    ),
    setExpanded,
    setAllExpanded(isExpanded) {
      setIsDefaultExpanded(isExpanded);
      setOverrides(new Map());
    },
  };
}
