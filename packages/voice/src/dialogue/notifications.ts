import { NOTIFICATION_TEXTS } from '../locales/en/dialogue/background.ts';
import { canSoundInBackground, canSpeak } from './background-speech.ts';
import { isFocused } from './focus.ts';
import {
  findLatestTurn,
  findOldestApproval,
  findOldestQuestion,
  findSession,
  listSessions,
  type HostedSession,
  type SessionKey,
} from './hosts.ts';
import { queueReadout } from './readout-actions.ts';
import { getRequestKind, hasFailed } from './session-summary.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

type NotificationKind = keyof typeof NOTIFICATION_TEXTS;

/** A lock screen shows it, so it holds nothing that the user or the agent has written. */
export interface SessionNotification {
  session: SessionKey;
  /** The session's label. */
  title: string;
  body: string;
  /** The app makes a sound of its own, or the user has only just left it. */
  isSilent: boolean;
}

interface NotificationEntry {
  kind: NotificationKind;
  turnId: string | undefined;
  notification: SessionNotification;
}

/** The latest event of each session while the app was in the background, by `sessionId`. */
export type NotificationsState = ReadonlyMap<string, NotificationEntry>;

/** False once any device has decided, answered or read it. */
function isCurrent(
  { kind, turnId, notification }: NotificationEntry,
  state: DialogueState,
): boolean {
  const target = findSession(state.hosts, notification.session);
  if (!target) return false;
  return kind === 'approval' || kind === 'question'
    ? getRequestKind(target) === kind
    : target.session.unread && findLatestTurn(target)?.id === turnId;
}

/** What the system shows now. An item keeps its identity for as long as it is to be shown. */
export function listNotifications(state: DialogueState): SessionNotification[] {
  const { backgroundSupport, settings } = state.environment;
  // The `Notification` constructor throws in a phone's browser, even with permission.
  if (!settings.notifications || backgroundSupport === 'none') return [];
  return [...state.notifications.values()]
    .filter((entry) => isCurrent(entry, state))
    .map(({ notification }) => notification);
}

function createEntry(
  target: HostedSession,
  kind: NotificationKind,
  isSilent: boolean,
): [string, NotificationEntry] {
  const { hostId, sessionId, session } = target;
  const body = NOTIFICATION_TEXTS[kind];
  const notification = { session: { hostId, sessionId }, title: session.label, body, isSilent };
  return [sessionId, { kind, turnId: findLatestTurn(target)?.id, notification }];
}

function removeEntry(entries: NotificationsState, sessionId: string): NotificationsState {
  return new Map([...entries].filter(([key]) => key !== sessionId));
}

/** Whether an event of `target` is spoken or chimed, provided that `canSpeak` is true. */
function hasAudibleReadout(target: HostedSession, state: DialogueState): boolean {
  const { dictation, environment, readouts } = state;
  const { chime, summaries } = environment.settings;
  if (dictation.name === 'dictating') return false;
  if (isFocused(state, target.sessionId)) return readouts.hasOfflineVoice;
  return chime || (summaries && readouts.hasOfflineVoice);
}

function recordEvent(
  entries: NotificationsState,
  target: HostedSession,
  kind: NotificationKind | null,
  state: DialogueState,
): Transition<NotificationsState> {
  const { isForeground, settings } = state.environment;
  if (isForeground || kind === null) return [removeEntry(entries, target.sessionId)];
  const canSound = settings.readouts && canSoundInBackground(state);
  const needsChime = canSound && !canSpeak(state);
  const isSilent = needsChime || (canSound && hasAudibleReadout(target, state));
  const next = new Map([...entries, createEntry(target, kind, isSilent)]);
  return needsChime
    ? [next, queueReadout({ kind: 'alert', key: 'chime', parts: [{ soundName: 'chime' }] })]
    : [next];
}

/** The requests that already wait when the app is left, except the one that the user has heard. */
function recordWaitingRequests(
  entries: NotificationsState,
  state: DialogueState,
): NotificationsState {
  const { request } = state;
  const isKnown = request?.isDismissed === true || request?.phase.name === 'heard';
  const newEntries = listSessions(state.hosts).flatMap((target) => {
    const kind = getRequestKind(target);
    if (!kind || kind === entries.get(target.sessionId)?.kind) return [];
    return isKnown && isFocused(state, target.sessionId) ? [] : [createEntry(target, kind, true)];
  });
  return new Map([...entries, ...newEntries]);
}

/** A request that directly follows one of the same kind raises no `requestOpened`. */
function recordNextRequest(
  entries: NotificationsState,
  state: DialogueState,
): Transition<NotificationsState> {
  const { environment, hosts, request } = state;
  const target = environment.isForeground ? null : findSession(hosts, request);
  if (!request || !target || entries.get(target.sessionId)?.kind === request.kind) return [entries];
  const pendingRequest = findOldestApproval(target) ?? findOldestQuestion(target);
  return getRequestKind(target) === request.kind && pendingRequest?.id !== request.id
    ? recordEvent(entries, target, request.kind, state)
    : [entries];
}

function openSession(session: SessionKey, state: DialogueState): Action[] {
  const target = findSession(state.hosts, session);
  // The cache of an app that the notification has launched may lack the session.
  if (!target) return [{ effect: 'showSession', session }];
  return [
    { type: 'listeningResumed' },
    isFocused(state, session.sessionId)
      ? { type: 'requestReopened' }
      : { type: 'sessionSwitched', target, wasFocused: false },
  ];
}

export const reduceNotifications: Reducer<NotificationsState> = (entries, event, state) => {
  switch (event.type) {
    case 'requestOpened':
      return recordEvent(entries, event.target, getRequestKind(event.target), state);
    case 'stateSettled':
      return recordNextRequest(entries, state);
    case 'turnEnded': {
      const { target, turn } = event;
      const kind = hasFailed(turn) ? 'failure' : 'result';
      return recordEvent(entries, target, turn.state === 'cancelled' ? null : kind, state);
    }
    case 'foregroundChanged':
      return [event.isForeground ? entries : recordWaitingRequests(entries, state)];
    case 'notificationOpened':
      return [removeEntry(entries, event.session.sessionId), ...openSession(event.session, state)];
    case 'sessionRemoved':
      return [removeEntry(entries, event.sessionId)];
    default:
      return [entries];
  }
};
