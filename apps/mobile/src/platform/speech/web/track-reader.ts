import type { AudioFrame } from './audio-format.ts';
import { createFrameResampler } from './frame-resampler.ts';
import type { MicrophoneListener } from './microphone.ts';

// The DOM library does not declare it, because only Chromium exposes it to a page.
declare const MediaStreamTrackProcessor: new (options: {
  track: MediaStreamTrack;
  maxBufferSize: number;
}) => { readable: ReadableStream<AudioData> };

/** Chunks last 10 ms, and wait while the main thread is busy. */
const MAX_BUFFERED_CHUNK_COUNT = 1000;
/** The rate at which the timestamps may fall behind the page's clock without counting as a delay. */
const MAX_CLOCK_DRIFT = 0.05;

export function supportsTrackProcessor(): boolean {
  return 'MediaStreamTrackProcessor' in globalThis;
}

/**
 * Reads `track` with its capture timestamps. Web Audio has none, and in Chromium it delays the
 * input by 25 ms and by up to 50 ms more after stalls.
 */
export function readWithTrackProcessor(
  track: MediaStreamTrack,
  { onStatus, onFrame }: MicrophoneListener,
  signal: AbortSignal,
): Promise<void> {
  let addChunk: ((chunk: AudioFrame) => void) | undefined;
  // The timestamps have no specified origin, so the least delayed recent chunk counts as undelayed.
  let minDelayMs = Infinity;

  function write(data: AudioData): void {
    const delayMs = performance.now() - (data.timestamp + data.duration) / 1000;
    minDelayMs = Math.min(minDelayMs + (MAX_CLOCK_DRIFT * data.duration) / 1000, delayMs);
    const endedAt = Date.now() - (delayMs - minDelayMs);
    if (!addChunk) {
      addChunk = createFrameResampler(data.sampleRate, onFrame);
      onStatus('ready');
    }
    addChunk({ samples: mixToMono(data), endedAt });
    data.close();
  }

  const processor = new MediaStreamTrackProcessor({
    track,
    maxBufferSize: MAX_BUFFERED_CHUNK_COUNT,
  });
  return processor.readable.pipeTo(new WritableStream({ write }), { signal });
}

function mixToMono(data: AudioData): Float32Array {
  const { numberOfFrames, numberOfChannels } = data;
  const channel = new Float32Array(numberOfFrames);
  let mix = new Float32Array(numberOfFrames);
  for (let planeIndex = 0; planeIndex < numberOfChannels; planeIndex++) {
    data.copyTo(channel, { planeIndex, format: 'f32-planar' });
    mix = mix.map((sum, index) => sum + (channel[index] ?? 0) / numberOfChannels);
  }
  return mix;
}
