import Lock from 'lucide-react-native/icons/lock';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createStyles,
  Header,
  Icon,
  IconButton,
  radius,
  Screen,
  spacing,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import {
  openVoiceHelp,
  setVoiceViewOpen,
  useIsVoiceViewOpen,
} from '../../navigation/navigation.ts';
import { useServices, useSessionScope, useVoiceStatus } from '../../services/index.ts';
import { ConnectionBanner } from '../connection/connection-banner.tsx';
import { StorageBanner } from '../connection/storage-banner.tsx';
import { VoiceBanners } from './voice-banners.tsx';
import { VoiceDisplay } from './voice-display.tsx';
import { MicrophoneButton } from './voice-indicator.tsx';

/** The full-screen view for a car mount or a kitchen counter. */
export function VoiceView(): ReactNode {
  const styles = useStyles();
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
          <MicrophoneButton />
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
        <VoiceDisplay />
        <View style={styles.footer}>
          <ConnectionBanner host={host} />
          <StorageBanner />
          <VoiceBanners />
          <Touchable
            label="Stop the agent"
            onPress={() => voice.dispatch({ type: 'stopAgentPressed' })}
            style={styles.stopButton}
          >
            <Icon icon={Square} color="danger" size={26} />
            <Text variant="heading" color="danger" style={styles.stopLabel}>
              Stop the agent
            </Text>
          </Touchable>
        </View>
      </Screen>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { gap: spacing.sm, padding: spacing.lg },
  stopButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 520,
    minHeight: 80,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.danger,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  stopLabel: { flexShrink: 1 },
}));
