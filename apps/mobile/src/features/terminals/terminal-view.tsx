import { MAX_SCROLLBACK_LINES, type Terminal } from '@voice-coding/protocol';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Banner,
  Button,
  MONOSPACE_FONT_FAMILY,
  setTyping,
  spacing,
  useTheme,
} from '../../design-system/index.ts';
import { TerminalInput } from './terminal-input.tsx';
import { applyControlKey } from './terminal-keys.tsx';
import { useTerminalConnection } from './use-terminal-connection.ts';
import XtermView, { type XtermHandle } from './xterm-view.tsx';

const FONT_SIZE_PX = 13;

export function TerminalView({
  terminal,
  isVisible,
}: {
  terminal: Terminal;
  isVisible: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // On phones, the handle has no methods until the web view has loaded.
  const xtermRef = useRef<Partial<XtermHandle>>(null);
  const [isControlLatched, setIsControlLatched] = useState(false);
  const [isAtTop, setIsAtTop] = useState(false);
  const connection = useTerminalConnection(terminal.id, isVisible, (output) =>
    xtermRef.current?.showOutput?.(output),
  );

  function sendInput(data: string): void {
    connection.sendInput(isControlLatched ? applyControlKey(data) : data);
    setIsControlLatched(false);
  }

  return (
    <>
      <View role="group" aria-label={`Output of ${terminal.label}`} style={styles.output}>
        <XtermView
          ref={xtermRef}
          dom={{ scrollEnabled: false, hideKeyboardAccessoryView: true }}
          colors={colors}
          fontFamily={MONOSPACE_FONT_FAMILY}
          // Android's web view applies the system font scale by itself.
          fontSize={Platform.select({ ios: FONT_SIZE_PX * fontScale, android: FONT_SIZE_PX })}
          scrollback={MAX_SCROLLBACK_LINES}
          onInput={(data) => {
            setTyping(!data.endsWith('\r'));
            sendInput(data);
          }}
          onReady={connection.restartStream}
          onMeasure={connection.setFittingSize}
          onRender={connection.acknowledge}
          onScrollTopChange={setIsAtTop}
        />
        {isAtTop && connection.hasOlderLines && (
          <View style={styles.olderLines}>
            <Button
              label="Load earlier output"
              variant="secondary"
              isCompact
              onPress={connection.loadOlderLines}
            />
          </View>
        )}
      </View>
      {terminal.state === 'running' ? (
        <TerminalInput
          isControlLatched={isControlLatched}
          onControlPress={() => setIsControlLatched(!isControlLatched)}
          onInput={(data) => {
            xtermRef.current?.scrollToBottom?.();
            sendInput(data);
          }}
          onArrowPress={(finalByte) => xtermRef.current?.pressArrowKey?.(finalByte)}
        />
      ) : (
        <Banner
          tone={terminal.exitCode === 0 ? 'info' : 'danger'}
          message={`Exited with code ${String(terminal.exitCode)}`}
          style={styles.exitBanner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  output: { flex: 1, marginLeft: spacing.sm, marginVertical: spacing.xs },
  olderLines: { position: 'absolute', top: 0, alignSelf: 'center' },
  exitBanner: { margin: spacing.sm },
});
