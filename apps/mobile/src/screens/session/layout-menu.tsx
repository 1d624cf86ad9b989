import Columns2 from 'lucide-react-native/icons/columns-2';
import Columns3 from 'lucide-react-native/icons/columns-3';
import PanelTop from 'lucide-react-native/icons/panel-top';
import type { ReactNode } from 'react';
import { Menu } from '../../design-system/index.ts';
import { updateLayout, useSessionLayout } from '../../navigation/layout-store.ts';
import { useSessionScope } from '../../services/index.ts';

const LAYOUT_OPTIONS = [
  { layout: 'single', label: 'Single', icon: PanelTop },
  { layout: 'split2', label: 'Side by side', icon: Columns2 },
  { layout: 'split3', label: 'Three panels', icon: Columns3 },
] as const;

export function LayoutMenu(): ReactNode {
  const { sessionId } = useSessionScope();
  const currentLayout = useSessionLayout(sessionId).layout;
  const items = LAYOUT_OPTIONS.map(({ layout, ...item }) => ({
    ...item,
    isSelected: layout === currentLayout,
    onSelect: () =>
      updateLayout(sessionId, (state) => ({ ...state, layout, maximizedPanel: null })),
  }));
  return <Menu label="Layout" icon={Columns2} items={items} />;
}
