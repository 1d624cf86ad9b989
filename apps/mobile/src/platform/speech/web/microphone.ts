import type { Dispose } from '@voice-coding/protocol';
import type { SuspensionCause } from '@voice-coding/voice';
import type { AudioFrame } from './audio-format.ts';
import { readWithTrackProcessor, supportsTrackProcessor } from './track-reader.ts';
import { readWithWorklet } from './worklet-reader.ts';

export type MicrophoneStatus =
  'ready' | 'needsGesture' | 'permissionDenied' | 'noMicrophone' | 'unsupported' | SuspensionCause;

export interface MicrophoneListener {
  onStatus: (status: MicrophoneStatus) => void;
  onFrame: (frame: AudioFrame) => void;
}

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
    onStatus(STATUS_BY_ERROR_NAME[error instanceof Error ? error.name : ''] ?? 'failure');
  });
  return () => controller.abort();
}

async function captureAudio(listener: MicrophoneListener, signal: AbortSignal): Promise<void> {
  if (!('mediaDevices' in navigator && 'WebAssembly' in globalThis)) {
    throw new DOMException('Speech needs a secure context and WebAssembly', 'NotSupportedError');
  }
  // `failure` makes the supervisor reopen the microphone, on the new default device.
  const reportFailure = (): void => listener.onStatus('failure');
  navigator.mediaDevices.addEventListener('devicechange', reportFailure, { signal });

  // The app mutes itself during playback, and both filters distort the onset of words.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: true },
  });
  const [track] = stream.getAudioTracks();
  if (!track) throw new DOMException('getUserMedia returned no audio track', 'NotFoundError');
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => track.stop());
  track.addEventListener('ended', reportFailure, { signal });
  track.addEventListener('mute', () => listener.onStatus('interruption'), { signal });

  const readTrack = supportsTrackProcessor() ? readWithTrackProcessor : readWithWorklet;
  await readTrack(track, listener, signal);
}
