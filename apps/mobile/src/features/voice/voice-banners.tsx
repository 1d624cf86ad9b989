import MicOff from 'lucide-react-native/icons/mic-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ComponentProps, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { create, useStore } from 'zustand';
import { Banner, spacing } from '../../design-system/index.ts';
import { showErrorToast, useServices, useVoiceStatus } from '../../services/index.ts';
import { updateSettings } from '../../services/settings-store.ts';
import { BackgroundOffer, useIsBackgroundOfferDue } from '../background/background-offer.tsx';

/** Of the window. The rest stays free for the text input, which is the fallback. */
const MAX_HEIGHT_RATIO = 0.35;
const UNSUPPORTED_TEXT = 'On-device speech not supported; use text';
const VOICE_INSTALLATION_TEXT = Platform.select({
  ios: 'Download one in Settings › Accessibility › Spoken Content › Voices.',
  android: 'Install one in Settings › Accessibility › Text-to-speech output.',
  default:
    'Add one in your system’s speech settings (on Linux, install speech-dispatcher and espeak-ng), then restart the browser.',
});

const useIsVoiceBannerDismissed = create(() => false);

function useRecognizerProblem(): ComponentProps<typeof Banner> | null {
  const { speech, voice } = useServices();
  const { openSystemSettings, downloadOfflineModel } = speech.recognizer;
  const retryAction = { label: 'Try again', onPress: voice.restartListening };

  function downloadModel(): void {
    downloadOfflineModel?.(voice.settings.getState().language).then(
      voice.restartListening,
      showErrorToast,
    );
  }

  switch (useVoiceStatus(({ availability }) => availability?.status)) {
    case 'permissionDenied': {
      const message = 'Microphone access is denied';
      if (!openSystemSettings) {
        const detail = 'Allow it in the site settings beside the address bar, or type instead.';
        return { message, detail, actions: [retryAction] };
      }
      return {
        message,
        detail: 'Allow the microphone and speech recognition, or type instead.',
        actions: [
          {
            label: 'Open settings',
            onPress: () => void openSystemSettings().catch(showErrorToast),
          },
        ],
      };
    }
    case 'unsupported':
      return { message: UNSUPPORTED_TEXT };
    case 'needsModelDownload':
      return {
        message: UNSUPPORTED_TEXT,
        detail: 'This phone can add it with a one-time language download.',
        actions: [{ label: 'Download', onPress: downloadModel }],
      };
    case 'noMicrophone':
      return {
        message: 'No microphone found',
        detail: 'Connect one, or type instead.',
        actions: [retryAction],
      };
    default:
      return null;
  }
}

/** Says why the app cannot listen or speak, and offers to run in the background. */
export function VoiceBanners(): ReactNode {
  const { height } = useWindowDimensions();
  const problem = useRecognizerProblem();
  const readouts = useStore(useServices().voice.settings, (settings) => settings.readouts);
  const hasOfflineVoice = useVoiceStatus((status) => status.hasOfflineVoice);
  const isVoiceMissing = !useIsVoiceBannerDismissed() && readouts && !hasOfflineVoice;
  const isOfferDue = useIsBackgroundOfferDue();
  if (!problem && !isVoiceMissing && !isOfferDue) return null;
  return (
    <ScrollView
      style={[styles.scroller, { maxHeight: height * MAX_HEIGHT_RATIO }]}
      contentContainerStyle={styles.banners}
    >
      {problem && (
        <Banner
          {...problem}
          tone="warning"
          icon={MicOff}
          onDismiss={() => updateSettings({ microphone: false })}
        />
      )}
      {isVoiceMissing && (
        <Banner
          icon={VolumeX}
          message="No offline voice to read replies"
          detail={VOICE_INSTALLATION_TEXT}
          onDismiss={() => useIsVoiceBannerDismissed.setState(true)}
        />
      )}
      {isOfferDue && <BackgroundOffer />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 }, banners: { gap: spacing.sm } });
