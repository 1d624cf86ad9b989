import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { palettes } from '../../design-system/colors.ts';
import {
  Button,
  MIN_TOUCH_SIZE,
  Overlay,
  spacing,
  Text,
  ThemeContext,
} from '../../design-system/index.ts';
import { visibleSessionStore } from '../../navigation/visible-session.ts';
import { useServices, useVoiceStatus } from '../../services/index.ts';
import { VoiceDisplay } from './voice-display.tsx';

const CONFIRMATION_TIMEOUT_MS = 3000;
const DARK_THEME = { scheme: 'dark', colors: palettes.dark } as const;

/** Covers the window and every sheet, so that the phone can listen from a pocket. */
export function TouchLock(): ReactNode {
  const isLocked = useVoiceStatus(({ focus }) => focus.isTouchLocked);
  const requestId = useVoiceStatus(({ request }) => (request?.isDismissed ? null : request?.id));
  const visibleSession = useStore(visibleSessionStore);
  if (!isLocked) return null;
  return (
    <ThemeContext value={DARK_THEME}>
      {/* The overlay that mounted last is on top, so a new sheet mounts this one again. */}
      <Overlay
        key={[visibleSession?.sessionId, requestId].join()}
        label="Touch lock"
        style={styles.overlay}
      >
        <LockedScreen />
      </Overlay>
    </ThemeContext>
  );
}

/** Unlocking takes two taps at opposite ends of the screen, which sustained contact cannot produce. */
function LockedScreen(): ReactNode {
  const { clock, voice } = useServices();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    if (isConfirming)
      return clock.setTimeout(() => setIsConfirming(false), CONFIRMATION_TIMEOUT_MS);
  }, [clock, isConfirming]);

  return (
    <View
      style={[
        styles.screen,
        { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
      ]}
    >
      <View style={styles.controls}>
        {isConfirming && (
          <Button
            label="Confirm unlock"
            icon={LockOpen}
            variant="primary"
            onPress={() => voice.dispatch({ type: 'touchLockChanged', isLocked: false })}
          />
        )}
      </View>
      <View style={styles.display}>
        <VoiceDisplay />
      </View>
      <View style={styles.controls}>
        <Text variant="label" color="textMuted" isCentered>
          {isConfirming ? 'Now confirm at the top.' : 'Touch is locked. Voice still works.'}
        </Text>
        <Button label="Unlock" icon={Lock} onPress={() => setIsConfirming(!isConfirming)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: 'black' },
  screen: { flex: 1, gap: spacing.sm, paddingVertical: spacing.lg },
  display: { flex: 1, opacity: 0.8, pointerEvents: 'none' },
  controls: { alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
});
