import { CONNECTION_PHRASES, MESSAGE_PHRASES } from '../locales/en/dialogue/messages.ts';
import type { ReadoutPart } from '../output/readout-queue.ts';
import { canSoundInBackground, canSpeak } from './background-speech.ts';
import { isConnected, type HostState } from './hosts.ts';
import { queueLiveReadout } from './live-readouts.ts';
import { queueReadout, sayError } from './readout-actions.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

/** A sleeping phone always drops its socket. That is reported only if it lasts this long after a wake. */
const WAKE_GRACE_PERIOD_MS = 3000;

interface HostReport {
  /** The state last announced to the user. A host that has not been reached since the start is not `lost`. */
  announcedState: 'unknown' | 'connected' | 'lost';
  isConnected: boolean;
  /** The current loss was signaled by an earcon, because speech was not allowed. */
  hasSignaledLoss: boolean;
  undeliveredCount: number;
}

export interface ConnectionsState {
  /** By host id. */
  reports: ReadonlyMap<string, HostReport>;
  gracePeriodEndsAt: number | null;
}

export const INITIAL_CONNECTIONS: ConnectionsState = {
  reports: new Map(),
  gracePeriodEndsAt: null,
};

const INITIAL_REPORT: HostReport = {
  announcedState: 'unknown',
  isConnected: false,
  hasSignaledLoss: false,
  undeliveredCount: 0,
};

function getAnnouncedState(
  { announcedState }: HostReport,
  host: HostState,
  canAnnounce: boolean,
): HostReport['announcedState'] {
  if (announcedState === 'unknown') return isConnected(host) ? 'connected' : 'unknown';
  if (!canAnnounce || host.connectionStatus === 'connecting') return announcedState;
  return isConnected(host) ? 'connected' : 'lost';
}

/** A locked phone on the loudspeaker may not speak, and its silence would pass for a working agent. */
function needsLossEarcon(report: HostReport, host: HostState, state: DialogueState): boolean {
  const isLost =
    report.announcedState === 'connected' && getAnnouncedState(report, host, true) === 'lost';
  return isLost && !canSpeak(state) && canSoundInBackground(state);
}

function countUndeliveredMessages({ unsentMessages }: HostState): number {
  return unsentMessages.filter(({ state }) => state === 'notDelivered').length;
}

function queueHostReadout(
  { id }: HostState,
  topic: 'connection' | 'outbox',
  parts: ReadoutPart[],
  isTrue: (host: HostState) => boolean,
): Action {
  return queueLiveReadout({ kind: 'connection', key: `${topic}:${id}` }, ({ hosts }) => {
    const host = hosts.get(id);
    return { parts: host && isTrue(host) ? parts : [] };
  });
}

function announceChanges(
  previous: HostReport,
  report: HostReport,
  host: HostState,
  { hosts }: DialogueState,
): Action[] {
  const actions: Action[] = [];
  if (report.isConnected && !previous.isConnected) {
    actions.push({ type: 'connectionRestored', hostId: host.id });
  }
  if (previous.announcedState !== 'unknown' && previous.announcedState !== report.announcedState) {
    const describeChange = report.isConnected
      ? CONNECTION_PHRASES.restored
      : CONNECTION_PHRASES.lost;
    const parts = [describeChange(hosts.size > 1 ? host.name : undefined)];
    const isTrue = (item: HostState): boolean => isConnected(item) === report.isConnected;
    actions.push(queueHostReadout(host, 'connection', parts, isTrue));
  }
  if (report.hasSignaledLoss && !previous.hasSignaledLoss) {
    actions.push(
      queueReadout({ kind: 'alert', key: 'connectionLost', parts: [{ soundName: 'failed' }] }),
    );
  }
  if (report.undeliveredCount > previous.undeliveredCount) {
    const parts = [{ soundName: 'failed' } as const, MESSAGE_PHRASES.notDelivered];
    actions.push(
      previous.undeliveredCount === 0
        ? queueHostReadout(host, 'outbox', parts, (item) => countUndeliveredMessages(item) > 0)
        : sayError(),
    );
  }
  return actions;
}

function updateReports(
  connections: ConnectionsState,
  state: DialogueState,
): Transition<ConnectionsState> {
  const canAnnounce = canSpeak(state) && connections.gracePeriodEndsAt === null;
  const reports = new Map<string, HostReport>();
  const actions = [...state.hosts.values()].flatMap((host) => {
    const previous = connections.reports.get(host.id) ?? INITIAL_REPORT;
    const report = {
      announcedState: getAnnouncedState(previous, host, canAnnounce),
      isConnected: isConnected(host),
      hasSignaledLoss:
        !isConnected(host) && (previous.hasSignaledLoss || needsLossEarcon(previous, host, state)),
      undeliveredCount: countUndeliveredMessages(host),
    };
    reports.set(host.id, report);
    return announceChanges(previous, report, host, state);
  });
  return [{ ...connections, reports }, ...actions];
}

/** Speaks a lost connection, its return and an undelivered message; further ones get an earcon. */
export const reduceConnections: Reducer<ConnectionsState> = (connections, event, state) => {
  switch (event.type) {
    case 'hostChanged':
    case 'hostRemoved':
      return updateReports(connections, state);
    case 'foregroundChanged': {
      const gracePeriodEndsAt = event.isForeground ? state.now + WAKE_GRACE_PERIOD_MS : null;
      return [{ ...connections, gracePeriodEndsAt }];
    }
    case 'deadlineReached':
      return state.now >= (connections.gracePeriodEndsAt ?? Infinity)
        ? updateReports({ ...connections, gracePeriodEndsAt: null }, state)
        : [connections];
    default:
      return [connections];
  }
};
