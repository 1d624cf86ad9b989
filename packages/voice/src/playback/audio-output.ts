import type { Dispose } from '@voice-coding/protocol';
import type { ConversationPorts } from '../conversation/ports.ts';
import type { Playback, PlaybackResult } from '../output/speech-synthesizer.ts';
import { superviseOutput } from '../output/supervise-output.ts';
import {
  getNextPhase,
  isAudible,
  isInListeningInterval,
  LISTENING_INTERVAL_MS,
  type PlaybackEvent,
  type PlaybackPhase,
} from './playback-phase.ts';
import type { ReadoutPart } from './readout-queue.ts';

export interface AudioOutput {
  /** `onEnd` returns true to start a listening interval. It is not called after `stop`. */
  play: (part: ReadoutPart, onEnd?: (result: PlaybackResult) => boolean) => void;
  stop: () => void;
  /** An utterance has served the purpose of a listening interval. */
  noteUtterance: () => void;
  isReady: () => boolean;
  isInListeningInterval: () => boolean;
  /** Returns the current time while audio is audible. */
  getLastAudibleTime: () => number;
}

interface AudioOutputCallbacks {
  setMuted: (isMuted: boolean) => void;
  /** The result of `isReady` may have become true. */
  onReady: () => void;
}

/** Plays one part at a time, and keeps the microphone muted for as long as it is audible. */
export function createAudioOutput(
  { engines, clock, settings, updateStatus }: ConversationPorts,
  { setMuted, onReady }: AudioOutputCallbacks,
): AudioOutput {
  const { synthesizer, soundPlayer, outputLatencyMs } = superviseOutput(engines, clock);
  let phase: PlaybackPhase = { name: 'idle' };
  let playback: Playback | null = null;
  let cancelTimeout: Dispose | undefined;
  let lastAudibleAt = -Infinity;

  function applyEvent(event: PlaybackEvent): void {
    const wasAudible = isAudible(phase);
    if (wasAudible) lastAudibleAt = clock.now();
    phase = getNextPhase(phase, event, clock.now());
    cancelTimeout?.();
    if (phase.name === 'draining' || phase.name === 'listening') {
      const delayMs = phase.name === 'draining' ? outputLatencyMs : LISTENING_INTERVAL_MS;
      cancelTimeout = clock.setTimeout(() => {
        applyEvent('timeout');
        onReady();
      }, delayMs);
    }
    if (isAudible(phase) === wasAudible) return;
    setMuted(!wasAudible);
    updateStatus(wasAudible ? { isSpeaking: false, sentence: '' } : { isSpeaking: true });
  }

  function startPlayback(part: ReadoutPart): Playback {
    if (typeof part !== 'string') return soundPlayer.play(part.soundName);
    const { language, voiceId, speechRate } = settings.getState();
    updateStatus({ sentence: part });
    return synthesizer.speak(part, { language, voiceId, rate: speechRate });
  }

  return {
    play(part, onEnd) {
      applyEvent('started');
      const startedPlayback = startPlayback(part);
      playback = startedPlayback;
      void startedPlayback.result.then((result) => {
        if (playback !== startedPlayback) return;
        playback = null;
        if (typeof part === 'string')
          updateStatus({ hasOfflineVoice: result !== 'noOfflineVoice' });
        applyEvent(onEnd?.(result) ? 'answerExpected' : 'ended');
        onReady();
      });
    },
    stop() {
      if (!playback) return;
      playback.stop();
      playback = null;
      applyEvent('ended');
    },
    noteUtterance: () => applyEvent('userSpoke'),
    isReady: () => phase.name !== 'playing' && !isInListeningInterval(phase),
    isInListeningInterval: () => isInListeningInterval(phase),
    getLastAudibleTime: () => (isAudible(phase) ? clock.now() : lastAudibleAt),
  };
}
