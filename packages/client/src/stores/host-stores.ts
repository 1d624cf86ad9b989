import {
  createEmitter,
  type Approval,
  type BrowserView,
  type Device,
  type Dispose,
  type GitOperation,
  type Grant,
  type Handoff,
  type Project,
  type PromptQueue,
  type Question,
  type Session,
  type SessionControls,
  type Task,
  type Terminal,
  type Turn,
} from '@voice-coding/protocol';
import type { HostChannel } from '../connection/host-channel.ts';
import { approvalCollection } from './approvals.ts';
import { browserViewCollection } from './browser.ts';
import { createCollectionStore, type CollectionStore } from './collection-store.ts';
import { controlsCollection } from './controls.ts';
import { customAgentCollection, type CustomAgent } from './custom-agents.ts';
import { createMessageStore, type MessageStore } from './messages/message-store.ts';
import { deviceCollection } from './devices.ts';
import { gitOperationCollection } from './git-operations.ts';
import { grantCollection } from './grants.ts';
import { handoffCollection } from './handoffs.ts';
import { createPagedStore, type PagedStore } from './paged-store.ts';
import { projectCollection } from './projects.ts';
import { promptQueueCollection } from './prompts.ts';
import { questionCollection } from './questions.ts';
import { createSessionLoader } from './session-loader.ts';
import { sessionCollection } from './sessions.ts';
import { taskCollection } from './tasks.ts';
import { terminalCollection } from './terminals.ts';
import { turnCollection } from './turns.ts';

/** The companion's state as this device knows it. */
export interface HostStores {
  projects: CollectionStore<Project>;
  sessions: PagedStore<Session>;
  messages: MessageStore;
  /** The latest turn, by `sessionId`. */
  turns: CollectionStore<Turn>;
  /** Pending approvals, oldest first. */
  approvals: CollectionStore<Approval>;
  grants: CollectionStore<Grant>;
  /** The latest one, by `sessionId`. */
  gitOperations: CollectionStore<GitOperation>;
  /** Open questions, oldest first. */
  questions: CollectionStore<Question>;
  /** By `sessionId`. */
  promptQueues: CollectionStore<PromptQueue>;
  /** By `sessionId`. */
  controls: CollectionStore<SessionControls>;
  /** By `sessionId`. */
  handoffs: CollectionStore<Handoff>;
  tasks: PagedStore<Task>;
  devices: CollectionStore<Device>;
  customAgents: CollectionStore<CustomAgent>;
  terminals: CollectionStore<Terminal>;
  /** By `sessionId`. */
  browserViews: CollectionStore<BrowserView>;
  /** Loads the session, its turn and its controls whenever a snapshot has omitted them. */
  openSession: (sessionId: string) => Dispose;
  /** `listener` runs after a change that neither an event nor a snapshot has caused. */
  onLoaded: (listener: () => void) => Dispose;
}

export function createHostStores(channel: HostChannel): HostStores {
  const loaded = createEmitter();
  const projects = createCollectionStore(channel, projectCollection);
  const sessions = createPagedStore(channel, sessionCollection, loaded.emit);
  const turns = createCollectionStore(channel, turnCollection);
  const controls = createCollectionStore(channel, controlsCollection);
  return {
    projects,
    sessions,
    messages: createMessageStore(channel),
    turns,
    approvals: createCollectionStore(channel, approvalCollection),
    grants: createCollectionStore(channel, grantCollection),
    gitOperations: createCollectionStore(channel, gitOperationCollection),
    questions: createCollectionStore(channel, questionCollection),
    promptQueues: createCollectionStore(channel, promptQueueCollection),
    controls,
    handoffs: createCollectionStore(channel, handoffCollection),
    tasks: createPagedStore(channel, taskCollection, loaded.emit),
    devices: createCollectionStore(channel, deviceCollection),
    customAgents: createCollectionStore(channel, customAgentCollection),
    terminals: createCollectionStore(channel, terminalCollection),
    browserViews: createCollectionStore(channel, browserViewCollection),
    openSession: createSessionLoader(channel, { sessions, turns, controls }, loaded.emit),
    onLoaded: loaded.subscribe,
  };
}
