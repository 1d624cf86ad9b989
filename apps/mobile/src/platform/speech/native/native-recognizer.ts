import type { Clock, Dispose } from '@voice-coding/protocol';
import type { RecognizerAvailability, SpeechRecognizer } from '@voice-coding/voice';
import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { startNativeCapture } from './native-capture.ts';
import { createSessionRunner, type RecognitionModule } from './session-runner.ts';

/** Older versions treat `requiresOnDeviceRecognition` as a preference. */
const MIN_ANDROID_API_LEVEL = 33;
const RECHECK_INTERVAL_MS = 2000;
/** iOS can deny having a model while it loads one, so its first denials are reported as `loading`. */
const IOS_PROVISIONAL_CHECK_COUNT = 3;

/** `androidApiLevel` is null on iOS. */
export function createNativeRecognizer(
  recognitionModule: RecognitionModule,
  androidApiLevel: number | null,
  clock: Clock,
): SpeechRecognizer {
  const isAndroid = androidApiLevel !== null;
  const platform = isAndroid ? 'android' : 'ios';
  const runSession = createSessionRunner(recognitionModule, platform, clock);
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
    // Some Android services cannot list their languages. A session without a model fails by itself.
    const support = await recognitionModule.getSupportedLocales({}).catch(() => null);
    if (!support || support.installedLocales.includes(language)) return 'ready';
    return isAndroid && support.locales.includes(language) ? 'needsModelDownload' : 'unsupported';
  }

  async function checkAvailability(): Promise<RecognizerAvailability> {
    // On iOS, `supportsOnDeviceRecognition` describes the system's language instead of `language`.
    const lacksRecognizer =
      isAndroid &&
      (androidApiLevel < MIN_ANDROID_API_LEVEL || !recognitionModule.supportsOnDeviceRecognition());
    if (lacksRecognizer) return { status: 'unsupported' };
    // The system dialog takes the app out of the foreground, and returning reopens the recognizer:
    // asking on every `open` would loop after a denial.
    await (permissionRequest ??= recognitionModule.requestPermissionsAsync());
    const { granted } = await recognitionModule.getPermissionsAsync();
    return { status: granted ? await checkModel() : 'permissionDenied' };
  }

  return {
    open(requestedLanguage, onAvailability) {
      let isOpen = true;
      let reportedStatus: RecognizerAvailability['status'] | undefined;
      let provisionalCheckCount = isAndroid ? 0 : IOS_PROVISIONAL_CHECK_COUNT;
      let cancelRecheck: Dispose | undefined;

      function updateAvailability(result: RecognizerAvailability): void {
        if (!isOpen) return;
        cancelRecheck?.();
        const isProvisional = result.status === 'unsupported' && provisionalCheckCount-- > 0;
        if (isProvisional || result.status === 'needsModelDownload') {
          cancelRecheck = clock.setTimeout(startCheck, RECHECK_INTERVAL_MS);
        }
        const availability: RecognizerAvailability = isProvisional
          ? { status: 'loading', progress: null }
          : result;
        if (availability.status === reportedStatus) return;
        reportedStatus = availability.status;
        onAvailability(availability);
      }

      function startCheck(): void {
        checkAvailability().then(updateAvailability, () =>
          updateAvailability({ status: 'suspended', cause: 'failure' }),
        );
      }

      language = requestedLanguage;
      reportAvailability = (availability) => {
        // The caller must learn that its capture has ended, even if the status is unchanged.
        reportedStatus = undefined;
        updateAvailability(availability);
      };
      startCheck();
      return () => {
        isOpen = false;
        cancelRecheck?.();
      };
    },
    startCapture: (hints, onEvent) =>
      startNativeCapture({
        platform,
        language,
        hints,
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
