import type { SoundName } from '../engines/speech-engines.ts';

/**
 * Highest first. `feedback` confirms an action, `attention` is an approval or a question, `answer`
 * is what a command asked for, and `reply` comes from the visible session.
 */
const PRIORITIES = [
  'connection',
  'feedback',
  'attention',
  'answer',
  'reply',
  'background',
  'progress',
] as const;
type ReadoutPriority = (typeof PRIORITIES)[number];

/** An agent can write faster than anyone listens. Past this, the oldest waiting reply is dropped. */
const MAX_QUEUE_LENGTH = 50;

/** A sentence or an earcon. */
export type ReadoutPart = string | { soundName: SoundName };

export interface Readout {
  id: string;
  priority: ReadoutPriority;
  /** If set, the readout plays only while this session is visible. */
  sessionId?: string;
  parts: readonly ReadoutPart[];
  /** False while more parts can be appended. */
  isComplete: boolean;
  /** A listening interval separates this readout from any that is waiting behind it. */
  expectsAnswer?: boolean;
  /** Called after the last part or a tap, and not for a readout that is removed. */
  onEnd?: (result: { hasFailed: boolean }) => void;
  nextIndex: number;
  isPaused: boolean;
  /** The synthesizer failed on one of the sentences. */
  hasFailed: boolean;
}

export type ReadoutQueue = readonly Readout[];
export type ReadoutFilter = (readout: Readout) => boolean;

/** Replaces a readout with the same id. */
export function addReadout(queue: ReadoutQueue, readout: Readout): ReadoutQueue {
  const excessReadout =
    queue.length >= MAX_QUEUE_LENGTH &&
    queue.filter(({ priority, nextIndex }) => priority === 'reply' && nextIndex === 0)[1];
  return [...queue.filter((item) => item.id !== readout.id && item !== excessReadout), readout];
}

export function updateReadouts(
  queue: ReadoutQueue,
  isMatch: ReadoutFilter,
  getChanges: (readout: Readout) => Partial<Readout>,
): ReadoutQueue {
  return queue.map((readout) =>
    isMatch(readout) ? { ...readout, ...getChanges(readout) } : readout,
  );
}

export function hasId(id: string | undefined): ReadoutFilter {
  return (readout) => readout.id === id;
}

export function isFinished({ isComplete, nextIndex, parts }: Readout): boolean {
  return isComplete && nextIndex >= parts.length;
}

export function isInScope({ sessionId }: Readout, visibleSessionId: string | undefined): boolean {
  return sessionId === undefined || sessionId === visibleSessionId;
}

/** The readouts that the user can pause, skip and stop. The others are short, or must be heard. */
export function isSkippable({ priority }: Readout): boolean {
  return priority === 'answer' || priority === 'reply' || priority === 'background';
}

/** The first of the readouts with the highest priority. */
export function findFirstReadout(queue: ReadoutQueue, isMatch: ReadoutFilter): Readout | undefined {
  const matches = queue.filter(isMatch);
  const priority = PRIORITIES.find((name) => matches.some((readout) => readout.priority === name));
  return matches.find((readout) => readout.priority === priority);
}
