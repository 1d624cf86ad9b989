import type { Terminal } from '@voice-coding/protocol';
import Bot from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { estimateCharacterWidth, Menu, Pill, spacing } from '../../design-system/index.ts';
import { useCommandQuery, useSessionScope } from '../../services/index.ts';
import { showTerminal, useSessionTerminals } from './terminal-selection.ts';
import { useLaunchTerminal } from './use-launch-terminal.ts';

/** Estimates a tab's width. Its label has priority over its icon. */
function hasRoomForIcon({ label }: Terminal, maxTabWidth: number): boolean {
  return 40 + label.length * estimateCharacterWidth() <= maxTabWidth;
}

function describeTerminal({ label, exitCode }: Terminal): string {
  return exitCode === null ? label : `${label} · exit ${exitCode}`;
}

interface TerminalDockProps {
  selectedId?: string;
  /** Of one tab, and of all visible tabs together if none is selected. */
  maxTabWidth?: number;
}

/** The session's terminals as labeled tabs, and the menu that launches one. */
export function TerminalDock({ selectedId, maxTabWidth = 220 }: TerminalDockProps): ReactNode {
  const { host } = useSessionScope();
  const { terminals } = useSessionTerminals();
  const launchTerminal = useLaunchTerminal();
  const agents = useCommandQuery(host, 'agent.list', {}).data?.agents ?? [];
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = selectedId && tabOffsets[selectedId];
  const { width } = useWindowDimensions();

  useEffect(() => {
    if (typeof selectedOffset !== 'number') return;
    // The end of the previous tab stays visible, to show that the dock scrolls.
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - spacing.xl),
      animated: false,
    });
  }, [selectedOffset, width]);

  const launchItems = [
    { label: 'Shell', icon: SquareTerminal, onSelect: () => launchTerminal() },
    ...agents
      .filter((agent) => agent.hasCli)
      .map((agent) => ({ label: agent.name, icon: Bot, onSelect: () => launchTerminal(agent) })),
  ];

  return (
    <View role="toolbar" aria-label="Terminals" style={styles.dock}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.scrollView, !selectedId && { maxWidth: maxTabWidth }]}
        contentContainerStyle={styles.tabs}
      >
        {terminals.map((terminal, index) => (
          <View
            // A browser reports no layout event for a move alone, so a new index mounts the tab again.
            key={`${index}/${terminal.id}`}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [terminal.id]: layout.x }))
            }
            style={{ maxWidth: maxTabWidth }}
          >
            <Pill
              label={describeTerminal(terminal)}
              accessibilityLabel={
                describeTerminal(terminal) + (terminal.id === selectedId ? ', shown' : '')
              }
              icon={hasRoomForIcon(terminal, maxTabWidth) ? SquareTerminal : undefined}
              color={terminal.id === selectedId ? 'accent' : 'textSecondary'}
              onPress={() => showTerminal(terminal)}
            />
          </View>
        ))}
      </ScrollView>
      <Menu
        label="New terminal"
        icon={Plus}
        items={launchItems}
        renderTrigger={
          terminals.length > 0
            ? undefined
            : (openMenu) => (
                <Pill
                  label=""
                  accessibilityLabel="New terminal"
                  icon={SquareTerminal}
                  trailingIcon={Plus}
                  onPress={openMenu}
                />
              )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  scrollView: { flexGrow: 0 },
  tabs: { gap: spacing.xs },
});
