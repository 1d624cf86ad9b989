import type { AudioFrame } from './audio-format.ts';
import { createFrameResampler } from './frame-resampler.ts';
import type { MicrophoneListener } from './microphone.ts';

// The DOM library does not declare it, because only Chromium exposes it to a page.
declare const MediaStreamTrackProcessor: new (options: {
  track: MediaStreamTrack;
  maxBufferSize: number;
}) => { readable: ReadableStream<AudioData> };

const CHUNK_DURATION_MS = 10;
/** Chunks wait while the main thread is busy. */
const MAX_BUFFERED_MS = 10_000;
/** The buffer cannot explain a longer delay: the timestamps stood still, as in a system sleep. */
const MAX_DELAY_MS = MAX_BUFFERED_MS + 1000;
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
  let lastReadAt = 0;

  function measureAgeMs({ timestamp, duration }: AudioData): number {
    const readAt = performance.now();
    const delayMs = readAt - (timestamp + duration) / 1000;
    // A backlog is read at once and gets no allowance, which would stretch its pauses.
    const driftMs = MAX_CLOCK_DRIFT * Math.min(readAt - lastReadAt, duration / 1000);
    const hasClockJumped = delayMs - minDelayMs > MAX_DELAY_MS;
    minDelayMs = hasClockJumped ? delayMs : Math.min(minDelayMs + driftMs, delayMs);
    lastReadAt = readAt;
    return delayMs - minDelayMs;
  }

  function write(data: AudioData): void {
    const endedAt = performance.now() - measureAgeMs(data);
    if (!addChunk) {
      addChunk = createFrameResampler(data.sampleRate, onFrame);
      onStatus('ready');
    }
    addChunk({ samples: mixToMono(data), endedAt });
    data.close();
  }

  const processor = new MediaStreamTrackProcessor({
    track,
    maxBufferSize: MAX_BUFFERED_MS / CHUNK_DURATION_MS,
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
