import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import {
  applyOpacity,
  Card,
  createStyles,
  getFontScale,
  MIN_TOUCH_SIZE,
  spacing,
  Text,
  Touchable,
} from '../../design-system/index.ts';

/** The half row shows that the list scrolls. */
const MAX_HEIGHT = 3.5 * MIN_TOUCH_SIZE;

interface SuggestionListProps {
  label: string;
  suggestions: { value: string; title: string; description: string }[];
  /** The suggestion that Enter selects. */
  activeIndex?: number;
  onSelect: (value: string) => void;
}

/** Completions above the composer. */
export function SuggestionList({
  label,
  suggestions,
  activeIndex,
  onSelect,
}: SuggestionListProps): ReactNode {
  const styles = useStyles();
  const scrollerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const rowHeight = MIN_TOUCH_SIZE * Math.max(1, getFontScale());
  useEffect(() => {
    const y = Math.max(0, (activeIndex ?? 0) - 1) * rowHeight;
    scrollerRef.current?.scrollTo({ y, animated: false });
  }, [activeIndex, rowHeight]);

  if (suggestions.length === 0) return null;
  return (
    <Card role="group" aria-label={label}>
      <ScrollView
        ref={scrollerRef}
        keyboardShouldPersistTaps="always"
        nestedScrollEnabled
        style={styles.scroller}
      >
        {suggestions.map(({ value, title, description }, index) => (
          <Touchable
            key={value}
            label={description ? `${title}, ${description}` : title}
            aria-current={index === activeIndex}
            onPress={() => onSelect(value)}
            style={[styles.row, { height: rowHeight }, index === activeIndex && styles.activeRow]}
          >
            <Text variant="code" isBold numberOfLines={1}>
              {title}
            </Text>
            {description !== '' && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {description}
              </Text>
            )}
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroller: { maxHeight: MAX_HEIGHT },
  row: { justifyContent: 'center', paddingHorizontal: spacing.md, outlineOffset: -2 },
  activeRow: { backgroundColor: applyOpacity(colors.accent, 0.1) },
}));
