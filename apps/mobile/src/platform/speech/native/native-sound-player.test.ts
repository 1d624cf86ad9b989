import { expect, test, vi } from 'vitest';
import { renderSound, SOUND_SAMPLE_RATE } from '../sounds.ts';
import { createNativeSoundPlayer } from './native-sound-player.ts';

test.each([
  ['ios', true],
  ['android', false],
])(
  '%s plays a WAV with keepAudioSessionActive %s, and rewinds',
  async (platform, keepAudioSessionActive) => {
    const player = {
      play: vi.fn(),
      pause: vi.fn(),
      seekTo: vi.fn(),
      addListener: vi.fn(() => ({ remove: vi.fn() })),
    };
    const createAudioPlayer = vi.fn(() => player);
    const { result } = createNativeSoundPlayer(createAudioPlayer, platform).play('chime');
    player.addListener.mock.lastCall[1]({ didJustFinish: true });
    expect(await result).toBe('completed');
    expect(player.seekTo).toHaveBeenCalledWith(0);

    const [uri, options] = createAudioPlayer.mock.lastCall;
    const wav = Buffer.from(uri.replace('data:audio/wav;base64,', ''), 'base64');
    expect(options).toEqual({ keepAudioSessionActive });
    expect(wav.toString('latin1', 0, 40)).toMatch(/^RIFF.{4}WAVEfmt .{20}data$/s);
    expect([4, 24, 40].map((offset) => wav.readUInt32LE(offset))).toEqual([
      wav.length - 8,
      SOUND_SAMPLE_RATE,
      wav.length - 44,
    ]);
    const expectedSamples = Int16Array.from(renderSound('chime'), (sample) => sample * 0x7fff);
    expect(wav.subarray(44).equals(Buffer.from(expectedSamples.buffer))).toBe(true);
  },
);
