import type { Session } from '@voice-coding/protocol';
import type { TestCompanion, TestCompanionOptions } from '../test-companion/index.ts';
import { startTestCompanion } from '../test-companion/vitest.ts';
import { createCheckpointSession, type CheckpointSession } from './checkpoint-session.ts';
import { createRepositoryDriver, type RepositoryDriver } from './index.ts';

interface RepositoryTest {
  companion: TestCompanion;
  /** The sample project. */
  repository: RepositoryDriver;
  /** Adds `directory`, by default the sample project, as a project with one session. */
  openSession: (directory?: string) => Promise<Session>;
}

export async function startRepositoryTest(options?: TestCompanionOptions): Promise<RepositoryTest> {
  const companion = await startTestCompanion(options);
  return {
    companion,
    repository: createRepositoryDriver(companion.projectDirectory),
    async openSession(directory = companion.projectDirectory) {
      const { project } = await companion.request('project.add', { path: directory });
      return companion.createSession('Review', { projectId: project.id });
    },
  };
}

export async function startCheckpointTest(options?: TestCompanionOptions): Promise<
  Omit<RepositoryTest, 'openSession'> & {
    openSession: (directory?: string) => Promise<CheckpointSession>;
  }
> {
  const { companion, repository, openSession } = await startRepositoryTest(options);
  return {
    companion,
    repository,
    openSession: async (directory) =>
      createCheckpointSession(companion, await openSession(directory)),
  };
}
