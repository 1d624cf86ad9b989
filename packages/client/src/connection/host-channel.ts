import type {
  CommandError,
  CommandInput,
  CommandResult,
  CommandType,
  Dispose,
  ServerEvent,
  Snapshot,
} from '@voice-coding/protocol';

export interface RequestOptions {
  /** Requests with the same id take effect once. Defaults to a new id. */
  commandId?: string;
  /** Replaces the command's own timeout. */
  timeoutMs?: number;
  /** Replaces the rejection with `timeout`: the request then waits until the socket closes. */
  onTimeout?: (error: CommandError) => void;
  /** Called when an urgent command that depends on this one is sent ahead of it. */
  onOvertaken?: () => void;
}

export interface EventOrigin {
  /** The event was published while this device was disconnected. */
  isReplay: boolean;
}

/** One host's commands and events. It outlives the sockets that carry them. */
export interface HostChannel {
  /** Rejects with a `CommandError`; at once with `offline` while disconnected, since nothing is queued. */
  request: <Type extends CommandType>(
    type: Type,
    input: CommandInput<Type>,
    options?: RequestOptions,
  ) => Promise<CommandResult<Type>>;
  /** Delivers each event once, in order. The stores subscribe first, so a listener sees them updated. */
  onEvent: (listener: (event: ServerEvent, origin: EventOrigin) => void) => Dispose;
  /** A snapshot replaces all state: events before it may have been missed. */
  onSnapshot: (listener: (snapshot: Snapshot) => void) => Dispose;
  /** Called after each new socket has caught up. Per-connection subscriptions are renewed here. */
  onConnected: (listener: () => void) => Dispose;
  /** Adds the session's message events and `git.changed` to `onEvent`, also across reconnects. */
  subscribeToSession: (sessionId: string) => Dispose;
}
