/** Encodes `samples` as 16-bit mono PCM. */
export function encodeWavDataUri(samples: Float32Array, sampleRate: number): string {
  const encodeUint16 = (value: number): string =>
    String.fromCharCode(value & 0xff, (value >> 8) & 0xff);
  const encodeUint32 = (value: number): string => encodeUint16(value) + encodeUint16(value >> 16);
  const encodeChunk = (id: string, body: string): string => id + encodeUint32(body.length) + body;
  const format = [
    encodeUint16(1), // PCM
    encodeUint16(1), // channels
    encodeUint32(sampleRate),
    encodeUint32(sampleRate * 2), // bytes per second
    encodeUint16(2), // bytes per sample
    encodeUint16(16), // bits per sample
  ].join('');
  const data = Array.from(samples, (sample) => encodeUint16(sample * 0x7fff)).join('');
  const wav = encodeChunk('RIFF', `WAVE${encodeChunk('fmt ', format)}${encodeChunk('data', data)}`);
  return `data:audio/wav;base64,${btoa(wav)}`;
}
