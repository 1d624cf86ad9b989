import type {
  Approval,
  ChangedFile,
  Clock,
  CommandInput,
  CommandResult,
  CommandType,
  DiffScope,
  Dispose,
  Project,
  PromptQueue,
  Question,
  ServerEvent,
  Session,
  Task,
} from '@voice-coding/protocol';
import type { Sensitivity } from '../input/listener-types.ts';
import type { SpeechEngines } from '../engines/speech-engines.ts';
import type { ReviewFile, ReviewHunk } from '../readout/diffs/review-types.ts';
import type { ConversationStatus } from './conversation-status.ts';

export interface Observable<Value> {
  getState: () => Value;
  subscribe: (listener: (value: Value, previousValue: Value) => void) => Dispose;
}

type ObservableMap<Item> = Observable<ReadonlyMap<string, Item>>;

interface UnsentMessage {
  id: string;
  sessionId: string;
  spoken?: boolean;
  state: 'queued' | 'sending' | 'notDelivered';
}

/** What the conversation uses of one paired companion. */
export interface ConversationHost {
  id: string;
  record: Observable<{ name: string }>;
  connection: Observable<{
    status: 'connecting' | 'connected' | 'reconnecting' | 'refused' | 'revoked' | 'incompatible';
  }>;
  channel: {
    request: <Type extends CommandType>(
      type: Type,
      input: CommandInput<Type>,
    ) => Promise<CommandResult<Type>>;
    onEvent: (listener: (event: ServerEvent) => void) => Dispose;
  };
  stores: {
    projects: ObservableMap<Project>;
    sessions: ObservableMap<Session>;
    approvals: ObservableMap<Approval>;
    questions: ObservableMap<Question>;
    promptQueues: ObservableMap<PromptQueue>;
    tasks: ObservableMap<Task>;
  };
  outbox: {
    entries: Observable<readonly UnsentMessage[]>;
    retry: (entryId: string) => void;
    discard: (entryId: string) => void;
    onDelivered: (
      listener: (entry: UnsentMessage, result: CommandResult<'user.message'>) => void,
    ) => Dispose;
  };
  drafts: { texts: ObservableMap<string>; setDraft: (sessionId: string, text: string) => void };
}

export interface SessionKey {
  hostId: string;
  sessionId: string;
}

export interface ConversationSettings {
  microphone: boolean;
  readouts: boolean;
  voiceCommands: boolean;
  quickReplies: boolean;
  summaries: boolean;
  chime: boolean;
  vadSensitivity: Sensitivity;
  speechRate: number;
  /** BCP 47 tag. */
  language: string;
  voiceId: string | null;
}

type TabName = 'chat' | 'diff' | 'terminal' | 'browser' | 'memory';

/** The hunk that a spoken review is reading. */
export type ReviewFocus =
  | { approvalId: string; fileIndex: number; hunkIndex: number }
  | { sessionId: string; scope: DiffScope; path: string; hunkIndex: number };

interface ScreenPort {
  isForeground: Observable<boolean>;
  visibleSession: Observable<SessionKey | null>;
  approvalSheet: Observable<{
    shownApproval: (SessionKey & { approvalId: string; shownAt: number }) | null;
  }>;
  openSession: (session: SessionKey) => void;
  openApprovalSheet: () => void;
  selectTab: (sessionId: string, tab: TabName) => void;
  setReviewFocus: (focus: ReviewFocus | null) => void;
}

interface DiffPort {
  parseDiff: (diff: string) => (ReviewFile & { hunks: ReviewHunk[] })[];
  readHunks: (session: SessionKey, scope: DiffScope, file: ChangedFile) => Promise<ReviewHunk[]>;
}

export interface ConversationPorts {
  engines: SpeechEngines;
  clock: Clock;
  hosts: ObservableMap<ConversationHost>;
  /** Calls `attach` for each present and future host, and its result when the host is removed. */
  attachToHosts: (attach: (host: ConversationHost) => Dispose) => Dispose;
  settings: Observable<ConversationSettings>;
  screen: ScreenPort;
  diffs: DiffPort;
  /** Returns the user's text for a refusal, or null once the message is in the outbox. */
  sendMessage: (hostId: string, message: CommandInput<'user.message'>) => string | null;
  /** Clamps `rate` to the range of the setting. */
  setSpeechRate: (rate: number) => void;
  getErrorText: (error: unknown) => string;
  updateStatus: (changes: Partial<ConversationStatus>) => void;
}
