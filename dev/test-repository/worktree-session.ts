import type {
  BranchAction,
  BranchPlan,
  CommandInput,
  GitOperation,
  Session,
} from '@voice-coding/protocol';
import { expect } from 'vitest';
import type { TestCompanion } from '../test-companion/index.ts';
import { createCheckpointSession, type CheckpointSession } from './checkpoint-session.ts';
import { createRepositoryDriver, type RepositoryDriver } from './index.ts';

/** A session with its directory and its git operations. */
export interface WorktreeSession extends CheckpointSession, RepositoryDriver {
  workDir: string;
  getSession: () => Session | undefined;
  getOperation: () => GitOperation | undefined;
  /** Resolves when the latest operation has ended. */
  waitForOutcome: () => Promise<GitOperation | undefined>;
  planAction: (action: BranchAction) => Promise<BranchPlan>;
  startAction: (action: BranchAction) => Promise<string>;
  runAction: (action: BranchAction) => Promise<GitOperation | undefined>;
  listNotices: () => Promise<string[]>;
}

/** `directory` defaults to the sample project. */
export async function openWorktreeSession(
  companion: TestCompanion,
  {
    directory = companion.projectDirectory,
    ...input
  }: Partial<CommandInput<'session.create'>> & { directory?: string } = {},
): Promise<WorktreeSession> {
  const { request } = companion;
  const { project } = await request('project.add', { path: directory });
  const session = await companion.createSession(input.label, {
    useWorktree: true,
    projectId: project.id,
    ...input,
  });
  const { id: sessionId, workDir } = session;
  const driver: WorktreeSession = {
    ...createCheckpointSession(companion, session),
    ...createRepositoryDriver(workDir),
    workDir,
    getSession: () =>
      companion
        .getCompanion()
        .eventLog.readCollection('sessions')
        .find(({ id }) => id === sessionId),
    getOperation: () =>
      companion
        .getCompanion()
        .eventLog.readCollection('gitOperations')
        .find((item) => item.sessionId === sessionId),
    async waitForOutcome() {
      await expect.poll(() => driver.getOperation()?.state ?? 'running').not.toBe('running');
      return driver.getOperation();
    },
    planAction: async (action) => (await request('branch.plan', { sessionId, action })).plan,
    async startAction(action) {
      const { revision } = await driver.planAction(action);
      return (await request('branch.start', { sessionId, action, revision })).operationId;
    },
    runAction: (action) => driver.startAction(action).then(driver.waitForOutcome),
    async listNotices() {
      const { messages } = await request('message.list', { sessionId, limit: 100 });
      return messages.filter(({ detail }) => detail.kind === 'notice').map(({ text }) => text);
    },
  };
  return driver;
}
