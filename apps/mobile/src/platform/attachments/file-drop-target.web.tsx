import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { toPickedFile } from './browser-file.ts';
import type { FileDropTargetProps } from './file-drop-target.tsx';

/** Office programs add a picture of the copied text, which the user does not mean. */
function isRichText({ types }: DataTransfer): boolean {
  return types.includes('text/html') && types.includes('text/plain');
}

export function FileDropTarget({
  onFiles,
  onDragChange,
  ...viewProps
}: FileDropTargetProps): ReactNode {
  const viewRef = useRef<ComponentRef<typeof View>>(null);

  const handleDrag = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    onDragChange(event.type === 'dragover');
    if (event.type === 'drop') onFiles(Array.from(event.dataTransfer.files, toPickedFile));
  });

  const handlePaste = useEffectEvent((event: ClipboardEvent) => {
    if (!event.clipboardData?.files.length || isRichText(event.clipboardData)) return;
    event.preventDefault();
    onFiles(Array.from(event.clipboardData.files, toPickedFile));
  });

  useEffect(() => {
    const element = viewRef.current as unknown as HTMLElement;
    const controller = new AbortController();
    const { signal } = controller;
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      element.addEventListener(type, handleDrag, { signal });
    }
    element.addEventListener('paste', handlePaste, { signal });
    return () => controller.abort();
  }, []);

  return <View {...viewProps} ref={viewRef} />;
}
