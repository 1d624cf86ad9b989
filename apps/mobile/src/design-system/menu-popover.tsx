import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon.tsx';
import { Overlay } from './overlay.tsx';
import { Text } from './text.tsx';
import { createStyles, radius, spacing } from './theme.ts';
import { Touchable } from './touchable.tsx';

const MENU_WIDTH = 280;

export interface MenuItem {
  label: string;
  onSelect: () => void;
  description?: string | null;
  icon?: LucideIcon;
  /** Consecutive items of one group are listed under this heading. */
  group?: string;
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface MenuPopoverProps {
  label: string;
  items: readonly MenuItem[];
  /** The trigger's bounds in window coordinates. */
  anchor: LayoutRectangle;
  onClose: () => void;
}

export function MenuPopover({ label, items, anchor, onClose }: MenuPopoverProps): ReactNode {
  const styles = useStyles();
  const position = usePopoverPosition(anchor);
  return (
    <Overlay label={label} isDimmed={false} onClose={onClose}>
      <ScrollView role="menu" aria-label={label} style={[styles.menu, position]}>
        {items.map((item, index) => (
          <Fragment key={index}>
            {item.group !== items[index - 1]?.group && (
              <View style={index > 0 && styles.separator}>
                {item.group !== undefined && (
                  <Text variant="section" color="textMuted" style={styles.group}>
                    {item.group}
                  </Text>
                )}
              </View>
            )}
            <MenuRow item={item} onClose={onClose} />
          </Fragment>
        ))}
      </ScrollView>
    </Overlay>
  );
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const color = item.isDestructive ? 'danger' : undefined;
  return (
    <Touchable
      role="menuitem"
      label={item.description ? `${item.label}, ${item.description}` : item.label}
      aria-current={item.isSelected}
      accessibilityState={{ selected: item.isSelected }}
      disabled={item.disabled}
      onPress={() => {
        onClose();
        item.onSelect();
      }}
      style={styles.item}
    >
      {item.icon && <Icon icon={item.icon} color={color} size={18} />}
      <View style={styles.itemText}>
        <Text color={color}>{item.label}</Text>
        {Boolean(item.description) && (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {item.description}
          </Text>
        )}
      </View>
      {item.isSelected && <Icon icon={Check} color="accent" size={18} />}
    </Touchable>
  );
}

/** Opens towards the larger free area and stays inside the window. */
function usePopoverPosition(anchor: LayoutRectangle): ViewStyle {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const left = Math.max(spacing.sm, Math.min(anchor.x, width - MENU_WIDTH - spacing.sm));
  const top = anchor.y + anchor.height + spacing.xs;
  const heightBelow = height - top - insets.bottom - spacing.sm;
  const heightAbove = anchor.y - insets.top - spacing.md;
  return heightBelow >= heightAbove
    ? { left, top, maxHeight: heightBelow }
    : { left, bottom: height - anchor.y + spacing.xs, maxHeight: heightAbove };
}

const useStyles = createStyles(({ colors }) => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderWidth: 1,
    borderColor: colors.textMuted,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  separator: { borderTopWidth: 1, borderColor: colors.border },
  group: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    outlineOffset: -2,
  },
  itemText: { flex: 1 },
}));
