import type {
  Approval,
  BrowserView,
  Device,
  Grant,
  Project,
  PromptQueue,
  Question,
  Session,
  SessionControls,
  Task,
  Terminal,
  Turn,
} from '@voice-coding/protocol';
import type { HostChannel } from '../connection/host-channel.ts';
import { approvalCollection } from './approvals.ts';
import { browserViewCollection } from './browser.ts';
import { createCollectionStore, type CollectionStore } from './collection-store.ts';
import { controlsCollection } from './controls.ts';
import { customAgentCollection, type CustomAgent } from './custom-agents.ts';
import { createMessageStore, type MessageStore } from './messages/message-store.ts';
import { deviceCollection } from './devices.ts';
import { grantCollection } from './grants.ts';
import { projectCollection } from './projects.ts';
import { promptQueueCollection } from './prompts.ts';
import { questionCollection } from './questions.ts';
import { sessionCollection } from './sessions.ts';
import { taskCollection } from './tasks.ts';
import { terminalCollection } from './terminals.ts';
import { turnCollection } from './turns.ts';

/** The companion's state as this device knows it. */
export interface HostStores {
  projects: CollectionStore<Project>;
  sessions: CollectionStore<Session>;
  messages: MessageStore;
  /** The latest turn, by `sessionId`. */
  turns: CollectionStore<Turn>;
  /** Pending approvals, oldest first. */
  approvals: CollectionStore<Approval>;
  grants: CollectionStore<Grant>;
  /** Open questions, oldest first. */
  questions: CollectionStore<Question>;
  /** By `sessionId`. */
  promptQueues: CollectionStore<PromptQueue>;
  /** By `sessionId`. */
  controls: CollectionStore<SessionControls>;
  tasks: CollectionStore<Task>;
  devices: CollectionStore<Device>;
  customAgents: CollectionStore<CustomAgent>;
  terminals: CollectionStore<Terminal>;
  /** By `sessionId`. */
  browserViews: CollectionStore<BrowserView>;
}

export function createHostStores(channel: HostChannel): HostStores {
  return {
    projects: createCollectionStore(channel, projectCollection),
    sessions: createCollectionStore(channel, sessionCollection),
    messages: createMessageStore(channel),
    turns: createCollectionStore(channel, turnCollection),
    approvals: createCollectionStore(channel, approvalCollection),
    grants: createCollectionStore(channel, grantCollection),
    questions: createCollectionStore(channel, questionCollection),
    promptQueues: createCollectionStore(channel, promptQueueCollection),
    controls: createCollectionStore(channel, controlsCollection),
    tasks: createCollectionStore(channel, taskCollection),
    devices: createCollectionStore(channel, deviceCollection),
    customAgents: createCollectionStore(channel, customAgentCollection),
    terminals: createCollectionStore(channel, terminalCollection),
    browserViews: createCollectionStore(channel, browserViewCollection),
  };
}
