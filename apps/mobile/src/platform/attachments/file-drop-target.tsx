import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { PickedFile } from './picked-file.ts';

export interface FileDropTargetProps extends ViewProps {
  /** Receives the files that are dropped on the view or pasted into a field inside it. */
  onFiles: (files: PickedFile[]) => void;
  onDragChange: (isDraggingFiles: boolean) => void;
}

/** React Native has no drop or paste events, so phones use the clipboard's file picker. */
export function FileDropTarget({
  onFiles,
  onDragChange,
  ...viewProps
}: FileDropTargetProps): ReactNode {
  return <View {...viewProps} />;
}
