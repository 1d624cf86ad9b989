import type { ProcessSupervisor } from '../../processes/index.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { MessageService } from '../messages/index.ts';
import type { PromptService } from '../prompts/index.ts';
import type { SessionService } from '../sessions/index.ts';
import type { TurnService } from '../turns/index.ts';
import type { DirectoryRegistry } from './recording/directory-registry.ts';
import type { CheckpointStore } from './store/checkpoint-store.ts';

export interface CheckpointDependencies {
  sessions: SessionService;
  processes: Pick<ProcessSupervisor, 'getEnvironment'>;
  agentPool: Pick<AgentPool, 'onUpdates'>;
  messages: Pick<MessageService, 'addNotice' | 'getNextPosition'>;
  turns: Pick<TurnService, 'setHooks' | 'wasRefused' | 'findRunningTurn' | 'listTurns'>;
  prompts: Pick<PromptService, 'addNote'>;
}

/** What the modules of this feature share. */
export interface CheckpointServices extends CheckpointDependencies, DirectoryRegistry {
  store: CheckpointStore;
}
