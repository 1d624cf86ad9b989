import type { Playback, PlaybackResult } from './speech-synthesizer.ts';

/**
 * Builds a `Playback` from an engine call. `start` returns the function that silences the engine,
 * which runs only if the playback is stopped before it settles.
 */
export function createPlayback(
  start: (settle: (result: PlaybackResult) => void) => () => void,
): Playback {
  let isSettled = false;
  let resolveResult: (result: PlaybackResult) => void;
  const result = new Promise<PlaybackResult>((resolve) => (resolveResult = resolve));

  function settleResult(playbackResult: PlaybackResult): void {
    isSettled = true;
    resolveResult(playbackResult);
  }

  const stopEngine = start(settleResult);
  return {
    result,
    stop() {
      if (isSettled) return;
      settleResult('stopped');
      stopEngine();
    },
  };
}
