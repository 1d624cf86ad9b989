import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ErrorBoundary, Hideable, spacing } from '../../design-system/index.ts';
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
  const [lastBounds, setLastBounds] = useState(bounds);
  if (bounds && bounds !== lastBounds) setLastBounds(bounds);

  const Panel = PANEL_COMPONENTS[tab];
  const isVisible = isScreenVisible && bounds !== undefined;
  const panel = useMemo(() => <Panel isVisible={isVisible} />, [Panel, isVisible]);

  if (!lastBounds) return null;
  return (
    <Hideable isHidden={!bounds} style={[styles.cell, lastBounds]}>
      <Card
        role="tabpanel"
        aria-label={TAB_LABELS[tab]}
        style={[styles.card, { marginTop: tabBarHeight + spacing.sm }]}
      >
        <ErrorBoundary>{panel}</ErrorBoundary>
      </Card>
    </Hideable>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', padding: spacing.xs, pointerEvents: 'box-none' },
  card: { flex: 1 },
});

export const panelCellStyle = styles.cell;
