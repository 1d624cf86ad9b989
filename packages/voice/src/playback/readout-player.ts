import type { Dispose } from '@voice-coding/protocol';
import type { ConversationPorts } from '../conversation/ports.ts';
import { createAudioOutput, type AudioOutput } from './audio-output.ts';
import {
  addReadout,
  findFirstReadout,
  hasId,
  isFinished,
  isInScope,
  isSkippable,
  updateReadouts,
  type Readout,
  type ReadoutFilter,
  type ReadoutQueue,
} from './readout-queue.ts';

type ReadoutRequest = Pick<
  Readout,
  'priority' | 'parts' | 'sessionId' | 'expectsAnswer' | 'onEnd'
> &
  Partial<Pick<Readout, 'id' | 'isComplete'>>;

export interface ReadoutPlayer {
  output: AudioOutput;
  enqueue: (request: ReadoutRequest) => void;
  append: (id: string, sentences: readonly string[], isComplete: boolean) => void;
  /** Also stops a matching readout that is playing. */
  remove: (isMatch: ReadoutFilter) => void;
  getQueue: () => ReadoutQueue;
  hasPlayableReadout: () => boolean;
  /** The latest readout other than feedback and progress, and when its last sentence ended. */
  getLastReadout: () => { readout: Readout; endedAt: number } | null;
  /** Matches the skippable readouts that the visible session allows to play. */
  isControllable: ReadoutFilter;
  setPaused: (isPaused: boolean) => void;
  /** Ends the current sentence at once: a skippable readout is paused, any other counts as heard. */
  stopSpeaking: () => void;
  /** No part starts until the hold is disposed. An interrupted sentence then starts again. */
  hold: (options?: { interrupts: boolean }) => Dispose;
  /** Applies a change of the visible session or of the settings. */
  refresh: () => void;
}

export function createReadoutPlayer(
  ports: ConversationPorts,
  setMuted: (isMuted: boolean) => void,
): ReadoutPlayer {
  const { clock, screen, settings, updateStatus } = ports;
  const output = createAudioOutput(ports, { setMuted, onReady: refresh });
  const holds = new Set<Dispose>();
  let queue: ReadoutQueue = [];
  let playingId: string | undefined;
  let lastReadout: { readout: Readout; endedAt: number } | null = null;
  let readoutCount = 0;

  const isVisible: ReadoutFilter = (readout) =>
    isInScope(readout, screen.visibleSession.getState()?.sessionId);
  const isControllable: ReadoutFilter = (readout) => isSkippable(readout) && isVisible(readout);
  const isPlayable: ReadoutFilter = (readout) =>
    !readout.isPaused && readout.nextIndex < readout.parts.length && isVisible(readout);

  function stopOutput(): void {
    playingId = undefined;
    output.stop();
  }

  function recordReadout(id: string | undefined): void {
    const readout = queue.find(hasId(id));
    if (!readout || readout.priority === 'feedback' || readout.priority === 'progress') return;
    lastReadout = { readout, endedAt: clock.now() };
  }

  function playNextPart(): void {
    if (holds.size > 0 || !output.isReady()) return;
    const readout = findFirstReadout(queue, isPlayable);
    const part = readout?.parts[readout.nextIndex];
    if (!readout || part === undefined) return;
    playingId = readout.id;
    output.play(part, (result) => {
      playingId = undefined;
      queue = updateReadouts(queue, hasId(readout.id), ({ nextIndex, hasFailed }) => ({
        nextIndex: nextIndex + 1,
        hasFailed: hasFailed || (typeof part === 'string' && result !== 'completed'),
      }));
      recordReadout(readout.id);
      const isLastPart = readout.nextIndex === readout.parts.length - 1;
      const isAnswerDue = readout.expectsAnswer === true && isLastPart;
      // A call would fail every following sentence too, and only an open microphone detects one.
      const wasInterrupted = typeof part === 'string' && ['failed', 'stopped'].includes(result);
      return (isAnswerDue || wasInterrupted) && queue.some(isPlayable);
    });
  }

  function setQueue(nextQueue: ReadoutQueue): void {
    const isEnded: ReadoutFilter = settings.getState().readouts ? isFinished : () => true;
    queue = nextQueue.filter((readout) => !isEnded(readout));
    if (playingId !== undefined && !queue.some(hasId(playingId))) stopOutput();
    for (const readout of nextQueue.filter(isEnded)) readout.onEnd?.(readout);
    playNextPart();
    updateStatus({
      hasPausedReadout: queue.some((readout) => readout.isPaused && isVisible(readout)),
    });
  }

  function refresh(): void {
    setQueue(queue);
  }

  function setPaused(isPaused: boolean): void {
    setQueue(updateReadouts(queue, isControllable, () => ({ isPaused })));
  }

  return {
    output,
    refresh,
    setPaused,
    isControllable,
    getQueue: () => queue,
    hasPlayableReadout: () => queue.some(isPlayable),
    getLastReadout: () => lastReadout,
    enqueue({ id = String(readoutCount++), isComplete = true, ...request }) {
      if (id === playingId) stopOutput();
      const state = { nextIndex: 0, isPaused: false, hasFailed: false };
      setQueue(addReadout(queue, { ...request, ...state, id, isComplete }));
    },
    append(id, sentences, isComplete) {
      if (sentences.length === 0 && !isComplete) return;
      setQueue(
        updateReadouts(queue, hasId(id), ({ parts }) => ({
          parts: parts.concat(sentences),
          isComplete,
        })),
      );
    },
    remove: (isMatch) => setQueue(queue.filter((readout) => !isMatch(readout))),
    stopSpeaking() {
      recordReadout(playingId);
      queue = updateReadouts(queue, hasId(playingId), (readout) =>
        isSkippable(readout) ? {} : { nextIndex: readout.parts.length },
      );
      stopOutput();
      setPaused(true);
    },
    hold({ interrupts } = { interrupts: false }) {
      const releaseHold = (): void => {
        if (holds.delete(releaseHold)) playNextPart();
      };
      holds.add(releaseHold);
      if (interrupts) stopOutput();
      return releaseHold;
    },
  };
}
