import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface TabBarProps<Value> extends Pick<ViewProps, 'style' | 'onLayout'> {
  /** The accessible name of the tab list. */
  label: string;
  /** An `icon` is shown instead of `label`, which remains the accessible name. */
  tabs: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches the content below it. Scrolls horizontally when the tabs overflow. */
export function TabBar<Value extends string>({
  label,
  tabs,
  value,
  onChange,
  ...viewProps
}: TabBarProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} role="tablist" aria-label={label}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={tab.value}
              role="tab"
              label={tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={styles.tab}
            >
              {tab.icon ? (
                <Icon icon={tab.icon} color={color} size={18} />
              ) : (
                <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
                  {tab.label}
                </Text>
              )}
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.inset,
    outlineOffset: -2,
  },
  label: { fontWeight: '500' },
  underline: {
    position: 'absolute',
    right: spacing.xs,
    bottom: 0,
    left: spacing.xs,
    height: 3,
    borderTopLeftRadius: radius.inset,
    borderTopRightRadius: radius.inset,
    backgroundColor: colors.accent,
  },
}));
