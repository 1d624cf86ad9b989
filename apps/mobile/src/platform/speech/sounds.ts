import type { SoundName } from '@voice-coding/voice';

export const SOUND_SAMPLE_RATE = 24_000;
const ATTACK_SECONDS = 0.004;

interface Sound {
  frequenciesHz: number[];
  noteSeconds: number;
  gain: number;
}

/** Rising intervals confirm and falling ones warn. Earcons are short, since they mute the microphone. */
const SOUNDS: Record<SoundName, Sound> = {
  chime: { frequenciesHz: [784, 988, 1319], noteSeconds: 0.16, gain: 0.4 },
  sent: { frequenciesHz: [1047], noteSeconds: 0.06, gain: 0.25 },
  queued: { frequenciesHz: [784, 784], noteSeconds: 0.06, gain: 0.25 },
  approved: { frequenciesHz: [784, 1175], noteSeconds: 0.08, gain: 0.3 },
  failed: { frequenciesHz: [466, 330], noteSeconds: 0.14, gain: 0.45 },
  paused: { frequenciesHz: [880, 659, 523], noteSeconds: 0.08, gain: 0.3 },
};

/** Mono samples in [-1, 1] at `SOUND_SAMPLE_RATE`. */
export function renderSound(soundName: SoundName): Float32Array<ArrayBuffer> {
  const { frequenciesHz, noteSeconds, gain } = SOUNDS[soundName];
  const length = Math.round(noteSeconds * SOUND_SAMPLE_RATE);
  const renderNote = (frequencyHz: number): number[] =>
    Array.from({ length }, (_, index) => {
      const seconds = index / SOUND_SAMPLE_RATE;
      const envelope = Math.min(1, seconds / ATTACK_SECONDS) * (1 - index / length) ** 2;
      return gain * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
    });
  return Float32Array.from(frequenciesHz.flatMap(renderNote));
}
