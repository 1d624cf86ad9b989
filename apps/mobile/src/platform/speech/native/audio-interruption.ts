import type { SpeechRecognizer } from '@voice-coding/voice';

/** The interface of `modules/audio-interruption`. */
export interface AudioInterruptionModule {
  /** True during a call or an alarm. */
  isInterrupted: () => boolean;
  /** `listener` is called when a call or an alarm starts, and when the audio route changes. */
  addListener: (eventName: 'interruption', listener: () => void) => { remove: () => void };
}

/** Reports an interruption as `suspended`. The supervisor then reopens `recognizer` until it has ended. */
export function suspendOnInterruption(
  recognizer: SpeechRecognizer,
  interruptionModule: AudioInterruptionModule,
): SpeechRecognizer {
  return {
    ...recognizer,
    open(language, onAvailability) {
      let isReady = false;
      const subscription = interruptionModule.addListener('interruption', () => {
        const cause = interruptionModule.isInterrupted() ? 'interruption' : 'failure';
        if (isReady) onAvailability({ status: 'suspended', cause });
      });
      const closeRecognizer = recognizer.open(language, (availability) => {
        isReady = availability.status === 'ready';
        const isInterrupted = isReady && interruptionModule.isInterrupted();
        onAvailability(
          isInterrupted ? { status: 'suspended', cause: 'interruption' } : availability,
        );
      });
      return () => {
        subscription.remove();
        closeRecognizer();
      };
    },
  };
}
