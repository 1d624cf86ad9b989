import {
  FRAME_DURATION_MS,
  FRAME_SAMPLE_COUNT,
} from '../../apps/mobile/src/platform/speech/web/audio-format.ts';
import type {
  Microphone,
  MicrophoneListener,
  MicrophoneStatus,
} from '../../apps/mobile/src/platform/speech/web/microphone.ts';
import type { Clock } from '@voice-coding/protocol';

export interface FakeMicrophone extends Microphone {
  /** Makes `samples` the input from now on. Silence follows them. */
  playSamples: (samples: Float32Array) => void;
  setStatus: (status: MicrophoneStatus) => void;
  isOpen: () => boolean;
}

export function createFakeMicrophone(clock: Clock): FakeMicrophone {
  let status: MicrophoneStatus = 'ready';
  let activeListener: MicrophoneListener | null = null;
  let pendingSamples: Float32Array = new Float32Array();

  return {
    openMicrophone(listener) {
      activeListener = listener;
      const cancelStatus = clock.setTimeout(() => listener.onStatus(status), 0);
      let cancelFrame = clock.setTimeout(emitFrame, FRAME_DURATION_MS);

      function emitFrame(): void {
        cancelFrame = clock.setTimeout(emitFrame, FRAME_DURATION_MS);
        const samples = new Float32Array(FRAME_SAMPLE_COUNT);
        samples.set(pendingSamples.subarray(0, FRAME_SAMPLE_COUNT));
        pendingSamples = pendingSamples.subarray(FRAME_SAMPLE_COUNT);
        if (status === 'ready') listener.onFrame({ samples, endedAt: clock.getMonotonicTime() });
      }

      return () => {
        activeListener = null;
        cancelStatus();
        cancelFrame();
      };
    },
    playSamples(samples) {
      pendingSamples = samples;
    },
    setStatus(newStatus) {
      status = newStatus;
      activeListener?.onStatus(status);
    },
    isOpen: () => activeListener !== null,
  };
}
