import type { PageImage } from '@voice-coding/protocol';
import { useMemo, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Image, Path } from 'react-native-svg';
import { FittedPage, getImageUri } from './fitted-page.tsx';

/** In CSS pixels of the page. */
const PEN_WIDTH = 5;
const WEB_EXPORT_PIXEL_RATIO = 2;

export interface Stroke {
  color: string;
  /** SVG path data in the page's coordinates, so that resizing the canvas moves nothing. */
  path: string;
}

/** Resolves to a base64 PNG. Phones export at the screen's pixel density by themselves. */
export function exportDrawing(svg: Svg, { width, height }: PageImage): Promise<string> {
  const webSize = {
    width: width * WEB_EXPORT_PIXEL_RATIO,
    height: height * WEB_EXPORT_PIXEL_RATIO,
  };
  return new Promise((resolve) =>
    svg.toDataURL(resolve, Platform.OS === 'web' ? webSize : undefined),
  );
}

interface DrawingCanvasProps {
  svgRef: Ref<Svg>;
  image: PageImage;
  strokes: readonly Stroke[];
  onStrokeStart: (path: string) => void;
  onStrokeExtend: (pathSegment: string) => void;
  onStrokeEnd: () => void;
}

export function DrawingCanvas({
  svgRef,
  image,
  strokes,
  onStrokeStart,
  onStrokeExtend,
  onStrokeEnd,
}: DrawingCanvasProps): ReactNode {
  const { width, height } = image;
  const background = useMemo(
    () => (
      <Image
        href={getImageUri(image)}
        width={image.width}
        height={image.height}
        preserveAspectRatio="none"
      />
    ),
    [image],
  );

  function formatPoint({ nativeEvent }: GestureResponderEvent, pageScale: number): string {
    return `${(nativeEvent.locationX * pageScale).toFixed(1)} ${(nativeEvent.locationY * pageScale).toFixed(1)}`;
  }

  return (
    <FittedPage pageSize={image}>
      {(pageScale) => (
        <View
          role="img"
          aria-label="Drawing canvas"
          style={styles.canvas}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          // The empty segment makes a tap draw a dot.
          onResponderGrant={(event) => onStrokeStart(`M${formatPoint(event, pageScale)}l0 0`)}
          onResponderMove={(event) => onStrokeExtend(`L${formatPoint(event, pageScale)}`)}
          onResponderRelease={onStrokeEnd}
          onResponderTerminate={onStrokeEnd}
        >
          <Svg
            ref={svgRef}
            width={width / pageScale}
            height={height / pageScale}
            viewBox={`0 0 ${width} ${height}`}
          >
            {background}
            {strokes.map(({ color, path }, index) => (
              <Path
                key={index}
                d={path}
                fill="none"
                stroke={color}
                strokeWidth={PEN_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </View>
      )}
    </FittedPage>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    pointerEvents: 'box-only',
    ...(Platform.OS === 'web' && { touchAction: 'none' }),
  },
});
