import FileDiff from 'lucide-react-native/icons/file-diff';
import Globe from 'lucide-react-native/icons/globe';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  getFontScale,
  IconButton,
  scaleWithFontSize,
  spacing,
  TabBar,
} from '../../design-system/index.ts';
import { AgentMenu } from '../../features/controls/agent-menu.tsx';
import { PlanButton } from '../../features/controls/plan-button.tsx';
import { updateLayout, useSessionLayout } from '../../navigation/layout-store.ts';
import {
  TAB_LABELS,
  assignTab,
  getVisiblePanels,
  TABS,
  type PanelIndex,
  type Tab,
} from '../../navigation/session-layout.ts';
import { useSessionScope } from '../../services/index.ts';

const TAB_ICONS = {
  chat: MessageSquare,
  diff: FileDiff,
  terminal: SquareTerminal,
  browser: Globe,
  memory: NotebookText,
};
const LABEL_OPTIONS = TABS.map((tab) => ({ value: tab, label: TAB_LABELS[tab] }));
const ICON_OPTIONS = LABEL_OPTIONS.map((option) => ({ ...option, icon: TAB_ICONS[option.value] }));
/** What the five labels need at the default font size. A narrower row shows icons. */
const LABELS_WIDTH = 280;
/** From this width on, the plan and the mode have labels beside the tabs. */
const MIN_LABELED_CONTROLS_WIDTH = 600;

interface PanelTabsProps {
  panelIndex: PanelIndex;
  onHeightChange?: (height: number) => void;
}

export function PanelTabs({ panelIndex, onHeightChange }: PanelTabsProps): ReactNode {
  const { sessionId } = useSessionScope();
  const sessionLayout = useSessionLayout(sessionId);
  const { layout, tabs, maximizedPanel } = sessionLayout;
  const isMaximized = maximizedPanel !== null;
  const [showsIcons, setShowsIcons] = useState(false);
  const [isCompact, setIsCompact] = useState(true);
  const hasAgentControls =
    tabs[panelIndex] === 'chat' || getVisiblePanels(sessionLayout).length === 1;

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
        if (bounds.height === 0) return;
        onHeightChange?.(bounds.height);
        setIsCompact(bounds.width < MIN_LABELED_CONTROLS_WIDTH * getFontScale());
      }}
      style={styles.row}
    >
      <TabBar
        label={`Panel ${panelIndex + 1}`}
        tabs={showsIcons ? ICON_OPTIONS : LABEL_OPTIONS}
        value={tabs[panelIndex]}
        onChange={changeTab}
        onLayout={({ nativeEvent }) =>
          setShowsIcons(nativeEvent.layout.width < LABELS_WIDTH * getFontScale())
        }
        style={[styles.tabs, !isCompact && styles.wideTabs]}
      />
      <View style={[styles.controls, !isCompact && styles.wideControls]}>
        {hasAgentControls && <PlanButton isCompact={isCompact} />}
        {hasAgentControls && <AgentMenu isCompact={isCompact} />}
        {layout !== 'single' && (
          <IconButton
            label={isMaximized ? 'Restore panels' : `Maximize ${TAB_LABELS[tabs[panelIndex]]}`}
            icon={isMaximized ? Minimize2 : Maximize2}
            isActive={isMaximized}
            onPress={toggleMaximized}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  tabs: { flex: 1, maxWidth: scaleWithFontSize(360, 2) },
  wideTabs: { minWidth: scaleWithFontSize(360, 2) },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wideControls: { flexShrink: 1, gap: spacing.md, paddingHorizontal: spacing.xs },
});
