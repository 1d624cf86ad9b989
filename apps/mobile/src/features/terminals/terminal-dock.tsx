import type { Terminal } from '@voice-coding/protocol';
import Bot from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Menu, Pill, spacing } from '../../design-system/index.ts';
import { useCommandQuery, useSessionScope } from '../../services/index.ts';
import { showTerminal, useSessionTerminals } from './terminal-selection.ts';
import { useLaunchTerminal } from './use-launch-terminal.ts';

function describeTerminal({ label, exitCode }: Terminal): string {
  return exitCode === null ? label : `${label} · exit ${exitCode}`;
}

/** The session's terminals as labeled tabs, and the menu that launches one. */
export function TerminalDock({ selectedId }: { selectedId?: string }): ReactNode {
  const { host } = useSessionScope();
  const { terminals } = useSessionTerminals();
  const launchTerminal = useLaunchTerminal();
  const agents = useCommandQuery(host, 'agent.list', {}).data?.agents ?? [];
  const launchItems = [
    { label: 'Shell', icon: SquareTerminal, onSelect: () => launchTerminal() },
    ...agents
      .filter((agent) => agent.hasCli)
      .map((agent) => ({ label: agent.name, icon: Bot, onSelect: () => launchTerminal(agent) })),
  ];

  return (
    <View role="toolbar" aria-label="Terminals" style={styles.dock}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.tabs}
      >
        {terminals.map((terminal) => (
          <Pill
            key={terminal.id}
            label={describeTerminal(terminal)}
            accessibilityLabel={
              describeTerminal(terminal) + (terminal.id === selectedId ? ', shown' : '')
            }
            icon={SquareTerminal}
            color={terminal.id === selectedId ? 'accent' : 'textMuted'}
            onPress={() => showTerminal(terminal)}
          />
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
                  label="Terminal"
                  accessibilityLabel="New terminal"
                  icon={Plus}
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
