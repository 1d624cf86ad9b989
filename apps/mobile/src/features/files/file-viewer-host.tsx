import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { createLazyComponent, Sheet } from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';
import { splitPath } from '../../views/files/file-names.ts';
import { closeFile, fileViewerStore } from './file-viewer-store.ts';

const FileViewer = createLazyComponent(() =>
  import('./file-viewer.tsx').then((module) => module.FileViewer),
);

/** Shows the file that was passed to `openFile` for this session. */
export function FileViewerHost(): ReactNode {
  const { sessionId } = useSessionScope();
  const location = useStore(fileViewerStore);
  const { height } = useWindowDimensions();
  if (location?.sessionId !== sessionId) return null;
  return (
    <Sheet
      title={splitPath(location.path).fileName}
      isLarge
      isScrollable={false}
      onClose={closeFile}
    >
      <View style={{ height, flexShrink: 1 }}>
        <FileViewer key={location.path} {...location} />
      </View>
    </Sheet>
  );
}
