import type { Dispose } from '@voice-coding/protocol';
import { SAMPLE_RATE, type AudioFrame } from './audio-format.ts';
import { isIosSafari } from './ios-safari.ts';
import { SPEECH_ASSET_PATH } from './speech-assets.ts';

export type MicrophoneStatus =
  'ready' | 'needsGesture' | 'permissionDenied' | 'noMicrophone' | 'unsupported' | 'suspended';

export interface MicrophoneListener {
  onStatus: (status: MicrophoneStatus) => void;
  onFrame: (frame: AudioFrame) => void;
}

/** A context that may start without a gesture runs within this time. */
const AUTOPLAY_TIMEOUT_MS = 1500;
const MIN_DEVICE_LATENCY_MS = 10;
/**
 * Chromium's queue between the microphone and a context grows at each stall and never shrinks. Its
 * capacity follows the output buffer's, and is 50 ms for a context without an output device.
 */
const CONTEXT_OPTIONS = { sampleRate: SAMPLE_RATE, sinkId: { type: 'none' } };

const STATUS_BY_ERROR_NAME: Partial<Record<string, MicrophoneStatus>> = {
  NotAllowedError: 'permissionDenied',
  SecurityError: 'permissionDenied',
  NotFoundError: 'noMicrophone',
  NotSupportedError: 'unsupported',
};

export function openMicrophone(listener: MicrophoneListener): Dispose {
  const controller = new AbortController();
  const { signal } = controller;
  const onStatus = (status: MicrophoneStatus): void => {
    if (!signal.aborted) listener.onStatus(status);
  };
  captureAudio({ ...listener, onStatus }, signal).catch((error: unknown) => {
    onStatus(STATUS_BY_ERROR_NAME[error instanceof Error ? error.name : ''] ?? 'suspended');
  });
  return () => controller.abort();
}

async function captureAudio(
  { onStatus, onFrame }: MicrophoneListener,
  signal: AbortSignal,
): Promise<void> {
  if (!('mediaDevices' in navigator && 'WebAssembly' in globalThis)) {
    throw new DOMException('Speech needs a secure context and WebAssembly', 'NotSupportedError');
  }
  // `suspended` makes the supervisor reopen the microphone, on the new default device.
  const reportSuspension = (): void => onStatus('suspended');
  navigator.mediaDevices.addEventListener('devicechange', reportSuspension, { signal });

  // The app mutes itself during playback, and both filters distort the onset of words.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: true },
  });
  for (const track of stream.getTracks()) {
    if (signal.aborted) track.stop();
    signal.addEventListener('abort', () => track.stop());
    track.addEventListener('ended', reportSuspension, { signal });
    track.addEventListener('mute', reportSuspension, { signal });
  }
  signal.throwIfAborted();

  const context = new AudioContext(CONTEXT_OPTIONS);
  signal.addEventListener('abort', () => void context.close());
  // Safari lets a page that captures audio run a context, but speech synthesis still needs a tap.
  if (isIosSafari(navigator) && !navigator.userActivation.hasBeenActive) await context.suspend();
  await context.audioWorklet.addModule(`${SPEECH_ASSET_PATH}microphone-worklet.js`);
  const worklet = new AudioWorkletNode(context, 'microphone', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  // Audio passes the device's buffer and the context's buffer before it reaches the worklet.
  const inputLatencyMs = MIN_DEVICE_LATENCY_MS + Math.round(context.baseLatency * 1000);
  const forwardFrame = ({ data }: MessageEvent<AudioFrame>): void =>
    onFrame({ samples: data.samples, endedAt: data.endedAt - inputLatencyMs });
  worklet.port.addEventListener('message', forwardFrame, { signal });
  worklet.port.start();
  const source = context.createMediaStreamSource(stream);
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
  for (const eventName of ['click', 'keydown']) {
    addEventListener(eventName, () => void context.resume(), { signal, capture: true });
  }
}
