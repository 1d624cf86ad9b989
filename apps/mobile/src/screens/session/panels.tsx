import { memo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  getFontScale,
  MIN_TOUCH_SIZE,
  spacing,
  useToastOffset,
} from '../../design-system/index.ts';
import { useSessionLayout } from '../../navigation/layout-store.ts';
import { getVisiblePanels, TABS } from '../../navigation/session-layout.ts';
import { useSessionScope } from '../../services/index.ts';
import { PanelContent } from './panel-content.tsx';
import { computePanelGrid } from './panel-grid.ts';
import { PanelTabs } from './panel-tabs.tsx';

interface PanelsProps {
  availableWidth: number;
  isScreenVisible: boolean;
  /** False while the header shows the tabs. */
  hasTabBars: boolean;
}

/**
 * Every tab's content is a sibling at a fixed index and is positioned absolutely, so that no change
 * of tab, layout or orientation mounts it again.
 */
export const Panels = memo(function Panels({
  availableWidth,
  isScreenVisible,
  hasTabBars,
}: PanelsProps): ReactNode {
  const sessionLayout = useSessionLayout(useSessionScope().sessionId);
  const [tabBarHeight, setTabBarHeight] = useState(MIN_TOUCH_SIZE);
  const contentOffset = hasTabBars ? tabBarHeight : 0;
  const [top, setTop] = useState(0);
  useToastOffset(isScreenVisible ? top + contentOffset + spacing.xs : undefined);
  const visiblePanels = getVisiblePanels(sessionLayout);
  const visibleTabs = visiblePanels.map((panelIndex) => sessionLayout.tabs[panelIndex]);
  const { bounds, minHeight } = computePanelGrid(
    visiblePanels.length,
    availableWidth,
    getFontScale(),
  );

  return (
    <ScrollView
      onLayout={({ nativeEvent: { layout } }) => setTop(layout.y)}
      bounces={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.grid, { minHeight }]}>
        {hasTabBars &&
          visiblePanels.map((panelIndex, index) => (
            <View key={panelIndex} style={[styles.cell, bounds[index]]}>
              <PanelTabs panelIndex={panelIndex} onHeightChange={setTabBarHeight} />
            </View>
          ))}
        {TABS.map((tab) => (
          <PanelContent
            key={tab}
            tab={tab}
            bounds={bounds[visibleTabs.indexOf(tab)]}
            tabBarHeight={contentOffset}
            isScreenVisible={isScreenVisible}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  cell: { position: 'absolute', pointerEvents: 'box-none' },
  grid: { flex: 1 },
});
