import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { scaleWithFontSize } from './typography.ts';

interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls horizontally when large text makes the segments overflow. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.container, style]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              label={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
                <Text variant="label" color={color} isBold numberOfLines={1}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.inset },
  segments: { flexGrow: 1, paddingHorizontal: 3 },
  segment: { flexGrow: 1, paddingVertical: 3, borderRadius: radius.full, outlineOffset: -2 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: scaleWithFontSize(spacing.xs, 2),
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.full,
  },
  selectedThumb: { borderColor: colors.border, backgroundColor: colors.surface },
}));
