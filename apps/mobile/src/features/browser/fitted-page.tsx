import type { PageImage, Viewport } from '@voice-coding/protocol';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../design-system/index.ts';

export function getImageUri({ data }: PageImage): string {
  return `data:image/jpeg;base64,${data}`;
}

interface FittedPageProps {
  pageSize: Viewport | undefined;
  onResize?: (availableSize: Viewport) => void;
  /** `pageScale` is CSS pixels of the page per point on the screen. */
  children: (pageScale: number) => ReactNode;
}

/** Centers the largest box with the page's aspect ratio. */
export function FittedPage({ pageSize, onResize, children }: FittedPageProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Viewport>();
  const pageScale =
    size && pageSize && Math.max(pageSize.width / size.width, pageSize.height / size.height);

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width < 1 || layout.height < 1) return;
        const availableSize = {
          width: Math.floor(layout.width),
          height: Math.floor(layout.height),
        };
        setSize(availableSize);
        onResize?.(availableSize);
      }}
    >
      {pageSize && pageScale !== undefined && (
        <View style={{ width: pageSize.width / pageScale, height: pageSize.height / pageScale }}>
          {children(pageScale)}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
}));
