import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, ErrorBoundary, Hideable } from '../../design-system/index.ts';
import { TAB_LABELS, type Tab } from '../../navigation/session-layout.ts';
import type { PanelBounds } from './panel-grid.ts';
import { PANEL_COMPONENTS } from './panel-registry.ts';

interface PanelContentProps {
  tab: Tab;
  /** Undefined while no panel shows `tab`. */
  bounds: PanelBounds | undefined;
  tabBarHeight: number;
  isScreenVisible: boolean;
}

/** Mounts a tab's content when it is first shown. From then on it is only moved or hidden. */
export function PanelContent({
  tab,
  bounds,
  tabBarHeight,
  isScreenVisible,
}: PanelContentProps): ReactNode {
  const styles = useStyles();
  const [lastBounds, setLastBounds] = useState(bounds);
  if (bounds && bounds !== lastBounds) setLastBounds(bounds);

  const Panel = PANEL_COMPONENTS[tab];
  const isVisible = isScreenVisible && bounds !== undefined;
  const panel = useMemo(() => <Panel isVisible={isVisible} />, [Panel, isVisible]);

  if (!lastBounds) return null;
  return (
    <Hideable isHidden={!bounds} style={[styles.cell, lastBounds]}>
      <View
        role="tabpanel"
        aria-label={TAB_LABELS[tab]}
        style={[
          styles.panel,
          lastBounds.left !== '0%' && styles.divided,
          { marginTop: tabBarHeight },
        ]}
      >
        <ErrorBoundary>{panel}</ErrorBoundary>
      </View>
    </Hideable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { position: 'absolute', pointerEvents: 'box-none' },
  panel: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
}));
