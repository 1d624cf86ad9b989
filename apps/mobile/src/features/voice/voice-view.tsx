import Lock from 'lucide-react-native/icons/lock';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, IconButton, Screen, spacing } from '../../design-system/index.ts';
import {
  openVoiceHelp,
  setVoiceViewOpen,
  useIsVoiceViewOpen,
} from '../../navigation/navigation.ts';
import { useServices, useSessionScope, useVoiceStatus } from '../../services/index.ts';
import { ConnectionBanner } from '../connection/connection-banner.tsx';
import { StorageBanner } from '../connection/storage-banner.tsx';
import { SessionAction } from './session-action.tsx';
import { VoiceBanners } from './voice-banners.tsx';
import { VoiceDisplay } from './voice-display.tsx';

/** The full-screen view for a car mount or a kitchen counter. */
export function VoiceView(): ReactNode {
  const { voice } = useServices();
  const { host } = useSessionScope();
  const isTouchLocked = useVoiceStatus(({ focus }) => focus.isTouchLocked);
  const isOpen = useIsVoiceViewOpen();
  if (!isOpen || isTouchLocked) return null;

  const header = (
    <Header
      title={null}
      leading={
        <IconButton label="Close voice view" icon={X} onPress={() => setVoiceViewOpen(false)} />
      }
      actions={
        <>
          <IconButton
            label="What you can say"
            icon={MessageCircleQuestionMark}
            onPress={openVoiceHelp}
          />
          <IconButton
            label="Lock touch"
            icon={Lock}
            onPress={() => voice.dispatch({ type: 'touchLockChanged', isLocked: true })}
          />
        </>
      }
    />
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen header={header} layout="column">
        <VoiceDisplay>
          <View style={styles.footer}>
            <ConnectionBanner host={host} />
            <StorageBanner />
            <VoiceBanners />
            <SessionAction />
          </View>
        </VoiceDisplay>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the voice button still while the action comes and goes.
  footer: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: 72,
    marginVertical: spacing.md,
  },
});
