import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hideable, spacing } from '../../design-system/index.ts';
import type { PanelProps } from '../../navigation/session-layout.ts';
import { useSessionScope } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { TerminalActions } from './terminal-actions.tsx';
import { TerminalDock } from './terminal-dock.tsx';
import { useSessionTerminals } from './terminal-selection.ts';
import { TerminalView } from './terminal-view.tsx';
import { useLaunchTerminal } from './use-launch-terminal.ts';

export function TerminalPanel({ isVisible }: PanelProps): ReactNode {
  const { host } = useSessionScope();
  const { terminals, selectedTerminal } = useSessionTerminals();
  const launchTerminal = useLaunchTerminal();

  if (!selectedTerminal) {
    return (
      <ScreenState
        host={host}
        empty={{
          icon: SquareTerminal,
          title: 'No terminals yet',
          message: 'A terminal runs on your desktop, in this session’s folder.',
          action: { label: 'Open a shell', onPress: () => launchTerminal() },
        }}
      />
    );
  }
  return (
    <>
      <View style={styles.header}>
        <TerminalDock selectedId={selectedTerminal.id} />
        <TerminalActions key={selectedTerminal.id} terminal={selectedTerminal} />
      </View>
      <View style={styles.views}>
        {terminals.map((terminal) => (
          <Hideable
            key={terminal.id}
            isHidden={terminal !== selectedTerminal}
            style={StyleSheet.absoluteFill}
          >
            <TerminalView
              terminal={terminal}
              isVisible={isVisible && terminal === selectedTerminal}
            />
          </Hideable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: spacing.sm },
  views: { flex: 1 },
});
