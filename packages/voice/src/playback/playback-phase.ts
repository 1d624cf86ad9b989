const MAX_MUTED_DURATION_MS = 20_000;
export const LISTENING_INTERVAL_MS = 1500;

/**
 * `draining` covers the output latency after a playback. `listening` is the first
 * `LISTENING_INTERVAL_MS` with an open microphone: a shorter gap gives the user no time to speak,
 * so it does not reset `mutedSince`.
 */
export type PlaybackPhase =
  | { name: 'idle' }
  | { name: 'playing'; mutedSince: number }
  | { name: 'draining' | 'listening'; mutedSince: number; isListeningInterval: boolean };

export type PlaybackEvent = 'started' | 'ended' | 'answerExpected' | 'timeout' | 'userSpoke';

export function getNextPhase(
  phase: PlaybackPhase,
  event: PlaybackEvent,
  now: number,
): PlaybackPhase {
  const mutedSince = phase.name === 'idle' ? now : phase.mutedSince;
  switch (event) {
    case 'started':
      return { name: 'playing', mutedSince };
    case 'ended':
    case 'answerExpected': {
      const isListeningInterval =
        event === 'answerExpected' || now - mutedSince >= MAX_MUTED_DURATION_MS;
      return { name: 'draining', mutedSince, isListeningInterval };
    }
    case 'userSpoke':
      return phase.name === 'listening' ? { name: 'idle' } : phase;
    case 'timeout':
      return phase.name === 'draining' ? { ...phase, name: 'listening' } : { name: 'idle' };
  }
}

export function isAudible(phase: PlaybackPhase): boolean {
  return phase.name === 'playing' || phase.name === 'draining';
}

export function isInListeningInterval(phase: PlaybackPhase): boolean {
  return 'isListeningInterval' in phase && phase.isListeningInterval;
}
