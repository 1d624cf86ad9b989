import type { SoundName } from './sound-player.ts';

/**
 * A lower rank plays first, from the next sentence on. The focused session's replies, requests and
 * outcomes share a rank, so they keep the order in which the agent produced them.
 */
const RANKS = {
  /** The end of listening. */
  alert: 0,
  connection: 1,
  /** The outcome of an utterance. */
  feedback: 2,
  /** Another session waits for a decision or an answer. */
  attention: 3,
  /** What a command asked for. */
  answer: 4,
  reply: 5,
  request: 5,
  outcome: 5,
  /** The outcome of another session's turn. */
  background: 6,
  progress: 7,
};
export type ReadoutKind = keyof typeof RANKS;

/** An agent can write faster than anyone listens. Past this, old replies and facts are dropped. */
const MAX_QUEUE_LENGTH = 50;

/** A sentence or an earcon. */
export type ReadoutPart = string | { soundName: SoundName };

export interface ReadoutRequest {
  kind: ReadoutKind;
  parts: readonly ReadoutPart[];
  /** Replaces a queued readout with the same key. */
  key?: string;
  /** If set, the readout plays only while this session has the focus. */
  sessionId?: string;
  /** The session that the sentences name. */
  namedSessionId?: string;
  /** More parts will be appended. */
  isStreaming?: boolean;
  isPaused?: boolean;
  /** The rest of an abridged reply, which only "keep reading" resumes. */
  isOptional?: boolean;
  /** A listening interval separates this readout from any that is waiting behind it. */
  expectsAnswer?: boolean;
}

export interface Readout extends ReadoutRequest {
  id: number;
  nextIndex: number;
  /** The synthesizer has failed once on the part at `nextIndex`. */
  isRetrying: boolean;
  /** A sentence was abandoned after its second failure. */
  hasFailed: boolean;
}

export type ReadoutQueue = readonly Readout[];
export type ReadoutFilter = (readout: Readout) => boolean;

/** An outcome with a key replaces its predecessor, so those do not accumulate. */
function isEvictable({ kind, key, nextIndex }: Readout): boolean {
  return nextIndex === 0 && (kind === 'reply' || (kind === 'outcome' && key === undefined));
}

export function addReadout(queue: ReadoutQueue, id: number, request: ReadoutRequest): ReadoutQueue {
  // The first of them may be playing.
  const excessReadout = queue.length >= MAX_QUEUE_LENGTH && queue.filter(isEvictable)[1];
  const isReplaced: ReadoutFilter = ({ key }) => key !== undefined && key === request.key;
  return [
    ...queue.filter((readout) => readout !== excessReadout && !isReplaced(readout)),
    { ...request, id, nextIndex: 0, isRetrying: false, hasFailed: false },
  ];
}

export function updateReadouts(
  queue: ReadoutQueue,
  isMatch: ReadoutFilter,
  changes: Partial<Readout>,
): ReadoutQueue {
  return queue.map((readout) => (isMatch(readout) ? { ...readout, ...changes } : readout));
}

export function hasKey(key: string): ReadoutFilter {
  return (readout) => readout.key === key;
}

export function getNextPart({ parts, nextIndex }: Readout): ReadoutPart | undefined {
  return parts[nextIndex];
}

export function isFinished({ isStreaming, nextIndex, parts }: Readout): boolean {
  return !isStreaming && nextIndex >= parts.length;
}

/** The readouts that the user can pause, skip and stop. The others are short, or must be heard. */
export function isSkippable({ kind }: Readout): boolean {
  return kind === 'answer' || kind === 'reply' || kind === 'outcome' || kind === 'background';
}

/** Returns the oldest of the matching readouts with the lowest rank. */
export function findFirstReadout(queue: ReadoutQueue, isMatch: ReadoutFilter): Readout | undefined {
  const matches = queue.filter(isMatch);
  const lowestRank = Math.min(...matches.map(({ kind }) => RANKS[kind]));
  return matches.find(({ kind }) => RANKS[kind] === lowestRank);
}
