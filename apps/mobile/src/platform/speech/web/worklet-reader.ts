import type { AudioFrame } from './audio-format.ts';
import { createFrameResampler } from './frame-resampler.ts';
import type { MicrophoneListener } from './microphone.ts';
import { SPEECH_ASSET_PATH } from './speech-assets.ts';
import { addGestureListener } from './user-gestures.ts';

/** A context that may start without a gesture runs within this time. */
const AUTOPLAY_TIMEOUT_MS = 1500;
const MIN_DEVICE_LATENCY_MS = 10;

/** Reads `track` through Web Audio, for Safari and Firefox. */
export async function readWithWorklet(
  track: MediaStreamTrack,
  { onStatus, onFrame }: MicrophoneListener,
  signal: AbortSignal,
): Promise<void> {
  // Firefox 140 connects a track only to a context with the default sample rate.
  const context = new AudioContext();
  signal.addEventListener('abort', () => void context.close());
  await context.audioWorklet.addModule(`${SPEECH_ASSET_PATH}microphone-worklet.js`);
  const worklet = new AudioWorkletNode(context, 'microphone', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  // Audio passes the device's buffer and the context's buffer before it reaches the worklet.
  const inputLatencyMs = MIN_DEVICE_LATENCY_MS + Math.round(context.baseLatency * 1000);
  const addChunk = createFrameResampler(context.sampleRate, onFrame);
  function forwardChunk({ data }: MessageEvent<AudioFrame>): void {
    // A worklet has only the wall clock, which may have been set back since.
    const ageMs = Math.max(Date.now() - data.endedAt, 0) + inputLatencyMs;
    addChunk({ samples: data.samples, endedAt: performance.now() - ageMs });
  }
  worklet.port.addEventListener('message', forwardChunk, { signal });
  worklet.port.start();
  const source = context.createMediaStreamSource(new MediaStream([track]));
  source.connect(worklet);
  // Without this reference, Chromium garbage-collects `source` while the context is suspended.
  signal.addEventListener('abort', () => source.disconnect());

  const gestureTimer = setTimeout(() => {
    onStatus(context.state === 'running' ? 'ready' : 'needsGesture');
  }, AUTOPLAY_TIMEOUT_MS);
  const reportFirstFrame = (): void => {
    clearTimeout(gestureTimer);
    onStatus('ready');
  };
  worklet.port.addEventListener('message', reportFirstFrame, { signal, once: true });
  addGestureListener(() => void context.resume(), signal);
}
