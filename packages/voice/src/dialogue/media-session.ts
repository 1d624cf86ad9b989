import { isSkippable, type Readout } from '../output/readout-queue.ts';
import { isConnected, type HostState } from './hosts.ts';
import { isAudioSuspended } from './microphone.ts';
import { isControllable, isPlayable } from './readouts.ts';
import type { DialogueState, Reducer } from './state.ts';

/** Spans the gap between two turns or two sentences, and a last short sound. */
const IDLE_TIMEOUT_MS = 5000;
/** How long a button can continue a paused readout. */
const PAUSE_TIMEOUT_MS = 120_000;
/** An unreachable desktop must not drain the battery. */
const UNREACHABLE_TIMEOUT_MS = 600_000;

/** While a session exists, the app keeps running in the background and receives the media buttons. */
export type MediaSessionState =
  | { name: 'off' }
  | { name: 'active'; isInterrupted: boolean }
  | { name: 'idle'; isInterrupted: boolean; since: number };

function hasWork({ turns, approvals, questions, unsentMessages }: HostState): boolean {
  return (
    approvals.size + questions.size > 0 ||
    unsentMessages.some(({ state }) => state !== 'notDelivered') ||
    [...turns.values()].some(({ state }) => state === 'running')
  );
}

function isReconnecting({ connectionStatus }: HostState): boolean {
  return connectionStatus === 'connecting' || connectionStatus === 'reconnecting';
}

/** A phone must start its session before it is locked. A desktop browser can wait until it is hidden. */
function keepsRunning({ environment }: DialogueState): boolean {
  const { settings, backgroundSupport, isForeground } = environment;
  return (
    settings.backgroundRunning &&
    (backgroundSupport === 'phone' || (backgroundSupport === 'desktop' && !isForeground))
  );
}

function isAllowed(state: DialogueState): boolean {
  const { settings, isForeground } = state.environment;
  return keepsRunning(state) || (settings.mediaButtons && isForeground);
}

function isReading(state: DialogueState): boolean {
  const isLong = (readout: Readout): boolean =>
    isSkippable(readout) || readout.kind === 'request' || readout.kind === 'attention';
  // Dictation defers the readouts, and cannot end while the microphone is closed.
  const isDeferred = state.dictation.name === 'dictating' && !state.environment.isForeground;
  return (
    !isDeferred &&
    !isAudioSuspended(state) &&
    state.readouts.queue.some((readout) => isLong(readout) && isPlayable(readout, state))
  );
}

function isNeeded(state: DialogueState): boolean {
  const { isForeground } = state.environment;
  const isAwaited = (host: HostState): boolean =>
    (isConnected(host) || (isForeground && isReconnecting(host))) && hasWork(host);
  return isReading(state) || (keepsRunning(state) && [...state.hosts.values()].some(isAwaited));
}

function getIdleTimeoutMs(state: DialogueState): number {
  const { hosts, readouts, request } = state;
  const isAwaited = (host: HostState): boolean => isReconnecting(host) && hasWork(host);
  if (keepsRunning(state) && [...hosts.values()].some(isAwaited)) return UNREACHABLE_TIMEOUT_MS;
  const canContinue =
    readouts.queue.filter(isControllable(state)).some(({ isPaused }) => isPaused) ||
    (request?.phase.name === 'unheard' && !request.isDismissed);
  return canContinue ? PAUSE_TIMEOUT_MS : IDLE_TIMEOUT_MS;
}

export function getMediaSessionDeadline(state: DialogueState): number {
  const { mediaSession } = state;
  return mediaSession.name === 'idle' ? mediaSession.since + getIdleTimeoutMs(state) : Infinity;
}

function updateSession(session: MediaSessionState, state: DialogueState): MediaSessionState {
  const { isForeground, backgroundSupport } = state.environment;
  if (session.name === 'off') {
    const canStart = isAllowed(state) && (isForeground || backgroundSupport === 'desktop');
    return canStart && isNeeded(state) ? { name: 'active', isInterrupted: false } : session;
  }
  if (!isAllowed(state)) return { name: 'off' };
  const { isInterrupted } = session;
  if (isNeeded(state)) return session.name === 'idle' ? { name: 'active', isInterrupted } : session;
  if (session.name === 'active') return { name: 'idle', isInterrupted, since: state.now };
  return state.now < getMediaSessionDeadline(state) ? session : { name: 'off' };
}

/** Runs a session while an agent works, something waits or a readout plays, and no longer. */
export const reduceMediaSession: Reducer<MediaSessionState> = (session, event, state) => {
  if (event.type === 'queueSettled') return [updateSession(session, state)];
  return event.type === 'mediaSessionInterrupted' && session.name !== 'off'
    ? [{ ...session, isInterrupted: event.isInterrupted }]
    : [session];
};
