import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton, SegmentedControl } from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';
import { updateLayout, useSessionLayout } from './layout-store.ts';
import { TAB_LABELS } from './panel-registry.ts';
import { assignTab, TABS, type PanelIndex, type Tab } from './session-layout.ts';

const TAB_OPTIONS = TABS.map((tab) => ({ value: tab, label: TAB_LABELS[tab] }));

interface PanelTabsProps {
  panelIndex: PanelIndex;
  onHeightChange: (height: number) => void;
}

export function PanelTabs({ panelIndex, onHeightChange }: PanelTabsProps): ReactNode {
  const { sessionId } = useSessionScope();
  const { layout, tabs, maximizedPanel } = useSessionLayout(sessionId);
  const isMaximized = maximizedPanel !== null;

  function changeTab(tab: Tab): void {
    Keyboard.dismiss();
    updateLayout(sessionId, (state) => assignTab(state, panelIndex, tab));
  }

  function toggleMaximized(): void {
    updateLayout(sessionId, (state) => ({
      ...state,
      maximizedPanel: isMaximized ? null : panelIndex,
    }));
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout: bounds } }) => {
        if (bounds.height > 0) onHeightChange(bounds.height);
      }}
      style={styles.row}
    >
      <SegmentedControl
        role="tablist"
        label={`Panel ${panelIndex + 1}`}
        options={TAB_OPTIONS}
        value={tabs[panelIndex]}
        onChange={changeTab}
        style={styles.tabs}
      />
      {layout !== 'single' && (
        <IconButton
          label={isMaximized ? 'Restore panels' : `Maximize ${TAB_LABELS[tabs[panelIndex]]}`}
          icon={isMaximized ? Minimize2 : Maximize2}
          isActive={isMaximized}
          onPress={toggleMaximized}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tabs: { flex: 1, maxWidth: 520 },
});
