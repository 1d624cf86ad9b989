import {
  CommandError,
  createUuid,
  type Dispose,
  type HostAddress,
  type HostPayload,
} from '@voice-coding/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ClientContext } from '../client-context.ts';
import {
  startConnectionAttempt,
  type AcceptedSocket,
  type AttemptResult,
} from './connection-attempt.ts';
import type { ConnectionState } from './connection-state.ts';
import { createEventReceiver } from './event-receiver.ts';
import type { HelloSource } from './hello-source.ts';
import type { HostChannel } from './host-channel.ts';
import { startHostSocket, type HostSocket } from './host-socket.ts';
import { createSessionSubscriptions } from './session-subscriptions.ts';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
/** A version mismatch ends when the companion is updated, and its report is not authenticated. */
const VERSION_RECHECK_MS = 300_000;

export interface HostConnectionOptions {
  helloSource: HelloSource;
  listAddresses: () => HostAddress[];
  onResumed: (payload: HostPayload<'resumed'>) => void;
}

/** Keeps one socket to a host open, from the first call of `reconnect` until `close`. */
export interface HostConnection {
  state: StoreApi<ConnectionState>;
  channel: HostChannel;
  reconnect: () => void;
  close: () => void;
}

export function createHostConnection(
  context: ClientContext,
  options: HostConnectionOptions,
): HostConnection {
  const { clock } = context;
  const { helloSource, listAddresses } = options;
  const state = createStore<ConnectionState>(() => ({ status: 'connecting' }));
  const events = createEventReceiver(context.logWarning);
  const instanceId = createUuid(context.random);
  let currentSocket: HostSocket | undefined;
  const { getSessionIds, subscribeToSession } = createSessionSubscriptions((sessionIds) =>
    currentSocket?.setSessionIds(sessionIds),
  );
  /** Cancels the attempt in progress, or the backoff delay before the next. */
  let cancelAttempt: Dispose | undefined;
  let backoffMs = MIN_BACKOFF_MS;
  let isClosed = false;

  // Subscribers may call back into this module, so each transition sets the state last.
  function setState(nextState: ConnectionState): void {
    state.setState(nextState, true);
  }

  function disconnectSocket(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    socket?.close();
    cancelAttempt?.();
  }

  function close(): void {
    isClosed = true;
    disconnectSocket();
  }

  function startAttempt(): void {
    disconnectSocket();
    cancelAttempt = startConnectionAttempt(context, helloSource, listAddresses(), handleResult);
    const { status } = state.getState();
    if (status === 'connected') setState({ status: 'connecting' });
    if (status === 'reconnecting') setState({ status, retryAt: null });
  }

  function handleResult(result: AttemptResult): void {
    switch (result.status) {
      case 'accepted':
        adoptSocket(result);
        break;
      case 'revoked':
        close();
        setState(result);
        break;
      case 'incompatible':
        cancelAttempt = clock.setTimeout(startAttempt, VERSION_RECHECK_MS);
        setState(result);
        break;
      case 'refused':
      case 'unreachable': {
        const retryAt = clock.now() + backoffMs;
        cancelAttempt = clock.setTimeout(startAttempt, backoffMs);
        backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
        helloSource.prepareHello();
        setState(result.status === 'refused' ? result : { status: 'reconnecting', retryAt });
      }
    }
  }

  function adoptSocket(accepted: AcceptedSocket): void {
    const socket = startHostSocket(context, {
      ...accepted,
      instanceId,
      sessionIds: getSessionIds(),
      events,
      onResumed(payload) {
        backoffMs = MIN_BACKOFF_MS;
        options.onResumed(payload);
        setState({ status: 'connected', address: accepted.address });
      },
      onRevoked: () => handleResult({ status: 'revoked' }),
      onInvalidSnapshot(outdatedSide) {
        disconnectSocket();
        handleResult({ status: 'incompatible', outdatedSide });
      },
      onClose() {
        if (currentSocket !== socket) return;
        currentSocket = undefined;
        handleResult({ status: 'unreachable' });
      },
    });
    currentSocket = socket;
  }

  return {
    state,
    channel: {
      request: (type, input, requestOptions) =>
        currentSocket?.isAuthenticated()
          ? currentSocket.request(type, input, requestOptions)
          : Promise.reject(
              new CommandError('offline', `${type} rejected: the host is not connected`),
            ),
      onEvent: events.onEvent,
      onSnapshot: events.onSnapshot,
      subscribeToSession,
      onConnected: (listener) =>
        state.subscribe(({ status }) => {
          if (status === 'connected') listener();
        }),
    },
    reconnect() {
      if (isClosed) return;
      backoffMs = MIN_BACKOFF_MS;
      startAttempt();
    },
    close,
  };
}
