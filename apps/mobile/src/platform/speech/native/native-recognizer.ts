import type { Clock } from '@voice-coding/protocol';
import type {
  RecognitionHints,
  RecognizerAvailability,
  SpeechRecognizer,
} from '@voice-coding/voice';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { startNativeCapture, VOLUME_INTERVAL_MS } from './native-capture.ts';
import { createSessionRunner, type RecognitionModule } from './session-runner.ts';

/** Older versions treat `requiresOnDeviceRecognition` as a preference. */
const MIN_ANDROID_API_LEVEL = 33;
/** Apple's documented limit. */
const MAX_CONTEXTUAL_STRING_COUNT = 100;

/** `androidApiLevel` is null on iOS. */
export function createNativeRecognizer(
  recognitionModule: RecognitionModule,
  androidApiLevel: number | null,
  clock: Clock,
): SpeechRecognizer {
  const isAndroid = androidApiLevel !== null;
  const runSession = createSessionRunner(recognitionModule, clock);
  const availabilityByError: Partial<
    Record<ExpoSpeechRecognitionErrorCode, RecognizerAvailability>
  > = {
    'not-allowed': { status: 'permissionDenied' },
    // Android: the service lacks a permission. iOS: Dictation is off, or its assets are missing.
    'service-not-allowed': { status: isAndroid ? 'permissionDenied' : 'unsupported' },
    'language-not-supported': { status: 'unsupported' },
  };
  let language = '';
  let reportAvailability: ((availability: RecognizerAvailability) => void) | null = null;
  let permissionRequest: Promise<unknown> | undefined;

  async function checkModel(): Promise<'ready' | 'unsupported' | 'needsModelDownload'> {
    // On iOS, `supportsOnDeviceRecognition` describes the system's language instead of `language`.
    const lacksRecognizer =
      isAndroid &&
      (androidApiLevel < MIN_ANDROID_API_LEVEL || !recognitionModule.supportsOnDeviceRecognition());
    if (lacksRecognizer) return 'unsupported';
    // Some Android services cannot list their languages. A session without a model fails by itself.
    const support = await recognitionModule.getSupportedLocales({}).catch(() => null);
    if (!support || support.installedLocales.includes(language)) return 'ready';
    return isAndroid && support.locales.includes(language) ? 'needsModelDownload' : 'unsupported';
  }

  async function checkAvailability(): Promise<RecognizerAvailability> {
    const status = await checkModel();
    if (status !== 'ready') return { status };
    // The system dialog takes the app out of the foreground, and returning reopens the recognizer:
    // asking on every `open` would loop after a denial.
    await (permissionRequest ??= recognitionModule.requestPermissionsAsync());
    const { granted } = await recognitionModule.getPermissionsAsync();
    return { status: granted ? 'ready' : 'permissionDenied' };
  }

  return {
    open(requestedLanguage, onAvailability) {
      let isOpen = true;
      language = requestedLanguage;
      const updateAvailability = (availability: RecognizerAvailability): void => {
        if (isOpen) onAvailability(availability);
      };
      reportAvailability = updateAvailability;
      checkAvailability().then(updateAvailability, () =>
        updateAvailability({ status: 'suspended', cause: 'failure' }),
      );
      return () => {
        isOpen = false;
      };
    },
    startCapture: (hints, onEvent) =>
      startNativeCapture({
        options: getRecognitionOptions(language, hints),
        runSession,
        clock,
        onEvent,
        onError(errorCode) {
          const availability = errorCode && availabilityByError[errorCode];
          if (availability) reportAvailability?.(availability);
          else onEvent({ type: errorCode === 'interrupted' ? 'interruption' : 'failure' });
        },
      }),
    listLanguages: async () => (await recognitionModule.getSupportedLocales({})).installedLocales,
    async downloadOfflineModel(locale) {
      await recognitionModule.androidTriggerOfflineModelDownload({ locale });
    },
  };
}

function getRecognitionOptions(
  language: string,
  { vocabulary, expectsDecision, expectedPhrases = [] }: RecognitionHints,
): ExpoSpeechRecognitionOptions {
  const decisionWords = expectsDecision ? ['approve', 'reject'] : [];
  const phrases = [...decisionWords, ...expectedPhrases, ...vocabulary];
  return {
    lang: language,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: phrases.slice(0, MAX_CONTEXTUAL_STRING_COUNT),
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    // The library's default mode, `measurement`, lowers the volume of readouts.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth', 'allowBluetoothA2DP'],
      mode: 'default',
    },
  };
}
