import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useEffectEvent, useState, type ComponentRef, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { measureView } from '../platform/measure-view';
import { IconButton } from './icon-button.tsx';
import { MenuPopover, type MenuItem } from './menu-popover.tsx';

interface MenuProps {
  /** The accessible name of the menu and of its default trigger. */
  label: string;
  items: readonly MenuItem[];
  icon?: LucideIcon;
  /** Replaces the default trigger, an icon button. */
  renderTrigger?: (openMenu: () => void) => ReactNode;
}

export function Menu({
  label,
  items,
  icon = EllipsisVertical,
  renderTrigger,
}: MenuProps): ReactNode {
  const [trigger, setTrigger] = useState<ComponentRef<typeof View> | null>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  const windowSize = useWindowDimensions();

  function openMenu(): void {
    if (trigger) measureView(trigger, setAnchor);
  }

  // A rotation or a resize moves the trigger.
  const updateAnchor = useEffectEvent(() => {
    if (anchor) openMenu();
  });
  useEffect(() => updateAnchor(), [windowSize]);

  return (
    <>
      <View ref={setTrigger} collapsable={false} style={{ flexShrink: renderTrigger ? 1 : 0 }}>
        {renderTrigger?.(openMenu) ?? <IconButton label={label} icon={icon} onPress={openMenu} />}
      </View>
      {anchor && (
        <MenuPopover label={label} items={items} anchor={anchor} onClose={() => setAnchor(null)} />
      )}
    </>
  );
}
