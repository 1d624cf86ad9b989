import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Fragment, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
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
  // The overlay ends at the keyboard on phones. In Safari, the window does.
  const [overlayHeight, setOverlayHeight] = useState(Infinity);
  const bounds = usePopoverBounds(anchor, overlayHeight);
  return (
    <Overlay label={label} isDimmed={false} onClose={onClose}>
      <View
        onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
        style={[StyleSheet.absoluteFill, styles.passThrough]}
      />
      <View style={[styles.bounds, styles.passThrough, bounds]}>
        <ScrollView
          role="menu"
          aria-label={label}
          keyboardShouldPersistTaps="always"
          style={styles.menu}
        >
          {/* A row whose item changes is remounted, which cancels a press on it. */}
          {items.map((item, index) => (
            <Fragment key={`${index} ${item.label}`}>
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
      </View>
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

/** Returns the larger free area above or below `anchor`, measured from the top, which no keyboard moves. */
function usePopoverBounds(anchor: LayoutRectangle, overlayHeight: number): ViewStyle {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxLeft = width - insets.right - MENU_WIDTH - spacing.sm;
  const left = Math.max(insets.left + spacing.sm, Math.min(anchor.x, maxLeft));
  const minTop = insets.top + spacing.sm;
  const topBelow = anchor.y + anchor.height + spacing.xs;
  const heightBelow = Math.min(height, overlayHeight) - insets.bottom - spacing.sm - topBelow;
  const heightAbove = Math.min(anchor.y, overlayHeight) - spacing.xs - minTop;
  return heightBelow >= heightAbove
    ? { left, top: topBelow, height: heightBelow }
    : { left, top: minTop, height: heightAbove, justifyContent: 'flex-end' };
}

const useStyles = createStyles(({ colors }) => ({
  bounds: { position: 'absolute', width: MENU_WIDTH },
  passThrough: { pointerEvents: 'box-none' },
  menu: {
    flexGrow: 0,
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
