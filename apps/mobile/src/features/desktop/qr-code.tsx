import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { radius } from '../../design-system/index.ts';

/** A whole number of pixels, so that no seams appear between modules. */
const MODULE_SIZE = 5;
const QUIET_ZONE_MODULES = 4;

function encodeAsPath(text: string): { size: number; path: string } {
  const { size, data } = encode(text, { border: QUIET_ZONE_MODULES });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, path: squares.join('') };
}

/** Black on white in both themes, since not every camera reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, path } = useMemo(() => encodeAsPath(text), [text]);
  return (
    <View role="img" aria-label={label} style={styles.frame}>
      <Svg width={size * MODULE_SIZE} height={size * MODULE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radius.inset } });
