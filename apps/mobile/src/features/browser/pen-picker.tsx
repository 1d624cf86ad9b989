import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, Touchable } from '../../design-system/index.ts';

/** Independent of the theme, because they are drawn on a web page. */
export const PEN_COLORS = { Red: '#FF2D2D', Yellow: '#FFC400', Green: '#00B84A', Blue: '#1E6BFF' };

export function PenPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Pen colour" style={styles.row}>
      {Object.entries(PEN_COLORS).map(([name, color]) => (
        <Touchable
          key={name}
          label={name}
          role="radio"
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.ring, color === value && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.full },
  selectedRing: { borderColor: colors.text },
  swatch: { width: 22, height: 22, borderRadius: radius.full },
}));
