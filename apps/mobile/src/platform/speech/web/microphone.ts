import type { Dispose } from '@voice-coding/protocol';
import type { MicrophoneOptions, SuspensionCause } from '@voice-coding/voice';
import type { AudioFrame } from './audio-format.ts';
import { isIosSafari } from './ios-safari.ts';
import { readWithTrackProcessor, supportsTrackProcessor } from './track-reader.ts';
import { runInNextGesture } from './user-gestures.ts';
import { readWithWorklet } from './worklet-reader.ts';

export type MicrophoneStatus =
  'ready' | 'needsGesture' | 'permissionDenied' | 'noMicrophone' | 'unsupported' | SuspensionCause;

export interface MicrophoneListener extends Partial<MicrophoneOptions> {
  /** After a `SuspensionCause`, the caller closes the microphone and opens it again. */
  onStatus: (status: MicrophoneStatus) => void;
  onFrame: (frame: AudioFrame) => void;
}

export interface Microphone {
  openMicrophone: (listener: MicrophoneListener) => Dispose;
}

const STATUS_BY_ERROR_NAME: Partial<Record<string, MicrophoneStatus>> = {
  NotAllowedError: 'permissionDenied',
  SecurityError: 'permissionDenied',
  NotFoundError: 'noMicrophone',
  NotSupportedError: 'unsupported',
};

export function createMicrophone(): Microphone {
  const isIos = isIosSafari(navigator);
  // On iOS, a page can listen without a tap but cannot answer, so listening waits for one too.
  let firstGesture = isIos ? new Promise<void>(runInNextGesture) : null;
  void firstGesture?.then(() => (firstGesture = null));
  // A track that a call has muted passes from one opening to the next, because Safari asks for
  // permission again after a minute without a track.
  let retainedTrack: MediaStreamTrack | null = null;

  async function captureAudio(listener: MicrophoneListener, signal: AbortSignal): Promise<void> {
    const track = await acquireTrack(!listener.needsFixedGain);
    if (signal.aborted) track.stop();
    signal.throwIfAborted();

    let wasInterrupted = false;
    function reportInterruption(): void {
      wasInterrupted = true;
      listener.onStatus('interruption');
    }
    signal.addEventListener('abort', () => (wasInterrupted ? retainTrack(track) : track.stop()));
    track.addEventListener('ended', () => listener.onStatus('failure'), { signal });
    // Elsewhere, a muted track means that the user has muted the device.
    if (isIos) track.addEventListener('mute', reportInterruption, { signal });
    if (isIos && track.muted) {
      reportInterruption();
      return;
    }

    if (firstGesture) {
      listener.onStatus('needsGesture');
      await firstGesture;
    }
    await watchInputDevices(() => listener.onStatus('failure'), signal);
    signal.throwIfAborted();
    const readTrack = supportsTrackProcessor() ? readWithTrackProcessor : readWithWorklet;
    await readTrack(track, listener, signal);
  }

  function acquireTrack(autoGainControl: boolean): Promise<MediaStreamTrack> {
    const track = retainedTrack;
    retainedTrack = null;
    return track?.readyState === 'live' ? Promise.resolve(track) : requestTrack(autoGainControl);
  }

  /** Stops `track` unless the microphone is opened again synchronously. */
  function retainTrack(track: MediaStreamTrack): void {
    retainedTrack = track;
    queueMicrotask(() => {
      retainedTrack?.stop();
      retainedTrack = null;
    });
  }

  return {
    openMicrophone(listener) {
      const controller = new AbortController();
      const { signal } = controller;
      const onStatus = (status: MicrophoneStatus): void => {
        if (!signal.aborted) listener.onStatus(status);
      };
      captureAudio({ ...listener, onStatus }, signal).catch((error: unknown) => {
        onStatus(STATUS_BY_ERROR_NAME[error instanceof Error ? error.name : ''] ?? 'failure');
      });
      return () => controller.abort();
    },
  };
}

async function requestTrack(autoGainControl: boolean): Promise<MediaStreamTrack> {
  if (!('mediaDevices' in navigator && 'WebAssembly' in globalThis)) {
    throw new DOMException('Speech needs a secure context and WebAssembly', 'NotSupportedError');
  }
  // The app mutes itself during playback, and both filters distort the onset of words.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl },
  });
  const [track] = stream.getAudioTracks();
  if (!track) throw new DOMException('getUserMedia returned no audio track', 'NotFoundError');
  return track;
}

/** `devicechange` also fires for speakers and cameras, and in WebKit after the permission grant. */
async function watchInputDevices(onChange: () => void, signal: AbortSignal): Promise<void> {
  const initialDevices = await serializeInputDevices();
  async function compareDevices(): Promise<void> {
    if ((await serializeInputDevices()) !== initialDevices) onChange();
  }
  navigator.mediaDevices.addEventListener('devicechange', () => void compareDevices(), { signal });
}

/** The default device is the first, or an alias with its `groupId` and `label`. */
async function serializeInputDevices(): Promise<string> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return JSON.stringify(devices.filter(({ kind }) => kind === 'audioinput'));
}
