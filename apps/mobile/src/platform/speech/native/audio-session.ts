import type { Clock, Dispose } from '@voice-coding/protocol';
import type { Playback, SpeechEngines } from '@voice-coding/voice';
import type { RecognitionModule } from './session-runner.ts';

/** Spans the gaps between sentences, and between a readout and the next capture. */
const DEACTIVATION_DELAY_MS = 2000;

/** The audio session of iOS, or the audio focus of Android. Other apps pause while it is active. */
export interface AudioSession {
  activate: () => void;
  deactivate: () => void;
}

export function createIosAudioSession(recognitionModule: RecognitionModule): AudioSession {
  return {
    // The silent switch mutes the default category. The first audio activates the session, and a
    // capture sets its own category.
    activate: () =>
      recognitionModule.setCategoryIOS({
        category: 'playback',
        categoryOptions: [],
        mode: 'default',
      }),
    deactivate: () =>
      recognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true }),
  };
}

/** Keeps `session` active while `engines` capture, play or run a media session, and no longer. */
export function manageAudioSession(
  engines: SpeechEngines,
  session: AudioSession,
  clock: Clock,
): SpeechEngines {
  const { recognizer, synthesizer, soundPlayer, media } = engines;
  const leases = new Set<symbol>();
  let isActive = false;
  let cancelDeactivation: Dispose | undefined;

  function setActive(shouldBeActive: boolean): void {
    if (shouldBeActive === isActive) return;
    try {
      if (shouldBeActive) session.activate();
      else session.deactivate();
      isActive = shouldBeActive;
    } catch (error) {
      // iOS refuses during a call. The next capture or playback tries again.
      console.error(`setActive(${shouldBeActive}) failed for the audio session`, error);
    }
  }

  function acquireSession(): Dispose {
    const lease = Symbol();
    leases.add(lease);
    cancelDeactivation?.();
    setActive(true);
    return () => {
      if (!leases.delete(lease) || leases.size > 0) return;
      cancelDeactivation = clock.setTimeout(() => setActive(false), DEACTIVATION_DELAY_MS);
    };
  }

  function runPlayback(startPlayback: () => Playback): Playback {
    setActive(true);
    const playback = startPlayback();
    void playback.result.then(acquireSession());
    return playback;
  }

  return {
    ...engines,
    recognizer: {
      ...recognizer,
      startCapture(hints, onEvent) {
        const releaseSession = acquireSession();
        const capture = recognizer.startCapture(hints, onEvent);
        return {
          ...capture,
          finish: (speech) => capture.finish(speech).finally(releaseSession),
          abort() {
            capture.abort();
            releaseSession();
          },
        };
      },
    },
    synthesizer: {
      ...synthesizer,
      speak: (text, options) => runPlayback(() => synthesizer.speak(text, options)),
    },
    soundPlayer: { play: (soundName) => runPlayback(() => soundPlayer.play(soundName)) },
    media: {
      ...media,
      startSession(listener) {
        // A later activation on Android, or a deactivation on iOS, would pause the session's players.
        const releaseSession = acquireSession();
        const stopMediaSession = media.startSession(listener);
        return () => {
          stopMediaSession();
          releaseSession();
        };
      },
    },
  };
}
