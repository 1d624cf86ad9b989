import { CONNECTION_PHRASES, MESSAGE_PHRASES } from '../locales/en/dialogue/messages.ts';
import { hasKey } from '../output/readout-queue.ts';
import { isConnected, type HostState } from './hosts.ts';
import { queueReadout, removeReadouts } from './readout-actions.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

/** A sleeping phone always drops its socket. That is reported only if it lasts this long after a wake. */
const WAKE_GRACE_PERIOD_MS = 3000;

interface HostReport {
  /** What the user believes. A host that has not been reached since the start is not `lost`. */
  announcedState: 'unknown' | 'connected' | 'lost';
  isConnected: boolean;
  hasUndeliveredMessage: boolean;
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
  hasUndeliveredMessage: false,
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
    actions.push(queueReadout({ kind: 'connection', key: `connection:${host.id}`, parts }));
  }
  if (report.hasUndeliveredMessage !== previous.hasUndeliveredMessage) {
    const key = `outbox:${host.id}`;
    const parts = [{ soundName: 'failed' } as const, MESSAGE_PHRASES.notDelivered];
    actions.push(
      report.hasUndeliveredMessage
        ? queueReadout({ kind: 'connection', key, parts })
        : removeReadouts(hasKey(key)),
    );
  }
  return actions;
}

function updateReports(
  connections: ConnectionsState,
  state: DialogueState,
): Transition<ConnectionsState> {
  const canAnnounce = state.environment.isForeground && connections.gracePeriodEndsAt === null;
  const reports = new Map<string, HostReport>();
  const actions = [...state.hosts.values()].flatMap((host) => {
    const previous = connections.reports.get(host.id) ?? INITIAL_REPORT;
    const report = {
      announcedState: getAnnouncedState(previous, host, canAnnounce),
      isConnected: isConnected(host),
      hasUndeliveredMessage: host.unsentMessages.some(
        (message) => message.state === 'notDelivered',
      ),
    };
    reports.set(host.id, report);
    return announceChanges(previous, report, host, state);
  });
  return [{ ...connections, reports }, ...actions];
}

/** Speaks a lost connection, its return and an undelivered message, once each. */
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
