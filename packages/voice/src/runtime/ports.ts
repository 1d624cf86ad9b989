import type {
  ChangedFile,
  Clock,
  CommandInput,
  CommandResult,
  CommandType,
  DiffScope,
  Dispose,
  Message,
  ServerEvent,
} from '@voice-coding/protocol';
import type { ReviewFocus, TabName } from '../dialogue/effects.ts';
import type {
  ConnectionStatus,
  HostCollections,
  SessionKey,
  UnsentMessage,
} from '../dialogue/hosts.ts';
import type { SessionNotification } from '../dialogue/notifications.ts';
import type { Action, DialogueSettings, DialogueEnvironment } from '../dialogue/state.ts';
import type { DialogueStatus } from '../dialogue/status.ts';
import type { ReviewHunk } from '../readout/diffs/review-types.ts';
import type { SpeechEngines } from './speech-engines.ts';

interface Observable<Value> {
  getState: () => Value;
  subscribe: (listener: (value: Value) => void) => Dispose;
}

interface PagedCollection {
  unloadedProjectIds: Observable<ReadonlySet<string>>;
}

export interface LatestMessages {
  messages: readonly Message[];
  isSynchronized: boolean;
  error: unknown;
}

/** What the dialogue uses of one paired companion. */
export interface DialogueHost {
  id: string;
  record: Observable<{ name: string }>;
  connection: Observable<{ status: ConnectionStatus }>;
  channel: {
    request: <Type extends CommandType>(
      type: Type,
      input: CommandInput<Type>,
    ) => Promise<CommandResult<Type>>;
    /** Both call `listener` after all stores have been updated. */
    onEvent: (listener: (event: ServerEvent) => void) => Dispose;
    onSnapshot: (listener: () => void) => Dispose;
  };
  stores: { [Name in keyof HostCollections]: Observable<HostCollections[Name]> } & {
    sessions: PagedCollection;
    tasks: PagedCollection;
    onLoaded: (listener: () => void) => Dispose;
    messages: {
      followLatest: (sessionId: string, listener: (latest: LatestMessages) => void) => Dispose;
    };
  };
  outbox: {
    entries: Observable<readonly UnsentMessage[]>;
    retry: (entryId: string) => void;
    discard: (entryId: string) => void;
    onDelivered: (
      listener: (entry: UnsentMessage, result: CommandResult<'user.message'>) => void,
    ) => Dispose;
  };
  drafts: {
    texts: Observable<ReadonlyMap<string, string>>;
    setDraft: (sessionId: string, text: string) => void;
  };
}

export interface VoiceStatus extends DialogueStatus {
  partialTranscript: string;
  /** Microphone level in [0, 1]. */
  level: number;
}

export interface DialoguePorts {
  engines: SpeechEngines;
  clock: Clock;
  settings: Observable<DialogueSettings>;
  isForeground: Observable<boolean>;
  hosts: Observable<ReadonlyMap<string, DialogueHost>>;
  /** Calls `attach` for each present and future host, and its result when the host is removed. */
  attachToHosts: (attach: (host: DialogueHost) => Dispose) => Dispose;
  screen: {
    showSession: (session: SessionKey) => void;
    selectTab: (sessionId: string, tab: TabName) => void;
    setReviewFocus: (focus: ReviewFocus | null) => void;
  };
  diffs: {
    parseDiff: DialogueEnvironment['parseDiff'];
    readHunks: (session: SessionKey, scope: DiffScope, file: ChangedFile) => Promise<ReviewHunk[]>;
  };
  /** Puts the message in the outbox. `refusal` is text for the user. */
  sendMessage: (
    hostId: string,
    message: CommandInput<'user.message'>,
  ) => { messageId: string } | { refusal: string };
  /** The result withdraws `notification`. */
  postNotification: (notification: SessionNotification) => Dispose;
  setSpeechRate: (rate: number) => void;
  getErrorText: (error: unknown) => string;
}

/** Applies `actions` as one step, so that no readout starts between them. */
export type Dispatch = (...actions: Action[]) => void;
