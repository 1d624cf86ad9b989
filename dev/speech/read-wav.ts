import { readFileSync } from 'node:fs';
import { decodePcm, SAMPLE_RATE } from '../../apps/mobile/src/platform/speech/web/audio-format.ts';

/** Reads a 16 kHz mono 16-bit WAV file. */
export function readWav(path: string): Float32Array {
  const bytes = readFileSync(path);
  const format = bytes.subarray(bytes.indexOf('fmt ') + 8);
  const [channelCount, sampleRate, bitDepth] = [
    format.readUInt16LE(2),
    format.readUInt32LE(4),
    format.readUInt16LE(14),
  ];
  if (channelCount !== 1 || sampleRate !== SAMPLE_RATE || bitDepth !== 16) {
    throw new Error(
      `${path} has ${channelCount} channels of ${bitDepth} bits at ${sampleRate} Hz; expected 1 channel of 16 bits at ${SAMPLE_RATE} Hz`,
    );
  }
  const data = bytes.subarray(bytes.indexOf('data') + 4);
  return decodePcm(data.subarray(4, 4 + data.readUInt32LE(0)));
}
